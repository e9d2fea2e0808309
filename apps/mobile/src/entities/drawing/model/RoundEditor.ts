import type { LiveStroke } from '@/engine/brushes';
import { applyEdit, editSchema, type Edit, type EditResult, type EditServices } from '@/engine/edits';
import type { Point, Size } from '@/engine/geometry';
import { EditHistory, getFreeByteCount, getImageByteCount, getReplayByteCount, LayerEditor } from '@/engine/history';
import { changeLayers, listUnsharedImages, type EncodedPatch, type Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

import { findNearestCheckpoint, listEarlierCheckpoints, removeCheckpoint } from '../lib/checkpoints';
import type { ImageFiles } from '../lib/ImageFiles';
import { Journal } from '../lib/Journal';
import type { DrawingDirectory } from '../lib/paths';
import { restoreHistory } from '../lib/restoreHistory';
import { resetRound } from '../lib/rounds';
import type { Checkpoint, Round } from './records';

export type RoundFiles = { directory: DrawingDirectory; imageFiles: ImageFiles };

/** Returns the layers that stay in memory while `checkpoint` is read. */
export type LoadedLayersGetter = (checkpoint: Checkpoint) => Layers;

/** `round` differs from the requested record when it had to be repaired, and must then be committed before editing. */
type OpenedRound = { round: Round; editor: RoundEditor };

function getEditServices({ directory }: RoundFiles, { readImageFile }: Journal): EditServices {
  return { backgroundWork: directory.backgroundWork, readImageFile };
}

/**
 * An open round. Each change is rendered first and queued in the journal second, so the journal can be replayed.
 * An edit changes `layers` and `history` in one synchronous step, because a save can read them while it renders.
 */
export class RoundEditor {
  /** True while `layers` lacks the images that `unloadLayers` released. Such a page must not be saved. */
  isUnloaded = false;
  /** The page that undo failed to go back from, because a file was unreadable. */
  private undoLimitPosition: number | null = null;
  /** The edit that redo failed to render. */
  private redoLimitPosition: number | null = null;

  private constructor(
    private readonly files: RoundFiles,
    readonly journal: Journal,
    readonly history: EditHistory,
    private layerEditor: LayerEditor,
  ) {}

  /** Starts editing a round that was just created from `layers`. */
  static create(files: RoundFiles, round: Round, layers: Layers): RoundEditor {
    const journal = new Journal(files.directory, round.strokesPath);
    return new RoundEditor(
      files,
      journal,
      new EditHistory(0),
      new LayerEditor(layers, getEditServices(files, journal)),
    );
  }

  /** Loads the nearest checkpoint and replays the edits after it. Shares the images of `getLoadedLayers` that it has. */
  static async open(files: RoundFiles, round: Round, getLoadedLayers?: LoadedLayersGetter): Promise<OpenedRound> {
    const journal = new Journal(files.directory, round.strokesPath);
    const history = await restoreHistory(journal, round.historyStartPosition);

    const checkpointAfterJournal = round.checkpoints.findLast(({ position }) => position > journal.lastPosition);
    if (checkpointAfterJournal !== undefined) {
      // The journal lost its tail, but this checkpoint still has those edits.
      return RoundEditor.open(files, resetRound(round, checkpointAfterJournal), getLoadedLayers);
    }

    const checkpoint = findNearestCheckpoint(round, history);
    let layers: Layers;
    try {
      layers = await files.imageFiles.readCheckpoint(checkpoint, getLoadedLayers?.(checkpoint));
    } catch (error) {
      // Every checkpoint but the base can be rebuilt from an earlier one.
      if (checkpoint.position === 0) throw error;
      return RoundEditor.open(files, removeCheckpoint(round, checkpoint), getLoadedLayers);
    }
    const edits = history.listEditsAfter(checkpoint.position);
    const layerEditor = await LayerEditor.replayEdits(layers, edits, getEditServices(files, journal));
    return { round, editor: new RoundEditor(files, journal, history, layerEditor) };
  }

  get layers(): Layers {
    return this.layerEditor.layers;
  }

  get canUndo(): boolean {
    return this.history.nextUndoEntry !== undefined && this.history.position !== this.undoLimitPosition;
  }

  get canRedo(): boolean {
    const entry = this.history.nextRedoEntry;
    return entry !== undefined && entry.position !== this.redoLimitPosition;
  }

  findFillRegion(point: Point, gapTolerance: number): Promise<ImagePatch | null> {
    return this.layerEditor.findFillRegion(point, gapTolerance);
  }

  freeUndoCacheForArea(area: Size): void {
    this.layerEditor.freeUndoCacheForArea(area);
  }

  /**
   * Returns whether the edit had an effect, or null, with nothing changed, when it needs `renderEdit`. Throws for an
   * edit that could not be read back, such as one with a NaN.
   */
  applyEdit(uncheckedEdit: Edit, liveStroke?: LiveStroke): boolean | null {
    const edit = editSchema.parse(uncheckedEdit);
    const result = applyEdit(this.layers, edit, liveStroke);
    return result && this.recordEdit(edit, result);
  }

  /** Like `applyEdit`, for any edit. */
  async renderEdit(uncheckedEdit: Edit): Promise<boolean> {
    const edit = editSchema.parse(uncheckedEdit);
    return this.recordEdit(edit, await this.layerEditor.renderEdit(edit));
  }

  async renderPaste({ bounds, pngs }: EncodedPatch): Promise<void> {
    const paths = Object.entries(pngs).map(([kind, png]) => [kind, this.journal.queueImageFile(png)] as const);
    await this.renderEdit({ type: 'paste', bounds, imagePaths: Object.fromEntries(paths) });
  }

  /** Returns false when the cache has no edit. If `canUndo`, use `undoFromCheckpoint` then. */
  undoFromCache(): boolean {
    const isReverted = this.canUndo && this.layerEditor.applyCachedStep('undo');
    if (isReverted) this.recordUndo();
    return isReverted;
  }

  /** Requires `canUndo`. The replay also refills the cache for the undos that follow. */
  async undoFromCheckpoint(round: Round, onUnload: () => void): Promise<void> {
    try {
      const checkpoint = findNearestCheckpoint(round, this.history, this.history.position - 1);
      const edits = this.history.listEditsAfter(checkpoint.position).slice(0, -1);
      this.unloadLayers(checkpoint, edits, onUnload);
      await this.loadLayers(checkpoint, edits);
      this.recordUndo();
    } catch {
      this.undoLimitPosition = this.history.position;
      await this.reloadLayers(round);
    }
  }

  /**
   * Frees the memory for loading `checkpoint` and replaying `edits`. Only if both pages do not fit, it releases the
   * images that `checkpoint` lacks and calls `onUnload`.
   */
  unloadLayers(checkpoint: Checkpoint, edits: Edit[], onUnload: () => void): void {
    const { size } = this.layers;
    this.freeUndoCacheForArea(size);
    const replacedKinds = this.files.imageFiles.listChangedKinds(this.layers, checkpoint);
    const byteCount = replacedKinds.length * getImageByteCount(size) + getReplayByteCount(size, edits);
    if (byteCount <= getFreeByteCount(this.layers)) return;
    const images = Object.fromEntries(replacedKinds.map(kind => [kind, null]));
    this.replaceLayerEditor(
      new LayerEditor(changeLayers(this.layers, { images }), getEditServices(this.files, this.journal)),
    );
    this.isUnloaded = true;
    onUnload();
  }

  /** Reverses `unloadLayers` after a failed load, from the nearest checkpoint that can be read. */
  async reloadLayers(round: Round): Promise<void> {
    for (const checkpoint of listEarlierCheckpoints(round, this.history)) {
      if (!this.isUnloaded) return;
      await this.loadLayers(checkpoint, this.history.listEditsAfter(checkpoint.position)).catch(() => undefined);
    }
  }

  /** Returns false when the cache has no undone edit. If `canRedo`, use `redoFromJournal` then. */
  redoFromCache(): boolean {
    const isRedone = this.canRedo && this.layerEditor.applyCachedStep('redo');
    if (isRedone) this.recordRedo();
    return isRedone;
  }

  async redoFromJournal(): Promise<void> {
    const entry = this.history.nextRedoEntry;
    if (entry === undefined) return;
    try {
      this.layerEditor.addUndoStep(await this.layerEditor.renderEdit(entry.edit));
      this.recordRedo();
    } catch {
      this.redoLimitPosition = entry.position;
    }
  }

  dispose(): void {
    this.layerEditor.dispose();
  }

  private async loadLayers(checkpoint: Checkpoint, edits: Edit[]): Promise<void> {
    const layers = await this.files.imageFiles.readCheckpoint(checkpoint, this.layers);
    const retainedByteCount = listUnsharedImages(this.layers, layers).length * getImageByteCount(layers.size);
    const services = getEditServices(this.files, this.journal);
    this.replaceLayerEditor(await LayerEditor.replayEdits(layers, edits, services, retainedByteCount));
    this.isUnloaded = false;
  }

  private replaceLayerEditor(layerEditor: LayerEditor): void {
    this.layerEditor.dispose();
    this.layerEditor = layerEditor;
  }

  /** An edit with no effect is dropped. */
  private recordEdit(edit: Edit, result: EditResult): boolean {
    if (result.layers === this.layers) return false;
    this.layerEditor.addUndoStep(result);
    this.history.pushEntry({ position: this.journal.queueRecord({ type: 'edit', edit }), edit });
    return true;
  }

  private recordUndo(): void {
    this.journal.queueRecord({ type: 'undo', editPosition: this.history.position });
    this.history.undo();
  }

  private recordRedo(): void {
    this.history.redo();
    this.journal.queueRecord({ type: 'redo', editPosition: this.history.position });
  }
}
