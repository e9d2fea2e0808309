import { getBounds, getRectCenter, type Point, type Rect } from '@/engine/geometry';

import { getLuma, readColor } from '../raster/color';
import { getPixelPosition, listPixels, measureDistances } from '../raster/pixelSet';
import { drawOverlay, type Raster } from '../raster/raster';
import { renderArtwork } from '../raster/renderArtwork';
import type { Style } from '../raster/styles';
import { placeSprite, type Sprite } from '../sprites/sprite';
import { clearMask } from './clearMask';
import type { EditArea } from './editArea';

/** Room for the app's feathered seam, the line jitter and the simulated shift. */
const SEAM_CLEARANCE = 14;
const MIN_FREE_SCALE = 0.35;
const CENTER_GRID_SIZE = 14;
const BISECTION_STEP_COUNT = 9;

export async function replaceWithSprite(area: EditArea, sprite: Sprite, style: Style): Promise<void> {
  await clearMask(area);
  drawOverlay(area.image, await renderSprite(area, sprite, fitSpriteInMask(area, sprite), style));
}

/** Draws the sprite between the existing lines or, where they leave too little room, behind them. */
export async function addSprite(area: EditArea, sprite: Sprite, style: Style): Promise<void> {
  const lineDistances = measureDistances(area.lines, area.image);
  const freeDepths = area.maskDepths.map((depth, index) => Math.min(depth, lineDistances[index]! + SEAM_CLEARANCE / 2));
  const freeBox = fitSpriteInMask({ ...area, maskDepths: freeDepths }, sprite);
  const fullBox = fitSpriteInMask(area, sprite);
  const overlay = await renderSprite(
    area,
    sprite,
    freeBox.width >= MIN_FREE_SCALE * fullBox.width ? freeBox : fullBox,
    style,
  );
  for (const index of listPixels(area.lines)) {
    if (getLuma(readColor(area.image, index)) < getLuma(readColor(overlay, index))) overlay.data[4 * index + 3] = 0;
  }
  drawOverlay(area.image, overlay);
}

function renderSprite({ image, ink, lineWidth }: EditArea, sprite: Sprite, box: Rect, style: Style): Promise<Raster> {
  return renderArtwork(placeSprite(sprite, box, lineWidth), image, style, ink);
}

/** Returns the largest box in which the sprite keeps clear of the mask's border. */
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
