import type { FileStore } from '@/shared/services';

import { parseJson } from './parseJson';

/** Appends `record` to an NDJSON file. The line break comes first, so that it terminates a torn previous record. */
export function appendRecord(fileStore: FileStore, path: string, record: object): void {
  fileStore.appendText(path, `\n${JSON.stringify(record)}`);
}

/** Returns the last complete record of an NDJSON file, or undefined when it has none or does not exist. */
export function readLastRecord(fileStore: FileStore, path: string): unknown {
  const lines = fileStore.exists(path) ? fileStore.readText(path).split('\n') : [];
  return lines.map(parseJson).findLast(record => record !== undefined);
}
