import { recordServerTime, useClockStore } from './serverClock';

beforeEach(() => useClockStore.setState({ offsetMs: 60_000 }));

it('keeps a precise offset after a slow response', () => {
  recordServerTime({ sentAtMs: 0, serverTimeMs: 61_000, receivedAtMs: 12_000 });

  expect(useClockStore.getState().offsetMs).toBe(60_000);
});

it('replaces an offset that a response contradicts, without running ahead of the server', () => {
  recordServerTime({ sentAtMs: 0, serverTimeMs: 3_600_100, receivedAtMs: 200 });

  expect(useClockStore.getState().offsetMs).toBe(3_599_900);
});
