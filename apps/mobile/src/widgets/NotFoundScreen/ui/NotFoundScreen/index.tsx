import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, DottedBackdrop, EmptyState, Screen } from '@/shared/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <DottedBackdrop />
      <EmptyState isError title="Nothing here" message="That link doesn't lead anywhere in Scribloop." sx={{ flex: 1 }}>
        <Button label="Go to Gallery" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
