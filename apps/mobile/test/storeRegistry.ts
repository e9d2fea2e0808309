import AsyncStorage from '@react-native-async-storage/async-storage';

const stores = new Set();

/** Wraps zustand's `create` so that each module-level store can be reset between tests. */
export function createTrackedZustand(zustand) {
  const createTrackedStore = initializer => {
    const store = zustand.create(initializer);
    stores.add(store);
    return store;
  };
  return { ...zustand, create: initializer => (initializer ? createTrackedStore(initializer) : createTrackedStore) };
}

/** Puts every store in the state that a new process would read from `storedEntries`. */
export async function resetStores(storedEntries = []) {
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  await Promise.all([...stores].map(store => store.persist?.rehydrate()));
}
