import { BlendMode, type SkImage } from '@shopify/react-native-skia';

import { createRect, limitSize, type Size } from '@/engine/geometry';
import {
  changeLayers,
  createEmptyLayers,
  disposeImages,
  LAYER_KINDS,
  type LayerImages,
  type Layers,
  recordLayers,
} from '@/engine/layers';
import { drawImageAt, openEncodedImage, renderImageAsync, withDisposablesAsync } from '@/engine/raster';
import { createId } from '@/shared/lib';

import { MAX_THUMBNAIL_SIDE } from '../config/limits';
import type { Checkpoint } from '../model/records';
import { IMAGES_DIRECTORY, type DrawingDirectory } from './paths';

/** The type and checksum of the IEND chunk. Skia decodes a truncated PNG without an error, so the end is checked. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasPngTrailer(bytes: Uint8Array): boolean {
  return PNG_TRAILER.every((byte, index) => bytes[bytes.length - PNG_TRAILER.length + index] === byte);
}

/** Reads and writes a drawing's PNG files. Encoding and decoding run off the JavaScript thread. */
export class ImageFiles {
  /** The file that holds each layer image, so that checkpoints and rounds share the files of unchanged layers. */
  private readonly pathsByImage = new WeakMap<SkImage, string>();

  constructor(
    private readonly directory: DrawingDirectory,
    private readonly pageSize: Size,
  ) {}

  /** The images of `layers` must stay alive until the promise settles. */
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

  /** Whether `checkpoint` refers to the file that holds `image`. */
  isImageInCheckpoint(image: SkImage, checkpoint: Checkpoint): boolean {
    return checkpoint.layers.some(({ imagePath }) => imagePath === this.pathsByImage.get(image));
  }

  /** Returns layers that the caller retains. They share each image of `loadedLayers` that came from the same file. */
  async readCheckpoint(checkpoint: Checkpoint, loadedLayers?: Layers): Promise<Layers> {
    const sharedImages: Partial<LayerImages> = {};
    const decodedImages: Partial<LayerImages> = {};
    try {
      for (const { kind, imagePath } of checkpoint.layers) {
        if (kind === 'text' || imagePath === null) continue;
        const loadedImage = loadedLayers?.images[kind];
        if (loadedImage && this.pathsByImage.get(loadedImage) === imagePath) {
          sharedImages[kind] = loadedImage;
        } else {
          decodedImages[kind] = await this.readLayerImage(imagePath);
        }
      }
    } catch (error) {
      disposeImages({ images: decodedImages });
      throw error;
    }
    return changeLayers(createEmptyLayers(this.pageSize), {
      images: { ...sharedImages, ...decodedImages },
      visibility: Object.fromEntries(checkpoint.layers.map(layer => [layer.kind, layer.visible])),
      textItems: checkpoint.textItems.map(({ layerId, ...item }) => item),
      backgroundKind: checkpoint.backgroundKind,
      backgroundOpacity: checkpoint.backgroundOpacity,
    });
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

  private async writeLayerImage(image: SkImage): Promise<string> {
    const { fileStore, resolvePath } = this.directory;
    const existingPath = this.pathsByImage.get(image);
    if (existingPath !== undefined && fileStore.exists(resolvePath(existingPath))) return existingPath;
    const path = await this.writeImage(image);
    this.pathsByImage.set(image, path);
    return path;
  }

  private async readLayerImage(path: string): Promise<SkImage> {
    const { backgroundWork, fileStore, resolvePath } = this.directory;
    const bytes = fileStore.readBytes(resolvePath(path));
    if (!hasPngTrailer(bytes)) {
      throw new Error(`${path} is truncated after ${bytes.length} bytes`);
    }
    const image = await withDisposablesAsync(track =>
      renderImageAsync(backgroundWork, this.pageSize, canvas =>
        drawImageAt(canvas, track(openEncodedImage(bytes)), createRect(this.pageSize), { blendMode: BlendMode.Src }),
      ),
    );
    this.pathsByImage.set(image, path);
    return image;
  }
}
