import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveStroke } from '@/engine/brushes';
import type { Edit } from '@/engine/edits';
import type { Point, Size } from '@/engine/geometry';
import { releaseLayers, retainLayers, type EncodedPatch, type Layers } from '@/engine/layers';
import type { ImagePatch } from '@/engine/raster';
import { TaskQueue, waitUntilAllEmpty } from '@/engine/scheduling';

import { commitTitle } from '../lib/titles';
import type { NewRound, OpenDrawing } from './OpenDrawing';
import type { Manifest, Round } from './records';
import type { RoundEditor } from './RoundEditor';
import { SaveScheduler } from './SaveScheduler';

type SessionState = Manifest & {
  /** Its images are disposed after the next change. Use `retainLayers` to keep them longer. */
  layers: Layers;
  /** Identifies the page within the current round. Undo returns it to its earlier value. */
  journalPosition: number;
  canUndo: boolean;
  canRedo: boolean;
  /** Whether the current round has children and has changed since the last one was made. */
  canKeepEdits: boolean;
  /** Whether an operation on the page, such as a fill, is still running. Later ones wait for it. */
  hasPendingOperation: boolean;
  /** Whether a pending operation replaces the whole page, which the user must not draw on meanwhile. */
  isBusy: boolean;
  /** Why the last write failed. The work stays in memory and the write is retried until it succeeds. */
  saveError: Error | null;
};

