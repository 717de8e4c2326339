import { expect, it } from 'vitest';
import { importTestFeed, importTestFeeds } from '../../../test/support/gtfs-feed.ts';
import { findStation } from '../../routing/timetable/lookups.ts';

const TRAIN_ROUTES = { 'routes.txt': ['route_id,route_short_name,route_type', 'L1,TER,2'] };

/** Names stops A, B and C, and puts them the given distances north of one point. */
function createStops(...stops) {
  const rows = ['A', 'B', 'C'].map((id, index) => {
    const [name, meters] = stops[index] ?? [id, 5000 * index];
    return `${id},${name},${47 + meters / 111_195},2`;
  });
  return { 'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...rows] };
}

it('groups platforms under their parent station, whose accessibility they inherit', async () => {
  const { timetable } = await importTestFeed({
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding,platform_code',
      'A,Central 1,47,2,0,S,0,1',
      'B,Central 2,47,2,0,S,2,2',
      'C,Harbour,47.1,2,,,,',
      'S,Central,47,2,1,,1,',
      'N,,,,3,S,,',
    ],
  });

  expect(timetable.stations).toMatchObject([
    { id: 'test:S', name: 'Central', stopIndexes: [0, 1] },
    { id: 'test:C' },
  ]);
  expect(timetable.stops).toMatchObject([
    { platform: '1', accessibility: 'accessible' },
    { platform: '2', accessibility: 'inaccessible' },
    { platform: null, accessibility: 'unknown' },
  ]);
});

it('groups nearby stops of one name without chaining along the street', async () => {
  const { timetable } = await importTestFeed(
    createStops(['St-Éloi', 0], ['Saint Eloi', 200], ['St-Éloi', 400]),
  );

  expect(timetable.stations.map((station) => station.stopIndexes)).toEqual([[0, 1], [2]]);
});

it('groups a train station with the stops that other feeds name after it', async () => {
  const { timetable } = await importTestFeeds({
    city: createStops(['Gare Sud', 180]),
    rail: { ...createStops(['Nantes', 0]), ...TRAIN_ROUTES },
  });

  expect(findStation(timetable, 'city:A')).toMatchObject({
    id: 'rail:A',
    name: 'Nantes',
    aliases: ['Gare Sud'],
    modes: ['train', 'bus'],
    lineIndexes: [0, 1],
  });
});

it("keeps apart a stop that only shares the town's name with a train station", async () => {
  const { timetable } = await importTestFeeds({
    city: createStops(['Nantes Mairie', 180]),
    rail: { ...createStops(['Nantes', 0]), ...TRAIN_ROUTES },
  });

  expect(findStation(timetable, 'city:A')).toMatchObject({ id: 'city:A', modes: ['bus'] });
});
