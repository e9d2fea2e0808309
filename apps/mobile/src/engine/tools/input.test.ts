import { toPagePoint } from '@/engine/viewport';

import { createTestEditor, WHITE } from './testing/createTestEditor';

const STYLUS = { kind: 'stylus', pressure: 0.5 };
const LEFT = { x: 100, y: 150 };
const RIGHT = { x: 200, y: 150 };
const CORNER = { x: 280, y: 280 };

describe('a second finger', () => {
  describe.each(['draw', 'fill', 'stayInLines', 'lasso'])('with the %s tool', tool => {
    it.each([0, 75, 150])('leaves no edit, mark or selection change when it is %i ms late', delayMs => {
      const harness = createTestEditor();
      harness.updateSettings({ tool });
      const firstFinger = harness.pressPointer(LEFT).moveThrough({ x: 60, y: 150 });
      harness.advanceClock(delayMs);

      harness.pressPointer(RIGHT).moveThrough({ x: 260, y: 150 }).release();
      firstFinger.moveThrough({ x: 20, y: 150 }).release();

      expect(harness.edits).toEqual([]);
      expect(harness.getEvents('selectionChanged')).toEqual([]);
      expect(harness.readFrameColor(LEFT)).toEqual(WHITE);
    });
  });

  it('zooms the page', () => {
    const harness = createTestEditor();
    harness.pressPointer(LEFT);

    harness.pressPointer(RIGHT).moveThrough({ x: 300, y: 150 });

    expect(harness.editor.viewport.getViewport().scale).toBe(2);
  });

  it('does not interrupt a stroke that began 600 ms earlier', () => {
    const harness = createTestEditor();
    const finger = harness.pressPointer(LEFT).moveThrough({ x: 150, y: 150 });
    harness.advanceClock(600);

    harness.pressPointer(CORNER).release();
    finger.moveThrough(RIGHT).release();

    expect(harness.edits).toHaveLength(1);
    expect(harness.readFrameColor(RIGHT)).not.toEqual(WHITE);
  });
});

describe('a resting hand', () => {
  it('does not affect a stylus stroke in progress', () => {
    const harness = createTestEditor();
    const viewport = harness.editor.viewport.getViewport();
    const stylus = harness.pressPointer(LEFT, STYLUS);

    harness.dragThrough([CORNER, { x: 240, y: 240 }]);
    stylus.moveThrough(RIGHT).release();

    expect(harness.edits).toHaveLength(1);
    expect(harness.readFrameColor(CORNER)).toEqual(WHITE);
    expect(harness.editor.viewport.getViewport()).toBe(viewport);
  });

  it('loses its mark when the stylus lands after it', () => {
    const harness = createTestEditor();
    const palm = harness.pressPointer(CORNER).moveThrough({ x: 260, y: 260 });
    harness.advanceClock(600);

    harness.dragThrough([LEFT, RIGHT], STYLUS);
    palm.release();

    expect(harness.readFrameColor(CORNER)).toEqual(WHITE);
    expect(harness.readFrameColor(RIGHT)).not.toEqual(WHITE);
  });

  it.each(['draw', 'fill', 'stayInLines'])('makes no edit with the %s tool in pen-only mode', tool => {
    const harness = createTestEditor();
    harness.updateSettings({ tool, isPenOnly: true });

    harness.dragThrough([LEFT, RIGHT]);

    expect(harness.edits).toEqual([]);
  });
});

describe('the start of a stroke', () => {
  it('has ink at the touch-down point at pressure 0.01', () => {
    const harness = createTestEditor();
    harness.updateSettings({ style: { brush: 'pen' }, smoothing: 1 });

    harness.dragThrough([LEFT, { x: 150, y: 150 }, RIGHT], { kind: 'stylus', pressure: 0.01 });

    expect(harness.readFrameColor(LEFT)[0]).toBeLessThan(128);
  });

  it.each([{ kind: 'finger' }, { kind: 'stylus', pressure: 0.01 }])('is a dot after a tap with a $kind', pointer => {
    const harness = createTestEditor();
    harness.updateSettings({ style: { brush: 'pen' } });

    harness.pressPointer(LEFT, pointer).release();

    expect(harness.readFrameColor(LEFT)[0]).toBeLessThan(128);
  });

  it('lies under the pointer on a zoomed and rotated page', () => {
    const harness = createTestEditor();
    const firstFinger = harness.pressPointer(LEFT);
    harness.dragThrough([RIGHT, { x: 240, y: 290 }]);
    firstFinger.release();

    harness.pressPointer({ x: 138, y: 188 }).release();

    const { x, y } = toPagePoint(harness.editor.viewport.getViewport(), { x: 150, y: 200 });
    expect(harness.edits[0].stroke.points[0].slice(0, 2)).toEqual([expect.closeTo(x, 0), expect.closeTo(y, 0)]);
  });
});

describe('multi-finger taps', () => {
  function countRequests(harness) {
    return { undo: harness.getEvents('undoRequested').length, redo: harness.getEvents('redoRequested').length };
  }

  it.each([
    [[LEFT, RIGHT], { undo: 1, redo: 0 }],
    [[LEFT, RIGHT, CORNER], { undo: 0, redo: 1 }],
  ])('maps fingers at %j to %j', (points, expectedRequests) => {
    const harness = createTestEditor();

    points.map(point => harness.pressPointer(point)).forEach(finger => finger.release());

    expect(countRequests(harness)).toEqual(expectedRequests);
    expect(harness.edits).toEqual([]);
  });

  it('never undoes after a short two-finger pan, even one that returns to its start', () => {
    const harness = createTestEditor();
    const fingers = [harness.pressPointer(LEFT), harness.pressPointer(RIGHT)];

    fingers[0].moveThrough({ x: 100, y: 160 }, LEFT);
    fingers[1].moveThrough({ x: 200, y: 160 }, RIGHT);
    fingers.forEach(finger => finger.release());

    expect(countRequests(harness)).toEqual({ undo: 0, redo: 0 });
  });

  it('does not undo when two fingers rest on the page', () => {
    const harness = createTestEditor();
    const fingers = [harness.pressPointer(LEFT), harness.pressPointer(RIGHT)];

    harness.advanceClock(1000);
    fingers.forEach(finger => finger.release());

    expect(countRequests(harness)).toEqual({ undo: 0, redo: 0 });
  });

  it('does not undo while the drawing is read-only', () => {
    const harness = createTestEditor();
    harness.updateSettings({ isReadOnly: true });

    [harness.pressPointer(LEFT), harness.pressPointer(RIGHT)].forEach(finger => finger.release());

    expect(countRequests(harness)).toEqual({ undo: 0, redo: 0 });
  });
});

it('discards the stroke when the system cancels the touch', () => {
  const harness = createTestEditor();
  const finger = harness.pressPointer(LEFT).moveThrough(RIGHT);

  harness.editor.input.handleCancel();
  finger.release();

  expect(harness.edits).toEqual([]);
  expect(harness.readFrameColor(LEFT)).toEqual(WHITE);
});

it('discards a stroke that ends after the drawing became read-only', () => {
  const harness = createTestEditor();
  const finger = harness.pressPointer(LEFT).moveThrough(RIGHT);

  harness.updateSettings({ isReadOnly: true });
  finger.release();

  expect(harness.edits).toEqual([]);
});
