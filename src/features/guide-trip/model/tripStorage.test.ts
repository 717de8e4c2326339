import AsyncStorage from '@react-native-async-storage/async-storage';

import { createProgress } from './progress';
import { createTripStorage } from './tripStorage';

const firstTrip = { problem: null, progress: createProgress(0) };

async function writeAfterFirstTrip(trip) {
  const storage = createTripStorage();
  await storage.setItem('trip', { state: { trip: firstTrip }, version: 1 });
  await storage.setItem('trip', { state: { trip }, version: 1 });
  return JSON.parse(await AsyncStorage.getItem('trip'));
}

it('defers progress within a leg for 30 s', async () => {
  const storedValue = await writeAfterFirstTrip({ ...firstTrip, progress: createProgress(29_999) });

  expect(storedValue.state.trip).toEqual(firstTrip);
});

it.each([
  ['progress after 30 s', { ...firstTrip, progress: createProgress(30_000) }],
  ['a new leg', { ...firstTrip, progress: { ...firstTrip.progress, legIndex: 1 } }],
  ['a new problem', { ...firstTrip, problem: { kind: 'trip_cancelled', legIndex: 1 } }],
  ['the end of the trip', null],
])('writes %s', async (_name, trip) => {
  expect(await writeAfterFirstTrip(trip)).toEqual({ state: { trip }, version: 1 });
});
