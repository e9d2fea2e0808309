import { useStore } from 'zustand';

import type { Viewport, ViewportController } from '@/engine/viewport';

/** Returns null during a pinch, so that views anchored to the page hide instead of rendering on each pointer move. */
export function useSettledViewport(controller: ViewportController): Viewport | null {
  return useStore(controller.store, state => (state.transition === 'pinch' ? null : state.viewport));
}
