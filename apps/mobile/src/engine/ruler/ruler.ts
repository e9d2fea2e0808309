import type { Point } from '@/engine/geometry';
import { rotateVector } from '@/engine/viewport';

/** A ruler of unlimited length in screen coordinates. `angle` is in radians, clockwise. */
export type Ruler = { center: Point; angle: number };

/** Lengths in screen points. */
export const RULER_THICKNESS = 72;
export const ROTATION_HANDLE_OFFSET = 112;
const ROTATION_HANDLE_RADIUS = 22;
/** A stroke follows an edge when it starts at most this far outside or inside it. */
const OUTER_SNAP_DISTANCE = 28;
const INNER_SNAP_DISTANCE = 10;

/** Returns `point` relative to the ruler: x along it and y across it, both from its center. */
function toRulerPoint({ center, angle }: Ruler, point: Point): Point {
  return rotateVector({ x: point.x - center.x, y: point.y - center.y }, -angle);
}

export function hitTestRuler(ruler: Ruler, point: Point): 'rotationHandle' | 'body' | 'edge' | null {
  const { x, y } = toRulerPoint(ruler, point);
  const edgeDistance = Math.abs(y) - RULER_THICKNESS / 2;
  if (edgeDistance > OUTER_SNAP_DISTANCE) return null;
  if (edgeDistance >= -INNER_SNAP_DISTANCE) return 'edge';
  return Math.abs(Math.abs(x) - ROTATION_HANDLE_OFFSET) <= ROTATION_HANDLE_RADIUS ? 'rotationHandle' : 'body';
}

/** Returns a function that projects points onto the line `clearance` outside the edge that is nearest to `start`. */
export function createEdgeProjection(ruler: Ruler, start: Point, clearance: number): (point: Point) => Point {
  const y = Math.sign(toRulerPoint(ruler, start).y) * (RULER_THICKNESS / 2 + clearance);
  return point => {
    const offset = rotateVector({ x: toRulerPoint(ruler, point).x, y }, ruler.angle);
    return { x: ruler.center.x + offset.x, y: ruler.center.y + offset.y };
  };
}

/** Returns the angle between the ruler and the page's horizontal in whole degrees, 0..90. */
export function getRulerDegrees(ruler: Ruler, pageRotation: number): number {
  const degrees = Math.abs(Math.round(((ruler.angle - pageRotation) * 180) / Math.PI)) % 180;
  return Math.min(degrees, 180 - degrees);
}
