import type { Edit } from '@/engine/edits';

/** The number of edits that can always be undone. */
export const MIN_UNDO_DEPTH = 100;

/** `position` is unique and increases with time. It identifies both the edit and the page after it. */
export type HistoryEntry = { position: number; edit: Edit };

/** The undo and redo stacks. */
export class EditHistory {
  private appliedEntries: HistoryEntry[] = [];
  private undoneEntries: HistoryEntry[] = [];

  /** `startPosition` identifies the oldest page that undo can reach. */
  constructor(public startPosition: number) {}

  /** Identifies the current page. */
  get position(): number {
    return this.nextUndoEntry?.position ?? this.startPosition;
  }

  get nextUndoEntry(): HistoryEntry | undefined {
    return this.appliedEntries.at(-1);
  }

  get nextRedoEntry(): HistoryEntry | undefined {
    return this.undoneEntries.at(-1);
  }

  pushEntry(entry: HistoryEntry): void {
    this.appliedEntries.push(entry);
    this.undoneEntries = [];
  }

  undo(): void {
    this.undoneEntries.push(...this.appliedEntries.splice(-1));
  }

  redo(): void {
    this.appliedEntries.push(...this.undoneEntries.splice(-1));
  }

  /** Returns the position of every page that undo and redo can reach, in ascending order. */
  listPositions(): number[] {
    const entries = [...this.appliedEntries, ...[...this.undoneEntries].reverse()];
    return [this.startPosition, ...entries.map(entry => entry.position)];
  }

  /** Returns the applied edits that lead from the page at `position` to the current page. */
  listEditsAfter(position: number): Edit[] {
    return this.appliedEntries.filter(entry => entry.position > position).map(entry => entry.edit);
  }

  /** Makes the page at `position` the oldest that undo can reach. `position` must not be after the current page. */
  truncateBefore(position: number): void {
    this.startPosition = position;
    this.appliedEntries = this.appliedEntries.filter(entry => entry.position > position);
  }
}
