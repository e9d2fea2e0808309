import AsyncStorage from '@react-native-async-storage/async-storage';

import { createInstallIdLoader } from './installId';

function createSecureStore() {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
  };
}

it('gives concurrent first calls one id', async () => {
  const getInstallId = createInstallIdLoader(createSecureStore());

  const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);

  expect(secondId).toBe(firstId);
});

it('restores the id from the secure store after a reinstall', async () => {
  const secureStore = createSecureStore();
  const installId = await createInstallIdLoader(secureStore)();

  await AsyncStorage.clear();

  expect(await createInstallIdLoader(secureStore)()).toBe(installId);
});

it('keeps the id across launches when the secure store cannot be written', async () => {
  const secureStore = createSecureStore();
  secureStore.setItem.mockRejectedValue(new Error('keystore unavailable'));
  const installId = await createInstallIdLoader(secureStore)();

  expect(await createInstallIdLoader(secureStore)()).toBe(installId);
});

it('does not replace a mirrored id while the secure store cannot be read', async () => {
  const secureStore = createSecureStore();
  await secureStore.setItem('installId', 'mirrored-id');
  secureStore.getItem.mockRejectedValueOnce(new Error('keychain locked'));
  const getInstallId = createInstallIdLoader(secureStore);

  await expect(getInstallId()).rejects.toThrow('keychain locked');

  expect(await getInstallId()).toBe('mirrored-id');
});
