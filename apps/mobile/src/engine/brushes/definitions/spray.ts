import { BlendMode, PointMode, StrokeCap } from '@shopify/react-native-skia';

import { interpolateValue, type Point } from '@/engine/geometry';

import { drawDabs, listDabPoints } from '../marks/dabs';
import { createRandomGenerator } from '../random';
import type { Brush, CenterlinePoint } from '../types';

const DEFAULT_SIZE = 70;
const MIST_RADIUS_RATIO = 0.7;

/** `diameter` and `count` (per dab, at full pressure) apply at the default size. */
const DROPLET_CLASSES = [
  { diameter: 1.4, count: 150, opacity: 0.85 },
  { diameter: 2.6, count: 20, opacity: 0.95 },
];

/** Returns up to `maxCount` random positions around `center`, densest in the middle. */
function scatterDroplets(center: CenterlinePoint, coneRadius: number, maxCount: number, seed: number): Point[] {
  const getRandom = createRandomGenerator(seed, Math.round(center.distance));
  const count = Math.ceil(maxCount * interpolateValue(0.3, 1, center.pressure));
  return Array.from({ length: count }, () => {
    const angle = 2 * Math.PI * getRandom();
    // Inverts the distribution whose density is (1 - r^2)^3: bell-shaped, and zero at the edge of the cone.
    const radius = coneRadius * Math.sqrt(1 - getRandom() ** 0.25);
    return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
  });
}

/** Separate droplets over a faint mist. */
export const spray: Brush = {
  label: 'Spray',
  spriteName: 'spray',
  defaultSize: DEFAULT_SIZE,
  minSize: 16,
  maxSize: 200,
  defaultOpacity: 1,
  blendMode: BlendMode.SrcOver,
  spacingRatio: 0.18,
  radiusRatios: [0.5, 0.9],
  drawMarks(canvas, segment, options) {
    const centers = listDabPoints(segment);
    // The native `drawPoints` throws for an empty array.
    if (centers.length === 0) return;

    const { size, seed, paint, getRadius } = options;
    const mistOptions = { ...options, getRadius: (pressure: number) => getRadius(pressure) * MIST_RADIUS_RATIO };
    drawDabs(canvas, segment, mistOptions, pressure => interpolateValue(0.03, 0.16, pressure));

    const scale = size / DEFAULT_SIZE;
    paint.setAntiAlias(true);
    paint.setStrokeCap(StrokeCap.Round);
    DROPLET_CLASSES.forEach(({ diameter, count, opacity }, classIndex) => {
      const droplets = centers.flatMap((center, dabIndex) =>
        scatterDroplets(
          center,
          getRadius(center.pressure),
          count * scale,
          seed + dabIndex * DROPLET_CLASSES.length + classIndex,
        ),
      );
      paint.setAlphaf(opacity);
      paint.setStrokeWidth(diameter * Math.sqrt(scale));
      canvas.drawPoints(PointMode.Points, droplets, paint);
    });
  },
};
