/** Makes the README's images from the output of `npm run screenshots`. */
import path from 'node:path';

import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
const PHONE_SCREEN_NAMES = ['canvas', 'ai-sheet', 'compare', 'gallery'];
const PHONE_ROW_WIDTH = 2000;
const PHONE_GAP = 48;
const PNG_OPTIONS = { palette: true, dither: 0.5 };

async function writeImages(): Promise<void> {
  const phonePaths = PHONE_SCREEN_NAMES.map(name => path.join(SCREENSHOT_DIRECTORY, name, 'phone.png'));
  await sharp(phonePaths, { join: { across: phonePaths.length, shim: PHONE_GAP, background: 'transparent' } })
    .resize({ width: PHONE_ROW_WIDTH })
    .png(PNG_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, 'phone-screens.png'));
  await sharp(path.join(SCREENSHOT_DIRECTORY, 'rounds-strip/tablet.png'))
    .png(PNG_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, 'tablet-canvas.png'));
}

void writeImages();
