import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';

import type { IconName } from '@/shared/config';

import { Frame } from '../Frame';
import { Icon } from '../Icon';
import { Text } from '../Text';

type Props = { message: string; icon?: IconName; sx?: Sx };

/** A dark label that is readable over the page and takes no touches. */
export function Hint({ message, icon, sx }: Props): ReactElement {
  return (
    <Frame
      fill="hint"
      sx={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 'sm',
        minHeight: 32,
        px: 10,
        py: 'xs',
        pointerEvents: 'none',
        ...sx,
      }}
    >
      {icon && <Icon name={icon} />}
      <Text variant="caption" sx={{ flexShrink: 1, color: 'text' }}>
        {message}
      </Text>
    </Frame>
  );
}
