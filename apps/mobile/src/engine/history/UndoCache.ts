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

/** What it takes to restore the page before a change. */
type Step = { properties: Omit<Layers, 'size' | 'images'>; patch: LayerPatch | null; byteCount: number };

export type HistoryDirection = 'undo' | 'redo';

function countReplacedBytes({ images }: Layers, { layers, changedBounds }: EditResult): number {
  if (changedBounds === null) return 0;
  const replacedKinds = RASTER_LAYER_KINDS.filter(
    kind => images[kind] !== null && images[kind] !== layers.images[kind],
  );
  return replacedKinds.length * getImageByteCount(changedBounds);
}

/** Holds the pixels that the latest edits and undos replaced, so that reversing them needs no rendering. */
export class UndoCache {
  /** The last step of each stack applies to the current page. */
  private readonly stacks: Record<HistoryDirection, Step[]> = { undo: [], redo: [] };
  private byteCount = 0;

  /** `getCapacity` returns the bytes that the cache may hold beside a page. */
  constructor(private readonly getCapacity: (layers: Layers) => number) {}

  recordEdit(previous: Layers, result: EditResult): void {
    this.disposeSteps(this.stacks.redo.splice(0));
    this.pushStep(this.stacks.undo, previous, result);
  }

  /** Returns the page one step from `layers` in `direction`, or null when that step is not cached. */
  applyStep(layers: Layers, direction: HistoryDirection): EditResult | null {
    const steps = this.stacks[direction];
    const step = steps.at(-1);
    if (step === undefined) return null;
    const patchedLayers = step.patch === null ? layers : applyPatch(layers, step.patch);
    const result = { layers: changeLayers(patchedLayers, step.properties), changedBounds: step.patch?.bounds ?? null };
    this.disposeSteps(steps.splice(-1));
    this.pushStep(this.stacks[direction === 'undo' ? 'redo' : 'undo'], layers, result);
    return result;
  }

  clear(): void {
    Object.values(this.stacks).forEach(steps => this.disposeSteps(steps.splice(0)));
  }

  /** Evicts the most distant of `steps` before it copies any pixels, so that the cache never exceeds its capacity. */
  private pushStep(steps: Step[], previous: Layers, result: EditResult): void {
    const byteCount = countReplacedBytes(previous, result);
    const capacityBytes = this.getCapacity(result.layers);
    const isFull = (): boolean => this.byteCount + byteCount > capacityBytes || steps.length >= MIN_UNDO_DEPTH;
    while (isFull() && steps.length > 0) this.disposeSteps(steps.splice(0, 1));
    if (isFull()) return;

    const { textItems, visibility, backgroundOpacity, backgroundKind } = previous;
    steps.push({
      properties: { textItems, visibility, backgroundOpacity, backgroundKind },
      patch: result.changedBounds && createReversePatch(previous, result.layers, result.changedBounds),
      byteCount,
    });
    this.byteCount += byteCount;
  }

  private disposeSteps(steps: Step[]): void {
    for (const step of steps) {
      this.byteCount -= step.byteCount;
      if (step.patch !== null) disposeImages(step.patch);
    }
  }
}
