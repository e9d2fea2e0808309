import type { EditResult } from '@/engine/edits';
import {
  applyPatch,
  changeLayers,
  createReversePatch,
  disposeImages,
  RASTER_LAYER_KINDS,
  type LayerPatch,
  type Layers,
} from '@/engine/layers';

import { MIN_UNDO_DEPTH } from './EditHistory';
import { getImageByteCount } from './memoryBudget';

type UndoStep = { properties: Omit<Layers, 'size' | 'images'>; patch: LayerPatch | null; byteCount: number };

function countReplacedBytes({ images }: Layers, { layers, changedBounds }: EditResult): number {
  if (changedBounds === null) return 0;
  const replacedKinds = RASTER_LAYER_KINDS.filter(
    kind => images[kind] !== null && images[kind] !== layers.images[kind],
  );
  return replacedKinds.length * getImageByteCount(changedBounds);
}

/** Holds the pixels that the latest edits replaced, within a fixed amount of memory, so that undo needs no replay. */
export class UndoCache {
  private readonly steps: UndoStep[] = [];
  private byteCount = 0;

  recordEdit(previous: Layers, result: EditResult, capacityBytes: number): void {
    // Eviction comes before the copy, so that the cache never exceeds its capacity.
    const byteCount = countReplacedBytes(previous, result);
    const isFull = (): boolean => this.byteCount + byteCount > capacityBytes || this.steps.length >= MIN_UNDO_DEPTH;
    while (isFull() && this.steps.length > 0) this.disposeSteps(this.steps.splice(0, 1));
    if (isFull()) return;

    const { textItems, visibility, backgroundOpacity, backgroundKind } = previous;
    this.steps.push({
      properties: { textItems, visibility, backgroundOpacity, backgroundKind },
      patch: result.changedBounds && createReversePatch(previous, result.layers, result.changedBounds),
      byteCount,
    });
    this.byteCount += byteCount;
  }

  /** Returns `layers` as they were before the last recorded edit, or null when that edit is no longer cached. */
  revertEdit(layers: Layers): EditResult | null {
    const step = this.steps.at(-1);
    if (step === undefined) return null;
    const patchedLayers = step.patch === null ? layers : applyPatch(layers, step.patch);
    this.disposeSteps(this.steps.splice(-1));
    return { layers: changeLayers(patchedLayers, step.properties), changedBounds: step.patch?.bounds ?? null };
  }

  clear(): void {
    this.disposeSteps(this.steps.splice(0));
  }

  private disposeSteps(steps: UndoStep[]): void {
    for (const step of steps) {
      this.byteCount -= step.byteCount;
      if (step.patch !== null) disposeImages(step.patch);
    }
  }
}
