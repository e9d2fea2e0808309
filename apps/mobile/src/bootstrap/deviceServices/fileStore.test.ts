import { File } from 'expo-file-system';

import { deviceFileStore } from './fileStore';

const PATH = 'drawing/journal/0.ndjson';

afterEach(() => {
  jest.restoreAllMocks();
  deviceFileStore.deletePath('drawing');
});

it('replaces a longer file', () => {
  deviceFileStore.writeFile(PATH, 'a longer text');

  deviceFileStore.writeFile(PATH, Uint8Array.of(1, 2));

  expect([...deviceFileStore.readBytes(PATH)]).toEqual([1, 2]);
});

it('appends to a file in a directory that does not exist yet', () => {
  deviceFileStore.appendText(PATH, 'one ');
  deviceFileStore.appendText(PATH, '🐶');

  expect(deviceFileStore.readText(PATH)).toBe('one 🐶');
});

it('reads the text around a split UTF-8 sequence', () => {
  deviceFileStore.writeFile(PATH, new TextEncoder().encode('one 🐶').slice(0, -1));
  deviceFileStore.appendText(PATH, '\ntwo');

  expect(deviceFileStore.readText(PATH)).toBe('one \uFFFD\ntwo');
});

it.each(['writeFile', 'appendText'])('%s closes the file and throws when the disk is full', methodName => {
  const handle = {
    writeBytes: () => {
      throw new Error('ENOSPC');
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);

  expect(() => deviceFileStore[methodName](PATH, 'text')).toThrow('ENOSPC');
  expect(handle.close).toHaveBeenCalled();
});
