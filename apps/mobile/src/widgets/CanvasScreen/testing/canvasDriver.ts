import { sampleColor } from '@/engine/color';
import { createTestDevice } from '@test/createTestDevice';
import { advanceTime, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launchLibrary, openSession } from '@/entities/drawing/testing';

export const PAGE_SIZE = { width: 240, height: 320 };

/** Long enough for a recorded frame to reach the canvas. */
const FRAME_DELAY_MS = 50;

/** Stores a drawing and launches the app on it. Nothing is laid out, so stage coordinates equal page pixels. */
export async function openCanvas({ device = createTestDevice(), drawing = {}, windowSize } = {}) {
  const { id } = await launchLibrary(device.files).library.createDrawing({ size: PAGE_SIZE, ...drawing });
  const url = `/drawing/${id}`;
  await renderApp({ url, device, windowSize });
  await advanceTime(FRAME_DELAY_MS);
  return { device, drawingId: id, url };
}

function sendGestureEvent(callbackName, event = {}) {
  act(() => getByGestureTestId('canvas').handlers[callbackName](event));
}

function sendTouches(callbackName, points, pointerType) {
  sendGestureEvent(callbackName, { pointerType, changedTouches: points.map((point, id) => ({ ...point, id })) });
}

/** Puts a finger, or a stylus, on the page. */
export function pressPage(start, { isStylus = false } = {}) {
  const pointerType = isStylus ? PointerType.STYLUS : PointerType.TOUCH;
  let position = start;
  sendGestureEvent('onBegin', isStylus ? { stylusData: { pressure: 0.5 } } : {});
  sendTouches('onTouchesDown', [start], pointerType);

  function releaseWithoutFrame() {
    sendTouches('onTouchesUp', [position], pointerType);
    sendGestureEvent('onFinalize');
  }

  return {
    async moveThrough(points) {
      for (position of points) sendTouches('onTouchesMove', [position], pointerType);
      await advanceTime(FRAME_DELAY_MS);
    },
    cancel() {
      sendTouches('onTouchesCancelled', [position], pointerType);
      sendGestureEvent('onFinalize');
    },
    releaseWithoutFrame,
    async release() {
      releaseWithoutFrame();
      await advanceTime(FRAME_DELAY_MS);
    },
  };
}

/** Moves fingers through `frames`, each of which lists every finger's position, and lifts them. */
export async function moveFingers(frames) {
  sendGestureEvent('onBegin');
  frames.forEach((frame, index) =>
    sendTouches(index === 0 ? 'onTouchesDown' : 'onTouchesMove', frame, PointerType.TOUCH),
  );
  sendTouches('onTouchesUp', frames.at(-1), PointerType.TOUCH);
  sendGestureEvent('onFinalize');
  await advanceTime(FRAME_DELAY_MS);
}

export async function drawStroke([start, ...points], options) {
  const pointer = pressPage(start, options);
  await pointer.moveThrough(points);
  await pointer.release();
}

export function tapPage(point, options) {
  return pressPage(point, options).release();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(FRAME_DELAY_MS);
}

export async function drawLasso(points) {
  await pressControl('Lasso');
  await drawStroke(points);
}

/** Returns the color of a page pixel in the frame that the canvas shows, as #RRGGBB. */
export function readPageColor({ x, y }) {
  const [pageNode] = screen.UNSAFE_getAllByType('skPicture');
  return sampleColor({ x: Math.floor(x), y: Math.floor(y) }, canvas =>
    canvas.drawPicture(pageNode.props.picture.get()),
  );
}

/** Returns the session state that another launch of the app would read from the device's files. */
export async function readSavedState({ device, drawingId }) {
  const session = await openSession(launchLibrary(new Map(device.files)), drawingId);
  return session.store.getState();
}
