import { View } from 'dripsy';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createConsentNotice, useHasConsent, withdrawConsent } from '@/entities/aiRequest';
import { useModelProviderName } from '@/entities/credits';
import type { IconName } from '@/shared/config';
import { showToast } from '@/shared/model';
import { Button, Icon, Text } from '@/shared/ui';

import { SettingsSection } from '../SettingsSection';

const BACKUP_NOTE = Platform.select({
  android: "They're left out of cloud backup, and come along when you transfer to a new device.",
  default: "They're part of your own device backup, if you have one.",
});

type PrivacyItemProps = { icon: IconName; title: string; text: string };

function PrivacyItem({ icon, title, text }: PrivacyItemProps): ReactElement {
  return (
    <View accessible sx={{ flexDirection: 'row', gap: 'md' }}>
      <Icon name={icon} color="secondary" />
      <View sx={{ flex: 1, gap: 2 }}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{text}</Text>
      </View>
    </View>
  );
}

function handleWithdrawal(): void {
  withdrawConsent();
  showToast("We'll ask again before anything is sent", { tone: 'success' });
}

export function PrivacySection(): ReactElement {
  const providerName = useModelProviderName();
  const hasConsent = useHasConsent();

  return (
    <SettingsSection title="Privacy">
      <PrivacyItem
        icon="eye-off"
        title="No account, ads or tracking"
        text="Our server knows you only by a random code, which holds your credits and purchases."
      />
      <PrivacyItem icon="smartphone" title="Drawings stay on this device" text={BACKUP_NOTE} />
      <PrivacyItem icon="sparkles" title="When you use AI" text={createConsentNotice(providerName)} />
      <PrivacyItem
        icon="image"
        title="Only the photos you pick"
        text="Their location is dropped on import, so it's never sent, saved or shared."
      />
      {hasConsent && <Button label="Withdraw AI consent" variant="secondary" size="small" onPress={handleWithdrawal} />}
    </SettingsSection>
  );
}
