import type { ReactElement } from 'react';

import { LicenseList } from '@/features/settings';
import { useAppRouter } from '@/shared/lib';
import { Screen, ScreenHeader } from '@/shared/ui';

export function LicensesScreen(): ReactElement {
  const router = useAppRouter();

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Licenses" onBack={router.goBack} />
      <LicenseList />
    </Screen>
  );
}
