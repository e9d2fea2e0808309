import { randomUUID } from 'node:crypto';

import { createFakeConnection, FakeServer } from '@scribloop/dev/fakeServer';
import { createFakeBilling } from '@scribloop/dev/standIns/fakeBilling';
import { createInlineBackgroundWork } from '@scribloop/dev/standIns/inlineBackgroundWork';
import { createMemoryFileStore } from '@scribloop/dev/standIns/memoryFileStore';

import { createApiClient } from '@/shared/api';

/** A phone and its server, in memory. It outlives an app launch, so a test can restart the app on it. */
export function createTestDevice({ balance = 2 } = {}) {
  const installId = randomUUID();
  const server = new FakeServer();
  server.setBalance(installId, balance);
  const connection = createFakeConnection(server);
  const files = new Map();
  const secureItems = new Map([['installId', installId]]);
  const networkListeners = new Set();
  let isOnline = true;

  const device = {
    installId,
    server,
    files,
    api: createApiClient(connection, async () => installId),
    purchaseOutcome: 'paid',
    getServerBalance: () => server.ledger.getBalance(installId),
    /** Returns the fields of each request that the server received at `path`. */
    getRequests: path => server.requests.filter(request => request.path === path).map(request => request.fields),
    failFileWrites() {
      jest.spyOn(device.services.fileStore, 'writeFile').mockImplementation(() => {
        throw new Error('ENOSPC: no space left on device');
      });
    },
    setOnline(value) {
      isOnline = value;
      server.isReachable = value;
      networkListeners.forEach(listener => listener(value));
    },
    services: {
      backgroundWork: createInlineBackgroundWork(),
      billing: createFakeBilling(() => device.purchaseOutcome),
      fileStore: createMemoryFileStore(files),
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          listener(isOnline);
          return () => networkListeners.delete(listener);
        },
      },
      photoLibrary: { savePhoto: jest.fn(async () => 'saved') },
      photoPicker: { pickPhoto: jest.fn(async () => ({ status: 'cancelled' })), convertToPng: jest.fn() },
      secureStore: {
        getItem: async key => secureItems.get(key) ?? null,
        setItem: async (key, value) => void secureItems.set(key, value),
      },
      server: connection,
      sharing: { sharePng: jest.fn(async () => {}) },
      openSystemSettings: jest.fn(async () => {}),
    },
  };
  return device;
}
