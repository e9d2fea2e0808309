import { z } from 'zod';

import { editSchema } from '@/engine/edits';
import { TimeSlicer } from '@/engine/scheduling';
import { appendRecord, createId, parseJson } from '@/shared/lib';

import type { DrawingDirectory } from './paths';

/** The journal is split into files of this many records, so that opening a round reads only the last few. */
const RECORDS_PER_SEGMENT = 50;
const SEGMENT_EXTENSION = '.ndjson';

const headerSchema = z.object({ position: z.int().positive(), at: z.iso.datetime() });
const actionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('edit'), edit: editSchema }),
  z.object({ type: z.enum(['undo', 'redo']), editPosition: z.int().positive() }),
]);

type JournalAction = z.infer<typeof actionSchema>;
type JournalRecord = z.infer<typeof headerSchema> & JournalAction;

function getSegmentIndex(position: number): number {
  return Math.floor(position / RECORDS_PER_SEGMENT);
}

/** The append-only log of a round's edits, undos and redos. What cannot be written stays queued for the next flush. */
export class Journal {
  /** The position of the last record, queued ones included. */
  lastPosition = 0;
  lastChangedAt: string | null = null;

  private readonly queuedRecords: JournalRecord[] = [];
  private readonly queuedImages = new Map<string, Uint8Array>();

  constructor(
    private readonly directory: DrawingDirectory,
    private readonly strokesPath: string,
  ) {}

  get hasQueuedRecords(): boolean {
    return this.queuedRecords.length > 0;
  }

  /** Finds the end of the journal and returns the records after `startPosition`. Throws when one of them is lost. */
  async loadRecords(startPosition: number): Promise<JournalRecord[]> {
    const slicer = new TimeSlicer();
    const records: JournalRecord[] = [];
    for (const line of this.readLines(getSegmentIndex(startPosition))) {
      await slicer.yieldIfExpired();
      // A failed append leaves a torn line, or a complete one that its retry then repeats.
      const content = parseJson(line);
      if (content === undefined) continue;
      const header = headerSchema.parse(content);
      if (header.position <= this.lastPosition) continue;

      this.lastPosition = header.position;
      this.lastChangedAt = header.at;
      if (header.position > startPosition) records.push({ ...header, ...actionSchema.parse(content) });
    }
    if (records.length < this.lastPosition - startPosition) {
      throw new Error(`${this.strokesPath} lacks a record between positions ${startPosition} and ${this.lastPosition}`);
    }
    return records;
  }

  /** Returns the position of the new record. */
  queueRecord(action: JournalAction): number {
    this.lastPosition += 1;
    this.lastChangedAt = new Date().toISOString();
    this.queuedRecords.push({ position: this.lastPosition, at: this.lastChangedAt, ...action });
    return this.lastPosition;
  }

  /** Queues a PNG for a record to refer to, and returns its path. */
  queueImageFile(bytes: Uint8Array): string {
    const path = `${this.strokesPath}/${createId()}.png`;
    this.queuedImages.set(path, bytes);
    return path;
  }

  readonly readImageFile = (path: string): Uint8Array =>
    this.queuedImages.get(path) ?? this.directory.fileStore.readBytes(this.directory.resolvePath(path));

  /** Writes everything queued, images before the records that refer to them. Throws at the first failure. */
  flush(): void {
    const { fileStore, resolvePath } = this.directory;
    for (const [path, bytes] of this.queuedImages) {
      fileStore.writeFile(resolvePath(path), bytes);
      this.queuedImages.delete(path);
    }
    for (let record = this.queuedRecords[0]; record !== undefined; record = this.queuedRecords[0]) {
      appendRecord(fileStore, this.getSegmentPath(getSegmentIndex(record.position)), record);
      this.queuedRecords.shift();
    }
  }

  private getSegmentPath(segmentIndex: number): string {
    return this.directory.resolvePath(`${this.strokesPath}/${segmentIndex}${SEGMENT_EXTENSION}`);
  }

  private readLines(firstSegmentIndex: number): string[] {
    const { fileStore, resolvePath } = this.directory;
    return fileStore
      .listDirectory(resolvePath(this.strokesPath))
      .filter(name => name.endsWith(SEGMENT_EXTENSION))
      .map(name => parseInt(name, 10))
      .filter(segmentIndex => segmentIndex >= firstSegmentIndex)
      .sort((first, second) => first - second)
      .flatMap(segmentIndex => this.readSegmentLines(this.getSegmentPath(segmentIndex)));
  }

  private readSegmentLines(path: string): string[] {
    const [prefix = '', ...lines] = this.directory.fileStore.readText(path).split('\n');
    // Every append starts with a line break. Only the zero bytes that a power loss can leave may come before the first.
    if (prefix.replaceAll('\0', '') !== '') {
      throw new Error(`${path} is not a journal segment`);
    }
    return lines;
  }
}
