import { View } from 'dripsy';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ListRow, Sprite, Text } from '@/shared/ui';

import { SettingsSection } from '../SettingsSection';

type Props = { onOpenLicenses(): void };

export function AboutSection({ onOpenLicenses }: Props): ReactElement {
  return (
    <SettingsSection title="About">
      <View accessible sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md' }}>
        <Sprite name="mascot" scale={3} />
        <View>
          <Text variant="heading">Scribloop</Text>
          <Text variant="caption">Version {Constants.expoConfig?.version}</Text>
        </View>
      </View>
      <ListRow
        label="Licenses"
        description="Fonts, icons and open-source code"
        trailingIcon="chevron-right"
        onPress={onOpenLicenses}
        sx={{ my: -8 }}
      />
    </SettingsSection>
  );
}
