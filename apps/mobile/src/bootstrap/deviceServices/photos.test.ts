import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';

import { devicePhotoLibrary, devicePhotoPicker } from './photos';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: true }),
}));

/** The file names for which Android's `MimeTypeMap.getFileExtensionFromUrl` returns an extension. */
const ANDROID_FILE_NAME_PATTERN = /\/[\w.()%-]+$/;

function writeCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return { uri: file.uri, fileName: name };
}

function convertPickedPhoto(renderAsync) {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  return devicePhotoPicker.convertToPng(writeCacheFile('picked.heic'), 4096);
}

it('leaves no copy of an imported photo in the cache directory', async () => {
  const image = { width: 4, height: 3, saveAsync: async () => writeCacheFile('upright.png'), release: jest.fn() };

  await convertPickedPhoto(async () => image);

  expect(Paths.cache.list()).toEqual([]);
});

it('leaves no copy of a photo that cannot be decoded', async () => {
  await expect(convertPickedPhoto(() => Promise.reject(new Error('damaged')))).rejects.toThrow('damaged');

  expect(Paths.cache.list()).toEqual([]);
});

it('saves a file whose name has punctuation under a URI from which Android reads the MIME type', async () => {
  await devicePhotoLibrary.savePhoto("file:///exports/Mom's%20cat,%20sun%20&%20tree!.png");

  const [uri] = Asset.create.mock.lastCall;
  expect(uri).toMatch(ANDROID_FILE_NAME_PATTERN);
  expect(decodeURIComponent(uri)).toBe("file:///exports/Mom's cat, sun & tree!.png");
});
