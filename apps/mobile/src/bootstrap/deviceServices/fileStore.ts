import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/shared/services';

/** Android's backup rules name this directory. */
const STORAGE_DIRECTORY_NAME = 'scribloop';

function getFile(path: string): File {
  return new File(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * Only a file handle throws on a full disk. `File.write` reports success after a partial write of bytes on Android,
 * and its `append` option raises an uncaught Objective-C exception on iOS.
 */
function writeContent(path: string, content: string | Uint8Array, mode: FileMode): void {
  const file = getWritableFile(path);
  if (!file.exists) {
    file.create();
  }
  const handle = file.open(mode);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  exists: path => getFile(path).exists || getDirectory(path).exists,
  listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  readBytes: path => getFile(path).bytesSync(),
  // On iOS `textSync` cannot decode a file in which an interrupted write split a UTF-8 sequence.
  readText: path => new TextDecoder().decode(getFile(path).bytesSync()),
  writeFile: (path, content) => writeContent(path, content, FileMode.Truncate),
  writeBase64: (path, base64) => getWritableFile(path).write(base64, { encoding: 'base64' }),
  appendText: (path, text) => writeContent(path, text, FileMode.Append),
  copyFile: (sourcePath, destinationPath) => getFile(sourcePath).copySync(getWritableFile(destinationPath)),
  deletePath(path) {
    [getFile(path), getDirectory(path)].find(entry => entry.exists)?.delete();
  },
  getUri: path => getFile(path).uri,
  createUploadPart(path) {
    const { uri, name } = getFile(path);
    return { uri, name, type: 'image/png' };
  },
};
