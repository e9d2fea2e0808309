import { EditHistory } from '@/engine/history';

import type { Journal } from './Journal';

/** Loads the records of `journal` after `startPosition`, and returns the undo and redo stacks that they lead to. */
export async function restoreHistory(journal: Journal, startPosition: number): Promise<EditHistory> {
  const history = new EditHistory(startPosition);
  for (const record of await journal.loadRecords(startPosition)) {
    if (record.type === 'edit') {
      history.pushEntry(record);
    } else if (record.editPosition > startPosition) {
      // An undo of an earlier edit was always redone, or the history could not start at `startPosition`.
      history[record.type]();
    }
  }
  return history;
}
