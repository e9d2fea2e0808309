import { EditHistory } from '@/engine/history';

import type { Journal } from './Journal';

/** Loads the records of `journal` after `startPosition`, and returns the undo and redo stacks that they lead to. */
export function restoreHistory(journal: Journal, startPosition: number): EditHistory {
  const history = new EditHistory(startPosition);
  for (const record of journal.loadRecords(startPosition)) {
    if (record.type === 'edit') {
      history.pushEntry(record);
    } else if (record.editPosition > startPosition) {
      // An undo of an earlier edit was always redone, or the history could not start at `startPosition`.
      history[record.type]();
    }
  }
  return history;
}
