import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { clampValue, createRect, getRectCenter, type Point, type Rect, type Size } from '@/engine/geometry';

import { measurePinch, normalizeAngle, snapAngle, type PointPair } from './vector';
import { anchorViewport, fitViewport, revealRect, toPagePoint, type Viewport } from './viewport';

const PAGE_MARGIN = 12;
const REVEAL_MARGIN = 28;
/** Keeps the page usable when a sheet or the keyboard covers nearly all of the stage. */
const MIN_AREA_LENGTH = 48;
/** In screen points per page pixel. */
const MAX_SCALE = 12;
/** Zoom limits relative to the scale at which the page fits. A pinch that ends below the second one fits the page. */
const MIN_ZOOM = 0.5;
const FIT_ON_RELEASE_ZOOM = 0.8;
/** Fingers turn a little in every pinch, so the first 10° do not rotate the page. */
const ROTATION_DEAD_ZONE = Math.PI / 18;
const ROTATION_SNAP_TOLERANCE = Math.PI / 24;

export type ViewportState = {
  /** In stage coordinates. */
  viewport: Viewport;
  /** The part of the window that no toolbar covers, in window coordinates; null before the first layout. */
  stage: Rect | null;
  /** How the view gets to `viewport`: at once, by an animation, or by following a pinch that is still in progress. */
  transition: 'immediate' | 'animated' | 'pinch';
  /** False after the user has panned, zoomed or rotated. */
  isFitted: boolean;
};

/** `maxY` is the window coordinate from which a sheet or the keyboard covers the stage. */
type RevealTarget = { rect: Rect | 'page'; maxY: number };

/** Owns the viewport of one page: fitting, pinching, and keeping a rect visible above a sheet. */
export class ViewportController {
  readonly store: StoreApi<ViewportState> = createStore<ViewportState>(() => ({
    viewport: { x: 0, y: 0, scale: 1, rotation: 0 },
    stage: null,
    transition: 'immediate',
    isFitted: true,
  }));

  /** What the user chose, independent of the stage size; null while the page is fitted. */
  private camera: { center: Point; scale: number; rotation: number } | null = null;
  private revealTarget: RevealTarget | null = null;
  private readonly pageRect: Rect;

  constructor(pageSize: Size) {
    this.pageRect = createRect(pageSize);
  }

  getViewport(): Viewport {
    return this.store.getState().viewport;
  }

  setStage(stage: Rect): void {
    if (!shallow(stage, this.store.getState().stage)) this.publishViewport(stage);
  }

  fitPage(): void {
    this.camera = null;
    this.publishViewport();
  }

  /** Keeps `target.rect` visible until a pinch, or until the returned function restores the previous view. */
  keepRectVisible(target: RevealTarget): () => void {
    this.revealTarget = target;
    this.publishViewport();
    return () => {
      if (this.revealTarget !== target) return;
      this.revealTarget = null;
      this.publishViewport();
    };
  }

  beginPinch(startPair: PointPair): { update(pair: PointPair): void; end(): void } {
    const startViewport = this.getViewport();
    this.revealTarget = null;
    return {
      update: pair => this.followPinch(startViewport, startPair, pair),
      end: () => this.settlePinch(),
    };
  }

  private followPinch(startViewport: Viewport, startPair: PointPair, pair: PointPair): void {
    const { stage } = this.store.getState();
    if (stage === null) return;
    const change = measurePinch(startPair, pair);
    const rotationDelta = change.rotation - clampValue(change.rotation, -ROTATION_DEAD_ZONE, ROTATION_DEAD_ZONE);
    const minScale = MIN_ZOOM * this.getFittedViewport(stage).scale;
    const viewport = anchorViewport(
      {
        scale: clampValue(startViewport.scale * change.scale, minScale, Math.max(MAX_SCALE, 4 * minScale)),
        rotation: normalizeAngle(startViewport.rotation + rotationDelta),
      },
      toPagePoint(startViewport, change.startCenter),
      change.center,
    );
    this.store.setState({ viewport, transition: 'pinch' });
  }

  /** Snaps the rotation to a nearby multiple of 90° and clamps the center of the view to the page. */
  private settlePinch(): void {
    const { stage, viewport } = this.store.getState();
    if (stage === null || viewport.scale < FIT_ON_RELEASE_ZOOM * this.getFittedViewport(stage).scale) {
      this.fitPage();
      return;
    }
    const center = toPagePoint(viewport, getRectCenter(createRect(stage)));
    this.camera = {
      center: { x: clampValue(center.x, 0, this.pageRect.width), y: clampValue(center.y, 0, this.pageRect.height) },
      scale: viewport.scale,
      rotation: snapAngle(viewport.rotation, Math.PI / 2, ROTATION_SNAP_TOLERANCE),
    };
    this.publishViewport();
  }

  private publishViewport(stage: Rect | null = this.store.getState().stage): void {
    if (stage === null) return;
    this.store.setState(state => ({
      stage,
      viewport: this.computeViewport(stage),
      transition: state.stage === null ? 'immediate' : 'animated',
      isFitted: this.camera === null,
    }));
  }

  private computeViewport(stage: Rect): Viewport {
    const { camera, revealTarget } = this;
    const viewport = camera
      ? anchorViewport(camera, camera.center, getRectCenter(createRect(stage)))
      : this.getFittedViewport(stage);
    if (revealTarget === null) return viewport;

    const uncoveredSize = { width: stage.width, height: Math.min(stage.height, revealTarget.maxY - stage.y) };
    return revealTarget.rect === 'page'
      ? this.getFittedViewport(uncoveredSize)
      : revealRect(viewport, revealTarget.rect, getInnerArea(uncoveredSize, REVEAL_MARGIN));
  }

  private getFittedViewport(size: Size): Viewport {
    return fitViewport(this.pageRect, getInnerArea(size, PAGE_MARGIN));
  }
}

function getInnerArea(size: Size, margin: number): Rect {
  return {
    x: margin,
    y: margin,
    width: Math.max(MIN_AREA_LENGTH, size.width - 2 * margin),
    height: Math.max(MIN_AREA_LENGTH, size.height - 2 * margin),
  };
}
