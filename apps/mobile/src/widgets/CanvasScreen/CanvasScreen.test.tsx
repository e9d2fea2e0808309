import { createCirclePolygon } from '@/engine/geometry';
import { interceptBackButton } from '@test/interceptBackButton';
import { advanceTime, renderApp, resizeWindow, restartApp } from '@test/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { createSolidImage } from '@/entities/drawing/testing';

import {
  drawLasso,
  drawStroke,
  moveFingers,
  openCanvas,
  PAGE_SIZE,
  pressControl,
  pressPage,
  readPageColor,
  tapPage,
} from './testing';

const mockOnRender = jest.fn();

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));
jest.mock('./ui/CanvasScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { CanvasScreen } = jest.requireActual('./ui/CanvasScreen');
  return {
    CanvasScreen: props => (
      <Profiler id="CanvasScreen" onRender={mockOnRender}>
        <CanvasScreen {...props} />
      </Profiler>
    ),
  };
});

const [PAPER, BLACK, RED, PHOTO_BLUE] = ['#FFFFFF', '#2B2238', '#FF7A6E', '#0000FF'];
const CENTER = { x: 120, y: 160 };
const CORNER = { x: 20, y: 20 };
const LINE = [{ x: 40, y: 160 }, CENTER, { x: 200, y: 160 }];
const LOOP = createCirclePolygon(CENTER, 60);
const SHEET_ANIMATION_MS = 500;

function openPhoto() {
  const changes = { images: { background: createSolidImage(PHOTO_BLUE, PAGE_SIZE) }, backgroundKind: 'photo' };
  return openCanvas({ drawing: { source: 'import', changes } });
}

