import AsyncStorage from '@react-native-async-storage/async-storage';

import { setBalanceUpdating, useCreditStore } from './creditStore';

it('keeps the stored balance when a refund is marked before that balance has been read', async () => {
  await AsyncStorage.setItem('creditState', JSON.stringify({ version: 1, state: { balance: 7 } }));

  setBalanceUpdating(true);

  await useCreditStore.persist.rehydrate();
  expect(useCreditStore.getState().balance).toBe(7);
});
