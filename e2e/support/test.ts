import { test as base, expect } from '@playwright/test';

import { setModelOutcome, startServers } from './servers';

/** Chromium itself logs each HTTP error status and each request that fails offline. */
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export { expect };

/** Each worker has its own servers, and each test a fresh install. A console error fails the test. */
export const test = base.extend({
  safeAreaInsets: [null, { option: true }],

  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const servers = await startServers();
      await use(servers);
      servers.stopServers();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ servers }, use) => use(servers.previewUrl),

  page: async ({ page, servers, safeAreaInsets }, use) => {
    await setModelOutcome(servers, 'succeed');
    const { apiUrl, imageModelUrl } = servers;
    await page.addInitScript(addresses => (globalThis.scribloopDevAddresses = addresses), { apiUrl, imageModelUrl });
    if (safeAreaInsets !== null) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    }
    const consoleErrors = [];
    page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });

    await use(page);

    expect(consoleErrors).toEqual([]);
  },
});
