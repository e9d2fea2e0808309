import type { Size } from '@/engine/geometry';

import type { Setting } from './settings';

/** Bands extend this far beyond the page, which hides their side and bottom outlines. */
const BLEED = 32;
const CURVE_STEP = 8;
/** The fraction of the ground that lies between the horizon and the next band. */
const FAR_GROUND_FRACTION = 0.42;
/** Each ripple's x as a fraction of the page, and its y as a fraction of a band. */
const RIPPLE_POSITIONS = [
  [0.05, 0.3],
  [0.17, 0.6],
  [0.66, 0.25],
  [0.83, 0.62],
] as const;

/** Returns SVG for the sky above `horizonY` and the ground below it. */
export function drawBackground(
  setting: Setting,
  size: Size,
  horizonY: number,
  lineWidth: number,
  versionIndex: number,
): string {
  const outline = `stroke="#000" stroke-width="${lineWidth}"`;
  const skyBands = setting.skyColors.map((color, index) => {
    const top = index === 0 ? -size.height : (horizonY * (index + 0.2)) / setting.skyColors.length;
    return `<path fill="${color}" d="${traceBand(size, top, 0.014, 1.4, index + versionIndex)}"/>`;
  });
  const bandHeight = FAR_GROUND_FRACTION * (size.height - horizonY);
  const groundBands = setting.groundBands.map(({ color, isWater }, index) => {
    const top = horizonY + index * bandHeight;
    const phase = 2.6 * index + 1.7 * versionIndex;
    const path = isWater ? traceBand(size, top, 0.003, 9, phase) : traceBand(size, top, 0.018, 0.9, phase);
    const ripples = isWater ? `<path fill="none" ${outline} d="${traceRipples(size, top, bandHeight)}"/>` : '';
    return `<path fill="${color}" ${outline} d="${path}"/>${ripples}`;
  });
  return [...skyBands, ...groundBands].join('');
}

/** The area below a sine wave whose `amplitude` is a fraction of the page height. */
function traceBand({ width, height }: Size, top: number, amplitude: number, waveCount: number, phase: number): string {
  let path = `M${width + BLEED} ${height + BLEED}H${-BLEED}`;
  for (let x = -BLEED; x <= width + BLEED; x += CURVE_STEP) {
    path += `L${x} ${top + amplitude * height * Math.sin((2 * Math.PI * waveCount * x) / width + phase)}`;
  }
  return `${path}Z`;
}

function traceRipples({ width }: Size, top: number, bandHeight: number): string {
  const trough = `q${0.025 * width} ${0.02 * width} ${0.05 * width} 0`;
  return RIPPLE_POSITIONS.map(([x, y]) => `M${x * width} ${top + y * bandHeight}${trough}${trough}`).join('');
}
