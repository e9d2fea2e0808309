import { Directory, File, Paths } from 'expo-file-system';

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

export const deviceFileStore: FileStore = {
  exists: path => getFile(path).exists || getDirectory(path).exists,
  listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },
  readBytes: path => getFile(path).bytesSync(),
  readText: path => getFile(path).textSync(),
  writeFile: (path, content) => getWritableFile(path).write(content),
  writeBase64: (path, base64) => getWritableFile(path).write(base64, { encoding: 'base64' }),
  appendText: (path, text) => getWritableFile(path).write(text, { append: true }),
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
