import type { SkImage } from '@shopify/react-native-skia';

import { changeLayers, retainLayers, withRetainedImages, type LayerChanges, type Layers } from '@/engine/layers';

import { CHECKPOINT_INTERVAL } from '../config/limits';
import { addCheckpoint, findNearestCheckpoint } from '../lib/checkpoints';
import { ImageFiles } from '../lib/ImageFiles';
import { Journal } from '../lib/Journal';
import { ManifestFile } from '../lib/ManifestFile';
import type { DrawingDirectory } from '../lib/paths';
import { restoreHistory } from '../lib/restoreHistory';
import { getCurrentRound, getRound, moveEditsToChildRound, setCurrentRound, writeRound } from '../lib/rounds';
import type { Manifest, Round, RoundSource } from './records';
import { RoundEditor, type LoadedLayersGetter, type RoundFiles } from './RoundEditor';

export type NewRound = { source: RoundSource; prompt?: string | null; changes: LayerChanges };

/**
 * A drawing's manifest and its open current round. Each operation writes new files and then commits the manifest, so
 * one that fails or is interrupted changes nothing. Commits must not overlap; `DrawingSession` queues them.
 */
export class OpenDrawing {
  private constructor(
    readonly files: RoundFiles,
    readonly manifestFile: ManifestFile,
    private roundEditor: RoundEditor,
  ) {}

  static async open(directory: DrawingDirectory): Promise<OpenDrawing> {
    const manifestFile = ManifestFile.read(directory);
    const files = { directory, imageFiles: new ImageFiles(directory, manifestFile.manifest.drawing) };
    const editor = await openAsCurrentRound(files, manifestFile, manifestFile.manifest);
    return new OpenDrawing(files, manifestFile, editor);
  }

  get editor(): RoundEditor {
    return this.roundEditor;
  }

  get manifest(): Manifest {
    return this.manifestFile.manifest;
  }

  get round(): Round {
    return getCurrentRound(this.manifest);
  }

  /** Whether the current round has changed since its latest child was made. */
  get hasEditsAfterBranchPoint(): boolean {
    const { branchPoint } = this.round;
    return branchPoint !== null && branchPoint.checkpoint.position !== this.editor.history.position;
  }

  get isThumbnailCurrent(): boolean {
    return this.round.imagePosition === this.editor.history.position;
  }

  get isCheckpointOverdue(): boolean {
    return this.countEditsAfterCheckpoint() >= 2 * CHECKPOINT_INTERVAL;
  }

  /**
   * Writes the queued journal records, a thumbnail unless it is current, and a checkpoint when at least
   * `checkpointEditCount` edits follow the nearest one. Edits can be applied concurrently.
   */
  async saveRound(checkpointEditCount = 1): Promise<void> {
    this.editor.journal.flush();
    if (this.editor.isUnloaded) return;
    if (!this.isThumbnailCurrent) await this.saveThumbnail();
    if (this.countEditsAfterCheckpoint() >= checkpointEditCount) await this.saveCheckpoint();
  }

  async addRound({ source, prompt = null, changes }: NewRound): Promise<void> {
    await this.saveRound();
    const { round, manifest } = this;
    const layers = changeLayers(this.editor.layers, changes);
    const origin = { drawingId: round.drawingId, parentRoundId: round.id, index: manifest.rounds.length + 1 };
    const child = await writeRound(this.files.imageFiles, layers, { ...origin, source, prompt });
    const branchPoint = { checkpoint: findNearestCheckpoint(round, this.editor.history), imagePath: round.imagePath };
    const branchedManifest = setCurrentRound(manifest, { ...round, branchPoint });
    this.manifestFile.commit(setCurrentRound(branchedManifest, child, child.createdAt));
    this.replaceEditor(RoundEditor.create(this.files, child, layers));
  }

