import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';

import type { IconName } from '@/shared/config';

import { Frame } from '../Frame';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

type Props<Value> = {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  sx?: Sx;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  sx,
}: Props<Value>): ReactElement {
  return (
    <Frame role="radiogroup" aria-label={label} fill="surfaceInset" sx={{ flexDirection: 'row', p: 'xs', ...sx }}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onLight' : 'textMuted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="select"
            onPress={() => onChange(option.value)}
            sx={{ flexGrow: 1, flexShrink: 1 }}
          >
            <Frame
              fill={isSelected ? 'text' : undefined}
              sx={{
                flexGrow: 1,
                flexDirection: 'row',
                alignItems: 'center',
                justifyContent: 'center',
                gap: 6,
                px: 'sm',
              }}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit sx={{ color, flexShrink: 1 }}>
                {option.label}
              </Text>
            </Frame>
          </Pressable>
        );
      })}
    </Frame>
  );
}
