import * as store from 'expo-iap';
import { Platform } from 'react-native';

import { deviceBilling } from './billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  requestPurchase: jest.fn(),
}));

const TRANSACTION = { id: 'order-1', productId: 'credits_10', purchaseState: 'purchased', purchaseToken: 'token' };

function emitStoreEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', 'apple:token', store.getPendingTransactionsIOS],
  ['android', 'google:token', store.getAvailablePurchases],
])('on %s', (platform, receipt, listTransactions) => {
  const purchase = { packId: 'credits_10', orderId: 'order-1', receipt };

  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it("prefixes a paid order's receipt with the store's name", async () => {
    const outcome = deviceBilling.buy('credits_10');

    emitStoreEvent(store.purchaseUpdatedListener, TRANSACTION);

    expect(await outcome).toEqual({ status: 'paid', purchase });
  });

  it('lists only paid orders as unfinished', async () => {
    listTransactions.mockResolvedValue([
      TRANSACTION,
      { ...TRANSACTION, id: 'order-2', purchaseState: 'pending' },
      { ...TRANSACTION, id: 'order-3', revocationDateIOS: 1 },
    ]);

    expect(await deviceBilling.listUnfinishedPurchases()).toEqual([purchase]);
  });

  it('finishes an order as a consumable', async () => {
    listTransactions.mockResolvedValue([TRANSACTION]);

    await deviceBilling.finishPurchase(purchase);

    expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: TRANSACTION, isConsumable: true });
  });
});

it('reports an order that awaits payment as pending', async () => {
  const outcome = deviceBilling.buy('credits_10');

  emitStoreEvent(store.purchaseUpdatedListener, { ...TRANSACTION, purchaseState: 'pending' });

  expect(await outcome).toEqual({ status: 'pending' });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'storeUnreachable'],
  ['sku-not-found', 'failed'],
])('reports the store error %s as %s', async (code, status) => {
  const outcome = deviceBilling.buy('credits_10');

  emitStoreEvent(store.purchaseErrorListener, { code });

  expect(await outcome).toEqual({ status });
});

it('reports a checkout that fails to open', async () => {
  store.initConnection.mockRejectedValueOnce({ code: 'init-connection' });

  expect(await deviceBilling.buy('credits_10')).toEqual({ status: 'storeUnreachable' });
});
