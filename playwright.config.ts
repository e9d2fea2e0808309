import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const chromiumPath = process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  if (chromiumPath === '') {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 45_000,
    hasTouch: true,
    // Headless Chromium draws WebGL on the CPU, and looping animations would take most of it.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } }, testIgnore: 'contract.spec.ts' },
  ],
});
