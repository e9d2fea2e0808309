import { View } from 'dripsy';
import type { ReactElement } from 'react';

import type { IconName } from '@/shared/config';
import { formatCreditCount } from '@/shared/lib';

import { Icon } from '../Icon';
import type { Props as PressableProps } from '../Pressable';
import { RaisedPressable } from '../RaisedPressable';
import { Spinner } from '../Spinner';
import { Sprite } from '../Sprite';
import { Text } from '../Text';

const VARIANT_COLORS = {
  primary: { fill: 'primary', edge: 'primaryEdge', highlight: 'primaryHighlight', labelColor: 'onPrimary' },
  secondary: { fill: 'surfaceRaised', edge: 'surfaceRaisedEdge', labelColor: 'text' },
  success: { fill: 'success', edge: 'successEdge', highlight: 'successHighlight', labelColor: 'onSuccess' },
  danger: { fill: 'danger', edge: 'dangerEdge', highlight: 'dangerHighlight', labelColor: 'onLight' },
} as const;

const DISABLED_COLORS = { ...VARIANT_COLORS.secondary, labelColor: 'textMuted' } as const;

const SIZES = {
  large: { minHeight: 56, textVariant: 'heading' },
  small: { minHeight: 44, textVariant: 'subheading' },
} as const;

type Props = Omit<PressableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shown after the label with a coin, and appended to the accessible name. */
  creditCost?: number;
  /** Replaces the label with a spinner and ignores taps. */
  isLoading?: boolean;
};

function getAccessibleName(label: string, creditCost: number | undefined): string {
  return creditCost === undefined ? label : `${label}, ${formatCreditCount(creditCost)}`;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  creditCost,
  isLoading = false,
  disabled,
  sx,
  ...pressableProps
}: Props): ReactElement {
  const { labelColor, ...faceColors } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const { minHeight, textVariant } = SIZES[size];

  return (
    <RaisedPressable
      aria-label={getAccessibleName(label, creditCost)}
      aria-busy={isLoading}
      {...pressableProps}
      {...faceColors}
      disabled={disabled || isLoading}
      sx={{ minHeight, opacity: disabled ? 0.6 : 1, ...sx }}
      faceSx={{ alignItems: 'center', justifyContent: 'center', px: 'md' }}
    >
      <View
        sx={{ flexDirection: 'row', alignItems: 'center', gap: 'sm', maxWidth: '100%', opacity: isLoading ? 0 : 1 }}
      >
        {icon && <Icon name={icon} color={labelColor} />}
        <Text variant={textVariant} numberOfLines={1} adjustsFontSizeToFit sx={{ color: labelColor, flexShrink: 1 }}>
          {label}
        </Text>
        {creditCost !== undefined && (
          <View sx={{ flexDirection: 'row', alignItems: 'center', gap: icon ? 6 : 'xs', ml: icon ? 2 : 0 }}>
            <Sprite name="coin" scale={2} />
            <Text variant={textVariant} sx={{ color: labelColor }}>
              {creditCost}
            </Text>
          </View>
        )}
      </View>
      {isLoading && (
        <View sx={{ position: 'absolute' }}>
          <Spinner color={labelColor} />
        </View>
      )}
    </RaisedPressable>
  );
}
