import type { LiveStroke } from '@/engine/brushes';
import { editSchema, type Edit } from '@/engine/edits';
import type { Point } from '@/engine/geometry';
import { canLoadSecondPage, EditHistory, LayerEditor } from '@/engine/history';
import { changeLayers, RASTER_LAYER_KINDS, type LayerPatch, type Layers, type RasterLayerKind } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

import { findNearestCheckpoint, listEarlierCheckpoints, removeCheckpoint } from '../lib/checkpoints';
import type { ImageFiles } from '../lib/ImageFiles';
import { Journal, type JournalRecord } from '../lib/Journal';
import type { DrawingDirectory } from '../lib/paths';
import { resetRound } from '../lib/rounds';
import type { Checkpoint, Round } from './records';

export type RoundFiles = { directory: DrawingDirectory; imageFiles: ImageFiles };

/** Returns the layers that stay in memory while `checkpoint` is read. */
export type LoadedLayersGetter = (checkpoint: Checkpoint) => Layers;

/** `round` differs from the requested record when it had to be repaired, and must then be committed before editing. */
type OpenedRound = { round: Round; editor: RoundEditor };

function restoreHistory(startPosition: number, records: JournalRecord[]): EditHistory {
  const history = new EditHistory(startPosition);
  for (const record of records) {
    if (record.type === 'edit') {
      history.pushEntry(record);
    } else if (record.editPosition > startPosition) {
      // An undo of an earlier edit was always redone, or the history could not start at `startPosition`.
      history[record.type]();
    }
  }
  return history;
}

/** An open round. Each change is rendered first and queued in the journal second, so the journal can be replayed. */
export class RoundEditor {
  /** True while `layers` lacks the images that `unloadLayers` released. Such a page must not be saved. */
  isUnloaded = false;
  /** The page that undo failed to go back from, because a file was unreadable. */
  private undoLimitPosition: number | null = null;

  private constructor(
    private readonly files: RoundFiles,
    readonly journal: Journal,
    readonly history: EditHistory,
    private layerEditor: LayerEditor,
  ) {}

  /** Starts editing a round that was just created from `layers`. */
  static create(files: RoundFiles, round: Round, layers: Layers): RoundEditor {
    const journal = new Journal(files.directory, round.strokesPath);
    return new RoundEditor(files, journal, new EditHistory(0), new LayerEditor(layers, journal.readImageFile));
  }

  /** Loads the nearest checkpoint and replays the edits after it. Shares the images of `getLoadedLayers` that it has. */
  static async open(files: RoundFiles, round: Round, getLoadedLayers?: LoadedLayersGetter): Promise<OpenedRound> {
    const journal = new Journal(files.directory, round.strokesPath);
    const history = restoreHistory(round.historyStartPosition, journal.loadRecords(round.historyStartPosition));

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
    const layerEditor = await LayerEditor.replayEdits(layers, edits, journal.readImageFile);
    return { round, editor: new RoundEditor(files, journal, history, layerEditor) };
  }

  get layers(): Layers {
    return this.layerEditor.layers;
  }

  get canUndo(): boolean {
    return this.history.nextUndoEntry !== undefined && this.history.position !== this.undoLimitPosition;
  }

  get canRedo(): boolean {
    return this.history.nextRedoEntry !== undefined;
  }

  findFillRegion(point: Point, gapTolerance: number): ImagePatch | null {
    return this.layerEditor.findFillRegion(point, gapTolerance);
  }

  /** Throws for an edit that could not be read back, such as one with a NaN. An edit with no effect is dropped. */
  applyEdit(uncheckedEdit: Edit, liveStroke?: LiveStroke): void {
    const edit = editSchema.parse(uncheckedEdit);
    if (this.layerEditor.applyEdit(edit, liveStroke)) {
      this.history.pushEntry({ position: this.journal.queueRecord({ type: 'edit', edit }), edit });
    }
  }

  async applyPaste({ bounds, images }: LayerPatch): Promise<void> {
    const imagePaths: Partial<Record<RasterLayerKind, string>> = {};
    for (const kind of RASTER_LAYER_KINDS) {
      const image = images[kind];
      if (!image) continue;
      imagePaths[kind] = this.journal.queueImageFile(await this.files.directory.backgroundWork.encodePng(image));
    }
    this.applyEdit({ type: 'paste', bounds, imagePaths });
  }

  /** Requires `canUndo`. Returns false when the edit is too old for the cache; use `undoFromCheckpoint` then. */
  undoFromCache(): boolean {
    const isReverted = this.layerEditor.revertEdit();
    if (isReverted) this.recordUndo();
    return isReverted;
  }

  /** Requires `canUndo`. The replay also refills the cache for the undos that follow. */
  async undoFromCheckpoint(round: Round, onUnload: () => void): Promise<void> {
    try {
      const checkpoint = findNearestCheckpoint(round, this.history, this.history.position - 1);
      this.unloadLayers(checkpoint, onUnload);
      await this.loadLayers(checkpoint, this.history.listEditsAfter(checkpoint.position).slice(0, -1));
      this.recordUndo();
    } catch {
      this.undoLimitPosition = this.history.position;
      await this.reloadLayers(round);
    }
  }

  /** Releases the images that `checkpoint` lacks and calls `onUnload`, but only if both pages do not fit in memory. */
  unloadLayers(checkpoint: Checkpoint, onUnload: () => void): void {
    const replacedKinds = RASTER_LAYER_KINDS.filter(kind => {
      const image = this.layers.images[kind];
      return image !== null && !this.files.imageFiles.isImageInCheckpoint(image, checkpoint);
    });
    if (canLoadSecondPage(this.layers.size, replacedKinds.length)) return;
    const images = Object.fromEntries(replacedKinds.map(kind => [kind, null]));
    this.replaceLayerEditor(new LayerEditor(changeLayers(this.layers, { images }), this.journal.readImageFile));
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

  redo(): void {
    const entry = this.history.nextRedoEntry;
    if (entry === undefined) return;
    this.layerEditor.replayEdit(entry.edit);
    this.history.redo();
    this.journal.queueRecord({ type: 'redo', editPosition: entry.position });
  }

  dispose(): void {
    this.layerEditor.dispose();
  }

  private async loadLayers(checkpoint: Checkpoint, edits: Edit[]): Promise<void> {
    const layers = await this.files.imageFiles.readCheckpoint(checkpoint, this.layers);
    this.replaceLayerEditor(await LayerEditor.replayEdits(layers, edits, this.journal.readImageFile));
    this.isUnloaded = false;
  }

  private replaceLayerEditor(layerEditor: LayerEditor): void {
    this.layerEditor.dispose();
    this.layerEditor = layerEditor;
  }

  private recordUndo(): void {
    this.journal.queueRecord({ type: 'undo', editPosition: this.history.position });
    this.history.undo();
  }
}
