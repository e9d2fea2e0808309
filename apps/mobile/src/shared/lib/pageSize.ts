import { Dimensions } from 'react-native';

import { TABLET_MIN_SHORT_SIDE } from './useLayoutClass';

export type PageShape = 'portrait' | 'square' | 'landscape';

/** A phone's long side equals the upload limit, so its pages are sent to the AI unscaled. */
const PHONE_PAGE = { shortSide: 1152, longSide: 1536 };
const TABLET_PAGE = { shortSide: 1536, longSide: 2048 };

/** Returns the pixel size of a new page on this device. */
export function getPageSize(shape: PageShape): { width: number; height: number } {
  const screen = Dimensions.get('screen');
  const { shortSide, longSide } =
    Math.min(screen.width, screen.height) >= TABLET_MIN_SHORT_SIDE ? TABLET_PAGE : PHONE_PAGE;
  return {
    width: shape === 'portrait' ? shortSide : longSide,
    height: shape === 'landscape' ? shortSide : longSide,
  };
}
