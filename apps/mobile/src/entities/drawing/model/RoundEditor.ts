import type { LiveStroke } from '@/engine/brushes';
import { editSchema, type Edit } from '@/engine/edits';
import type { Point } from '@/engine/geometry';
import { EditHistory, LayerEditor } from '@/engine/history';
import { RASTER_LAYER_KINDS, type LayerPatch, type Layers, type RasterLayerKind } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

import { findNearestCheckpoint, removeCheckpoint } from '../lib/checkpoints';
import type { ImageFiles } from '../lib/ImageFiles';
import { Journal, type JournalRecord } from '../lib/Journal';
import type { DrawingDirectory } from '../lib/paths';
import { resetRound } from '../lib/rounds';
import type { Round } from './records';

export type RoundFiles = { directory: DrawingDirectory; imageFiles: ImageFiles };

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

  /** Loads the nearest checkpoint and replays the edits after it. Shares the unchanged images of `loadedLayers`. */
  static async open(files: RoundFiles, round: Round, loadedLayers?: Layers): Promise<OpenedRound> {
    const journal = new Journal(files.directory, round.strokesPath);
    const history = restoreHistory(round.historyStartPosition, journal.loadRecords(round.historyStartPosition));

    const checkpointAfterJournal = round.checkpoints.findLast(({ position }) => position > journal.lastPosition);
    if (checkpointAfterJournal !== undefined) {
      // The journal lost its tail, but this checkpoint still has those edits.
      return RoundEditor.open(files, resetRound(round, checkpointAfterJournal), loadedLayers);
    }

    const checkpoint = findNearestCheckpoint(round, history);
    let layers: Layers;
    try {
      layers = await files.imageFiles.readCheckpoint(checkpoint, loadedLayers);
    } catch (error) {
      // Every checkpoint but the base can be rebuilt from an earlier one.
      if (checkpoint.position === 0) throw error;
      return RoundEditor.open(files, removeCheckpoint(round, checkpoint), loadedLayers);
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
  async undoFromCheckpoint(round: Round): Promise<void> {
    try {
      const checkpoint = findNearestCheckpoint(round, this.history, this.history.position - 1);
      const layers = await this.files.imageFiles.readCheckpoint(checkpoint, this.layers);
      const edits = this.history.listEditsAfter(checkpoint.position).slice(0, -1);
      const layerEditor = await LayerEditor.replayEdits(layers, edits, this.journal.readImageFile);
      this.layerEditor.dispose();
      this.layerEditor = layerEditor;
      this.recordUndo();
    } catch {
      this.undoLimitPosition = this.history.position;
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

  private recordUndo(): void {
    this.journal.queueRecord({ type: 'undo', editPosition: this.history.position });
    this.history.undo();
  }
}
