import { Skia } from '@shopify/react-native-skia';

import { renderImage } from '@/engine/raster';

import { BLACK, createTestEditor, PAGE_SIZE, RED, WHITE } from './testing/createTestEditor';

const CENTER = { x: 150, y: 150 };
const ON_OUTLINE = { x: 210, y: 150 };
const OUTSIDE = { x: 260, y: 150 };
const BLUE = [0, 0, 255];

function createLoop(radius) {
  return Array.from({ length: 41 }, (_, index) => ({
    x: CENTER.x + radius * Math.cos((index * Math.PI) / 20),
    y: CENTER.y + radius * Math.sin((index * Math.PI) / 20),
  }));
}

function createEditorWithCircle(layerChanges) {
  const harness = createTestEditor(layerChanges);
  harness.dragThrough(createLoop(60));
  return harness;
}

function createBlueBackground() {
  const background = renderImage(PAGE_SIZE, canvas => canvas.drawColor(Skia.Color('#0000FF')));
  return { images: { background }, backgroundKind: 'photo' };
}

describe('Draw', () => {
  it('shows the stroke before the pointer lifts, without committing it', () => {
    const harness = createTestEditor();

    harness.pressPointer(CENTER).moveThrough(ON_OUTLINE, OUTSIDE);

    expect(harness.readFrameColor(ON_OUTLINE)).toEqual(BLACK);
    expect(harness.edits).toEqual([]);
  });

  it('commits nothing for a stroke beside the page', () => {
    const harness = createTestEditor();

    harness.dragThrough([
      { x: -100, y: 0 },
      { x: -100, y: 200 },
    ]);

    expect(harness.edits).toEqual([]);
  });
});

describe('the erasers, before the pointer lifts', () => {
  it('removes lines and leaves the background', () => {
    const harness = createEditorWithCircle(createBlueBackground());
    harness.updateSettings({ tool: 'erase', style: { brush: 'eraser', size: 30 } });

    harness.pressPointer(CENTER).moveThrough(ON_OUTLINE, OUTSIDE);

    expect(harness.readFrameColor(ON_OUTLINE)).toEqual(BLUE);
  });

  it('removes the background and leaves lines', () => {
    const harness = createEditorWithCircle(createBlueBackground());
    harness.updateSettings({ tool: 'eraseBackground', style: { brush: 'eraser', size: 30 } });

    harness.pressPointer(CENTER).moveThrough(ON_OUTLINE, OUTSIDE);

    expect([CENTER, ON_OUTLINE].map(harness.readFrameColor)).toEqual([WHITE, BLACK]);
  });

  it('keeps a faded background faded', () => {
    const harness = createTestEditor({ ...createBlueBackground(), backgroundOpacity: 0.2 });
    harness.updateSettings({ tool: 'eraseBackground', style: { brush: 'eraser', size: 30 } });

    harness.pressPointer(CENTER);

    expect(harness.readFrameColor(OUTSIDE)).toEqual([expect.closeTo(204, -0.5), expect.closeTo(204, -0.5), 255]);
  });
});

it('fills the tapped shape', async () => {
  const harness = createEditorWithCircle();
  harness.updateSettings({ tool: 'fill', style: { color: '#FF0000' } });

  harness.pressPointer(CENTER).release();
  await harness.waitUntilIdle();

  expect([CENTER, ON_OUTLINE, OUTSIDE].map(harness.readFrameColor)).toEqual([RED, BLACK, WHITE]);
});

it('shows a stroke that starts during a fill once that fill is done', async () => {
  const harness = createTestEditor();
  harness.updateSettings({ tool: 'fill', style: { color: '#FF0000' } });
  harness.pressPointer(CENTER).release();
  harness.updateSettings({ tool: 'draw', style: { color: '#000000' } });

  harness.pressPointer(CENTER);
  expect(harness.readFrameColor(CENTER)).toEqual(WHITE);

  await harness.waitUntilIdle();
  expect(harness.readFrameColor(CENTER)).toEqual(BLACK);
});

