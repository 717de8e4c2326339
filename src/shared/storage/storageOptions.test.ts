import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createStorageOptions } from './storageOptions';

it.each([
  ['restores a state of the same version', '{"state":{"count":7},"version":2}', 7],
  ['drops a state of another version', '{"state":{"count":7},"version":1}', 0],
  ['drops an unreadable state', '{"state":{"cou', 0],
])('%s', async (_name, storedText, expectedCount) => {
  await AsyncStorage.setItem('vialo.counter', storedText);
  const store = createStore(
    persist(() => ({ count: 0 }), createStorageOptions({ name: 'counter', version: 2 })),
  );

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ count: expectedCount });
});
