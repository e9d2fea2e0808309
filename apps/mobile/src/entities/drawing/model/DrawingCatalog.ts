import { createStore } from 'zustand/vanilla';

import { attemptOperation } from '../lib/attemptOperation';
import { NewerVersionError, readDrawingRecord } from '../lib/ManifestFile';
import { MarkerFiles } from '../lib/MarkerFiles';
import {
  DRAWINGS_DIRECTORY,
  getDrawingDirectory,
  getDrawingPath,
  isValidDrawingId,
  type StorageServices,
} from '../lib/paths';
import type { Drawing } from './records';

/** The drawing ids in Gallery order, each followed by a line break. It is a cache: `reconcileIndex` rebuilds it. */
const INDEX_PATH = 'library/index.txt';
const INCOMPLETE_MARKERS_DIRECTORY = 'library/incomplete';

export type UnavailableDrawing = { status: 'missing' | 'damaged' | 'newerVersion' };
export type DrawingSummary = { status: 'ready'; drawing: Drawing; thumbnailUri: string } | UnavailableDrawing;

const MISSING_DRAWING: UnavailableDrawing = { status: 'missing' };

export function classifyReadError(error: unknown): UnavailableDrawing {
  return { status: error instanceof NewerVersionError ? 'newerVersion' : 'damaged' };
}

/** Which drawings exist, most recently edited first. A drawing's own files are read only when its summary is needed. */
export class DrawingCatalog {
  /** Also notifies its subscribers when a summary changes. */
  readonly store = createStore(() => ({ drawingIds: [] as string[] }));
  private readonly summariesById = new Map<string, DrawingSummary>();
  /** Directories that are being created or deleted. They are not drawings, and a restart deletes them. */
  private readonly incompleteMarkers: MarkerFiles;
  /** A second writer in one of these directories would delete the files of the first. */
  private readonly idsBeingAdded = new Set<string>();

  constructor(private readonly services: StorageServices) {
    this.incompleteMarkers = new MarkerFiles(services.fileStore, INCOMPLETE_MARKERS_DIRECTORY);
    attemptOperation(() => {
      this.store.setState({ drawingIds: services.fileStore.readText(INDEX_PATH).split('\n').slice(0, -1) });
    });
    attemptOperation(() => this.incompleteMarkers.listIds().forEach(id => this.deleteDrawing(id)));
    if (this.drawingIds.length === 0) attemptOperation(() => this.reconcileIndex());
  }

  private get drawingIds(): string[] {
    return this.store.getState().drawingIds;
  }

  hasDrawing(id: string): boolean {
    return (
      isValidDrawingId(id) && this.services.fileStore.exists(getDrawingPath(id)) && !this.incompleteMarkers.has(id)
    );
  }

  /** Returns the same object until the drawing changes. */
  getSummary(id: string): DrawingSummary {
    const summary = this.summariesById.get(id) ?? this.readSummary(id);
    this.summariesById.set(id, summary);
    return summary;
  }

  /** The drawing exists once `writeFiles` has succeeded, and not at all after a failure or a crash. */
  async addDrawing(id: string, writeFiles: () => Drawing | Promise<Drawing>): Promise<Drawing> {
    if (!isValidDrawingId(id) || this.hasDrawing(id) || this.idsBeingAdded.has(id)) {
      throw new Error(`id must be a valid and unused drawing id, got ${id}`);
    }
    this.idsBeingAdded.add(id);
    try {
      this.incompleteMarkers.add(id);
      const drawing = await writeFiles();
      this.incompleteMarkers.delete(id);
      this.updateDrawing(drawing, { isEdited: true });
      return drawing;
    } catch (error) {
      attemptOperation(() => this.deleteDrawing(id));
      throw error;
    } finally {
      this.idsBeingAdded.delete(id);
    }
  }

  /** Takes a record that was just committed. An edited drawing moves to the front. */
  updateDrawing(drawing: Drawing, { isEdited }: { isEdited: boolean }): void {
    this.summariesById.set(drawing.id, this.createSummary(drawing.id, drawing));
    if (isEdited && this.drawingIds[0] !== drawing.id) {
      this.setDrawingIds([drawing.id, ...this.drawingIds.filter(id => id !== drawing.id)]);
    } else {
      this.store.setState({});
    }
  }

  deleteDrawing(deletedId: string): void {
    // Deletion frees disk space, so it proceeds even when the marker cannot be written.
    const isMarked = attemptOperation(() => this.incompleteMarkers.add(deletedId));
    try {
      this.services.fileStore.deletePath(getDrawingPath(deletedId));
      this.incompleteMarkers.delete(deletedId);
    } catch (error) {
      if (!isMarked) throw error;
    }
    this.summariesById.set(deletedId, MISSING_DRAWING);
    this.setDrawingIds(this.drawingIds.filter(id => id !== deletedId));
  }

  /** Rebuilds the index when it does not list exactly the drawings on disk. */
  reconcileIndex(): void {
    const incompleteIds = this.incompleteMarkers.listIds();
    const storedIds = this.services.fileStore
      .listDirectory(DRAWINGS_DIRECTORY)
      .filter(id => isValidDrawingId(id) && !incompleteIds.includes(id));
    const indexedIds = new Set(this.drawingIds);
    if (storedIds.length === this.drawingIds.length && storedIds.every(id => indexedIds.has(id))) return;

    const getEditTime = (id: string): number => {
      const summary = this.getSummary(id);
      return summary.status === 'ready' ? Date.parse(summary.drawing.updatedAt) : 0;
    };
    this.setDrawingIds(storedIds.sort((first, second) => getEditTime(second) - getEditTime(first)));
  }

  private readSummary(id: string): DrawingSummary {
    try {
      if (!this.hasDrawing(id)) return MISSING_DRAWING;
      return this.createSummary(id, readDrawingRecord(getDrawingDirectory(this.services, id)));
    } catch (error) {
      return classifyReadError(error);
    }
  }

  private createSummary(id: string, drawing: Drawing): DrawingSummary {
    const thumbnailPath = getDrawingDirectory(this.services, id).resolvePath(drawing.thumbnailPath);
    return { status: 'ready', drawing, thumbnailUri: this.services.fileStore.getUri(thumbnailPath) };
  }

  private setDrawingIds(drawingIds: string[]): void {
    attemptOperation(() => this.services.fileStore.writeFile(INDEX_PATH, [...drawingIds, ''].join('\n')));
    this.store.setState({ drawingIds });
  }
}
