import { clampValue, fitSizeInRect, getRectCenter, type Rect, type Size } from '@/engine/geometry';

import { parsePrompt, parseRegions, type Region } from '../parsePrompt';
import { DEFAULT_INK } from '../raster/color';
import { openRaster } from '../raster/raster';
import { renderArtwork } from '../raster/renderArtwork';
import { STYLES } from '../raster/styles';
import { findNamedSubjects, findSubject, type Subject } from '../sprites/catalog';
import { loadSprite, placeSprite, type Sprite } from '../sprites/sprite';
import { drawBackground } from './drawBackground';
import { selectSetting, type Decoration } from './settings';

// Positions are fractions of the page.
const HORIZON_Y = 0.63;
const SKY_AREA: Rect = { x: 0.17, y: 0.17, width: 0.66, height: 0.46 };
const SKY_AREA_ABOVE_SUBJECTS: Rect = { x: 0.36, y: 0.05, width: 0.32, height: 0.19 };
const GROUND_AREA: Rect = { x: 0.1, y: 0.26, width: 0.8, height: 0.61 };

const MAX_SUBJECT_COUNT = 3;
const AIRBORNE_PATTERN =
  /sky-weather|transport-air|animal-marine|\b(cloud|rainbow|balloon|kite|butterfly|honeybee|dove)\b/;
const GROUNDED_PATTERN = /snowman|umbrella|fire|crab/;
/** The background already shows these when a sentence mentions them. */
const SCENERY_PATTERN = /^(lake|river|grass|desert|cloud|star|sun|crescent moon|evergreen tree)$/;
const STRETCHABLE_PATTERN = /^(lake|river|cloud|hill|mountain|fence|bush|rainbow)$/;

type PlacedSprite = { sprite: Sprite; box: Rect };
type Composition = { horizonY: number; placedSprites: PlacedSprite[] };

/** Returns a PNG of the scene that a describe or layout prompt asks for. */
export async function drawPicture(prompt: string, size: Size, versionIndex: number): Promise<Buffer> {
  const { userText, styleName = 'simple' } = parsePrompt(prompt);
  const style = STYLES[styleName];
  const lineWidth = (style.lineWeight * Math.min(size.width, size.height)) / 1000;
  const setting = selectSetting(userText);
  const regions = parseRegions(prompt, size);
  const { horizonY, placedSprites } = await (regions.length > 0
    ? composeLayout(regions, size, versionIndex)
    : composeScene(userText, setting.decorations, size, versionIndex));

  const markup = [
    drawBackground(setting, size, horizonY, lineWidth, versionIndex),
    ...placedSprites.map(({ sprite, box }) => placeSprite(sprite, box, lineWidth)),
  ].join('');
  return openRaster(await renderArtwork(markup, size, style, DEFAULT_INK))
    .removeAlpha()
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function composeLayout(regions: Region[], size: Size, versionIndex: number): Promise<Composition> {
  const placedSprites = await Promise.all(
    regions.map(async ({ name, box }) => {
      const sprite = await loadSprite(findSubject(name), versionIndex);
      return { sprite, box: STRETCHABLE_PATTERN.test(sprite.entry.name) ? box : fitSizeInRect(sprite.bounds, box) };
    }),
  );
  // Larger boxes are drawn first, so that they do not cover the smaller ones inside them.
  placedSprites.sort((first, second) => second.box.width * second.box.height - first.box.width * first.box.height);
  // `horizonY` is the center of the topmost sprite that is not airborne.
  const groundedCenters = placedSprites
    .filter(({ sprite }) => !isAirborne(sprite))
    .map(({ box }) => getRectCenter(box).y);
  return { placedSprites, horizonY: clampValue(Math.min(...groundedCenters), 0.2 * size.height, 0.8 * size.height) };
}

async function composeScene(
  text: string,
  decorations: Decoration[],
  size: Size,
  versionIndex: number,
): Promise<Composition> {
  const sprites = await Promise.all(selectSubjects(text).map(subject => loadSprite(subject, versionIndex)));
  const groundedSprites = sprites.filter(sprite => !isAirborne(sprite));
  const placedSprites = [
    ...(await Promise.all(decorations.map(decoration => placeDecoration(decoration, size, versionIndex)))),
    ...arrangeInRow(sprites.filter(isAirborne), groundedSprites.length > 0 ? SKY_AREA_ABOVE_SUBJECTS : SKY_AREA, size),
    ...arrangeInRow(groundedSprites, GROUND_AREA, size),
  ];
  return { placedSprites, horizonY: HORIZON_Y * size.height };
}

function selectSubjects(text: string): Subject[] {
  const subjects = findNamedSubjects(text).filter(({ entries }) => !SCENERY_PATTERN.test(entries[0]!.name));
  return subjects.length > 0 ? subjects.slice(0, MAX_SUBJECT_COUNT) : [findSubject(text)];
}

function isAirborne({ entry }: Sprite): boolean {
  return AIRBORNE_PATTERN.test(`${entry.category} ${entry.name}`) && !GROUNDED_PATTERN.test(entry.name);
}

/** Aligns `sprites` in a row along the bottom edge of `area`. */
function arrangeInRow(sprites: Sprite[], area: Rect, size: Size): PlacedSprite[] {
  const width = (area.width * size.width) / sprites.length;
  return sprites.map((sprite, index) => {
    const cell = {
      x: area.x * size.width + index * width,
      y: area.y * size.height,
      width,
      height: area.height * size.height,
    };
    const box = fitSizeInRect(sprite.bounds, cell);
    return { sprite, box: { ...box, y: cell.y + cell.height - box.height } };
  });
}

/** Odd versions mirror the arrangement. */
async function placeDecoration(
  [name, centerX, centerY, relativeSize]: Decoration,
  size: Size,
  versionIndex: number,
): Promise<PlacedSprite> {
  const sprite = await loadSprite(findSubject(name), 0);
  const edge = relativeSize * Math.min(size.width, size.height);
  const x = (versionIndex % 2 === 0 ? centerX : 1 - centerX) * size.width - edge / 2;
  return {
    sprite,
    box: fitSizeInRect(sprite.bounds, { x, y: centerY * size.height - edge / 2, width: edge, height: edge }),
  };
}
