import { renderEdit, type Edit, type EditResult, type EditServices } from '@/engine/edits';
import { RegionFinder } from '@/engine/fill';
import type { Point, Size } from '@/engine/geometry';
import { releaseLayers, retainLayers, type Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';
import { TimeSlicer } from '@/engine/scheduling';

import { getReplayByteCount, getUndoCacheCapacity, isLargeArea } from './memoryBudget';
import { UndoCache, type HistoryDirection } from './UndoCache';

/**
 * Applies edits to a page and reverts the latest ones. It retains its current layers until it is disposed. The page
 * must not change while the promise of one of its methods is pending.
 */
export class LayerEditor {
  private currentLayers: Layers;
  private readonly regionFinder: RegionFinder;
  private readonly undoCache = new UndoCache(layers => getUndoCacheCapacity(layers, this.replayByteCount));
  /** The memory that a running replay needs beside this editor's page. */
  private replayByteCount = 0;

  constructor(
    layers: Layers,
    private readonly services: EditServices,
  ) {
    this.currentLayers = retainLayers(layers);
    this.regionFinder = new RegionFinder(layers.size);
  }

  /** Returns an editor whose page is `layers` with `edits` applied, while another page holds `retainedByteCount`. */
  static async replayEdits(
    layers: Layers,
    edits: Edit[],
    services: EditServices,
    retainedByteCount = 0,
  ): Promise<LayerEditor> {
    const editor = new LayerEditor(layers, services);
    editor.replayByteCount = retainedByteCount + getReplayByteCount(layers.size, edits);
    const slicer = new TimeSlicer();
    try {
      for (const edit of edits) {
        await slicer.yieldIfExpired();
        editor.addUndoStep(await editor.renderEdit(edit, slicer));
      }
    } catch (error) {
      editor.dispose();
      throw error;
    }
    editor.replayByteCount = 0;
    return editor;
  }

  get layers(): Layers {
    return this.currentLayers;
  }

  /** Returns the page with `edit` applied, for `addUndoStep`. */
  renderEdit(edit: Edit, slicer = new TimeSlicer()): Promise<EditResult> {
    return renderEdit(this.layers, edit, { ...this.services, regionFinder: this.regionFinder, slicer });
  }

  /** Makes `result`, which an edit of the current page gave, the current page. */
  addUndoStep(result: EditResult): void {
    this.undoCache.recordEdit(this.layers, result);
    this.setLayers(result);
  }

  /** Undoes or redoes one edit. Returns false, and changes nothing, when its pixels are not cached. */
  applyCachedStep(direction: HistoryDirection): boolean {
    const result = this.undoCache.applyStep(this.layers, direction);
    if (result !== null) this.setLayers(result);
    return result !== null;
  }

  /** Returns the region that Fill would paint. The caller disposes its image. */
  findFillRegion(point: Point, gapTolerance: number): Promise<ImagePatch | null> {
    return this.regionFinder.findRegion(this.layers.images.strokes, point, gapTolerance);
  }

  /** Empties the undo cache if processing an image of the size `area` needs its memory. */
  freeUndoCacheForArea(area: Size): void {
    if (isLargeArea(area, this.layers.size)) this.undoCache.clear();
  }

  dispose(): void {
    this.undoCache.clear();
    releaseLayers(this.layers);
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
