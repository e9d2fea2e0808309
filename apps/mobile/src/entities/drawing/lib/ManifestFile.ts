import { z } from 'zod';

import { parseJson } from '@/shared/lib';

import { drawingSchema, FORMAT_VERSION, manifestSchema, type Drawing, type Manifest } from '../model/records';
import { deleteUnreferencedFiles } from './garbageCollection';
import type { DrawingDirectory } from './paths';

/** File writes are not atomic, so commits alternate between two files and a torn one leaves the other intact. */
const EVEN_REVISION_FILE = 'manifest-0.json';
const ODD_REVISION_FILE = 'manifest-1.json';

const versionSchema = z.object({ formatVersion: z.int().positive() });
const envelopeSchema = z.object({ revision: z.int(), drawing: z.unknown(), rounds: z.unknown() });

type Envelope = z.infer<typeof envelopeSchema>;

export class NewerVersionError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, got ${formatVersion}`);
  }
}

function readEnvelope({ fileStore, resolvePath }: DrawingDirectory, fileName: string): Envelope | null {
  const path = resolvePath(fileName);
  const content = fileStore.exists(path) ? parseJson(fileStore.readText(path)) : undefined;
  if (content === undefined) return null;
  const { formatVersion } = versionSchema.parse(content);
  if (formatVersion > FORMAT_VERSION) throw new NewerVersionError(formatVersion);
  return envelopeSchema.parse(content);
}

function readLatestEnvelope(directory: DrawingDirectory): Envelope {
  const [latest] = [EVEN_REVISION_FILE, ODD_REVISION_FILE]
    .flatMap(fileName => readEnvelope(directory, fileName) ?? [])
    .sort((first, second) => second.revision - first.revision);
  if (latest === undefined) {
    throw new Error(`No complete manifest in ${directory.resolvePath('')}`);
  }
  return latest;
}

/** Reads the drawing record alone, without validating the rounds. */
export function readDrawingRecord(directory: DrawingDirectory): Drawing {
  return drawingSchema.parse(readLatestEnvelope(directory).drawing);
}

/** A drawing's records on disk. Committing them is what makes newly written files part of the drawing. */
export class ManifestFile {
  private constructor(
    private readonly directory: DrawingDirectory,
    private committedManifest: Manifest,
    private revision: number,
  ) {}

  /** Throws `NewerVersionError` for a later format, and another error when the manifest is damaged. */
  static read(directory: DrawingDirectory): ManifestFile {
    const envelope = readLatestEnvelope(directory);
    return new ManifestFile(directory, manifestSchema.parse(envelope), envelope.revision);
  }

  static create(directory: DrawingDirectory, manifest: Manifest): void {
    new ManifestFile(directory, manifest, 0).commit(manifest);
  }

  get manifest(): Manifest {
    return this.committedManifest;
  }

  /** Throws, and keeps the previous manifest, when the write fails. */
  commit(manifest: Manifest): void {
    const revision = this.revision + 1;
    const path = this.directory.resolvePath(revision % 2 === 0 ? EVEN_REVISION_FILE : ODD_REVISION_FILE);
    // Validating first guarantees that whatever is written can be read back.
    const content = { formatVersion: FORMAT_VERSION, revision, ...manifestSchema.parse(manifest) };
    this.directory.fileStore.writeFile(path, JSON.stringify(content));

    // The previous manifest keeps its files, because a power loss can still tear the new one.
    deleteUnreferencedFiles(this.directory, [this.committedManifest, manifest]);
    this.committedManifest = manifest;
    this.revision = revision;
  }
}
