import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/shared/services';

import { prepareBrowser } from './browser/prepareBrowser';

// Imports are dynamic because Skia must not load before CanvasKit, and device modules throw in a browser.
async function createPlatformServices(): Promise<Omit<Services, 'billing'>> {
  if (Platform.OS === 'web') {
    await prepareBrowser();
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const { createDeviceServices } = await import('@/bootstrap/deviceServices');
  return createDeviceServices();
}

// A phone needs the root component at once, so the imports are awaited inside it.
registerRootComponent(
  lazy(async () => {
    const services = await createPlatformServices();
    const { createDevApp } = await import('./createDevApp');
    return { default: createDevApp(services) };
  }),
);
