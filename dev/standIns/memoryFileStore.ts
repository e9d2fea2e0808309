import type { FileStore } from '@/shared/services';

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content.slice();
}

/** A file store over `files`, a map from path to content. `onChange` reports each written or deleted path. */
export function createMemoryFileStore(
  files: Map<string, Uint8Array> = new Map(),
  onChange?: (path: string) => void,
): FileStore {
  function getContent(path: string): Uint8Array {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`file does not exist: ${path}`);
    }
    return content;
  }

  function setContent(path: string, content: Uint8Array): void {
    files.set(path, content);
    onChange?.(path);
  }

  function listDescendantPaths(directoryPath: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));
  }

  return {
    exists: path => files.has(path) || listDescendantPaths(path).length > 0,
    listDirectory(directoryPath) {
      const relativePaths = listDescendantPaths(directoryPath).map(path => path.slice(directoryPath.length + 1));
      return [...new Set(relativePaths.map(path => path.replace(/\/.*/, '')))];
    },
    readBytes: path => getContent(path).slice(),
    readText: path => new TextDecoder().decode(getContent(path)),
    writeFile: (path, content) => setContent(path, encodeContent(content)),
    writeBase64: (path, base64) =>
      setContent(
        path,
        Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
      ),
    appendText(path, text) {
      const head = files.get(path) ?? new Uint8Array();
      const tail = encodeContent(text);
      const content = new Uint8Array(head.byteLength + tail.byteLength);
      content.set(head);
      content.set(tail, head.byteLength);
      setContent(path, content);
    },
    copyFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`destinationPath already exists: ${destinationPath}`);
      }
      setContent(destinationPath, getContent(sourcePath));
    },
    deletePath(path) {
      for (const deletedPath of [path, ...listDescendantPaths(path)]) {
        files.delete(deletedPath);
        onChange?.(deletedPath);
      }
    },
    getUri: path => `memory:///${path}`,
    createUploadPart: path => new Blob([getContent(path).slice()], { type: 'image/png' }),
  };
}
