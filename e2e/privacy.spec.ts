import sharp from 'sharp';

import { fillAiSheet, getSendButton, keepResult, openAiSheet } from './support/ai';
import { createCircle, drawStroke, exportDrawing, openBlankDrawing } from './support/canvas';
import { importPhoto } from './support/gallery';
import { expect, test } from './support/test';

const CENTER = { x: 400, y: 400 };

/** Records the URL of each request and socket, except for the preview's own files, which a phone has in its bundle. */
function recordUrls(page, servers) {
  const urls = [];
  function recordUrl(connection) {
    const url = new URL(connection.url());
    if (url.protocol !== 'data:' && url.origin !== servers.previewUrl) urls.push(url);
  }
  page.on('request', recordUrl);
  page.on('websocket', recordUrl);
  return urls;
}

test('importing, drawing and exporting send no request', async ({ page, servers }) => {
  const photo = sharp({ create: { width: 800, height: 800, channels: 3, background: 'teal' } });
  await page.goto('/');
  await page.getByRole('button', { name: 'Credits: 2' }).waitFor();
  const urls = recordUrls(page, servers);

  await importPhoto(page, await photo.jpeg().toBuffer());
  await drawStroke(page, createCircle(CENTER, 100));
  await exportDrawing(page);

  expect(urls).toEqual([]);
});

test('an AI edit and a purchase contact only the Scribloop server', async ({ page, servers }) => {
  const urls = recordUrls(page, servers);

  await openBlankDrawing(page);
  await openAiSheet(page, createCircle(CENTER, 120));
  await fillAiSheet(page, { mode: 'Add', prompt: 'a star' });
  await getSendButton(page).click();
  await keepResult(page);
  await page.goto('/credits');
  await page.getByRole('button', { name: /^Buy 10 credits/ }).click();
  await page.getByText('10-credit pack').waitFor();

  expect(new Set(urls.map(({ host }) => host))).toEqual(new Set([new URL(servers.apiUrl).host]));
});
