import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, type Size } from '@/engine/geometry';
import {
  changeLayers,
  createEmptyLayers,
  drawLayer,
  LAYER_KINDS,
  listImages,
  RASTER_LAYER_KINDS,
  recordLayers,
  type LayerImages,
  type Layers,
  type RasterLayerKind,
} from '@/engine/layers';
import { copyPixels, openEncodedImage, Pipeline, withDisposablesAsync } from '@/engine/raster';
import { createId } from '@/shared/lib';

import { MAX_THUMBNAIL_SIDE } from '../config/limits';
import type { Checkpoint } from '../model/records';
import { IMAGES_DIRECTORY, type DrawingDirectory } from './paths';

/** The type and checksum of the IEND chunk. Skia decodes a truncated PNG without an error, so the end is checked. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasPngTrailer(bytes: Uint8Array): boolean {
  return PNG_TRAILER.every((byte, index) => bytes[bytes.length - PNG_TRAILER.length + index] === byte);
}

function getLayerPath(checkpoint: Checkpoint, kind: RasterLayerKind): string | null {
  return checkpoint.layers.find(layer => layer.kind === kind)?.imagePath ?? null;
}

/** Reads and writes a drawing's PNG files. Encoding and decoding run off the JavaScript thread. */
export class ImageFiles {
  /** The file that holds each layer image, so that checkpoints and rounds share the files of unchanged layers. */
  private readonly pathsByImage = new WeakMap<SkImage, string>();

  constructor(
    private readonly directory: DrawingDirectory,
    private readonly pageSize: Size,
  ) {}

  /** The unsaved images of `layers` must stay alive until the promise settles. */
  async writeCheckpoint(layers: Layers, roundId: string, position: number): Promise<Checkpoint> {
    const textLayerId = createId();
    const layerRecords: Checkpoint['layers'] = [];
    for (const [order, kind] of LAYER_KINDS.entries()) {
      const image = kind === 'text' ? null : layers.images[kind];
      const imagePath = image && (await this.writeLayerImage(image));
      const id = kind === 'text' ? textLayerId : createId();
      layerRecords.push({ id, roundId, kind, imagePath, order, visible: layers.visibility[kind] });
    }
    return {
      position,
      layers: layerRecords,
      textItems: layers.textItems.map(item => ({ ...item, layerId: textLayerId })),
      backgroundKind: layers.backgroundKind,
      backgroundOpacity: layers.backgroundOpacity,
    };
  }

  /** Returns the path of the file that holds `image`, and writes that file if there is none. */
  async writeLayerImage(image: SkImage): Promise<string> {
    const path = this.findExistingPath(image) ?? (await this.writeImage(image));
    this.pathsByImage.set(image, path);
    return path;
  }

  listUnsavedImages(layers: Layers): SkImage[] {
    return listImages(layers).filter(image => this.findExistingPath(image) === undefined);
  }

  /** Returns the layers whose image in `layers` is not the one that `checkpoint` refers to. */
  listChangedKinds({ images }: Layers, checkpoint: Checkpoint): RasterLayerKind[] {
    return RASTER_LAYER_KINDS.filter(kind => {
      const image = images[kind];
      return (image && this.pathsByImage.get(image)) !== getLayerPath(checkpoint, kind);
    });
  }

  /** Returns layers that the caller retains. They share each image of `loadedLayers` that came from the same file. */
  readCheckpoint(checkpoint: Checkpoint, loadedLayers = createEmptyLayers(this.pageSize)): Promise<Layers> {
    return Pipeline.run(this.directory.backgroundWork, async pipeline => {
      const images = { ...loadedLayers.images };
      for (const kind of this.listChangedKinds(loadedLayers, checkpoint)) {
        const path = getLayerPath(checkpoint, kind);
        images[kind] = path === null ? null : await this.readLayerImage(pipeline, path);
      }
      const layers = this.createLayers(checkpoint, images);
      listImages(layers).forEach(image => pipeline.detachImage(image));
      return layers;
    });
  }

