import { describe, expect, it } from 'vitest';
import { applyTripUpdates } from '../../../test/support/gtfs-realtime.ts';
import {
  createQuery,
  findItineraries,
  formatPath,
  parseTimetable,
} from '../../../test/support/timetable.ts';
import { createTransitRouter } from './router.ts';

const A_TO_D = { from: 'A', to: 'D', departAt: '08:00' };
const SAME_STOP_CHANGE = `
  L1  A 08:00  B 08:10
  L2  B 08:11  D 08:20
  L2  B 08:21  D 08:30
`;
const WALKING_CHANGE = `
  L1  A 08:00  B 08:10
  L2  C 08:15  D 08:30
`;

describe('changes', () => {
  const createTransfers = (row) => ({
    files: { 'transfers.txt': ['from_stop_id,to_stop_id,transfer_type,min_transfer_time', row] },
  });

  it.each([
    [60, 'A 08:00 L1 B 08:10, B 08:11 L2 D 08:20'],
    [61, 'A 08:00 L1 B 08:10, B 08:21 L2 D 08:30'],
  ])('applies minChangeSeconds=%i', async (minChangeSeconds, expected) => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);

    expect(findItineraries(timetable, { ...A_TO_D, minChangeSeconds })).toEqual([expected]);
  });

  it("applies the feed's min_transfer_time", async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE, createTransfers('B,B,2,180'));

    expect(findItineraries(timetable, A_TO_D)).toEqual(['A 08:00 L1 B 08:10, B 08:21 L2 D 08:30']);
  });

  it('never makes a change that the feed forbids', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE, createTransfers('B,B,3,'));

    expect(findItineraries(timetable, A_TO_D)).toEqual([]);
  });

  it("applies a station's transfer rule to its platforms", async () => {
    const timetable = await parseTimetable(
      `R1  A 08:00    B.1 08:10
       R2  B.2 08:12  D 08:20
       R2  B.2 08:15  D 08:23`,
      createTransfers('B,B,2,300'),
    );

    expect(findItineraries(timetable, A_TO_D)).toEqual(['A 08:00 R1 B 08:10, B 08:15 R2 D 08:23']);
  });

  it.each([
    [240, ['A 08:00 L1 B 08:10, walk 240 s, C 08:15 L2 D 08:30']],
    [239, []],
  ])('applies maxTransferWalkSeconds=%i', async (maxTransferWalkSeconds, expected) => {
    const timetable = await parseTimetable(WALKING_CHANGE, { footpaths: [['B', 'C', 240]] });

    expect(findItineraries(timetable, { ...A_TO_D, maxTransferWalkSeconds })).toEqual(expected);
  });

  it.each([{ from: 'B' }, { to: 'C' }])(
    'does not join a transfer walk to the end %o',
    async (end) => {
      const timetable = await parseTimetable(WALKING_CHANGE, { footpaths: [['B', 'C', 60]] });

      expect(findItineraries(timetable, { ...A_TO_D, ...end })).toEqual([]);
    },
  );

  it('allows 4 minutes beyond the walk to change from a bus to a train', async () => {
    const timetable = await parseTimetable(
      `L1  A 08:00  B 08:10
       R1  C 08:14  D 08:24
       R1  C 08:15  D 08:25`,
      { footpaths: [['B', 'C', 60]] },
    );

    expect(findItineraries(timetable, A_TO_D)).toEqual([
      'A 08:00 L1 B 08:10, walk 60 s, C 08:15 R1 D 08:25',
    ]);
  });

  it('allows 4 minutes to change trains at a station without platform codes', async () => {
    const timetable = await parseTimetable(
      `R1  A 08:00  B 08:10
       R2  B 08:13  D 08:23
       R2  B 08:14  D 08:24`,
    );

    expect(findItineraries(timetable, A_TO_D)).toEqual(['A 08:00 R1 B 08:10, B 08:14 R2 D 08:24']);
  });

  it('adds no time to change trains at one platform', async () => {
    const timetable = await parseTimetable(
      `R1  A 08:00  B.1 08:10
       R2  B.1 08:12  D 08:22`,
    );

    expect(findItineraries(timetable, A_TO_D)).toHaveLength(1);
  });

  it('changes where the walk is shortest', async () => {
    const timetable = await parseTimetable(
      `L1  A 08:00  B 08:05  C 08:10
       L2  X 08:12  C 08:15  D 08:30`,
      { footpaths: [['B', 'X', 300]] },
    );

    expect(findItineraries(timetable, A_TO_D)).toEqual(['A 08:00 L1 C 08:10, C 08:15 L2 D 08:30']);
  });
});

