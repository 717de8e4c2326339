import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createRecordStore } from './recordStore';

async function openStore(version = 1) {
  const store = createRecordStore({ name: 'test', version, schema: z.object({ id: z.string() }) });
  await store.loadRecords();
  return store;
}

beforeEach(() => AsyncStorage.clear());

it('keeps every record of concurrent writes', async () => {
  const store = await openStore();

  await Promise.all([
    store.saveRecord({ id: 'a' }),
    store.loadRecords(),
    store.saveRecord({ id: 'b' }),
  ]);

  expect(store.getRecords()).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it.each(['{"id":', '{"id":7}'])('loads the other records beside the entry %s', async (text) => {
  await (await openStore()).saveRecord({ id: 'a' });
  await AsyncStorage.setItem('vialo.test.v1.b', text);

  expect((await openStore()).getRecords()).toEqual([{ id: 'a' }]);
});

it('does not delete the records of another version', async () => {
  await (await openStore(1)).saveRecord({ id: 'a' });

  await (await openStore(2)).removeRecords(() => true);

  expect((await openStore(1)).getRecords()).toEqual([{ id: 'a' }]);
});

it('rejects a failed write and does not list its record', async () => {
  const store = await openStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(store.saveRecord({ id: 'a' })).rejects.toThrow('SQLITE_FULL');

  expect(store.getRecords()).toEqual([]);
});
