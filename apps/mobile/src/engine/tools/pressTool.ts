import type { BeginGesture } from './types';

/** Longer than the gap between the two fingers of a pinch. */
const HOLD_DELAY_MS = 180;

/** Changes nothing, and reports a tap or a hold for the screen to act on. */
export const beginPress: BeginGesture = ({ emitEvent }, { x, y }) => {
  let isHeld = false;
  const holdTimer = setTimeout(() => {
    isHeld = true;
    emitEvent({ type: 'holdChanged', isHeld });
  }, HOLD_DELAY_MS);

  function releaseHold(): void {
    clearTimeout(holdTimer);
    if (isHeld) emitEvent({ type: 'holdChanged', isHeld: false });
  }

  return {
    end: ({ isTap }) => {
      releaseHold();
      if (isTap) emitEvent({ type: 'tapped', point: { x, y } });
    },
    cancel: releaseHold,
  };
};
