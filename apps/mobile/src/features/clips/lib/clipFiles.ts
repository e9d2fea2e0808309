import { z } from 'zod';

import { appendRecord, createId, readLastRecord } from '@/shared/lib';
import type { FileStore } from '@/shared/services';

export const MAX_CLIP_COUNT = 20;

const CLIPS_DIRECTORY = 'clips';
const FORMAT_VERSION = 1;

const clipSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.uuid(),
  /** The image always has its paper; `paperRemoved` is how the clip was last pasted. */
  imagePath: z.string(),
  thumbnailPath: z.string(),
  paperRemoved: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Clip = z.infer<typeof clipSchema>;

function getClipDirectory(clipId: string): string {
  return `${CLIPS_DIRECTORY}/${clipId}`;
}

function getRecordsPath(clipId: string): string {
  return `${getClipDirectory(clipId)}/clip.jsonl`;
}

/** Appends the record, so that a failed write leaves the previous one readable. */
export function saveClipRecord(fileStore: FileStore, clip: Clip): void {
  appendRecord(fileStore, getRecordsPath(clip.id), clip);
}

/** Returns the readable clips, newest first. */
export function listClips(fileStore: FileStore): Clip[] {
  return fileStore
    .listDirectory(CLIPS_DIRECTORY)
    .flatMap(clipId => clipSchema.safeParse(readLastRecord(fileStore, getRecordsPath(clipId))).data ?? [])
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** No drawing is affected: a paste stores its own copy of the pixels. */
export function deleteClip(fileStore: FileStore, clipId: string): void {
  fileStore.deletePath(getClipDirectory(clipId));
}

/** Stores a new clip, then deletes the oldest beyond the limit and what interrupted saves left behind. */
export function addClip(fileStore: FileStore, imagePng: Uint8Array, thumbnailPng: Uint8Array): Clip {
  const evictedIds = listClips(fileStore)
    .slice(MAX_CLIP_COUNT - 1)
    .map(({ id }) => id);
  const unfinishedIds = fileStore
    .listDirectory(CLIPS_DIRECTORY)
    .filter(clipId => readLastRecord(fileStore, getRecordsPath(clipId)) === undefined);

  const id = createId();
  const clip: Clip = {
    formatVersion: FORMAT_VERSION,
    id,
    imagePath: `${getClipDirectory(id)}/image.png`,
    thumbnailPath: `${getClipDirectory(id)}/thumbnail.png`,
    paperRemoved: false,
    createdAt: new Date().toISOString(),
  };
  fileStore.writeFile(clip.imagePath, imagePng);
  fileStore.writeFile(clip.thumbnailPath, thumbnailPng);
  saveClipRecord(fileStore, clip);

  [...evictedIds, ...unfinishedIds].forEach(clipId => deleteClip(fileStore, clipId));
  return clip;
}
