// One suite for the Rust server and the in-memory fake, through the app's own API client.
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { createApiClient } from '@/shared/api/client';

import { createFakeConnection, FakeServer } from '../dev/fakeServer';
import { setModelOutcome } from './support/servers';
import { expect, test as base } from './support/test';

const PAGE_SIZE = { width: 384, height: 512 };
const PAGE_SVG =
  '<rect width="100%" height="100%" fill="#fff"/><path d="M20 400h340M90 60v380" stroke="#222" stroke-width="6"/>';
const MASK_SVG = '<rect width="100%" height="100%" fill="#000"/><circle cx="220" cy="220" r="100" fill="#fff"/>';

async function renderPng(svgContent) {
  const svg = `<svg width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">${svgContent}</svg>`;
  return new Blob([await sharp(Buffer.from(svg)).png().toBuffer()], { type: 'image/png' });
}

async function sendEdit(api, fields = {}) {
  const [image, mask] = await Promise.all([renderPng(PAGE_SVG), renderPng(MASK_SVG)]);
  return api.editRegion({ mode: 'replace', prompt: 'a puppy', versions: 1, image, mask, ...fields });
}

function redeemPack(api, orderId = randomUUID()) {
  return api.redeemPurchase({ packId: 'credits_10', orderId, receipt: `fake:${orderId}` });
}

function readImageSize(base64) {
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

function createInstall(connection) {
  const installId = randomUUID();
  return createApiClient(connection, async () => installId);
}

const test = base.extend({
  implementation: ['fake', { option: true }],
  backend: async ({ implementation, servers }, use) => {
    if (implementation === 'rust') {
      await setModelOutcome(servers, 'succeed');
      await use({
        connection: { baseUrl: servers.apiUrl },
        forceOutcome: outcome => setModelOutcome(servers, outcome),
      });
    } else {
      const server = new FakeServer();
      await use({ connection: createFakeConnection(server), forceOutcome: outcome => (server.modelOutcome = outcome) });
    }
  },
  api: ({ backend }, use) => use(createInstall(backend.connection)),
});

for (const implementation of ['rust', 'fake']) {
  test.describe(`${implementation} server`, () => {
    test.use({ implementation });

    test('grants 2 credits once', async ({ api }) => {
      await api.fetchCredits();

      expect(await api.fetchCredits()).toMatchObject({ balance: 2, history: [{ delta: 2, reason: 'grant' }] });
    });

    test('lists the three packs', async ({ api }) => {
      const { packs } = await api.fetchCredits();

      expect(packs).toEqual([
        { id: 'credits_10', credits: 10, price: 1.99, currency: 'USD' },
        { id: 'credits_50', credits: 50, price: 7.99, currency: 'USD' },
        { id: 'credits_150', credits: 150, price: 19.99, currency: 'USD' },
      ]);
    });

    test('credits an order once', async ({ api }) => {
      const orderId = randomUUID();
      await redeemPack(api, orderId);

      expect(await redeemPack(api, orderId)).toEqual({ balance: 12 });
    });

    test('transfers only purchased credits', async ({ api, backend }) => {
      const sourceApi = createInstall(backend.connection);
      await redeemPack(sourceApi);

      expect(await api.transferCredits(await sourceApi.getInstallId())).toEqual({ balance: 12 });
    });

    test('refuses a transfer from an unknown install', async ({ api }) => {
      await expect(api.transferCredits(randomUUID())).rejects.toMatchObject({ code: 'invalid_request' });
    });

    test("returns an edit at the upload's size", async ({ api }) => {
      const { images } = await sendEdit(api);

      expect(await readImageSize(images[0])).toMatchObject(PAGE_SIZE);
    });

    test('charges one credit per version', async ({ api }) => {
      await redeemPack(api);

      const { images, balance } = await sendEdit(api, { versions: 3 });

      expect({ imageCount: images.length, balance }).toEqual({ imageCount: 3, balance: 9 });
    });

    test('returns a described picture at the requested size', async ({ api }) => {
      const { images } = await api.describePicture({ prompt: 'a cat', style: 'simple', versions: 1, ...PAGE_SIZE });

      expect(await readImageSize(images[0])).toMatchObject(PAGE_SIZE);
    });

    test('charges one credit for a layout', async ({ api }) => {
      const regions = [{ name: 'cloud', box: { x: 20, y: 20, w: 200, h: 120 } }];

      expect(await api.layoutPicture({ regions, versions: 1, ...PAGE_SIZE })).toMatchObject({ balance: 1 });
    });

    test('refuses a request that costs more than the balance', async ({ api }) => {
      await expect(sendEdit(api, { versions: 3 })).rejects.toMatchObject({ code: 'insufficient_credits' });
    });

    for (const [outcome, code] of [
      ['fail', 'model_failed'],
      ['refuse', 'model_refused'],
      ['dropImage', 'model_failed'],
    ]) {
      test(`refunds in full when the model outcome is ${outcome}`, async ({ api, backend }) => {
        await redeemPack(api);
        await backend.forceOutcome(outcome);

        await expect(sendEdit(api, { versions: 3 })).rejects.toMatchObject({ code });

        expect(await api.fetchCredits()).toMatchObject({ balance: 12 });
      });
    }

    test('refunds a committed request on cancel', async ({ api }) => {
      const requestId = randomUUID();
      await sendEdit(api, { requestId });

      expect(await api.cancelRequest(requestId)).toEqual({ balance: 2, charged: false });
    });

    test('keeps the charge of a fourth committed request on cancel', async ({ api }) => {
      const replies = [];
      for (const requestId of Array.from({ length: 4 }, () => randomUUID())) {
        await sendEdit(api, { requestId });
        replies.push(await api.cancelRequest(requestId));
      }

      expect(replies.map(({ charged }) => charged)).toEqual([false, false, false, true]);
    });

    test('blocks a request that was cancelled before it arrived', async ({ api }) => {
      const requestId = randomUUID();
      await api.cancelRequest(requestId);

      await expect(sendEdit(api, { requestId })).rejects.toMatchObject({ code: 'duplicate_request' });
    });
  });
}
