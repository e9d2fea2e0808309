import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveStroke } from '@/engine/brushes';
import { isSlowEdit, type Edit } from '@/engine/edits';
import type { Point } from '@/engine/geometry';
import { releaseLayers, retainLayers, type LayerPatch, type Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';

import { CHECKPOINT_INTERVAL, IDLE_SAVE_DELAY_MS, SAVE_RETRY_DELAY_MS } from '../config/limits';
import { TaskQueue } from '../lib/TaskQueue';
import { commitTitle } from '../lib/titles';
import type { NewRound, OpenDrawing } from './OpenDrawing';
import type { Manifest, Round } from './records';

/** Two frames, in which the screen mounts its progress indicator. That then animates on the UI thread. */
const PROGRESS_MOUNT_DELAY_MS = 32;

type SessionState = Manifest & {
  /** Its images are disposed after the next change. Use `retainLayers` to keep them longer. */
  layers: Layers;
  /** Identifies the page within the current round. Undo returns it to its earlier value. */
  journalPosition: number;
  canUndo: boolean;
  canRedo: boolean;
  /** Whether the current round has children and has changed since the last one was made. */
  canKeepEdits: boolean;
  /** Whether the page is about to be replaced. Edits, undos and redos wait until it is. */
  isBusy: boolean;
  /** Why the last write failed. The work stays in memory and the write is retried until it succeeds. */
  saveError: Error | null;
};

function readState({
  manifest,
  editor,
  hasEditsAfterBranchPoint,
}: OpenDrawing): Omit<SessionState, 'isBusy' | 'saveError'> {
  const { layers, history, canUndo, canRedo } = editor;
  return {
    ...manifest,
    layers,
    journalPosition: history.position,
    canUndo,
    canRedo,
    canKeepEdits: hasEditsAfterBranchPoint,
  };
}

/** An open drawing as the screens use it: publishes its state, orders its operations and schedules its saves. */
export class DrawingSession {
  readonly store: StoreApi<SessionState>;
  private readonly taskQueue = new TaskQueue(() => this.publishState());
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private saveError: Error | null = null;
  private isDisposed = false;

  /** `onSaved` is called after each save that leaves nothing to write. */
  constructor(
    private readonly drawing: OpenDrawing,
    private readonly onSaved: () => void,
  ) {
    this.store = createStore<SessionState>(() => ({ ...readState(drawing), isBusy: false, saveError: null }));
    retainLayers(this.store.getState().layers);
    if (!drawing.isThumbnailCurrent) this.scheduleSave(IDLE_SAVE_DELAY_MS);
  }

  /**
   * Applies `edit` as one undo step and appends it to the journal on disk. `liveStroke` is the edit's stroke as it was
   * just drawn, and can be disposed once this returns.
   */
  commitEdit(edit: Edit, liveStroke?: LiveStroke): void {
    if (liveStroke !== undefined && !this.taskQueue.isBlocked) {
      this.drawing.editor.applyEdit(edit, liveStroke);
      this.saveChange();
    } else {
      this.taskQueue.runWhenUnblocked(() => this.renderEdit(edit, () => this.drawing.editor.applyEdit(edit)));
    }
  }

  /** Like `commitEdit`. The drawing stores its own copy of the pixels, and the caller disposes `patch` afterward. */
  commitPaste(patch: LayerPatch): Promise<void> {
    return this.taskQueue.enqueueBlocking(async () => {
      await this.drawing.editor.applyPaste(patch);
      this.saveChange();
    });
  }

  undo(): void {
    this.taskQueue.runWhenUnblocked(() => {
      const { editor } = this.drawing;
      if (!editor.canUndo) return;
      if (editor.undoFromCache()) return this.saveChange();
      void this.taskQueue.enqueueBlocking(async () => {
        await editor.undoFromCheckpoint(this.drawing.round, () => this.publishState());
        this.saveChange();
      });
    });
  }

  redo(): void {
    this.taskQueue.runWhenUnblocked(() => {
      const { editor } = this.drawing;
      const entry = editor.history.nextRedoEntry;
      if (entry !== undefined) this.renderEdit(entry.edit, () => editor.redo());
    });
  }

  /** Returns the region that Fill would paint from `point`. The caller disposes its image. */
  findFillRegion(point: Point, gapTolerance: number): ImagePatch | null {
    return this.drawing.editor.findFillRegion(point, gapTolerance);
  }

  /**
   * Adds a child of the current round and makes it current. Once this resolves, the round is on disk and the session
   * owns the images in `changes`. When it rejects, nothing has changed and the caller still owns them.
   */
  keepRound(newRound: NewRound): Promise<void> {
    return this.taskQueue.enqueueBlocking(() => this.drawing.addRound(newRound));
  }

  /** When `canKeepEdits`, moves those edits into a new `manual` child round and restores the parent. */
  keepEdits(): Promise<void> {
    return this.taskQueue.enqueueBlocking(() => this.drawing.moveEditsToChildRound());
  }

  /** Rejects, and stays on the current round, when that cannot be saved or the other cannot be read. */
  selectRound(roundId: string): Promise<void> {
    return this.taskQueue.enqueueBlocking(() => this.drawing.selectRound(roundId, () => this.publishState()));
  }

  /** Returns the page of another round, which the caller passes to `releaseLayers`. */
  loadRoundLayers(roundId: string): Promise<Layers> {
    return this.drawing.loadRoundLayers(roundId);
  }

  getThumbnailUri(round: Round): string {
    const { fileStore, resolvePath } = this.drawing.files.directory;
    return fileStore.getUri(resolvePath(round.imagePath));
  }

  setTitle(title: string): Promise<void> {
    return this.taskQueue.enqueue(async () => commitTitle(this.drawing.manifestFile, title));
  }

  /** Writes the thumbnail and a checkpoint now. Never rejects: a failure becomes `saveError`. */
  save(): Promise<void> {
    return this.enqueueSave(1);
  }

  /** Resolves when no operation or save is running or waiting. */
  waitUntilIdle(): Promise<void> {
    return this.taskQueue.waitUntilEmpty();
  }

  dispose(): void {
    if (this.isDisposed) return;
    this.isDisposed = true;
    clearTimeout(this.saveTimer);
    releaseLayers(this.store.getState().layers);
    this.drawing.editor.dispose();
  }

  /** Calls `applyEdit` at once, or as a blocking task when `edit` is slow. */
  private renderEdit(edit: Edit, applyEdit: () => void): void {
    if (!isSlowEdit(edit, this.drawing.editor.layers.size)) {
      applyEdit();
      return this.saveChange();
    }
    void this.taskQueue.enqueueBlocking(async () => {
      await new Promise(resolve => setTimeout(resolve, PROGRESS_MOUNT_DELAY_MS));
      applyEdit();
      this.saveChange();
    });
  }

  private saveChange(): void {
    try {
      this.drawing.editor.journal.flush();
    } catch (error) {
      this.saveError = error as Error;
    }
    // Continuous editing postpones the idle save, so an overdue checkpoint is written at once to bound the replay.
    const isCheckpointOverdue = this.drawing.countEditsAfterCheckpoint() >= 2 * CHECKPOINT_INTERVAL;
    this.scheduleSave(isCheckpointOverdue && this.saveError === null ? 0 : IDLE_SAVE_DELAY_MS);
    this.publishState();
  }

  private scheduleSave(delayMs: number, checkpointEditCount = CHECKPOINT_INTERVAL): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => void this.enqueueSave(checkpointEditCount), delayMs);
  }

  private async enqueueSave(checkpointEditCount: number): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    await this.taskQueue.enqueue(async () => {
      if (this.isDisposed) return;
      try {
        await this.drawing.saveRound(checkpointEditCount);
        // An append can have failed while the images were being encoded.
        this.drawing.editor.journal.flush();
        this.saveError = null;
      } catch (error) {
        this.saveError = error as Error;
        this.scheduleSave(SAVE_RETRY_DELAY_MS, checkpointEditCount);
      }
    });
    await this.waitUntilIdle();
    if (this.saveTimer === undefined && !this.isDisposed) this.onSaved();
  }

  private publishState(): void {
    if (this.isDisposed) return;
    // The store holds its own reference, so its layers are valid even while the editor is being replaced.
    const previousLayers = this.store.getState().layers;
    retainLayers(this.drawing.editor.layers);
    this.store.setState({ ...readState(this.drawing), isBusy: this.taskQueue.isBlocked, saveError: this.saveError });
    releaseLayers(previousLayers);
  }
}
