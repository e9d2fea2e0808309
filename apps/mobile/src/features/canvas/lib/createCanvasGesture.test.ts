import { PointerType } from 'react-native-gesture-handler';

import { createCanvasGesture } from './createCanvasGesture';

function createHarness() {
  const handler = { handleDown: jest.fn(), handleMove: jest.fn(), handleUp: jest.fn(), handleCancel: jest.fn() };
  return { handler, callbacks: createCanvasGesture(handler).handlers };
}

function createTouchEvent(pointerType) {
  return { pointerType, changedTouches: [{ id: 0, x: 10, y: 20 }] };
}

it.each([
  ['Android', ['onBegin', 'onTouchesDown']],
  ['iOS', ['onTouchesDown', 'onBegin']],
])('gives a stylus touch-down its pressure in the event order of %s', (_platform, callbackNames) => {
  const { handler, callbacks } = createHarness();
  const events = { onBegin: { stylusData: { pressure: 0.01 } }, onTouchesDown: createTouchEvent(PointerType.STYLUS) };

  callbackNames.forEach(name => callbacks[name](events[name]));

  expect(handler.handleDown.mock.calls).toEqual([
    [expect.objectContaining({ x: 10, y: 20, kind: 'stylus', pressure: 0.01 })],
  ]);
});

it('gives a move the pressure of the latest Pan event', () => {
  const { handler, callbacks } = createHarness();
  callbacks.onBegin({ stylusData: { pressure: 0.1 } });

  callbacks.onUpdate({ stylusData: { pressure: 0.8 } });
  callbacks.onTouchesMove(createTouchEvent(PointerType.STYLUS));

  expect(handler.handleMove).toHaveBeenCalledWith(expect.objectContaining({ pressure: 0.8 }));
});

it('reports no pressure for a stylus without a pressure sensor', () => {
  const { handler, callbacks } = createHarness();

  callbacks.onBegin({ stylusData: { pressure: NaN } });
  callbacks.onTouchesDown(createTouchEvent(PointerType.STYLUS));

  expect(handler.handleDown).toHaveBeenCalledWith(expect.objectContaining({ kind: 'stylus', pressure: null }));
});

it('cancels the pointers of a gesture that ends without a touch-up', () => {
  const { handler, callbacks } = createHarness();
  callbacks.onBegin({});
  callbacks.onTouchesDown(createTouchEvent(PointerType.TOUCH));

  callbacks.onFinalize({}, false);

  expect(handler.handleCancel).toHaveBeenCalled();
});
