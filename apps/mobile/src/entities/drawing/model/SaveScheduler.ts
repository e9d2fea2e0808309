import { waitUntilAllEmpty, type TaskQueue } from '@/engine/scheduling';

import { CHECKPOINT_INTERVAL, IDLE_SAVE_DELAY_MS, SAVE_RETRY_DELAY_MS } from '../config/limits';
import type { OpenDrawing } from './OpenDrawing';

/** Decides when an open drawing's thumbnail and checkpoints are written, and retries a write until it succeeds. */
export class SaveScheduler {
  /** Why the last write failed. */
  error: Error | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  /** The queues are those of `DrawingSession`. `onSaved` is called after each save that leaves nothing to write. */
  constructor(
    private readonly drawing: OpenDrawing,
    private readonly pageQueue: TaskQueue,
    private readonly manifestQueue: TaskQueue,
    private readonly onSaved: () => void,
  ) {
    if (!drawing.isThumbnailCurrent) this.scheduleSave(IDLE_SAVE_DELAY_MS);
  }

  /** Appends the latest change to the journal now, and schedules the slower writes. */
  saveChange(): void {
    try {
      this.drawing.editor.journal.flush();
    } catch (error) {
      this.error = error as Error;
    }
    // Continuous editing postpones the idle save, so an overdue checkpoint is written at once to bound the replay.
    this.scheduleSave(this.drawing.isCheckpointOverdue && this.error === null ? 0 : IDLE_SAVE_DELAY_MS);
  }

  /** Writes a checkpoint when at least `checkpointEditCount` edits follow the last one. Never rejects. */
  async saveNow(checkpointEditCount: number): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.saveRound(checkpointEditCount);
    if (this.drawing.isCheckpointOverdue && this.error === null) {
      // Edits arrive faster than a checkpoint can be written, so they wait for this one.
      await this.pageQueue.enqueue(() => this.saveRound(checkpointEditCount));
    }
    await waitUntilAllEmpty([this.pageQueue, this.manifestQueue]);
    if (this.timer === undefined && !this.isDisposed) this.onSaved();
  }

  dispose(): void {
    this.isDisposed = true;
    clearTimeout(this.timer);
  }

  private scheduleSave(delayMs: number, checkpointEditCount = CHECKPOINT_INTERVAL): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.saveNow(checkpointEditCount), delayMs);
  }

  private saveRound(checkpointEditCount: number): Promise<void> {
    return this.manifestQueue.enqueue(async () => {
      if (this.isDisposed) return;
      try {
        await this.drawing.saveRound(checkpointEditCount);
        // An append can have failed while the images were being encoded.
        this.drawing.editor.journal.flush();
        this.error = null;
      } catch (error) {
        this.error = error as Error;
        this.scheduleSave(SAVE_RETRY_DELAY_MS, checkpointEditCount);
      }
    });
  }
}