it('reports a Stay-in-lines stroke that starts deep inside a line', async () => {
  const harness = createTestEditor();
  harness.updateSettings({ style: { size: 80 } });
  harness.pressPointer(CENTER).release();
  harness.updateSettings({ tool: 'stayInLines' });

  harness.pressPointer(CENTER).release();
  await harness.waitUntilIdle();

  expect(harness.getEvents('regionNotFound')).toHaveLength(1);
});

describe('a Stay-in-lines stroke that crosses an outline', () => {
  function startStroke() {
    const harness = createEditorWithCircle();
    harness.updateSettings({ tool: 'stayInLines', style: { color: '#FF0000', size: 20 } });
    const finger = harness.pressPointer(CENTER).moveThrough(ON_OUTLINE, OUTSIDE, { x: 290, y: 150 });
    return { harness, finger, readColors: () => [CENTER, ON_OUTLINE, OUTSIDE].map(harness.readFrameColor) };
  }

  it('is not shown before its region is found', () => {
    expect(startStroke().readColors()).toEqual([WHITE, BLACK, WHITE]);
  });

  it('is shown inside the shape while the pointer is down', async () => {
    const { harness, readColors } = startStroke();

    await harness.waitUntilIdle();

    expect(readColors()).toEqual([RED, BLACK, WHITE]);
  });

  it('stays inside the shape when the pointer lifts', async () => {
    const { harness, finger, readColors } = startStroke();
    await harness.waitUntilIdle();

    finger.release();

    expect(readColors()).toEqual([RED, BLACK, WHITE]);
  });

  it('stays inside the shape when the pointer lifts before its region is found', async () => {
    const { harness, finger, readColors } = startStroke();

    finger.release();
    await harness.waitUntilIdle();

    expect(readColors()).toEqual([RED, BLACK, WHITE]);
  });
});

describe('Lasso', () => {
  function drawLasso(points) {
    const harness = createTestEditor();
    harness.updateSettings({ tool: 'lasso' });
    harness.dragThrough(points);
    return {
      selection: harness.getEvents('selectionChanged')[0].selection,
      isTooSmall: harness.getEvents('selectionTooSmall').length > 0,
    };
  }

  it('selects the circled polygon', () => {
    const triangle = [CENTER, OUTSIDE, { x: 200, y: 250 }];

    expect(drawLasso(triangle)).toEqual({ selection: triangle, isTooSmall: false });
  });

  it.each([3, 7])('rejects a loop of radius %i', radius => {
    expect(drawLasso(createLoop(radius))).toEqual({ selection: null, isTooSmall: true });
  });

  it('clears the selection on a tap, without a message', () => {
    expect(drawLasso([CENTER])).toEqual({ selection: null, isTooSmall: false });
  });
});

it('picks the visible color where the eyedropper lifts', () => {
  const harness = createEditorWithCircle(createBlueBackground());
  harness.updateSettings({ tool: 'eyedropper' });

  harness.dragThrough([ON_OUTLINE, OUTSIDE]);

  expect(harness.getEvents('colorPicked')).toEqual([{ type: 'colorPicked', color: '#0000FF' }]);
});

describe('a read-only drawing', () => {
  afterEach(() => jest.useRealTimers());

  it('reports a tap instead of drawing', () => {
    const harness = createTestEditor();
    harness.updateSettings({ isReadOnly: true });

    harness.pressPointer(CENTER).release();

    expect(harness.getEvents('tapped')).toEqual([{ type: 'tapped', point: CENTER }]);
    expect(harness.edits).toEqual([]);
  });

  it('reports the start and end of a finger hold, also in pen-only mode', () => {
    jest.useFakeTimers();
    const harness = createTestEditor();
    harness.updateSettings({ isReadOnly: true, isPenOnly: true });

    const finger = harness.pressPointer(CENTER);
    jest.advanceTimersByTime(500);
    finger.release();

    expect(harness.getEvents('holdChanged').map(event => event.isHeld)).toEqual([true, false]);
  });
});
