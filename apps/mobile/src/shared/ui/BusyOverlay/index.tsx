import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { PROGRESS_DELAY_MS } from '@/shared/config';
import { useBackHandler } from '@/shared/lib';

import { FadeIn } from '../FadeIn';
import { Frame } from '../Frame';
import { LoadingState } from '../LoadingState';

type Props = { label: string };

/** Covers its parent and blocks touches and Android's back button. */
export function BusyOverlay({ label }: Props): ReactElement {
  useBackHandler(() => undefined);

  return (
    <View sx={{ position: 'absolute', inset: 0, bg: 'touchBlocker' }}>
      <FadeIn delayMs={PROGRESS_DELAY_MS} sx={{ flex: 1 }}>
        <View sx={{ flex: 1, alignItems: 'center', justifyContent: 'center', p: 'xl', bg: 'scrim' }}>
          <Frame fill="surface" border="border" notch="card" sx={{ minWidth: 180 }}>
            <LoadingState label={label} />
          </Frame>
        </View>
      </FadeIn>
    </View>
  );
}
