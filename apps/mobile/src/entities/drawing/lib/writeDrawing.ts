import type { Size } from '@/engine/geometry';
import { changeLayers, createEmptyLayers, type LayerChanges } from '@/engine/layers';
import { TimeSlicer } from '@/engine/scheduling';
import { createId } from '@/shared/lib';

import type { Drawing, RoundSource } from '../model/records';
import { listImagePaths } from './garbageCollection';
import { ImageFiles } from './ImageFiles';
import { ManifestFile } from './ManifestFile';
import { getDrawingDirectory, type StorageServices } from './paths';
import { changeRoundId, writeRound } from './rounds';
import { createCopyTitle, normalizeTitle } from './titles';

export type NewDrawing = {
  size: Size;
  id?: string;
  /** Cut to `MAX_TITLE_LENGTH`. */
  title?: string;
  style?: Drawing['style'];
  /** The origin and content of round 1. The default is a blank page. */
  source?: RoundSource;
  prompt?: string | null;
  changes?: LayerChanges;
};

export async function writeNewDrawing(services: StorageServices, id: string, newDrawing: NewDrawing): Promise<Drawing> {
  const { size, title = '', style = null, source = 'manual', prompt = null, changes = {} } = newDrawing;
  const directory = getDrawingDirectory(services, id);
  const layers = changeLayers(createEmptyLayers(size), changes);
  const origin = { drawingId: id, parentRoundId: null, index: 1, source, prompt };
  const round = await writeRound(new ImageFiles(directory, size), layers, origin);
  const drawing: Drawing = {
    id,
    title: normalizeTitle(title),
    createdAt: round.createdAt,
    updatedAt: round.createdAt,
    ...layers.size,
    currentRoundId: round.id,
    thumbnailPath: round.imagePath,
    style,
  };
  ManifestFile.create(directory, { drawing, rounds: [round] });
  return drawing;
}

/** Copies every round of a drawing, with its undo history. The copy shares no file with the original. */
export async function writeDrawingCopy(services: StorageServices, id: string, originalId: string): Promise<Drawing> {
  const { fileStore } = services;
  const source = getDrawingDirectory(services, originalId);
  const destination = getDrawingDirectory(services, id);
  const original = ManifestFile.read(source).manifest;

  const journalFilePaths = original.rounds.flatMap(({ strokesPath }) =>
    fileStore.listDirectory(source.resolvePath(strokesPath)).map(name => `${strokesPath}/${name}`),
  );
  const slicer = new TimeSlicer();
  for (const path of new Set([...original.rounds.flatMap(listImagePaths), ...journalFilePaths])) {
    fileStore.copyFile(source.resolvePath(path), destination.resolvePath(path));
    await slicer.yieldIfExpired();
  }

  const copyIdsByRoundId = new Map(original.rounds.map(round => [round.id, createId()]));
  const getCopyId = (roundId: string): string => copyIdsByRoundId.get(roundId) ?? roundId;
  const rounds = original.rounds.map(round => ({
    ...changeRoundId(round, getCopyId(round.id)),
    drawingId: id,
    parentRoundId: round.parentRoundId && getCopyId(round.parentRoundId),
  }));
  const createdAt = new Date().toISOString();
  const drawing: Drawing = {
    ...original.drawing,
    id,
    title: createCopyTitle(original.drawing.title),
    createdAt,
    updatedAt: createdAt,
    currentRoundId: getCopyId(original.drawing.currentRoundId),
  };
  ManifestFile.create(destination, { drawing, rounds });
  return drawing;
}
