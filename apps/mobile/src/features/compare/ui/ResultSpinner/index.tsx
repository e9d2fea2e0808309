import type { ReactElement } from 'react';

import { FadeIn, Frame, Spinner } from '@/shared/ui';

/** A result that loads sooner shows no spinner. */
const APPEAR_DELAY_MS = 100;

/** Floats over the page while a result is composited, and leaves the controls usable. */
export function ResultSpinner(): ReactElement {
  return (
    <FadeIn delayMs={APPEAR_DELAY_MS} sx={{ position: 'absolute', top: '45%', alignSelf: 'center' }}>
      <Frame
        accessible
        role="progressbar"
        aria-label="Loading the result"
        fill="hint"
        sx={{ p: 'lg', pointerEvents: 'none' }}
      >
        <Spinner />
      </Frame>
    </FadeIn>
  );
}
