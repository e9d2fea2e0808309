import { advanceTime } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openCanvas, pressControl, readPageColor, readSavedState, tapPage } from '../../testing';

const TEXT_CENTER = { x: 120, y: 150 };
const SHEET_DURATION_MS = 300;

async function readSavedItems(canvas) {
  return (await readSavedState(canvas)).layers.textItems;
}

async function typeText(text, buttonName = 'Done') {
  fireEvent.changeText(screen.getByLabelText('Your text'), text);
  await pressControl(buttonName);
  await advanceTime(SHEET_DURATION_MS);
}

async function openCanvasWithText(text, buttonName) {
  const canvas = await openCanvas();
  await pressControl('Text');
  await tapPage(TEXT_CENTER);
  await typeText(text, buttonName);
  return canvas;
}

function dragControl(label, translationX, translationY) {
  const events = [State.ACTIVE, State.ACTIVE, State.END].map(state => ({ state, translationX, translationY }));
  act(() => fireGestureHandler(getByGestureTestId(label), events));
  return advanceTime(50);
}

describe('text on the Canvas', () => {
  it.each(['Done', 'Close'])('saves typed text where the page was tapped on %s', async buttonName => {
    const canvas = await openCanvasWithText(' Hello ', buttonName);

    const [{ text, x, y, w, h }] = await readSavedItems(canvas);

    expect(text).toBe('Hello');
    expect([x + w / 2, y + h / 2]).toEqual([expect.closeTo(TEXT_CENTER.x), expect.closeTo(TEXT_CENTER.y)]);
  });

  it('adds no item and no undo step for blank text', async () => {
    const canvas = await openCanvasWithText('  ');

    expect(await readSavedItems(canvas)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('edits the text that is tapped later', async () => {
    const canvas = await openCanvasWithText('Hello');
    await pressControl('Done');

    await tapPage(TEXT_CENTER);
    await pressControl('Edit');
    expect(screen.getByLabelText('Your text')).toHaveDisplayValue('Hello');
    await typeText('Goodbye');

    expect(await readSavedItems(canvas)).toMatchObject([{ text: 'Goodbye' }]);
  });

  it('changes the color and size', async () => {
    const canvas = await openCanvasWithText('Hello');
    const [{ size }] = await readSavedItems(canvas);

    await pressControl('Red', 'radio');
    fireEvent(screen.getByLabelText('Text size'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await readSavedItems(canvas)).toMatchObject([{ color: '#FF7A6E', size: expect.closeTo(1.3 * size) }]);
  });

  it('draws the tail of a bubble where it is dragged', async () => {
    const canvas = await openCanvasWithText('Hello');
    await pressControl('Bubble', 'radio');
    const [{ tail }] = await readSavedItems(canvas);

    await dragControl('Move bubble tail', 40 - tail.x, 260 - tail.y);
    await pressControl('Done');

    expect(readPageColor({ x: 40, y: 260 })).not.toBe('#FFFFFF');
  });

  it('makes a move one undo step', async () => {
    const canvas = await openCanvasWithText('Hello');
    const [item] = await readSavedItems(canvas);

    await dragControl('Move text', 30, -40);
    expect(await readSavedItems(canvas)).toMatchObject([{ x: expect.closeTo(item.x + 30) }]);
    await pressControl('Done');
    await pressControl('Undo');

    expect(await readSavedItems(canvas)).toEqual([item]);
  });

  it('deletes the selected text', async () => {
    const canvas = await openCanvasWithText('Hello');

    await pressControl('Delete text');

    expect(await readSavedItems(canvas)).toEqual([]);
  });

  it('returns to the tools after a tap beside the selected text', async () => {
    await openCanvasWithText('Hello');

    await tapPage({ x: 20, y: 20 });

    expect(screen.queryByLabelText('Your text')).toBeNull();
    expect(screen.getByRole('button', { name: 'Lasso' })).toBeOnTheScreen();
  });
});