async function stepSlider(name, actionName) {
  fireEvent(screen.getAllByRole('adjustable', { name }).at(-1), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(SHEET_ANIMATION_MS);
}

function querySelectionBar() {
  return screen.queryByRole('button', { name: 'Copy' });
}

describe('drawing', () => {
  it('shows a stroke as it grows without a React render', async () => {
    await openCanvas();
    await tapPage(CORNER);
    expect(mockOnRender).toHaveBeenCalled();
    await advanceTime(SHEET_ANIMATION_MS);
    mockOnRender.mockClear();

    const finger = pressPage(LINE[0]);
    for (const point of LINE.slice(1)) await finger.moveThrough([point]);

    expect(readPageColor(CENTER)).toBe(BLACK);
    expect(mockOnRender).not.toHaveBeenCalled();
  });

  it('renders no more often for a long pinch than for a short one', async () => {
    await openCanvas();
    await drawLasso(LOOP);
    async function countRenders(moveCount) {
      mockOnRender.mockClear();
      await moveFingers(Array.from({ length: moveCount }, (_, index) => [CORNER, { x: 100 + 10 * index, y: 20 }]));
      return mockOnRender.mock.calls.length;
    }

    const shortPinchRenderCount = await countRenders(2);

    expect(await countRenders(30)).toBeLessThanOrEqual(shortPinchRenderCount);
  });

  it('keeps a stroke after a restart', async () => {
    const { device, url } = await openCanvas();
    await pressControl('Red', 'radio');
    await drawStroke(LINE);

    await restartApp({ device, url });
    await advanceTime(SHEET_ANIMATION_MS);

    expect(readPageColor(CENTER)).toBe(RED);
  });

  it('keeps the selected color, brush and size after a restart', async () => {
    const { device, url } = await openCanvas();
    await pressControl('Red', 'radio');
    await pressControl('Crayon', 'radio');
    await stepSlider('Size', 'increment');
    const sizeText = screen.getByRole('adjustable', { name: 'Size' }).props['aria-valuetext'];

    await restartApp({ device, url });
    await advanceTime(SHEET_ANIMATION_MS);

    expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Crayon' })).toBeChecked();
    expect(screen.getByRole('adjustable', { name: 'Size' })).toHaveAccessibilityValue({ text: sizeText });
  });

  it.each([
    ['the buttons', () => pressControl('Undo'), () => pressControl('Redo')],
    ['finger taps', () => moveFingers([[CORNER, CENTER]]), () => moveFingers([LINE])],
  ])('undoes and redoes a stroke with %s', async (_description, undoEdit, redoEdit) => {
    await openCanvas();
    await drawStroke(LINE);

    await undoEdit();
    expect(readPageColor(CENTER)).toBe(PAPER);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();

    await redoEdit();
    expect(readPageColor(CENTER)).toBe(BLACK);
  });

  it('opens the options of the chosen brush on a second tap and switches its variant', async () => {
    await openCanvas();

    await pressControl('Pen', 'radio');
    await pressControl('Monoline', 'radio');
    await pressControl('Close');

    expect(screen.getByRole('radio', { name: 'Monoline' })).toBeChecked();
  });

  it('plays a haptic for a fill', async () => {
    await openCanvas();
    await pressControl('Fill');

    await tapPage(CENTER);

    expect(readPageColor(CORNER)).toBe(BLACK);
    expect(Haptics.impactAsync).toHaveBeenLastCalledWith(Haptics.ImpactFeedbackStyle.Soft);
  });

  it('lists a color from the eyedropper among the recent colors', async () => {
    await openPhoto();
    await pressControl('More');
    await pressControl('Eyedropper');

    await tapPage(CENTER);
    await pressControl('All colors');

    expect(
      within(screen.getByLabelText('Recent colors')).getByRole('radio', { name: `Color ${PHOTO_BLUE}` }),
    ).toBeChecked();
  });

  it('reports a failed save, keeps the stroke, and withdraws the notice after a retry succeeds', async () => {
    const { device } = await openCanvas();
    const write = jest.spyOn(device.files, 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await drawStroke(LINE);
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(readPageColor(CENTER)).toBe(BLACK);

    write.mockRestore();
    await advanceTime(30_000);
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });
});

describe('pen-only drawing', () => {
  it('starts at the first stylus touch', async () => {
    await openCanvas();
    await tapPage(CORNER, { isStylus: true });

    await drawStroke(LINE);

    expect([CORNER, CENTER].map(readPageColor)).toEqual([BLACK, PAPER]);
  });

  it('stays off through later stylus touches once the user turns it off', async () => {
    await openCanvas();
    await tapPage(CORNER, { isStylus: true });
    await pressControl('Drawing options');
    fireEvent.press(screen.getByLabelText('Pen-only drawing'));

    await tapPage(CORNER, { isStylus: true });
    await drawStroke(LINE);

    expect(readPageColor(CENTER)).toBe(BLACK);
  });
});

describe('the lasso', () => {
  it('starts with a hint when AI is pressed with nothing circled', async () => {
    await openCanvas();
    await drawLasso(LOOP);
    await pressControl('Draw');

    await pressControl('AI');

    expect(screen.getByRole('button', { name: 'Lasso' })).toBeSelected();
    expect(screen.getByText('Circle the part you want to change')).toBeOnTheScreen();
  });

  it('rejects a loop smaller than 16 px', async () => {
    await openCanvas();

    await drawLasso(createCirclePolygon(CENTER, 7));

    expect(screen.getByText('Circle a bigger area')).toBeOnTheScreen();
    expect(querySelectionBar()).toBeNull();
  });

  it("is cleared by Android's back button before the screen closes", async () => {
    await openCanvas();
    const pressBack = interceptBackButton();
    await drawLasso(LOOP);

    expect(pressBack()).toBe(true);

    expect(querySelectionBar()).toBeNull();
  });

  it('survives rotation and split view, with the drawing', async () => {
    await openCanvas({ windowSize: { width: 1180, height: 820 } });
    await drawStroke(LINE);
    await drawLasso(LOOP);

    for (const [width, height] of [
      [820, 1180],
      [375, 820],
      [844, 390],
    ]) {
      resizeWindow({ width, height });
      await advanceTime(SHEET_ANIMATION_MS);

      expect(querySelectionBar()).toBeOnTheScreen();
      expect(readPageColor(CENTER)).toBe(BLACK);
    }
  });
});

describe('the background', () => {
  it.each([
    ['the brush', () => drawStroke([CORNER, CENTER, { x: 220, y: 300 }])],
    ['Erase all', () => pressControl('Erase all')],
  ])('is erased by %s while strokes stay', async (_description, eraseBackground) => {
    await openPhoto();
    await drawStroke(LINE);
    await pressControl('More');
    await pressControl('Erase background');

    await eraseBackground();

    expect([CORNER, CENTER].map(readPageColor)).toEqual([PAPER, BLACK]);
  });

  it('fades as one undo step', async () => {
    await openPhoto();
    await pressControl('More');
    await pressControl('Layers');

    await stepSlider('Background opacity', 'decrement');
    expect(readPageColor(CENTER)).toMatch(/^#1.1.FF$/);

    await pressControl('Undo');
    expect(readPageColor(CENTER)).toBe(PHOTO_BLUE);
  });

  it('hides from the layer list', async () => {
    await openPhoto();
    await pressControl('More');
    await pressControl('Layers');

    await pressControl('Background layer', 'switch');

    expect(readPageColor(CENTER)).toBe(PAPER);
  });
});

describe('the screen', () => {
  it('collapses and expands the tray', async () => {
    await openCanvas();

    await pressControl('Hide tools');
    expect(screen.queryByRole('button', { name: 'Lasso' })).toBeNull();

    await pressControl('Show tools');
    expect(screen.getByRole('button', { name: 'Lasso' })).toBeOnTheScreen();
  });

  it('leads from a blank page to New Picture', async () => {
    await openCanvas();

    await pressControl('Circle a layout');

    expect(screen).toHavePathname('/new-picture');
  });

  it('stops offering New Picture when the first stroke begins', async () => {
    await openCanvas();

    pressPage(CENTER);

    expect(screen.queryByRole('button', { name: 'Describe it' })).toBeNull();
  });

  it('asks for a second back swipe when the first one interrupted a stroke', async () => {
    await openCanvas();
    const pressBack = interceptBackButton();

    pressPage(CORNER).cancel();
    expect(pressBack()).toBe(true);
    expect(screen.getByText('Swipe back again to leave')).toBeOnTheScreen();

    pressPage(CORNER).cancel();
    expect(pressBack()).toBe(false);
  });

  it('turns off the back swipe on iOS and suspends it on Android', async () => {
    await openCanvas();

    expect(screen.UNSAFE_getByType('RNSScreen').props).toMatchObject({
      gestureEnabled: false,
      navigationBarHidden: true,
    });
  });

  it('leads from a missing drawing to the Gallery', async () => {
    await renderApp({ url: '/drawing/unknown' });
    expect(screen.getByText('Drawing not found')).toBeOnTheScreen();

    await pressControl('Back to Gallery');

    expect(screen).toHavePathname('/');
  });

  it('names a damaged drawing', async () => {
    const { device, drawingId, url } = await openCanvas();
    for (const path of device.files.keys()) {
      if (path.includes(`${drawingId}/`)) device.files.set(path, new Uint8Array(8));
    }

    await restartApp({ device, url });

    expect(screen.getByText('This drawing is damaged')).toBeOnTheScreen();
  });
});
