import { View } from 'dripsy';
import type { ReactElement } from 'react';

import type { IconName } from '@/shared/config';

import { Icon } from '../Icon';
import { Pressable, type Props as PressableProps } from '../Pressable';
import { Text } from '../Text';

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  description?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
};

export function ListRow({
  label,
  description,
  icon,
  trailingIcon,
  isDestructive,
  sx,
  ...pressableProps
}: Props): ReactElement {
  const opacity = pressableProps.disabled ? 0.4 : 1;

  return (
    <Pressable
      aria-label={label}
      accessibilityHint={description}
      {...pressableProps}
      sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md', minHeight: 52, py: 'sm', opacity, ...sx }}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View sx={{ flex: 1 }}>
        <Text variant="bodyStrong" sx={{ color: isDestructive ? 'danger' : 'text' }}>
          {label}
        </Text>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="textMuted" />}
    </Pressable>
  );
}
