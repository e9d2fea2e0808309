import { View } from 'dripsy';
import { type ReactElement, useEffect } from 'react';

import { triggerHaptic } from '@/shared/lib';
import { markHintSeen, useHasSeenHint } from '@/shared/model';
import { Frame, Hint, Icon, Pressable } from '@/shared/ui';

const HINT_NAME = 'holdToCompare';
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = { isOriginalShown: boolean; onChange(isOriginalShown: boolean): void };

/**
 * Explains hold to compare until the user has tried it, and is only an icon after that. It can be held like the page,
 * and a screen reader toggles it.
 */
export function HoldHint({ isOriginalShown, onChange }: Props): ReactElement {
  const hasSeenHint = useHasSeenHint(HINT_NAME);
  const toggleOriginal = (): void => onChange(!isOriginalShown);

  useEffect(() => {
    if (isOriginalShown) {
      triggerHaptic('select');
      markHintSeen(HINT_NAME);
    }
  }, [isOriginalShown]);

  return (
    <View sx={{ position: 'absolute', top: 14, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' }}>
      <Pressable
        role="switch"
        aria-label="Show before"
        aria-checked={isOriginalShown}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        haptic={null}
        pressedOpacity={1}
        // A screen reader's double tap is the `activate` action on Android and an accessibility tap on iOS.
        onAccessibilityAction={toggleOriginal}
        onAccessibilityTap={toggleOriginal}
        onPressIn={() => onChange(true)}
        onPressOut={() => onChange(false)}
        sx={{ justifyContent: 'center', pointerEvents: 'box-only' }}
      >
        {hasSeenHint && !isOriginalShown ? (
          <Frame fill="hint" sx={{ alignItems: 'center', py: 'xs' }}>
            <Icon name="eye" />
          </Frame>
        ) : (
          <Hint icon="eye" message={isOriginalShown ? 'Before' : 'Hold to see before'} />
        )}
      </Pressable>
    </View>
  );
}
