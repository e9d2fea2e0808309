import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { Hint, Pressable } from '@/shared/ui';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = { isOriginalShown: boolean; onChange(isOriginalShown: boolean): void };

/** Says what the page shows. It can be held like the page, and a screen reader toggles it. */
export function HoldHint({ isOriginalShown, onChange }: Props): ReactElement {
  const toggleOriginal = (): void => onChange(!isOriginalShown);

  return (
    <View sx={{ position: 'absolute', top: 'sm', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' }}>
      <Pressable
        role="switch"
        aria-label="Show before"
        aria-checked={isOriginalShown}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        haptic={null}
        pressedOpacity={1}
        onAccessibilityAction={toggleOriginal}
        onAccessibilityTap={toggleOriginal}
        onPressIn={() => onChange(true)}
        onPressOut={() => onChange(false)}
        sx={{ justifyContent: 'center' }}
      >
        <Hint icon="eye" message={isOriginalShown ? 'Before' : 'Hold to see before'} />
      </Pressable>
    </View>
  );
}
