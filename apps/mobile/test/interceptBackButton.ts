import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Returns a function that presses Android's back button and tells whether a handler added after this call took it. */
export function interceptBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => {
    let isHandled = false;
    act(() => {
      isHandled = [...handlers].reverse().some(handler => handler());
    });
    return isHandled;
  };
}
