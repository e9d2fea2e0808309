import { getDistance, interpolateValue } from '@/engine/geometry';

import type { CenterlinePoint, CurvePoint, Segment, StrokePoint } from './types';

/** A live stroke redraws its open segment on each frame, so this length bounds the cost of a frame. */
const SEGMENT_LENGTH = 32;
/** A corner is rounded from at most this far away, so that a long straight run stays straight. */
const MAX_CORNER_DISTANCE = 48;
/** Length of the chords that approximate a curve. */
const CHORD_LENGTH = 3;
/** Fraction of a change of direction that `angle` follows at each point. It hides the jitter of a slow pointer. */
const ANGLE_RESPONSE = 0.4;

function interpolatePoint(start: CurvePoint, end: CurvePoint, fraction: number): CurvePoint {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
    pressure: interpolateValue(start.pressure, end.pressure, fraction),
  };
}

/** Interpolates along the shorter arc. */
function interpolateAngle(start: number, end: number, fraction: number): number {
  return start + Math.atan2(Math.sin(end - start), Math.cos(end - start)) * fraction;
}

/**
 * Turns stroke points into a smooth curve, resamples it at equal distances and splits it into segments.
 * A returned segment never changes, which lets a live stroke render it once.
 */
export class Centerline {
  /** The newest stroke point. The curve around it depends on the point after it. */
  private corner: CurvePoint;
  /** The end of the curve that has been resampled so far, and its arc length. */
  private cursor: CurvePoint;
  private cursorDistance = 0;
  private lastPoint: CenterlinePoint;
  /** The points of the open segment before `lastPoint`. */
  private openPoints: CenterlinePoint[] = [];
  private completedSegments: Segment[] = [];

  constructor(
    [x, y, pressure]: StrokePoint,
    private readonly spacing: number,
    /** The largest decrease of pressure from one centerline point to the next. */
    private readonly maxPressureDrop: number,
  ) {
    this.corner = { x, y, pressure };
    this.cursor = this.corner;
    this.lastPoint = { x, y, pressure, distance: 0, angle: 0 };
  }

  /** Returns the segments that this point completes. */
  addPoint([x, y, pressure]: StrokePoint): Segment[] {
    const next = { x, y, pressure };
    if (getDistance(this.corner, next) > 0) {
      this.traceCorner(next);
    }
    this.corner = next;
    // A stylus that presses down without moving enlarges its dot.
    if (this.lastPoint.distance === 0 && getDistance(this.lastPoint, next) < this.spacing) {
      this.lastPoint = { ...this.lastPoint, pressure: Math.max(this.lastPoint.pressure, pressure) };
    }
    return this.completedSegments.splice(0);
  }

  /** Returns the segments that would follow if the stroke ended with `finalPoints`. Leaves this centerline as it is. */
  getRemainingSegments(finalPoints: readonly StrokePoint[]): Segment[] {
    const copy = this.clone();
    const segments = finalPoints.flatMap(point => copy.addPoint(point));
    copy.traceLine(copy.corner);
    const points = [...copy.openPoints, copy.lastPoint];
    if (getDistance(copy.lastPoint, copy.corner) > this.spacing / 10) {
      points.push({ ...copy.lastPoint, x: copy.corner.x, y: copy.corner.y, distance: copy.cursorDistance });
    }
    return [...segments, ...copy.completedSegments, { points, isLast: true }];
  }

  private clone(): Centerline {
    const copy: Centerline = Object.assign(new Centerline([0, 0, 0], this.spacing, this.maxPressureDrop), this);
    copy.openPoints = [...this.openPoints];
    copy.completedSegments = [];
    return copy;
  }

  /** Traces a quadratic curve that has `corner` as its control point and ends on the line to `next`. */
  private traceCorner(next: CurvePoint): void {
    const { corner, cursor } = this;
    const start = interpolatePoint(corner, cursor, Math.min(1, MAX_CORNER_DISTANCE / getDistance(corner, cursor)));
    const end = interpolatePoint(corner, next, Math.min(0.5, MAX_CORNER_DISTANCE / getDistance(corner, next)));
    const chordCount = Math.ceil((getDistance(start, corner) + getDistance(corner, end)) / CHORD_LENGTH);
    for (let index = 0; index <= chordCount; index++) {
      const fraction = index / chordCount;
      this.traceLine(
        interpolatePoint(interpolatePoint(start, corner, fraction), interpolatePoint(corner, end, fraction), fraction),
      );
    }
  }

  private traceLine(end: CurvePoint): void {
    const { cursor, cursorDistance, spacing } = this;
    const length = getDistance(cursor, end);
    const angle = Math.atan2(end.y - cursor.y, end.x - cursor.x);
    while (this.lastPoint.distance + spacing <= cursorDistance + length) {
      const distance = this.lastPoint.distance + spacing;
      this.appendPoint(interpolatePoint(cursor, end, (distance - cursorDistance) / length), distance, angle);
    }
    this.cursor = end;
    this.cursorDistance += length;
  }

  private appendPoint({ x, y, pressure }: CurvePoint, distance: number, angle: number): void {
    const previous = this.lastPoint.distance === 0 ? { ...this.lastPoint, angle } : this.lastPoint;
    this.openPoints.push(previous);
    this.lastPoint = {
      x,
      y,
      pressure: Math.max(pressure, previous.pressure - this.maxPressureDrop),
      distance,
      angle: interpolateAngle(previous.angle, angle, ANGLE_RESPONSE),
    };
    if (this.openPoints.length * this.spacing >= SEGMENT_LENGTH) {
      this.completedSegments.push({ points: [...this.openPoints, this.lastPoint], isLast: false });
      this.openPoints = [];
    }
  }
}
