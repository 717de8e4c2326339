import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from './queryPersistence';

const RECORD_KEYS = ['vialo.validations.v1.first', 'vialo.pendingRequests.v1.second'];

async function restoreCache(storedText) {
  await AsyncStorage.multiSet(RECORD_KEYS.map((key) => [key, '{}']));
  await AsyncStorage.setItem('vialo.queries', storedText);
  await persistQueryClientRestore({ queryClient: new QueryClient(), ...createPersistOptions() });
}

afterEach(() => jest.restoreAllMocks());

it('drops a cache of another version and keeps the pending records', async () => {
  const clientState = { queries: [], mutations: [] };

  await restoreCache(JSON.stringify({ buster: '0', timestamp: 1, clientState }));

  expect(await AsyncStorage.getAllKeys()).toEqual(RECORD_KEYS);
});

it('drops an unreadable cache and keeps the pending records', async () => {
  // Outside production, TanStack Query logs the parse error.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();

  await expect(restoreCache('{"buster":"1","clientSt')).rejects.toThrow(/JSON/);

  expect(await AsyncStorage.getAllKeys()).toEqual(RECORD_KEYS);
});

it('restores data that was just stored as stale', async () => {
  const queryOptions = {
    gcTime: Infinity,
    meta: { persistence: { group: 'sessions', maxCount: 1 } },
  };
  const savedClient = new QueryClient({ defaultOptions: { queries: queryOptions } });
  const restoredClient = new QueryClient({ defaultOptions: { queries: queryOptions } });
  savedClient.setQueryData(['sessions'], []);
  await persistQueryClientSave({ queryClient: savedClient, ...createPersistOptions() });

  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });

  expect(restoredClient.getQueryState(['sessions'])).toMatchObject({
    data: [],
    isInvalidated: true,
  });
});
