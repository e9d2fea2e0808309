/** Writes the user guide's brush sheet. Run it with this directory's tsconfig.json, which selects Skia for Node. */
import path from 'node:path';

import sharp from 'sharp';

import { loadNodeCanvasKit } from '../../dev/skia/loadNodeCanvasKit';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/brush-sheet.png');

async function writeBrushSheet(): Promise<void> {
  await loadNodeCanvasKit();
  const { renderBrushSheet } = await import('./renderBrushSheet');
  await sharp(renderBrushSheet().encodeToBytes()).removeAlpha().png({ compressionLevel: 9 }).toFile(OUTPUT_PATH);
}

void writeBrushSheet();
