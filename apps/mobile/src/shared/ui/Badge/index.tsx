import type { ReactElement } from 'react';

import type { ThemeColor } from '@/shared/config';

import { Frame } from '../Frame';
import { Text } from '../Text';

type Props = { label: string; fill?: ThemeColor };

export function Badge({ label, fill = 'primary' }: Props): ReactElement {
  return (
    <Frame fill={fill} sx={{ px: 'sm', py: 2 }}>
      <Text variant="captionStrong" sx={{ color: 'onLight' }}>
        {label}
      </Text>
    </Frame>
  );
}
