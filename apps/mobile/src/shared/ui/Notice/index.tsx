import type { Sx } from 'dripsy';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '@/shared/config';

import { Frame } from '../Frame';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

const TONES = {
  info: { color: 'secondary', icon: 'circle-info' },
  success: { color: 'success', icon: 'check' },
  warning: { color: 'credit', icon: 'warning-diamond' },
  error: { color: 'danger', icon: 'square-alert' },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  /** Replaces the tone's icon. */
  icon?: IconName;
  action?: { label: string; onPress(): void };
  sx?: Sx;
};

/** A message row that screen readers announce when it appears. Touches outside the action pass through it. */
export function Notice({ message, tone = 'info', icon, action, sx }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Frame
      fill="surfaceRaised"
      border="border"
      sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md', px: 'md', pointerEvents: 'box-none', ...sx }}
    >
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <Text
        role="alert"
        variant="caption"
        sx={{ flexGrow: 1, flexShrink: 1, py: 13, color: 'text', pointerEvents: 'none' }}
      >
        {message}
      </Text>
      {action && (
        <Pressable onPress={() => action.onPress()} sx={{ alignItems: 'center', justifyContent: 'center' }}>
          <Text variant="subheading" sx={{ color: 'credit' }}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Frame>
  );
}
