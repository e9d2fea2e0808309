/** Renders the app icon, Android's adaptive icon layers and the splash image from the mascot sprite. */
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '../apps/mobile/src/shared/config/tokens';
import { traceSprite } from '../apps/mobile/src/shared/lib/sprites';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');
const IMAGE_SIDE = 1024;

/** The top left quarter of the dashed loop, which is mirrored into the other three. */
const LOOP_QUARTER_ROWS = [
  '...........###',
  '...........###',
  '......###.....',
  '....#####.....',
  '...###........',
  '...##.........',
  '..##..........',
  '..##..........',
  '..##..........',
  '..............',
  '..............',
  '##............',
  '##............',
  '##............',
];

type IconOptions = {
  /** Image pixels per sprite pixel. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
};

const ICONS: Record<string, IconOptions> = {
  'icon.png': { scale: 30, background: colors.surface },
  // Launchers keep only a central circle of 66/108 of an adaptive icon's side.
  'adaptive-icon.png': { scale: 20 },
  'adaptive-icon-monochrome.png': { scale: 20, isMonochrome: true },
  'splash-icon.png': { scale: 30 },
};

function createLoopMarkup(color: string): string {
  const radius = LOOP_QUARTER_ROWS.length;
  const quarterPath = LOOP_QUARTER_ROWS.flatMap((row, y) =>
    [...row].map((cell, x) => (cell === '#' ? `M${x - radius} ${y - radius}h1v1h-1z` : '')),
  ).join('');
  return ['1 1', '-1 1', '1 -1', '-1 -1']
    .map(mirror => `<path transform="scale(${mirror})" fill="${color}" d="${quarterPath}"/>`)
    .join('');
}

function createMascotMarkup(isMonochrome: boolean): string {
  const { columnCount, rowCount, paths } = traceSprite('mascot');
  const markup = paths
    .filter(({ color }) => !isMonochrome || color !== colors.surfaceInset)
    .map(({ color, data }) => `<path fill="${isMonochrome ? colors.paper : color}" d="${data}"/>`)
    .join('');
  return `<g transform="translate(${-columnCount / 2} ${-rowCount / 2 - 0.5})">${markup}</g>`;
}

async function writeIcon(fileName: string, { scale, background, isMonochrome = false }: IconOptions): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIDE}" height="${IMAGE_SIDE}">
    <g transform="translate(${IMAGE_SIDE / 2} ${IMAGE_SIDE / 2}) scale(${scale})">
      ${createLoopMarkup(isMonochrome ? colors.paper : colors.primary)}${createMascotMarkup(isMonochrome)}
    </g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  await (background ? image.flatten({ background }) : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void Promise.all(Object.entries(ICONS).map(([fileName, options]) => writeIcon(fileName, options)));
