import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { type Services, ServicesContext } from '@/shared/services';

const routeModules = require.context('../../app');

/** Returns the root component. `AppShell` hides the splash screen once the fonts are loaded. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeModules} />
      </ServicesContext>
    );
  };
}
