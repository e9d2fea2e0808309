import type { LiveStroke } from '@/engine/brushes';
import { applyEdit, type Edit, type EditResult, type ImageFileReader } from '@/engine/edits';
import { RegionFinder } from '@/engine/fill';
import type { Point } from '@/engine/geometry';
import { releaseLayers, retainLayers, type Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

import { UndoCache } from './UndoCache';

/** A replay yields to the event loop after running for this long, so that the interface stays responsive. */
const REPLAY_TIME_SLICE_MS = 32;

/** Applies edits to a page and reverts the latest ones. It retains its current layers until it is disposed. */
export class LayerEditor {
  private currentLayers: Layers;
  private readonly regionFinder: RegionFinder;
  private readonly undoCache: UndoCache;

  constructor(
    layers: Layers,
    private readonly readImageFile: ImageFileReader,
  ) {
    this.currentLayers = retainLayers(layers);
    this.regionFinder = new RegionFinder(layers.size);
    this.undoCache = new UndoCache(layers.size);
  }

  /** Returns an editor whose page is `layers` with `edits` applied. */
  static async replayEdits(layers: Layers, edits: Edit[], readImageFile: ImageFileReader): Promise<LayerEditor> {
    const editor = new LayerEditor(layers, readImageFile);
    let sliceStartMs = Date.now();
    try {
      for (const edit of edits) {
        if (Date.now() - sliceStartMs > REPLAY_TIME_SLICE_MS) {
          await new Promise(resolve => setTimeout(resolve, 0));
          sliceStartMs = Date.now();
        }
        editor.replayEdit(edit);
      }
    } catch (error) {
      editor.dispose();
      throw error;
    }
    return editor;
  }

  get layers(): Layers {
    return this.currentLayers;
  }

  /** Applies a new edit. Returns false, and adds no undo step, when the edit has no effect. */
  applyEdit(edit: Edit, liveStroke?: LiveStroke): boolean {
    const result = this.renderEdit(edit, liveStroke);
    if (result.layers === this.layers) return false;
    this.addUndoStep(result);
    return true;
  }

  /** Applies an edit from the history, which always counts as an undo step. */
  replayEdit(edit: Edit): void {
    this.addUndoStep(this.renderEdit(edit));
  }

  /** Reverts the last applied edit. Returns false, and changes nothing, when that edit is no longer cached. */
  revertEdit(): boolean {
    const result = this.undoCache.revertEdit(this.layers);
    if (result !== null) this.setLayers(result);
    return result !== null;
  }

  /** Returns the region that Fill would paint. The caller disposes its image. */
  findFillRegion(point: Point, gapTolerance: number): ImagePatch | null {
    return this.regionFinder.findRegion(this.layers.images.strokes, point, gapTolerance);
  }

  dispose(): void {
    this.undoCache.dispose();
    releaseLayers(this.layers);
  }

  private renderEdit(edit: Edit, liveStroke?: LiveStroke): EditResult {
    const { regionFinder, readImageFile } = this;
    return applyEdit(this.layers, edit, { regionFinder, readImageFile, liveStroke });
  }

  private addUndoStep(result: EditResult): void {
    this.undoCache.recordEdit(this.layers, result);
    this.setLayers(result);
  }

  private setLayers({ layers, changedBounds }: EditResult): void {
    const previous = this.layers;
    if (changedBounds !== null && layers.images.strokes !== previous.images.strokes) {
      this.regionFinder.invalidate(changedBounds);
    }
    this.currentLayers = retainLayers(layers);
    releaseLayers(previous);
  }
}
