import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const DEVICES = [
  { name: 'small', width: 320, height: 568, scale: 2, insets: { top: 20 } },
  { name: 'phone', width: 390, height: 844, scale: 2, insets: { top: 47, bottom: 34 } },
  { name: 'landscape', width: 844, height: 390, scale: 2, insets: { left: 47, right: 47, bottom: 21 } },
  { name: 'tablet', width: 1180, height: 820, scale: 1, insets: { top: 24, bottom: 20 } },
  { name: 'tablet-portrait', width: 820, height: 1180, scale: 1, insets: { top: 24, bottom: 20 } },
];

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 600_000,
  projects: [
    { name: 'samples', testMatch: '*.setup.ts', use: { viewport: { width: 390, height: 844 } } },
    ...DEVICES.map(({ name, width, height, scale, insets }) => ({
      name,
      dependencies: ['samples'],
      testIgnore: '*.setup.ts',
      use: { viewport: { width, height }, deviceScaleFactor: scale, safeAreaInsets: insets },
    })),
  ],
});
