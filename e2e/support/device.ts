import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

/** Sets the outcome panel's values, such as `{ purchase: 'failed' }`, `{ permissions: 'denied' }` or `{ disk: 'full' }`. */
export async function forceOutcomes(page, outcomes) {
  await page.waitForFunction(() => globalThis.scribloopDev);
  await page.evaluate(values => globalThis.scribloopDev.forceOutcomes(values), outcomes);
}

/** Gives the install 10 credits beside its 2 free ones. Call it before the app first opens. */
export async function addCredits(page, servers) {
  const installId = randomUUID();
  await page.addInitScript(id => localStorage.setItem('installId', id), installId);
  const response = await page.request.post(`${servers.apiUrl}/credits/redeem`, {
    data: { installId, packId: 'credits_10', orderId: randomUUID(), receipt: 'fake:receipt' },
  });
  await expect(response).toBeOK();
}

export function listAppDirectory(page, directoryPath) {
  return page.evaluate(path => globalThis.scribloopDev.fileStore.listDirectory(path), directoryPath);
}

export async function readAppFile(page, filePath) {
  return Buffer.from(await page.evaluate(path => globalThis.scribloopDev.fileStore.readBytes(path), filePath));
}

/** Call it before a reload. A phone writes files synchronously, but the preview copies them to IndexedDB afterward. */
export function waitForFileWrites(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('scribloop').onsuccess = event => {
          // A transaction starts only after every earlier write has finished.
          event.target.result.transaction('files').objectStore('files').count().onsuccess = () => resolve();
        };
      }),
  );
}
