import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { createRect, fitSizeInRect, type Rect } from '@/engine/geometry';
import { drawLayer, type LayerChanges, type Layers } from '@/engine/layers';
import { drawExtractedLines } from '@/engine/lines';
import { drawImageScaled, getImageSize, Pipeline } from '@/engine/raster';
import type { DrawingSession } from '@/entities/drawing';
import type { BackgroundWork } from '@/shared/services';

/** `lines` is null when the picture has none. */
type Extraction = { source: SkImage; lines: SkImage | null };

function getSourceRect(layers: Layers, source: SkImage): Rect {
  return fitSizeInRect(getImageSize(source), createRect(layers.size));
}

/** Draws the picture that the lines come from, fitted to the page. */
export function drawExtractionSource(canvas: SkCanvas, layers: Layers, source: SkImage): void {
  drawImageScaled(canvas, source, getSourceRect(layers, source));
}

/** The user's own strokes stay, above the extracted lines. */
function drawStrokes(canvas: SkCanvas, layers: Layers, { source, lines }: Extraction): void {
  if (lines !== null) drawExtractedLines(canvas, lines, getSourceRect(layers, source));
  if (layers.images.strokes !== null) drawImageScaled(canvas, layers.images.strokes, createRect(layers.size));
}

/** Draws the page as `keepExtraction` would leave it. */
export function drawExtractionPreview(canvas: SkCanvas, layers: Layers, extraction: Extraction): void {
  drawLayer(canvas, layers, 'fill');
  drawStrokes(canvas, layers, extraction);
  drawLayer(canvas, layers, 'text');
}

/** Adds a round whose strokes include the extracted lines and whose hidden background is their source. */
export function keepExtraction(
  session: DrawingSession,
  extraction: Extraction,
  backgroundWork: BackgroundWork,
): Promise<void> {
  const { layers } = session.store.getState();
  const { source } = extraction;
  return Pipeline.run(backgroundWork, async pipeline => {
    const [strokes, newBackground] = await Promise.all([
      pipeline.renderImage(layers.size, canvas => drawStrokes(canvas, layers, extraction)),
      source === layers.images.background
        ? null
        : pipeline.renderImage(layers.size, canvas => drawExtractionSource(canvas, layers, source)),
    ]);
    const changes: LayerChanges =
      newBackground === null
        ? { images: { strokes } }
        : { images: { strokes, background: newBackground }, backgroundKind: 'photo', backgroundOpacity: 1 };
    await session.keepRound({
      source: 'extract',
      changes: { ...changes, visibility: { background: false, strokes: true } },
    });
    [strokes, newBackground].forEach(image => image && pipeline.detachImage(image));
  });
}
