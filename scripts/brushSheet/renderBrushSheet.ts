import { readFileSync } from 'node:fs';

import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { BRUSH_IDS, BRUSHES, drawStroke, type BrushId, type Stroke } from '@/engine/brushes';
import { drawPaper, renderImage } from '@/engine/raster';
import { drawTextItem, registerPageFont } from '@/engine/text';

const FONT_PATH = require.resolve('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf');
const CELL_SIZE = { width: 480, height: 330 };
const COLUMN_COUNT = 3;
const POINT_COUNT = 120;

const DARK_COLOR = '#2B2238';
/** The colors of the loops and of the line that crosses them. */
const DEFAULT_COLORS = [DARK_COLOR, '#D7263D'] as const;
const COLORS_BY_BRUSH: Partial<Record<BrushId, readonly [string, string]>> = {
  fountainPen: ['#2F4BC4', DARK_COLOR],
  monoline: ['#2E8B57', '#FF9F45'],
  marker: ['#FF5C8A', '#FFD23F'],
  watercolor: ['#2FA8E8', '#FFD23F'],
  crayon: ['#F2792B', '#2E8B57'],
  spray: ['#8E5BE8', '#FF5C8A'],
};

/** Samples a curve from `fraction` 0 to 1, pressed hardest in the middle. */
function sampleCurve(getPosition: (fraction: number) => [x: number, y: number]): Stroke['points'] {
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const fraction = index / (POINT_COUNT - 1);
    return [...getPosition(fraction), 0.15 + 0.5 * Math.sin(Math.PI * fraction)];
  });
}

const LOOP_POINTS = sampleCurve(fraction => {
  const angle = 2 * Math.PI * fraction;
  return [60 + 360 * fraction + 140 * Math.sin(angle), 145 + 80 * Math.cos(angle)];
});
const LINE_POINTS = sampleCurve(fraction => [
  60 + 360 * fraction,
  135 - 25 * fraction - 12 * Math.sin(Math.PI * fraction),
]);

function drawCell(canvas: SkCanvas, brush: BrushId): void {
  const { label, defaultSize: size, defaultOpacity: opacity } = BRUSHES[brush];
  const [loopColor, lineColor] = COLORS_BY_BRUSH[brush] ?? DEFAULT_COLORS;
  drawStroke(canvas, { brush, size, opacity, color: loopColor, seed: 1, points: LOOP_POINTS });
  drawStroke(canvas, { brush, size: 0.6 * size, opacity, color: lineColor, seed: 2, points: LINE_POINTS });

  const box = { x: 0, y: 262, w: CELL_SIZE.width, h: 48, tail: { x: 0, y: 0 } };
  drawTextItem(canvas, { ...box, id: brush, text: label, bubble: false, color: DARK_COLOR, size: 34 });
}

/** Renders two strokes of every brush that paints, with its name. */
export function renderBrushSheet(): SkImage {
  registerPageFont(Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH))));
  const brushes = BRUSH_IDS.filter(brush => brush !== 'eraser');
  const rowCount = Math.ceil(brushes.length / COLUMN_COUNT);

  return renderImage({ width: COLUMN_COUNT * CELL_SIZE.width, height: rowCount * CELL_SIZE.height }, canvas => {
    drawPaper(canvas);
    brushes.forEach((brush, index) => {
      canvas.save();
      canvas.translate((index % COLUMN_COUNT) * CELL_SIZE.width, Math.floor(index / COLUMN_COUNT) * CELL_SIZE.height);
      drawCell(canvas, brush);
      canvas.restore();
    });
  });
}
