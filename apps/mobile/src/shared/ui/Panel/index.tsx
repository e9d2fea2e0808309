import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';

import { Frame } from '../Frame';

type Props = ViewProps & { sx?: Sx };

/** A fixed surface at the bottom of a screen, padded by the bottom safe area. */
export function Panel({ sx, ...viewProps }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <Frame
      {...viewProps}
      fill="surface"
      notch="card"
      corners="top"
      sx={{ pt: 'md', px: 'lg', pb: Math.max(bottom, space.md), gap: 'md', ...sx }}
    />
  );
}
