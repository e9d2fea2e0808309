import type { ReactElement } from 'react';

import { fonts, type IconName } from '@/shared/config';

import { Frame } from '../Frame';
import { Icon } from '../Icon';
import { Pressable, type Props as PressableProps } from '../Pressable';
import { Text } from '../Text';

type Props = Omit<PressableProps, 'children'> & { icon: IconName; label: string; isSelected?: boolean };

/** An icon above a short label. */
export function ToolButton({ icon, label, isSelected, sx, ...pressableProps }: Props): ReactElement {
  const color = isSelected ? 'onLight' : 'textMuted';

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      haptic="select"
      {...pressableProps}
      sx={{ minHeight: 52, opacity: pressableProps.disabled ? 0.4 : 1, ...sx }}
    >
      <Frame
        fill={isSelected ? 'text' : undefined}
        sx={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 }}
      >
        <Icon name={icon} color={color} />
        <Text
          variant="toolLabel"
          numberOfLines={1}
          adjustsFontSizeToFit
          sx={{ color, fontFamily: isSelected ? fonts.bodyMedium : fonts.body }}
        >
          {label}
        </Text>
      </Frame>
    </Pressable>
  );
}