describe('restrictions', () => {
  it.each([
    ['board', 'L1  X 07:50  A- 08:00  D 08:10'],
    ['alight', 'L1  A 08:00  D+ 08:10  X 08:20'],
  ])('does not %s where the trip forbids it', async (_action, text) => {
    expect(findItineraries(await parseTimetable(text), A_TO_D)).toEqual([]);
  });

  it('finds the slower bus when trains are excluded', async () => {
    const timetable = await parseTimetable(`
      R1  A 08:10  D 08:20
      L1  A 08:00  D 08:50
    `);

    expect(findItineraries(timetable, { ...A_TO_D, modes: ['bus'] })).toEqual([
      'A 08:00 L1 D 08:50',
    ]);
  });
});

describe('step-free', () => {
  const STEP_FREE = { ...A_TO_D, isStepFree: true };

  it('excludes an inaccessible trip and allows one of unknown accessibility', async () => {
    const timetable = await parseTimetable(`
      L1  A 08:00  D 08:10  wheelchair=2
      L1  A 08:20  D 08:30
    `);

    expect(findItineraries(timetable, STEP_FREE)).toEqual(['A 08:20 L1 D 08:30']);
  });

  it('rides through an inaccessible stop without alighting', async () => {
    const timetable = await parseTimetable('L1  A 08:00  B 08:10  C 08:12', {
      inaccessibleStops: ['B'],
    });

    expect(findItineraries(timetable, { ...STEP_FREE, to: { B: 0, C: 300 } })).toEqual([
      'A 08:00 L1 C 08:12',
    ]);
  });

  it.each([
    [200, ['A 08:00 L1 B 08:10, walk 200 s, C 08:15 L2 D 08:30']],
    [null, []],
  ])('changes with stepFreeSeconds=%s', async (stepFreeSeconds, expected) => {
    const timetable = await parseTimetable(WALKING_CHANGE, {
      footpaths: [['B', 'C', 60, stepFreeSeconds]],
    });

    expect(findItineraries(timetable, STEP_FREE)).toEqual(expected);
  });
});

describe('live data', () => {
  const CANCELLATION = { trip: { tripId: 't2', scheduleRelationship: 'CANCELED' } };

  it('never offers a cancelled trip', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);
    const { realtime } = applyTripUpdates(timetable, [CANCELLATION]);

    expect(findItineraries(timetable, { ...A_TO_D, realtime })).toEqual([
      'A 08:00 L1 B 08:10, B 08:21 L2 D 08:30',
    ]);
  });

  it('breaks a connection when the first trip is late', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);
    const { realtime } = applyTripUpdates(timetable, [{ trip: { tripId: 't1' }, delay: 120 }]);

    expect(findItineraries(timetable, { ...A_TO_D, realtime })).toEqual([
      'A 08:02 L1 B 08:12, B 08:21 L2 D 08:30',
    ]);
  });

  it('creates a connection when the second trip is late', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);
    const { realtime } = applyTripUpdates(timetable, [{ trip: { tripId: 't2' }, delay: 120 }]);

    const itineraries = findItineraries(timetable, { ...A_TO_D, minChangeSeconds: 180, realtime });

    expect(itineraries).toEqual(['A 08:00 L1 B 08:10, B 08:13 L2 D 08:22']);
  });

  it('finds a late trip that recovers time by running faster than scheduled', async () => {
    const timetable = await parseTimetable(`
      L1  A 08:00  B 08:05  D 08:45
      L2  A 08:30  D 08:50
    `);
    const stopTimeUpdate = [{ stopId: 'D', arrival: { delay: 0 } }];
    const { realtime } = applyTripUpdates(timetable, [
      { trip: { tripId: 't1' }, delay: 1680, stopTimeUpdate },
    ]);

    expect(findItineraries(timetable, { ...A_TO_D, realtime })).toEqual([
      'A 08:28 L1 D 08:45',
      'A 08:30 L2 D 08:50',
    ]);
  });

  it('does not board at a skipped stop', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);
    const stopTimeUpdate = [{ stopId: 'B', scheduleRelationship: 'SKIPPED' }];
    const { realtime } = applyTripUpdates(timetable, [{ trip: { tripId: 't2' }, stopTimeUpdate }]);

    expect(findItineraries(timetable, { ...A_TO_D, realtime })).toEqual([
      'A 08:00 L1 B 08:10, B 08:21 L2 D 08:30',
    ]);
  });

  it('follows each new snapshot, back to the schedule', async () => {
    const timetable = await parseTimetable(SAME_STOP_CHANGE);
    const { realtime } = applyTripUpdates(timetable, [CANCELLATION]);
    const router = createTransitRouter(timetable);

    const arrivals = [{}, { realtime: structuredClone(realtime) }, {}].map((options) => {
      const { paths } = router.findPaths(createQuery(timetable, { ...A_TO_D, ...options }));
      return formatPath(timetable, paths[0]).slice(-5);
    });

    expect(arrivals).toEqual(['08:20', '08:30', '08:20']);
  });
});
