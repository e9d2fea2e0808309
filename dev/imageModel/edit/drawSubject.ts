import { getBounds, getRectCenter, type Point, type Rect } from '@/engine/geometry';

import { getPixelPosition, listPixels } from '../raster/pixelSet';
import { drawOverlay } from '../raster/raster';
import { renderArtwork } from '../raster/renderArtwork';
import type { Style } from '../raster/styles';
import { placeSprite, type Sprite } from '../sprites/sprite';
import type { EditArea } from './editArea';

/** Room for the app's feathered seam, the line jitter and the simulated shift. */
const SEAM_CLEARANCE = 14;
const CENTER_GRID_SIZE = 14;
const BISECTION_STEP_COUNT = 9;

/** Draws the sprite as large as it fits inside the mask. */
export async function drawSubject(area: EditArea, sprite: Sprite, style: Style): Promise<void> {
  const markup = placeSprite(sprite, fitSpriteInMask(area, sprite), area.lineWidth);
  drawOverlay(area.image, await renderArtwork(markup, area.image, style, area.ink));
}

function fitSpriteInMask({ image, mask, maskDepths, lineWidth }: EditArea, { bounds, coveredPoints }: Sprite): Rect {
  const maskBounds = getBounds(listPixels(mask).map(index => getPixelPosition(index, image)));
  const clearance = Math.min(SEAM_CLEARANCE + lineWidth / 2, Math.min(maskBounds.width, maskBounds.height) / 7);
  const spriteCenter = getRectCenter(bounds);

  const isClear = (x: number, y: number): boolean =>
    Math.min(x, y, image.width - x, image.height - y) > clearance &&
    maskDepths[Math.floor(y) * image.width + Math.floor(x)]! > clearance;

  function findMaxScale(center: Point): number {
    let [lowScale, highScale] = [0, maskBounds.width / bounds.width];
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const scale = (lowScale + highScale) / 2;
      const fits = coveredPoints.every(({ x, y }) =>
        isClear(center.x + (x - spriteCenter.x) * scale, center.y + (y - spriteCenter.y) * scale),
      );
      [lowScale, highScale] = fits ? [scale, highScale] : [lowScale, scale];
    }
    return lowScale;
  }

  let best = { center: getRectCenter(maskBounds), scale: 0 };
  for (let row = 1; row < CENTER_GRID_SIZE; row++) {
    for (let column = 1; column < CENTER_GRID_SIZE; column++) {
      const center = {
        x: maskBounds.x + (maskBounds.width * column) / CENTER_GRID_SIZE,
        y: maskBounds.y + (maskBounds.height * row) / CENTER_GRID_SIZE,
      };
      const scale = findMaxScale(center);
      if (scale > best.scale) best = { center, scale };
    }
  }
  const [width, height] = [bounds.width * best.scale, bounds.height * best.scale];
  return { x: best.center.x - width / 2, y: best.center.y - height / 2, width, height };
}