  /** Calls `onUnload` when it releases images of the current page early. */
  async selectRound(roundId: string, onUnload: () => void): Promise<void> {
    if (roundId === this.round.id) return;
    await this.saveRound();
    const manifest = setCurrentRound(this.manifest, getRound(this.manifest, roundId), new Date().toISOString());
    const getLoadedLayers: LoadedLayersGetter = checkpoint => {
      this.editor.unloadLayers(checkpoint, [], onUnload);
      return this.editor.layers;
    };
    try {
      this.replaceEditor(await openAsCurrentRound(this.files, this.manifestFile, manifest, getLoadedLayers));
    } catch (error) {
      await this.editor.reloadLayers(this.round);
      throw error;
    }
  }

  async moveEditsToChildRound(): Promise<void> {
    if (!this.hasEditsAfterBranchPoint) return;
    await this.saveRound();
    this.manifestFile.commit(moveEditsToChildRound(this.manifest));
  }

  /** Returns the flattened page of a round other than the current one. The caller releases it. */
  async loadRoundPreview(roundId: string, signal: AbortSignal): Promise<Layers> {
    const round = getRound(this.manifest, roundId);
    const history = await restoreHistory(
      new Journal(this.files.directory, round.strokesPath),
      round.historyStartPosition,
    );
    const checkpoint = findNearestCheckpoint(round, history);
    // Leaving a round writes a checkpoint of its latest page, so only a damaged round has edits to replay.
    if (checkpoint.position !== history.position) {
      throw new Error(`Round ${roundId} has no checkpoint at its latest position, ${history.position}`);
    }
    return retainLayers(await this.files.imageFiles.flattenCheckpoint(checkpoint, this.editor.layers, signal));
  }

  private countEditsAfterCheckpoint(): number {
    const { history } = this.editor;
    return history.listEditsAfter(findNearestCheckpoint(this.round, history).position).length;
  }

  private async saveThumbnail(): Promise<void> {
    const { history, journal, layers } = this.editor;
    const imagePosition = history.position;
    const imagePath = await this.files.imageFiles.writeThumbnail(layers);
    const round = { ...this.round, imagePath, imagePosition };
    this.manifestFile.commit(setCurrentRound(this.manifest, round, journal.lastChangedAt ?? undefined));
  }

  /**
   * An edit can replace an image while it is being encoded. So that memory holds at most one such image, the page is
   * captured only once all its other images have files. An edit that prevents this schedules the next save itself.
   */
  private async saveCheckpoint(): Promise<void> {
    const { imageFiles } = this.files;
    const listUnsavedImages = (): SkImage[] => imageFiles.listUnsavedImages(this.editor.layers);
    for (const image of listUnsavedImages().slice(0, -1)) {
      if (listUnsavedImages().includes(image))
        await withRetainedImages([image], () => imageFiles.writeLayerImage(image));
    }
    if (listUnsavedImages().length > 1 || this.countEditsAfterCheckpoint() === 0) return;

    const { history, journal, layers } = this.editor;
    // A checkpoint must not hold an edit that the journal on disk lacks.
    journal.flush();
    const checkpoint = await withRetainedImages(listUnsavedImages(), () =>
      imageFiles.writeCheckpoint(layers, this.round.id, history.position),
    );
    const round = addCheckpoint(this.round, checkpoint, history);
    // Before the commit, because a write that reports a failure can still have reached the disk.
    history.truncateBefore(round.historyStartPosition);
    this.manifestFile.commit(setCurrentRound(this.manifest, round));
  }

  private replaceEditor(editor: RoundEditor): void {
    this.roundEditor.dispose();
    this.roundEditor = editor;
  }
}

/** Opens the current round of `manifest`. Commits when `manifest` is new or the round had to be repaired. */
async function openAsCurrentRound(
  files: RoundFiles,
  manifestFile: ManifestFile,
  manifest: Manifest,
  getLoadedLayers?: LoadedLayersGetter,
): Promise<RoundEditor> {
  const { round, editor } = await RoundEditor.open(files, getCurrentRound(manifest), getLoadedLayers);
  try {
    if (round !== getCurrentRound(manifestFile.manifest)) manifestFile.commit(setCurrentRound(manifest, round));
  } catch (error) {
    editor.dispose();
    throw error;
  }
  return editor;
}
