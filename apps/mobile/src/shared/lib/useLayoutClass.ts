import { useWindowDimensions } from 'react-native';

export const TABLET_MIN_SHORT_SIDE = 600;
/** In a narrower window, such as half of a phone's screen, controls beside the page would leave it no room. */
const LANDSCAPE_MIN_WIDTH = 560;

export type LayoutClass = 'phone' | 'landscape' | 'tablet';

/** Classifies the window, not the device, so a tablet in a narrow split view is a `phone`. */
export function useLayoutClass(): LayoutClass {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) >= TABLET_MIN_SHORT_SIDE) {
    return 'tablet';
  }
  return width > height && width >= LANDSCAPE_MIN_WIDTH ? 'landscape' : 'phone';
}
