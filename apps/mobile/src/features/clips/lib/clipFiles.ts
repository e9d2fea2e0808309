import { z } from 'zod';

import { parseJson } from '@/entities/drawing';
import { createId } from '@/shared/lib';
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

/** Returns the last whole line of the clip's records, or undefined when its first save was interrupted. */
function readLatestRecord(fileStore: FileStore, clipId: string): unknown {
  const path = getRecordsPath(clipId);
  const lines = fileStore.exists(path) ? fileStore.readText(path).split('\n') : [];
  return lines.map(parseJson).findLast(record => record !== undefined);
}

/** Appends the record, so that a failed write leaves the previous one in force. */
export function saveClipRecord(fileStore: FileStore, clip: Clip): void {
  fileStore.appendText(getRecordsPath(clip.id), `\n${JSON.stringify(clip)}`);
}

/** Returns the readable clips, newest first. */
export function listClips(fileStore: FileStore): Clip[] {
  return fileStore
    .listDirectory(CLIPS_DIRECTORY)
    .flatMap(clipId => clipSchema.safeParse(readLatestRecord(fileStore, clipId)).data ?? [])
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
    .filter(clipId => readLatestRecord(fileStore, clipId) === undefined);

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