function readState({
  manifest,
  editor,
  hasEditsAfterBranchPoint,
}: OpenDrawing): Omit<SessionState, 'hasPendingOperation' | 'isBusy' | 'saveError'> {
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

/** An open drawing as the screens use it: publishes its state and orders its operations. */
export class DrawingSession {
  readonly store: StoreApi<SessionState>;
  /** Orders everything that changes the page or needs it unchanged. */
  private readonly pageQueue = new TaskQueue(() => this.publishState());
  /** Orders everything that commits the manifest. It is separate, so that no edit waits for a save. */
  private readonly manifestQueue = new TaskQueue(() => this.publishState());
  private readonly saveScheduler: SaveScheduler;
  private busyOperationCount = 0;
  private isDisposed = false;

  /** `onSaved` is called after each save that leaves nothing to write. */
  constructor(
    private readonly drawing: OpenDrawing,
    onSaved: () => void,
  ) {
    this.saveScheduler = new SaveScheduler(drawing, this.pageQueue, this.manifestQueue, onSaved);
    this.store = createStore<SessionState>(() => ({
      ...readState(drawing),
      hasPendingOperation: false,
      isBusy: false,
      saveError: null,
    }));
    retainLayers(this.store.getState().layers);
  }

  /**
   * Applies `edit` as one undo step, appends it to the journal on disk, and resolves to whether it had an effect.
   * `liveStroke` is the edit's stroke as it was just drawn, and can be disposed once this returns. With it, and for an
   * edit that paints no pixels, the work is done before this returns, unless another operation is pending.
   */
  async commitEdit(edit: Edit, liveStroke?: LiveStroke): Promise<boolean> {
    const isChanged = this.pageQueue.isEmpty ? this.drawing.editor.applyEdit(edit, liveStroke) : null;
    if (isChanged === null) return this.enqueueChange(editor => editor.renderEdit(edit));
    this.saveChange();
    return isChanged;
  }

  /** Like `commitEdit`. The drawing stores the files of `patch`. */
  commitPaste(patch: EncodedPatch): Promise<void> {
    return this.enqueueChange(editor => editor.renderPaste(patch));
  }

  undo(): void {
    if (this.pageQueue.isEmpty && this.drawing.editor.undoFromCache()) return this.saveChange();
    void this.enqueueChange(async editor => {
      if (!editor.canUndo || editor.undoFromCache()) return;
      await this.runAsBusy(() =>
        this.manifestQueue.enqueue(() => editor.undoFromCheckpoint(this.drawing.round, () => this.publishState())),
      );
    });
  }

  redo(): void {
    if (this.pageQueue.isEmpty && this.drawing.editor.redoFromCache()) return this.saveChange();
    void this.enqueueChange(async editor => {
      if (!editor.redoFromCache()) await editor.redoFromJournal();
    });
  }

  /** Returns the region that Fill would paint from `point`. The caller disposes its image. */
  findFillRegion(point: Point, gapTolerance: number): Promise<ImagePatch | null> {
    return this.pageQueue.enqueue(() => this.drawing.editor.findFillRegion(point, gapTolerance));
  }

  /** Call this before processing an image of the size `area`. Only a large one needs the memory of the cache. */
  freeUndoCacheForArea(area: Size): void {
    this.drawing.editor.freeUndoCacheForArea(area);
  }

  /**
   * Adds a child of the current round and makes it current. Once this resolves, the round is on disk and the session
   * owns the images in `changes`. When it rejects, nothing has changed and the caller still owns them.
   */
  keepRound(newRound: NewRound): Promise<void> {
    return this.enqueueRoundOperation(() => this.drawing.addRound(newRound));
  }

  /** When `canKeepEdits`, moves those edits into a new `manual` child round and restores the parent. */
  keepEdits(): Promise<void> {
    return this.enqueueRoundOperation(() => this.drawing.moveEditsToChildRound());
  }

  /** Rejects, and stays on the current round, when that cannot be saved or the other cannot be read. */
  selectRound(roundId: string): Promise<void> {
    return this.enqueueRoundOperation(() => this.drawing.selectRound(roundId, () => this.publishState()));
  }

  /** Returns the flattened page of another round, which the caller passes to `releaseLayers`. */
  loadRoundPreview(roundId: string, signal: AbortSignal): Promise<Layers> {
    return this.pageQueue.enqueue(() => this.drawing.loadRoundPreview(roundId, signal));
  }

  getThumbnailUri(round: Round): string {
    const { fileStore, resolvePath } = this.drawing.files.directory;
    return fileStore.getUri(resolvePath(round.imagePath));
  }

  setTitle(title: string): Promise<void> {
    return this.manifestQueue.enqueue(async () => commitTitle(this.drawing.manifestFile, title));
  }

  /** Writes the thumbnail and a checkpoint now. Never rejects: a failure becomes `saveError`. */
  async save(): Promise<void> {
    await this.pageQueue.waitUntilEmpty();
    await this.saveScheduler.saveNow(1);
  }

  /** Resolves when no operation or save is running or waiting. */
  waitUntilIdle(): Promise<void> {
    return waitUntilAllEmpty([this.pageQueue, this.manifestQueue]);
  }

  dispose(): void {
    if (this.isDisposed) return;
    this.isDisposed = true;
    this.saveScheduler.dispose();
    releaseLayers(this.store.getState().layers);
    this.drawing.editor.dispose();
  }

  private enqueueChange<Result>(change: (editor: RoundEditor) => Promise<Result>): Promise<Result> {
    return this.pageQueue.enqueue(async () => {
      const result = await change(this.drawing.editor);
      this.saveChange();
      return result;
    });
  }

  private enqueueRoundOperation(operation: () => Promise<void>): Promise<void> {
    return this.runAsBusy(() => this.pageQueue.enqueue(() => this.manifestQueue.enqueue(operation)));
  }

  private async runAsBusy(operation: () => Promise<void>): Promise<void> {
    this.busyOperationCount += 1;
    try {
      await operation();
    } finally {
      this.busyOperationCount -= 1;
      this.publishState();
    }
  }

  private saveChange(): void {
    this.saveScheduler.saveChange();
    this.publishState();
  }

  private publishState(): void {
    if (this.isDisposed) return;
    // The store holds its own reference, so its layers are valid even while the editor is being replaced.
    const previousLayers = this.store.getState().layers;
    retainLayers(this.drawing.editor.layers);
    this.store.setState({
      ...readState(this.drawing),
      hasPendingOperation: !this.pageQueue.isEmpty,
      isBusy: this.busyOperationCount > 0,
      saveError: this.saveScheduler.error,
    });
    releaseLayers(previousLayers);
  }
}
