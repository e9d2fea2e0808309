import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';

import { FadeIn } from '../FadeIn';
import { Frame } from '../Frame';
import { Spinner } from '../Spinner';

/** Work that ends sooner shows nothing, so that it does not flash. */
const APPEAR_DELAY_MS = 100;

type Props = { label: string; sx: Sx };

/** Shows progress over the page at the position `sx`, and takes no touches. */
export function FloatingSpinner({ label, sx }: Props): ReactElement {
  return (
    <FadeIn delayMs={APPEAR_DELAY_MS} sx={{ position: 'absolute', alignSelf: 'center', ...sx }}>
      <Frame accessible role="progressbar" aria-label={label} fill="hint" sx={{ p: 'lg', pointerEvents: 'none' }}>
        <Spinner />
      </Frame>
    </FadeIn>
  );
}
