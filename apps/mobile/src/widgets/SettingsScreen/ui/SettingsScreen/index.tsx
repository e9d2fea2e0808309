import type { ReactElement } from 'react';

import { RecoveryCodeSection } from '@/features/recoveryCode';
import { AboutSection, DrawingSection, PrivacySection, SettingsSection } from '@/features/settings';
import { useAppRouter } from '@/shared/lib';
import { Screen, ScreenHeader, ScrollColumn } from '@/shared/ui';

export function SettingsScreen(): ReactElement {
  const router = useAppRouter();

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Settings" onBack={router.goBack} />
      <ScrollColumn>
        <DrawingSection />
        <SettingsSection title="Recovery code">
          <RecoveryCodeSection />
        </SettingsSection>
        <PrivacySection />
        <AboutSection onOpenLicenses={() => router.push('/licenses')} />
      </ScrollColumn>
    </Screen>
  );
}
