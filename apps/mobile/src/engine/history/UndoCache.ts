import type { EditResult } from '@/engine/edits';
import type { Size } from '@/engine/geometry';
import {
  applyPatch,
  changeLayers,
  createReversePatch,
  disposePatch,
  type LayerPatch,
  type Layers,
} from '@/engine/layers';
import { BYTES_PER_PIXEL } from '@/engine/raster';

import { MIN_UNDO_DEPTH } from './EditHistory';

const MIN_CAPACITY_BYTES = 32 * 1024 * 1024;

type UndoStep = { properties: Omit<Layers, 'size' | 'images'>; patch: LayerPatch | null };

function getByteCount({ patch }: UndoStep): number {
  if (patch === null) return 0;
  const imageCount = Object.values(patch.images).filter(image => image !== null).length;
  return imageCount * patch.bounds.width * patch.bounds.height * BYTES_PER_PIXEL;
}

/** Holds the pixels that the latest edits replaced, within a fixed amount of memory, so that undo needs no replay. */
export class UndoCache {
  private readonly steps: UndoStep[] = [];
  private readonly capacityBytes: number;
  private byteCount = 0;

  constructor(pageSize: Size) {
    this.capacityBytes = Math.max(MIN_CAPACITY_BYTES, pageSize.width * pageSize.height * BYTES_PER_PIXEL);
  }

  recordEdit(previous: Layers, { layers, changedBounds }: EditResult): void {
    const { textItems, visibility, backgroundOpacity, backgroundKind } = previous;
    const step = {
      properties: { textItems, visibility, backgroundOpacity, backgroundKind },
      patch: changedBounds && createReversePatch(previous, layers, changedBounds),
    };
    this.steps.push(step);
    this.byteCount += getByteCount(step);
    while (this.byteCount > this.capacityBytes || this.steps.length > MIN_UNDO_DEPTH) {
      this.disposeSteps(this.steps.splice(0, 1));
    }
  }

  /** Returns `layers` as they were before the last recorded edit, or null when that edit is no longer cached. */
  revertEdit(layers: Layers): EditResult | null {
    const step = this.steps.at(-1);
    if (step === undefined) return null;
    const patchedLayers = step.patch === null ? layers : applyPatch(layers, step.patch);
    this.disposeSteps(this.steps.splice(-1));
    return { layers: changeLayers(patchedLayers, step.properties), changedBounds: step.patch?.bounds ?? null };
  }

  dispose(): void {
    this.disposeSteps(this.steps.splice(0));
  }

  private disposeSteps(steps: UndoStep[]): void {
    for (const step of steps) {
      this.byteCount -= getByteCount(step);
      if (step.patch !== null) disposePatch(step.patch);
    }
  }
}
