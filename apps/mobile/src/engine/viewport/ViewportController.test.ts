import { toPagePoint, toScreenPoint } from './viewport';
import { ViewportController } from './ViewportController';

const PAGE_SIZE = { width: 600, height: 800 };
const PAGE_CENTER = { x: 300, y: 400 };
const STAGE = { x: 0, y: 100, width: 324, height: 600 };
const STAGE_CENTER = { x: 162, y: 300 };

function createController() {
  const controller = new ViewportController(PAGE_SIZE);
  controller.setStage(STAGE);
  return controller;
}

function createPair(center, radius, degrees = 0) {
  const [x, y] = [radius * Math.cos((degrees * Math.PI) / 180), radius * Math.sin((degrees * Math.PI) / 180)];
  return [
    { x: center.x - x, y: center.y - y },
    { x: center.x + x, y: center.y + y },
  ];
}

function performPinch(controller, startPair, endPair) {
  const pinch = controller.beginPinch(startPair);
  pinch.update(endPair);
  pinch.end();
}

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it('fits the page in the center of the stage, with a margin', () => {
  const viewport = createController().getViewport();

  expect(viewport).toEqual({ x: 12, y: 100, scale: 0.5, rotation: 0 });
});

it('keeps the page point between the fingers under them through a zoom, pan and rotation', () => {
  const controller = createController();
  const pagePoint = toPagePoint(controller.getViewport(), { x: 100, y: 200 });

  performPinch(controller, createPair({ x: 100, y: 200 }, 30), createPair({ x: 140, y: 260 }, 90, 50));

  expect(controller.getViewport().scale).toBeCloseTo(1.5);
  expect(toScreenPoint(controller.getViewport(), pagePoint)).toEqual(matchPoint({ x: 140, y: 260 }));
});

it.each([
  [9, 0],
  [16, 0],
  [55, 45],
  [96, 90],
])('settles a twist of %i° at %i°', (twistDegrees, expectedDegrees) => {
  const controller = createController();

  performPinch(controller, createPair(STAGE_CENTER, 50), createPair(STAGE_CENTER, 50, twistDegrees));

  expect((controller.getViewport().rotation * 180) / Math.PI).toBeCloseTo(expectedDegrees);
});

it('fits the page when a pinch ends well below the fitted scale', () => {
  const controller = createController();
  const fittedViewport = controller.getViewport();

  performPinch(controller, createPair(STAGE_CENTER, 100), createPair({ x: 50, y: 50 }, 40, 40));

  expect(controller.store.getState()).toMatchObject({ viewport: fittedViewport, isFitted: true });
});

it('clamps the center of the view to the page after a pan', () => {
  const controller = createController();

  performPinch(controller, createPair(STAGE_CENTER, 50), createPair({ x: 2000, y: 300 }, 50));

  expect(toPagePoint(controller.getViewport(), STAGE_CENTER)).toEqual(matchPoint({ x: 0, y: 400 }));
});

it('keeps the zoom and the centered point when the stage changes size', () => {
  const controller = createController();
  performPinch(controller, createPair(STAGE_CENTER, 25), createPair(STAGE_CENTER, 100));

  controller.setStage({ x: 80, y: 40, width: 700, height: 300 });

  expect(controller.getViewport().scale).toBeCloseTo(2);
  expect(toScreenPoint(controller.getViewport(), PAGE_CENTER)).toEqual(matchPoint({ x: 350, y: 150 }));
});

describe('keepRectVisible', () => {
  const SHEET_TOP = 400;

  it('pans a small rect above the sheet without zooming', () => {
    const controller = createController();

    controller.keepRectVisible({ rect: { x: 200, y: 700, width: 100, height: 100 }, maxY: SHEET_TOP });

    expect(controller.getViewport().scale).toBe(0.5);
    expect(toScreenPoint(controller.getViewport(), { x: 200, y: 800 }).y).toBeLessThan(SHEET_TOP - STAGE.y);
  });

  it('zooms out until a tall rect fits above the sheet', () => {
    const controller = createController();

    controller.keepRectVisible({ rect: { x: 200, y: 0, width: 100, height: 800 }, maxY: SHEET_TOP });

    expect(toScreenPoint(controller.getViewport(), { x: 200, y: 0 }).y).toBeGreaterThan(0);
    expect(toScreenPoint(controller.getViewport(), { x: 200, y: 800 }).y).toBeLessThan(SHEET_TOP - STAGE.y);
  });

  it('restores the previous view afterward', () => {
    const controller = createController();
    performPinch(controller, createPair(STAGE_CENTER, 25), createPair(STAGE_CENTER, 100));
    const previousViewport = controller.getViewport();

    const restoreView = controller.keepRectVisible({ rect: 'page', maxY: SHEET_TOP });
    restoreView();

    expect(controller.getViewport()).toEqual(previousViewport);
  });
});
