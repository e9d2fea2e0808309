import type { ReactElement } from 'react';

import type { ColorToken, IconName } from '@/shared/config';

import { Icon } from '../Icon';
import { Pressable, type Props as PressableProps } from '../Pressable';

type Props = Omit<PressableProps, 'children'> & { icon: IconName; label: string; color?: ColorToken };

export function IconButton({ icon, label, color = 'text', sx, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable aria-label={label} {...pressableProps} sx={{ alignItems: 'center', justifyContent: 'center', ...sx }}>
      <Icon name={icon} color={pressableProps.disabled ? 'border' : color} />
    </Pressable>
  );
}
