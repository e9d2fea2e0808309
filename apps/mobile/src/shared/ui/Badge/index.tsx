import type { ReactElement } from 'react';

import { Frame } from '../Frame';
import { Text } from '../Text';

type Props = { label: string };

export function Badge({ label }: Props): ReactElement {
  return (
    <Frame fill="primary" sx={{ px: 'sm', py: 2 }}>
      <Text variant="captionStrong" sx={{ color: 'onPrimary' }}>
        {label}
      </Text>
    </Frame>
  );
}
