import { readFile } from 'node:fs/promises';

import { getBounds, type Point, type Rect } from '@/engine/geometry';

import { type Color, formatColor, getColorDistance, getLuma, parseColor, readColor } from '../raster/color';
import { getPixelPosition, listPixels, selectPixels } from '../raster/pixelSet';
import { renderSvg } from '../raster/raster';
import type { CatalogEntry, Subject } from './catalog';

/** Sprite files are 72 units square, with outlines 2 units wide. */
const FILE_CENTER = 36;
const FILE_LINE_WIDTH = 2;
/** Wider outlines would hide a small sprite's details. */
const MAX_LINE_WIDTH = 3;
/** Leaves room for a rotated sprite. */
const CANVAS_SIZE = { width: 96, height: 96 };
/** Colors this close to a sprite's main color are its shades. */
const SHADE_DISTANCE = 60;
const VERSION_TRANSFORMS = ['', 'scale(-1 1) rotate(-6)', 'rotate(-9) scale(1 0.92)', 'scale(-0.92 1)', 'rotate(8)'];

export type Sprite = {
  entry: CatalogEntry;
  markup: string;
  /** The center of each unit square that the sprite covers. */
  coveredPoints: Point[];
  bounds: Rect;
};

export async function loadSprite({ entries, color }: Subject, versionIndex: number): Promise<Sprite> {
  const entry = entries[versionIndex % entries.length]!;
  const content = (await readFile(entry.filePath, 'utf8')).replace(/<\/?svg[^>]*>/g, '').replaceAll('#000000', '#000');
  // A sprite is transformed only once the alternatives are used up.
  const transform = VERSION_TRANSFORMS[Math.floor(versionIndex / entries.length) % VERSION_TRANSFORMS.length];
  const center = CANVAS_SIZE.width / 2;
  const markup = `<g transform="translate(${center} ${center}) ${transform} translate(${-FILE_CENTER} ${-FILE_CENTER})">${content}</g>`;

  const raster = await renderSvg(markup, CANVAS_SIZE);
  const coveredIndices = listPixels(selectPixels(raster, index => raster.data[4 * index + 3]! > 64));
  const coveredPoints = coveredIndices
    .map(index => getPixelPosition(index, raster))
    .map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 }));
  const colors = coveredIndices.map(index => readColor(raster, index));
  return {
    entry,
    markup: color ? replaceColor(markup, findMainColor(colors), parseColor(color)) : markup,
    coveredPoints,
    bounds: getBounds(coveredPoints),
  };
}

/** Returns SVG that draws the sprite stretched over `box`, with outlines `lineWidth` pixels wide. */
export function placeSprite({ markup, bounds }: Sprite, box: Rect, lineWidth: number): string {
  const scaleX = box.width / bounds.width;
  const scaleY = box.height / bounds.height;
  const scale = Math.sqrt(scaleX * scaleY);
  const outlineScale = Math.min(lineWidth, MAX_LINE_WIDTH * scale) / FILE_LINE_WIDTH;
  const scaledMarkup = markup.replace(/<[^>]+>/g, tag => {
    const strokeScale = tag.includes('stroke="#000"') ? outlineScale : scale;
    return tag.replace(/(?<=stroke-width=")[\d.]+/, width => String(Number(width) * strokeScale));
  });
  const transform = `translate(${box.x} ${box.y}) scale(${scaleX} ${scaleY}) translate(${-bounds.x} ${-bounds.y})`;
  return `<g transform="${transform}">${scaledMarkup}</g>`;
}

/** The most frequent color other than the outline's. */
function findMainColor(colors: Color[]): Color {
  const counts = new Map<string, number>();
  for (const hex of colors.map(formatColor)) counts.set(hex, (counts.get(hex) ?? 0) + 1);
  counts.delete('#000000');
  const [mostFrequent] = [...counts].sort((first, second) => second[1] - first[1]);
  return parseColor(mostFrequent?.[0] ?? '#fff');
}

function replaceColor(markup: string, oldColor: Color, [red, green, blue]: Color): string {
  return markup.replace(/(?<=")#(?!000")\w+/g, hex => {
    const color = parseColor(hex);
    if (getColorDistance(color, oldColor) > SHADE_DISTANCE) return hex;
    const shade = getLuma(color) - getLuma(oldColor);
    return formatColor([red + shade, green + shade, blue + shade]);
  });
}
