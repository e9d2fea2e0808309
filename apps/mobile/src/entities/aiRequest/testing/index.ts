import { createMemoryFileStore } from '@scribloop/dev/standIns/memoryFileStore';

import { createRectPolygon } from '@/engine/geometry';
import { drawPaper, renderImage } from '@/engine/raster';

import { AiRequestManager } from '../model/AiRequestManager';

export const DESCRIBE_INPUT = {
  drawingId: 'new-drawing',
  mode: 'describe',
  prompt: 'a lighthouse',
  style: 'pencil',
  regions: null,
  pageSize: { width: 48, height: 64 },
  versions: 1,
};

export const REPLACE_INPUT = {
  drawingId: 'existing-drawing',
  mode: 'replace',
  prompt: 'a puppy',
  style: null,
  lasso: createRectPolygon({ x: 8, y: 8, width: 24, height: 24 }),
  roundId: 'round-1',
  journalPosition: 0,
  versions: 1,
};

export async function createUpload() {
  const png = renderImage({ width: 48, height: 64 }, drawPaper).encodeToBytes();
  return { imagePng: png, maskPng: png, lineWidth: 6, palette: ['#2B2238', '#FF7A6E'] };
}

/** Starts a manager on a copy of `files`, so that a manager of an earlier launch cannot change them. */
export function launchManager(device, files = device.files, drawingIds = [REPLACE_INPUT.drawingId]) {
  const ownFiles = new Map(files);
  const fileStore = createMemoryFileStore(ownFiles);
  const onRefundDenied = jest.fn();
  const hasDrawing = drawingId => drawingIds.includes(drawingId);
  const manager = new AiRequestManager({ api: device.api, fileStore, hasDrawing, onRefundDenied });
  manager.refundQueue.resume();
  return { manager, files: ownFiles, fileStore, onRefundDenied, getRequests: () => manager.store.getState().requests };
}
