import { BELRIVE } from '../definition/geography.ts';
import { KEY_STATIONS, type KeyStationName } from '../definition/networks.ts';
import { listStations, type Feed, type Station } from '../gtfs/feed.ts';
import type { Feature, Tags } from '../layout/feature.ts';
import { addVector, getDistance, getUnitVector, sortByDistance } from '../layout/vector.ts';
import type { Random } from '../random.ts';

const PARK_AND_RIDE_STATIONS: KeyStationName[] = [
  'Université',
  'Grand Sud',
  'Porte Océane',
  'Roseraie',
  'Stade',
];
const OUTLYING_CAR_PARK_STATIONS: KeyStationName[] = [
  'Aéroport',
  'Gare de Valmont',
  'Valmont Centre',
];
const PRIORITY_STATIONS: KeyStationName[] = ['République', 'Gare de Belrive'];

/** The first `count` of `candidates` that are at least `spacingMeters` apart. */
function selectSpacedStations(
  candidates: Station[],
  count: number,
  spacingMeters: number,
): Station[] {
  const selected: Station[] = [];
  for (const station of candidates) {
    if (selected.every((other) => getDistance(other, station) >= spacingMeters))
      selected.push(station);
  }
  return selected.slice(0, count);
}

function createFacility(station: Station, angleDegrees: number, tags: Tags): Feature {
  return {
    points: [addVector(station, getUnitVector(angleDegrees), tags.amenity === 'parking' ? 70 : 38)],
    tags: { name: station.name, ...tags },
  };
}

/** Bike stations, car stations and car parks, each next to a transit station and named after it. */
export function createFacilities(feeds: Feed[], random: Random): Feature[] {
  const stations = listStations(
    feeds.flatMap(({ routes }) => routes).filter(({ mode }) => mode !== 'train'),
  );
  const getStation = (name: KeyStationName): Station =>
    stations.find((station) => station.name === name)!;
  const cityStations = sortByDistance(stations, BELRIVE.center).filter(
    (station) => getDistance(station, BELRIVE.center) < BELRIVE.outerRadius,
  );
  const candidates = [...PRIORITY_STATIONS.map(getStation), ...cityStations];
  const bikeCandidates = [
    ...PRIORITY_STATIONS.map(getStation),
    ...PARK_AND_RIDE_STATIONS.map(getStation),
    ...cityStations.filter(
      (station, index) => station.name in KEY_STATIONS || index < 8 || index % 4 === 0,
    ),
  ];
  const getCapacity = (minimum: number, maximum: number, step: number): string =>
    String(step * random.getInteger(minimum / step, maximum / step));
  return [
    ...selectSpacedStations(bikeCandidates, 42, 330).map((station) =>
      createFacility(station, 140, {
        amenity: 'bicycle_rental',
        network: 'Belrive Vélo',
        capacity: getCapacity(12, 30, 2),
      }),
    ),
    ...selectSpacedStations(candidates, 12, 950).map((station) =>
      createFacility(station, 320, { amenity: 'car_sharing', capacity: getCapacity(2, 5, 1) }),
    ),
    ...[
      ...selectSpacedStations(candidates, 12, 620),
      ...OUTLYING_CAR_PARK_STATIONS.map(getStation),
    ].map((station) =>
      createFacility(station, station.name === 'Aéroport' ? 40 : 230, {
        amenity: 'parking',
        name: `Parking ${station.name}`,
        parking: 'underground',
        fee: 'yes',
        capacity: getCapacity(180, 720, 20),
      }),
    ),
    ...PARK_AND_RIDE_STATIONS.map(getStation).map((station) =>
      createFacility(station, 50, {
        amenity: 'parking',
        name: `P+R ${station.name}`,
        parking: 'multi-storey',
        park_ride: 'yes',
        capacity: getCapacity(200, 500, 50),
      }),
    ),
  ];
}

export function createTramTracks(feeds: Feed[]): Feature[] {
  return feeds
    .flatMap(({ routes }) => routes)
    .filter(({ mode }) => mode === 'tram')
    .map(({ patterns }) => ({ points: patterns[0]!.shape, tags: { railway: 'tram' } }));
}
