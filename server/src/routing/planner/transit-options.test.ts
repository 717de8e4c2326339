import { describe, expect, it } from 'vitest';
import { STREET } from '../../../test/support/osm-map.ts';
import { createTestPlanner, planJourneys } from '../../../test/support/planner.ts';
import { createExtractBuilder } from '../../region/osm/extract-builder.ts';

// A street of 2 km joins the bus stop A to the railway station B. The town C is 55 km away.
const STOPS = [
  { name: 'A', lat: 47, lon: 2 },
  { name: 'B', lat: 47.018, lon: 2 },
  { name: 'C', lat: 47.5, lon: 2 },
];
const STREET_ENDS = STOPS.slice(0, 2);

async function findJourneys(timetableText, options) {
  const builder = createExtractBuilder();
  STREET_ENDS.forEach(({ lat, lon }, id) => builder.addElement({ type: 'node', id, lat, lon }));
  builder.addElement({ type: 'way', id: 1, refs: [0, 1], tags: STREET });
  const stopRows = STOPS.map(({ name, lat, lon }) => [name, name, lat, lon].join());
  const planner = await createTestPlanner(timetableText, {
    osm: builder.buildExtract(),
    files: { 'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...stopRows] },
  });
  return planJourneys(planner, { from: 'A', to: 'C', ...options }).journeys;
}

describe('taxi', () => {
  const MORNING_TIMETABLE = `
    R1  B 05:30  C 06:00
    L1  A 06:15  B 06:20
    R1  B 06:30  C 07:00`;

  it('drives to a train that leaves before the first bus', async () => {
    const [journey] = await findJourneys(MORNING_TIMETABLE, { departAt: '04:30' });

    expect(journey).toBe('taxi B, B 05:30 R1 C 06:00');
  });

  it('drives to the only train that meets an early deadline', async () => {
    const journeys = await findJourneys(MORNING_TIMETABLE, { arriveBy: '06:10' });

    expect(journeys.at(-1)).toBe('taxi B, B 05:30 R1 C 06:00');
  });

  it('drives from a train that arrives after the last bus', async () => {
    const [journey] = await findJourneys(
      `R1  C 23:00  B 23:30
       L1  B 06:00  A 06:05`,
      { from: 'C', to: 'A', departAt: '22:50' },
    );

    expect(journey).toBe('C 23:00 R1 B 23:30, taxi A');
  });

  it('is not offered when the bus reaches the same train', async () => {
    const journeys = await findJourneys(
      `L1  A 06:15  B 06:20
       R1  B 06:30  C 07:00`,
      { departAt: '04:30' },
    );

    expect(journeys).toEqual(['A 06:15 L1 B 06:20, B 06:30 R1 C 07:00']);
  });
});

describe('shared bike', () => {
  const TIMETABLE = `
    L1  A 08:15  B 08:20
    R1  B 08:30  C 09:00`;
  const bikeStations = STREET_ENDS.map((stop) => ({
    ...stop,
    id: stop.name,
    vehicleCount: 5,
    dockCount: 5,
    isRenting: true,
    isReturning: true,
  }));

  it('rides to a train that the bus misses', async () => {
    const [journey] = await findJourneys(TIMETABLE, { departAt: '08:16', bikeStations });

    expect(journey).toBe('bike B, B 08:30 R1 C 09:00');
  });

  it('is not offered when it only shortens the way to the same train by minutes', async () => {
    const journeys = await findJourneys(TIMETABLE, { departAt: '08:10', bikeStations });

    expect(journeys).toEqual(['A 08:15 L1 B 08:20, B 08:30 R1 C 09:00']);
  });
});
