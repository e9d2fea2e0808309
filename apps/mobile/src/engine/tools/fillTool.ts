import { createRect, isPointInRect } from '@/engine/geometry';

import type { BeginGesture } from './types';

/** Fills when the pointer lifts, so that the first finger of a pinch fills nothing. */
export const beginFill: BeginGesture = ({ document, settings: { style, gapTolerance } }, { x, y }) => ({
  end: () => {
    if (isPointInRect({ x, y }, createRect(document.getLayers().size))) {
      document.commitEdit({ type: 'fill', point: { x, y }, color: style.color, gapTolerance });
    }
  },
});
