import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { findOpaqueRuns } from '@/engine/fill';
import { createRect, roundRectOutward, type Rect, type Size } from '@/engine/geometry';
import { readPixels, SKSL_PRELUDE, type Pipeline } from '@/engine/raster';

/**
 * Rects as SVG path data, so concatenation gives the union. Skia parses thousands of them in one call, which blocks
 * the JavaScript thread far less than a call for each.
 */
export type Cells = string;

type CellQuery = {
  /** In pixels of the image; a power of two, so that the sample positions are exact. */
  cellSide: number;
  /** By default the samples cover every pixel. A smooth image needs fewer. */
  sampleSpacing?: number;
  /** An SkSL expression of `color`, which is the mean of 2x2 pixels. */
  condition: string;
};

/** The samples cover the cell and one pixel around it, which linear filtering can reach. */
function createQuerySource({ cellSide, sampleSpacing = 2, condition }: CellQuery): string {
  return `${SKSL_PRELUDE}
    uniform shader image;

    const float STEP = ${sampleSpacing / cellSide};

    half4 main(float2 position) {
      float2 corner = floor(position);
      bool isMatch = false;
      for (float y = 0; y <= 1; y += STEP) {
        for (float x = 0; x <= 1; x += STEP) {
          float4 color = image.eval(corner + float2(x, y));
          isMatch = isMatch || (${condition});
        }
      }
      return half4(isMatch ? 1 : 0);
    }
  `;
}

function formatRect({ x, y, width, height }: Rect): Cells {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/**
 * Returns the grid cells of `image`, stretched to `targetSize`, in which any sample meets the condition of `query`.
 * SkSL is slow on a CPU even where it has nothing to do, so a pass that changes few pixels is clipped to such cells.
 */
export async function findCells(
  pipeline: Pipeline,
  image: SkImage,
  targetSize: Size,
  query: CellQuery,
): Promise<Cells> {
  const gridRect = createRect({ width: image.width() / query.cellSide, height: image.height() / query.cellSide });
  const grid = await pipeline.renderShader(roundRectOutward(gridRect), {
    source: createQuerySource(query),
    inputs: [[image, gridRect]],
  });
  const runs = findOpaqueRuns(readPixels(grid), grid.width(), 255);
  pipeline.disposeImage(grid);
  const [cellWidth, cellHeight] = [targetSize.width / gridRect.width, targetSize.height / gridRect.height];
  return runs
    .map(({ y, left, right }) => ({
      x: left * cellWidth,
      y: y * cellHeight,
      width: (right - left) * cellWidth,
      height: cellHeight,
    }))
    .map(rect => formatRect(roundRectOutward(rect)))
    .join('');
}

/** Runs `drawInside` clipped to `cells`, and `drawOutside` clipped to all other pixels. */
export function drawClippedToCells(
  canvas: SkCanvas,
  cells: Cells,
  drawInside: () => void,
  drawOutside?: () => void,
): void {
  const path = Skia.Path.MakeFromSVGString(cells);
  if (path === null) {
    throw new Error(`Failed to parse ${cells.length} characters of path data`);
  }
  const drawClipped = (clipOp: ClipOp, draw: () => void): void => {
    canvas.save();
    canvas.clipPath(path, clipOp, false);
    draw();
    canvas.restore();
  };
  try {
    drawClipped(ClipOp.Intersect, drawInside);
    if (drawOutside !== undefined) drawClipped(ClipOp.Difference, drawOutside);
  } finally {
    path.dispose();
  }
}