  /**
   * Like `readCheckpoint`, but flattens the raster layers into `background` one at a time, which takes less memory.
   * Rejects after the current layer once `signal` is aborted.
   */
  flattenCheckpoint(checkpoint: Checkpoint, loadedLayers: Layers, signal: AbortSignal): Promise<Layers> {
    const flattenLayers = async (pipeline: Pipeline): Promise<Layers> => {
      const changedKinds = this.listChangedKinds(loadedLayers, checkpoint);
      let flattened: SkImage | null = null;
      for (const { kind, imagePath, visible } of checkpoint.layers) {
        if (kind === 'text' || imagePath === null || !visible) continue;
        const lowerLayers: SkImage | null = flattened;
        flattened = await withDisposablesAsync(track => {
          const image = changedKinds.includes(kind) ? track(this.openLayerImage(imagePath)) : loadedLayers.images[kind];
          return pipeline.renderImage(this.pageSize, canvas => {
            if (lowerLayers !== null) copyPixels(canvas, lowerLayers);
            drawLayer(canvas, this.createLayers(checkpoint, { [kind]: image }), kind);
          });
        });
        if (lowerLayers !== null) pipeline.disposeImage(lowerLayers);
      }
      const layers = this.createLayers(checkpoint, { background: flattened && pipeline.detachImage(flattened) });
      return changeLayers(layers, { visibility: { background: true }, backgroundOpacity: 1 });
    };
    return Pipeline.run(this.directory.backgroundWork, flattenLayers, signal);
  }

  /** Returns the path of the new file. `layers` is read before this method returns. */
  writeThumbnail(layers: Layers): Promise<string> {
    const size = limitSize(this.pageSize, MAX_THUMBNAIL_SIDE);
    return withDisposablesAsync(async track => {
      const picture = track(recordLayers(layers, { hasPaper: true, size }));
      return this.writeImage(track(await this.directory.backgroundWork.renderPicture(picture, size)));
    });
  }

  private async writeImage(image: SkImage): Promise<string> {
    const { backgroundWork, fileStore, resolvePath } = this.directory;
    const path = `${IMAGES_DIRECTORY}/${createId()}.png`;
    const bytes = await backgroundWork.encodePng(image);
    try {
      fileStore.writeFile(resolvePath(path), bytes);
    } catch (error) {
      // On a nearly full disk, a partial file would take the space that the journal needs.
      fileStore.deletePath(resolvePath(path));
      throw error;
    }
    return path;
  }

  private findExistingPath(image: SkImage): string | undefined {
    const { fileStore, resolvePath } = this.directory;
    const path = this.pathsByImage.get(image);
    return path !== undefined && fileStore.exists(resolvePath(path)) ? path : undefined;
  }

  private createLayers(checkpoint: Checkpoint, images: Partial<LayerImages>): Layers {
    return changeLayers(createEmptyLayers(this.pageSize), {
      images,
      visibility: Object.fromEntries(checkpoint.layers.map(layer => [layer.kind, layer.visible])),
      textItems: checkpoint.textItems.map(({ layerId, ...item }) => item),
      backgroundKind: checkpoint.backgroundKind,
      backgroundOpacity: checkpoint.backgroundOpacity,
    });
  }

  private openLayerImage(path: string): SkImage {
    const { fileStore, resolvePath } = this.directory;
    const bytes = fileStore.readBytes(resolvePath(path));
    if (!hasPngTrailer(bytes)) {
      throw new Error(`${path} is truncated after ${bytes.length} bytes`);
    }
    return openEncodedImage(bytes);
  }

  private async readLayerImage(pipeline: Pipeline, path: string): Promise<SkImage> {
    const image = await withDisposablesAsync(track =>
      pipeline.renderImage(this.pageSize, canvas => copyPixels(canvas, track(this.openLayerImage(path)))),
    );
    this.pathsByImage.set(image, path);
    return image;
  }
}
