import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampValue, type Point } from '@/engine/geometry';
import type { Drag, Pinch } from '@/engine/input';
import {
  getDirection,
  measurePinch,
  rotateVector,
  snapAngle,
  type PointPair,
  type ViewportController,
} from '@/engine/viewport';

import { hitTestRuler, RULER_THICKNESS, type Ruler } from './ruler';

const SNAP_STEP = Math.PI / 4;
const SNAP_TOLERANCE = Math.PI / 120;

/** Owns the ruler's position, which is null while it is hidden, and the gestures that move it. */
export class RulerController {
  readonly store: StoreApi<{ ruler: Ruler | null }> = createStore<{ ruler: Ruler | null }>(() => ({ ruler: null }));

  constructor(private readonly viewport: ViewportController) {
    viewport.store.subscribe((state, previousState) => {
      const ruler = this.getRuler();
      if (ruler !== null && state.stage !== previousState.stage) this.setRuler(ruler);
    });
  }

  getRuler(): Ruler | null {
    return this.store.getState().ruler;
  }

  toggleVisibility(): void {
    const { stage, viewport } = this.viewport.store.getState();
    if (this.getRuler() !== null || stage === null) {
      this.store.setState({ ruler: null });
    } else {
      this.setRuler({ center: { x: stage.width / 2, y: stage.height / 2 }, angle: viewport.rotation });
    }
  }

  rotateBy(radians: number): void {
    const ruler = this.getRuler();
    if (ruler !== null) this.setRuler({ ...ruler, angle: ruler.angle + radians });
  }

  /** Returns null unless `start` is on the ruler's body, which moves it, or on a handle, which rotates it. */
  beginDrag(start: Point): Drag | null {
    const ruler = this.getRuler();
    const part = ruler && hitTestRuler(ruler, start);
    if (ruler === null || part === null || part === 'edge') return null;

    const { center, angle } = ruler;
    return {
      move: point =>
        this.setRuler(
          part === 'body'
            ? { center: { x: center.x + point.x - start.x, y: center.y + point.y - start.y }, angle }
            : { center, angle: angle + getDirection(center, point) - getDirection(center, start) },
        ),
    };
  }

  /** Returns null unless both fingers are on the ruler. */
  beginPinch(startPair: PointPair): Pinch | null {
    const ruler = this.getRuler();
    if (ruler === null || startPair.some(point => hitTestRuler(ruler, point) === null)) return null;

    return {
      update: pair => {
        const { startCenter, center, rotation } = measurePinch(startPair, pair);
        const offset = rotateVector({ x: ruler.center.x - startCenter.x, y: ruler.center.y - startCenter.y }, rotation);
        this.setRuler({ center: { x: center.x + offset.x, y: center.y + offset.y }, angle: ruler.angle + rotation });
      },
      end: () => {},
    };
  }

  /** Keeps the center, which shows the angle, on the stage, and snaps to multiples of 45° on the page. */
  private setRuler({ center, angle }: Ruler): void {
    const { stage, viewport } = this.viewport.store.getState();
    if (stage === null) return;
    const margin = RULER_THICKNESS / 2;
    this.store.setState({
      ruler: {
        center: {
          x: clampValue(center.x, margin, stage.width - margin),
          y: clampValue(center.y, margin, stage.height - margin),
        },
        angle: viewport.rotation + snapAngle(angle - viewport.rotation, SNAP_STEP, SNAP_TOLERANCE),
      },
    });
  }
}
