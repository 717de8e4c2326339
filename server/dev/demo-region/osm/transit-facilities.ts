import { BELRIVE, CORRIDORS } from '../definition/geography.ts';
import { KEY_STATIONS, type KeyStationName } from '../definition/networks.ts';
import type { Route, Station } from '../gtfs/feed.ts';
import type { Feature, Tags } from '../layout/feature.ts';
import { getSignedDistance } from '../layout/polygon.ts';
import {
  addVector,
  getDistance,
  getUnitVector,
  sortByDistance,
  type Point,
} from '../layout/vector.ts';
import type { Random } from '../random.ts';

const HUB_STATIONS: KeyStationName[] = ['République', 'Gare de Belrive'];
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

/** Turns away from `angleDegrees` when that position is in the river or on the railway. */
function findFacilityPosition(
  station: Station,
  angleDegrees: number,
  distanceMeters: number,
): Point {
  return (
    [0, 60, -60, 120, -120, 180]
      .map((turnDegrees) =>
        addVector(station, getUnitVector(angleDegrees + turnDegrees), distanceMeters),
      )
      .find((point) =>
        CORRIDORS.every(
          (corridor) => Math.abs(getSignedDistance(point, corridor)) > corridor.halfWidth,
        ),
      ) ?? station
  );
}

/** Bike stations, car stations and car parks, each next to a transit station and named after it. */
export function createFacilities(routes: Route[], random: Random): Feature[] {
  const roadStops = routes
    .filter(({ mode }) => mode !== 'train')
    .flatMap(({ patterns }) => patterns[0]!.stops);
  const stations = sortByDistance(
    [...new Set(roadStops.map(({ station }) => station))],
    BELRIVE.center,
  );
  const getStation = (name: KeyStationName): Station =>
    stations.find((station) => station.name === name)!;
  const hubs = HUB_STATIONS.map(getStation);
  const parkAndRideStations = PARK_AND_RIDE_STATIONS.map(getStation);
  const keyOrCentralStations = stations.filter(
    ({ name }, index) => name in KEY_STATIONS || index < 12 || index % 5 === 0,
  );

  const createFacility = (
    position: Point,
    tags: Tags,
    [minimum, maximum, step]: [number, number, number],
  ): Feature => ({
    points: [position],
    tags: { ...tags, capacity: String(step * random.getInteger(minimum / step, maximum / step)) },
  });
  const bikeStations = selectSpacedStations(
    [...hubs, ...parkAndRideStations, ...keyOrCentralStations],
    42,
    330,
  ).map((station) =>
    createFacility(
      findFacilityPosition(station, 140, 38),
      { amenity: 'bicycle_rental', name: station.name },
      [12, 30, 2],
    ),
  );
  const carStations = selectSpacedStations([...hubs, ...keyOrCentralStations], 12, 900).map(
    (station) =>
      createFacility(
        findFacilityPosition(station, 290, 55),
        { amenity: 'car_sharing', name: station.name },
        [2, 5, 1],
      ),
  );
  const carParks = [
    ...selectSpacedStations([...hubs, ...keyOrCentralStations], 12, 600),
    ...OUTLYING_CAR_PARK_STATIONS.map(getStation),
  ].map((station) =>
    createFacility(
      findFacilityPosition(station, 20, 90),
      { amenity: 'parking', name: `Parking ${station.name}`, parking: 'underground', fee: 'yes' },
      [180, 720, 20],
    ),
  );
  const parkAndRides = parkAndRideStations.map((station) =>
    createFacility(
      findFacilityPosition(station, 50, 70),
      {
        amenity: 'parking',
        name: `P+R ${station.name}`,
        parking: 'multi-storey',
        park_ride: 'yes',
      },
      [200, 500, 50],
    ),
  );
  return [...bikeStations, ...carStations, ...carParks, ...parkAndRides];
}

export function createTramTracks(routes: Route[]): Feature[] {
  return routes
    .filter(({ mode }) => mode === 'tram')
    .map(({ patterns }) => ({ points: patterns[0]!.shape, tags: { railway: 'tram' } }));
}
