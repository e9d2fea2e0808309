import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';

import { Spinner } from '../Spinner';
import { Sprite } from '../Sprite';
import { Text } from '../Text';

type Props = { label: string; sx?: Sx };

export function LoadingState({ label, sx }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      sx={{ alignItems: 'center', justifyContent: 'center', gap: 'md', p: 'xl', ...sx }}
    >
      <Sprite name="mascot" scale={3} />
      <Text variant="subheading" sx={{ textAlign: 'center' }}>
        {label}
      </Text>
      <Spinner />
    </View>
  );
}
