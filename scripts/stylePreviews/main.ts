// Draws the style picker's pictures with the app's own brushes.
import { loadNodeCanvasKit } from '@scribloop/dev/skia/loadNodeCanvasKit';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/src/features/newPicture/assets';

async function generateStylePreviews(): Promise<void> {
  await loadNodeCanvasKit();
  const { renderStylePreviews } = await import('./styles');
  for (const [style, png] of renderStylePreviews()) {
    await sharp(png).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${style}.png`);
  }
}

void generateStylePreviews();
