import { createStore } from 'zustand/vanilla';

import { disposeImages } from '@/engine/layers';
import { createId } from '@/shared/lib';

import { attemptOperation } from '../lib/attemptOperation';
import { ManifestFile } from '../lib/ManifestFile';
import { MarkerFiles } from '../lib/MarkerFiles';
import { getDrawingDirectory, type StorageServices } from '../lib/paths';
import { commitTitle } from '../lib/titles';
import { writeDrawingCopy, writeNewDrawing, type NewDrawing } from '../lib/writeDrawing';
import { classifyReadError, DrawingCatalog, type UnavailableDrawing } from './DrawingCatalog';
import { DrawingSession } from './DrawingSession';
import { OpenDrawing } from './OpenDrawing';
import type { Drawing } from './records';

const OPEN_MARKERS_DIRECTORY = 'library/open';

export type OpenResult = { status: 'ready'; session: DrawingSession } | UnavailableDrawing;

/** A session outlives its last reference until all of its work is on disk. */
type SessionEntry = { referenceCount: number; result: Promise<OpenResult> };

/** Every drawing on the device. A drawing has at most one session, so it has at most one writer. */
export class DrawingLibrary {
  readonly catalog: DrawingCatalog;
  /** The drawings whose last write failed, open or not. */
  readonly saveStatusStore = createStore(() => ({ unsavedDrawingIds: [] as string[] }));
  private readonly entriesById = new Map<string, SessionEntry>();
  private readonly deletionListeners = new Set<(drawingId: string) => void>();
  /** The drawings whose thumbnail may be stale if the app is killed. */
  private readonly openMarkers: MarkerFiles;

  constructor(private readonly services: StorageServices) {
    this.catalog = new DrawingCatalog(services);
    this.openMarkers = new MarkerFiles(services.fileStore, OPEN_MARKERS_DIRECTORY);
  }

  hasDrawing(id: string): boolean {
    return this.catalog.hasDrawing(id);
  }

  /** Disposes the images in `changes` once the drawing is on disk. When it rejects, the caller still owns them. */
  async createDrawing(newDrawing: NewDrawing): Promise<Drawing> {
    const id = newDrawing.id ?? createId();
    const drawing = await this.catalog.addDrawing(id, () => writeNewDrawing(this.services, id, newDrawing));
    disposeImages(newDrawing.changes ?? {});
    return drawing;
  }

  async renameDrawing(id: string, title: string): Promise<void> {
    const session = await this.findSession(id);
    if (session !== null) return session.setTitle(title);
    const manifestFile = ManifestFile.read(getDrawingDirectory(this.services, id));
    commitTitle(manifestFile, title);
    this.catalog.updateDrawing(manifestFile.manifest.drawing, { isEdited: false });
  }

  async duplicateDrawing(originalId: string): Promise<Drawing> {
    const session = await this.findSession(originalId);
    await session?.save();
    const saveError = session?.store.getState().saveError;
    if (saveError) throw saveError;
    const id = createId();
    return this.catalog.addDrawing(id, () => writeDrawingCopy(this.services, id, originalId));
  }

  async deleteDrawing(id: string): Promise<void> {
    if (!this.hasDrawing(id)) return;
    const session = await this.findSession(id);
    await session?.waitUntilIdle();
    this.catalog.deleteDrawing(id);
    this.removeSession(id, session);
    this.deletionListeners.forEach(listener => listener(id));
  }

  /** Returns the unsubscribe function. */
  subscribeToDeletions(listener: (drawingId: string) => void): () => void {
    this.deletionListeners.add(listener);
    return () => void this.deletionListeners.delete(listener);
  }

  /** Never rejects. Each call needs one `closeDrawing` call, whatever its result. */
  async openDrawing(id: string): Promise<OpenResult> {
    const result = await this.acquireSession(id);
    if (result.status === 'ready') attemptOperation(() => this.openMarkers.add(id));
    return result;
  }

  /** Saves the drawing. If that fails, its session stays in memory and keeps retrying. */
  async closeDrawing(id: string): Promise<void> {
    const entry = this.entriesById.get(id);
    if (entry === undefined) return;
    entry.referenceCount -= 1;
    const result = await entry.result;
    if (result.status === 'ready') await result.session.save();
    else if (entry.referenceCount === 0) this.removeSession(id, null);
  }

  async saveOpenDrawings(): Promise<void> {
    for (const id of [...this.entriesById.keys()]) {
      await (await this.findSession(id))?.save();
    }
  }

  /** Repairs what a killed app leaves behind: an outdated index and stale thumbnails. Call it once, after launch. */
  async recoverAfterLaunch(): Promise<void> {
    let interruptedIds: string[] = [];
    attemptOperation(() => {
      this.catalog.reconcileIndex();
      interruptedIds = this.openMarkers.listIds();
    });
    for (const id of interruptedIds) {
      // The marker is deleted first, so that a drawing that crashes the app cannot do so at every launch.
      if (!this.entriesById.has(id) && attemptOperation(() => this.openMarkers.delete(id))) {
        await this.acquireSession(id);
        await this.closeDrawing(id);
      }
    }
  }

  private acquireSession(id: string): Promise<OpenResult> {
    const entry = this.entriesById.get(id) ?? { referenceCount: 0, result: this.loadSession(id) };
    this.entriesById.set(id, entry);
    entry.referenceCount += 1;
    return entry.result;
  }

  private async findSession(id: string): Promise<DrawingSession | null> {
    const result = await this.entriesById.get(id)?.result;
    return result?.status === 'ready' ? result.session : null;
  }

  private async loadSession(id: string): Promise<OpenResult> {
    try {
      if (!this.hasDrawing(id)) return { status: 'missing' };
      return {
        status: 'ready',
        session: this.createSession(id, await OpenDrawing.open(getDrawingDirectory(this.services, id))),
      };
    } catch (error) {
      return classifyReadError(error);
    }
  }

  private createSession(id: string, openDrawing: OpenDrawing): DrawingSession {
    const session = new DrawingSession(openDrawing, () => {
      if (this.entriesById.get(id)?.referenceCount === 0) this.removeSession(id, session);
    });
    session.store.subscribe(({ drawing, saveError }, previous) => {
      if (drawing !== previous.drawing) {
        this.catalog.updateDrawing(drawing, { isEdited: drawing.updatedAt !== previous.drawing.updatedAt });
      }
      if (saveError !== previous.saveError) this.setUnsaved(id, saveError !== null);
    });
    return session;
  }

  private removeSession(id: string, session: DrawingSession | null): void {
    this.entriesById.delete(id);
    if (session === null) return;
    session.dispose();
    this.setUnsaved(id, false);
    attemptOperation(() => this.openMarkers.delete(id));
  }

  private setUnsaved(drawingId: string, isUnsaved: boolean): void {
    const otherIds = this.saveStatusStore.getState().unsavedDrawingIds.filter(id => id !== drawingId);
    this.saveStatusStore.setState({ unsavedDrawingIds: isUnsaved ? [...otherIds, drawingId] : otherIds });
  }
}
