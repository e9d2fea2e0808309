import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/engine/geometry';
import type { TextItem } from '@/engine/text';

/** Bottom to top. */
export const RASTER_LAYER_KINDS = ['background', 'fill', 'strokes'] as const;
export const LAYER_KINDS = [...RASTER_LAYER_KINDS, 'text'] as const;
export const BACKGROUND_KINDS = ['photo', 'generated'] as const;

export type RasterLayerKind = (typeof RASTER_LAYER_KINDS)[number];
export type LayerKind = (typeof LAYER_KINDS)[number];

/** Page-sized images. An empty layer is null. */
export type LayerImages = Record<RasterLayerKind, SkImage | null>;

/** The content of a page. It is immutable: an edit creates a new value that shares the unchanged images. */
export type Layers = {
  size: Size;
  images: LayerImages;
  textItems: readonly TextItem[];
  visibility: Record<LayerKind, boolean>;
  backgroundOpacity: number;
  backgroundKind: (typeof BACKGROUND_KINDS)[number] | null;
};

export type LayerChanges = Partial<Pick<Layers, 'textItems' | 'backgroundOpacity' | 'backgroundKind'>> & {
  images?: Partial<LayerImages>;
  visibility?: Partial<Layers['visibility']>;
};

export function createEmptyLayers({ width, height }: Size): Layers {
  return {
    size: { width, height },
    images: { background: null, fill: null, strokes: null },
    textItems: [],
    visibility: { background: true, fill: true, strokes: true, text: true },
    backgroundOpacity: 1,
    backgroundKind: null,
  };
}

export function changeLayers(layers: Layers, changes: LayerChanges): Layers {
  return {
    ...layers,
    ...changes,
    images: { ...layers.images, ...changes.images },
    visibility: { ...layers.visibility, ...changes.visibility },
  };
}

export function showLayer(layers: Layers, kind: LayerKind): Layers {
  return changeLayers(layers, { visibility: { [kind]: true } });
}

export function listImages(layers: Layers): SkImage[] {
  return Object.values(layers.images).filter(image => image !== null);
}

/** Returns the images of `layers` that `other` does not have. */
export function listUnsharedImages(layers: Layers, other: Layers): SkImage[] {
  return listImages(layers).filter(image => !listImages(other).includes(image));
}

export function disposeImages({ images = {} }: Pick<LayerChanges, 'images'>): void {
  Object.values(images).forEach(image => image?.dispose());
}
