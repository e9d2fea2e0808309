import { createMemoryFileStore } from '@scribloop/dev/standIns/memoryFileStore';

import { addClip, listClips, MAX_CLIP_COUNT, saveClipRecord } from './clipFiles';

const PNG = new Uint8Array([1, 2, 3]);

beforeEach(() => jest.useFakeTimers());

function addClips(fileStore, clipCount) {
  return Array.from({ length: clipCount }, () => {
    jest.advanceTimersByTime(1000);
    return addClip(fileStore, PNG, PNG);
  });
}

function createTearingFileStore(fileStore) {
  return {
    ...fileStore,
    appendText(path, text) {
      fileStore.appendText(path, text.slice(0, 30));
      throw new Error('No space left on device');
    },
  };
}

it('keeps the newest 20 clips, newest first', () => {
  const fileStore = createMemoryFileStore();

  const clips = addClips(fileStore, MAX_CLIP_COUNT + 2);

  expect(listClips(fileStore)).toEqual(clips.slice(2).reverse());
  expect(fileStore.listDirectory('clips')).toHaveLength(20);
});

it('loses no clip when adding one to a full tray fails', () => {
  const fileStore = createMemoryFileStore();
  const clips = addClips(fileStore, MAX_CLIP_COUNT);

  expect(() => addClips(createTearingFileStore(fileStore), 1)).toThrow();

  expect(listClips(fileStore)).toEqual(clips.reverse());
});

it('deletes the files of an interrupted save at the next one', () => {
  const fileStore = createMemoryFileStore();
  expect(() => addClips(createTearingFileStore(fileStore), 1)).toThrow();

  const [clip] = addClips(fileStore, 1);

  expect(fileStore.listDirectory('clips')).toEqual([clip.id]);
});

it('keeps the previous record when an update is torn', () => {
  const fileStore = createMemoryFileStore();
  const [clip] = addClips(fileStore, 1);

  expect(() => saveClipRecord(createTearingFileStore(fileStore), { ...clip, paperRemoved: true })).toThrow();

  expect(listClips(fileStore)).toEqual([clip]);
});

it('neither lists nor deletes a clip from a newer version', () => {
  const fileStore = createMemoryFileStore();
  const [newerClip] = addClips(fileStore, 1);
  saveClipRecord(fileStore, { ...newerClip, formatVersion: 2 });

  const clips = addClips(fileStore, 1);

  expect(listClips(fileStore)).toEqual(clips);
  expect(fileStore.exists(newerClip.imagePath)).toBe(true);
});
