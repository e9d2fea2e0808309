import { addPurchase, markPurchasePaid, usePurchaseStore } from './purchaseStore';

const ORDER = { packId: 'credits_10', orderId: 'order-1', receipt: 'fake:order-1' };

const listPurchases = () => usePurchaseStore.getState().purchases;

it('assigns a paid order to the created purchase of its pack', () => {
  const { id } = addPurchase('credits_10');
  addPurchase('credits_50');

  markPurchasePaid(ORDER);

  expect(listPurchases()).toMatchObject([
    { id, pack: 10, orderId: 'order-1', status: 'paid' },
    { pack: 50, orderId: null, status: 'created' },
  ]);
});

it('stores one purchase for an order that is reported twice', () => {
  markPurchasePaid(ORDER);
  markPurchasePaid(ORDER);

  expect(listPurchases()).toMatchObject([{ orderId: 'order-1', status: 'paid' }]);
});
