import { useWindowDimensions } from 'react-native';

import { useLayoutClass, type LayoutClass } from '@/shared/lib';

/** A `wideTablet` has room for the sidebar beside the page. */
export type CanvasLayoutClass = LayoutClass | 'wideTablet';

const WIDE_TABLET_MIN_WIDTH = 1000;

export function useCanvasLayout(): CanvasLayoutClass {
  const { width, height } = useWindowDimensions();
  const layoutClass = useLayoutClass();
  return layoutClass === 'tablet' && width > height && width >= WIDE_TABLET_MIN_WIDTH ? 'wideTablet' : layoutClass;
}
