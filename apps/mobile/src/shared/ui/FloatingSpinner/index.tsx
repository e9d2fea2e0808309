import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';

import { PROGRESS_DELAY_MS } from '@/shared/config';

import { FadeIn } from '../FadeIn';
import { Frame } from '../Frame';
import { Spinner } from '../Spinner';

type Props = { label: string; sx: Sx };

/** Shows progress over the page at the position `sx`, and takes no touches. */
export function FloatingSpinner({ label, sx }: Props): ReactElement {
  return (
    <FadeIn delayMs={PROGRESS_DELAY_MS} sx={{ position: 'absolute', alignSelf: 'center', ...sx }}>
      <Frame accessible role="progressbar" aria-label={label} fill="hint" sx={{ p: 'lg', pointerEvents: 'none' }}>
        <Spinner />
      </Frame>
    </FadeIn>
  );
}
