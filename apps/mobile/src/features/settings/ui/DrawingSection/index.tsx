import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { updatePreferences, usePreferences } from '@/shared/model';
import { SegmentedControl, Switch, Text } from '@/shared/ui';

import { SettingsSection } from '../SettingsSection';

const HANDEDNESS_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

export function DrawingSection(): ReactElement {
  const { isPenOnly, isHapticsEnabled, handedness } = usePreferences();

  return (
    <SettingsSection title="Drawing">
      <Switch
        label="Pen-only drawing"
        description="Fingers move the page, so your palm never leaves a mark."
        value={isPenOnly}
        onChange={value => updatePreferences({ isPenOnly: value })}
      />
      <Switch
        label="Haptics"
        description="Feel a small tap on buttons, Fill and Keep."
        value={isHapticsEnabled}
        onChange={value => updatePreferences({ isHapticsEnabled: value })}
      />
      <View>
        <Text variant="bodyStrong">Drawing hand</Text>
        <Text variant="caption">On wide screens, the tools sit on the other side.</Text>
        <SegmentedControl
          label="Drawing hand"
          options={HANDEDNESS_OPTIONS}
          value={handedness}
          onChange={value => updatePreferences({ handedness: value })}
          sx={{ mt: 'sm' }}
        />
      </View>
    </SettingsSection>
  );
}
