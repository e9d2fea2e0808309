import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Viewport, ViewportController, ViewportState } from '@/engine/viewport';

const TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) };
/** Keeps the page offscreen until the stage has been measured. */
const OFFSCREEN_VIEWPORT: Viewport = { x: -1e5, y: -1e5, scale: 1, rotation: 0 };

/** Mirrors the viewport on the UI thread, in window coordinates, and animates its transitions there. */
export function useWindowViewport(controller: ViewportController): SharedValue<Viewport> {
  const windowViewport = useSharedValue(OFFSCREEN_VIEWPORT);

  useEffect(() => {
    function mirrorState({ viewport, stage, transition }: ViewportState): void {
      if (stage === null) return;
      const target = { ...viewport, x: viewport.x + stage.x, y: viewport.y + stage.y };
      windowViewport.set(transition === 'animated' ? withTiming(target, TRANSITION) : target);
    }
    mirrorState({ ...controller.store.getState(), transition: 'immediate' });
    return controller.store.subscribe(mirrorState);
  }, [controller, windowViewport]);

  return windowViewport;
}
