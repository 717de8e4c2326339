import type { CarPark } from '../../db/schema/road-data.ts';
import { getDistanceMeters, METERS_PER_DEGREE_LAT, type LatLon } from '../../routing/geo.ts';
import type { AppContext } from '../context.ts';
import { toLineSummary } from '../lines/line-summary.ts';
import {
  NEARBY_KINDS,
  type Nearby,
  type NearbyKind,
  type NearbyPlace,
  type NearbyQuery,
} from './schemas.ts';

type CommonFields = Pick<NearbyPlace, 'id' | 'name' | 'lat' | 'lon' | 'distanceMeters'>;

/** The places of one kind. */
interface Layer {
  isEmpty: boolean;
  findNearest(query: NearbyQuery): NearbyPlace[];
}

function createLayer<Item extends LatLon & { id: string; name: string }>(
  items: Item[],
  toPlace: (item: Item, fields: CommonFields) => NearbyPlace,
): Layer {
  return {
    isEmpty: items.length === 0,
    findNearest: (query) =>
      items
        .filter(
          (item) => Math.abs(item.lat - query.lat) * METERS_PER_DEGREE_LAT <= query.radiusMeters,
        )
        .map((item) => ({ item, distanceMeters: Math.round(getDistanceMeters(query, item)) }))
        .filter(({ distanceMeters }) => distanceMeters <= query.radiusMeters)
        .sort((a, b) => a.distanceMeters - b.distanceMeters)
        .slice(0, query.limit)
        .map(({ item, distanceMeters }) =>
          toPlace(item, {
            id: item.id,
            name: item.name,
            lat: item.lat,
            lon: item.lon,
            distanceMeters,
          }),
        ),
  };
}

function toCarParkPlace(
  { isParkAndRide, isOpen, free, capacity, updatedAt }: CarPark,
  fields: CommonFields,
): NearbyPlace {
  return {
    kind: isParkAndRide ? 'park_and_ride' : 'car_park',
    free: isOpen ? free : 0,
    capacity,
    isOpen,
    updatedAt,
    ...fields,
  };
}

function createLayers({
  region,
  liveData,
}: Pick<AppContext, 'region' | 'liveData'>): Record<NearbyKind, Layer> {
  const { stations, lines } = region.timetable;
  const landmarks = region.pointsOfInterest.filter(({ isLandmark }) => isLandmark);
  const carParks = liveData.getCarParks();
  return {
    stop: createLayer(stations, ({ modes, lineIndexes }, fields) => ({
      kind: 'stop',
      modes,
      lines: lineIndexes.flatMap((index) => lines[index] ?? []).map(toLineSummary),
      ...fields,
    })),
    poi: createLayer(landmarks, ({ category }, fields) => ({ kind: 'poi', category, ...fields })),
    bike_station: createLayer(liveData.getVehicleStations('bike'), (station, fields) => ({
      kind: 'bike_station',
      bikes: station.vehicleCount,
      docks: station.dockCount,
      isRenting: station.isRenting,
      isReturning: station.isReturning,
      updatedAt: station.updatedAt,
      ...fields,
    })),
    car_station: createLayer(liveData.getVehicleStations('car'), (station, fields) => ({
      kind: 'car_station',
      cars: station.vehicleCount,
      isRenting: station.isRenting,
      updatedAt: station.updatedAt,
      ...fields,
    })),
    car_park: createLayer(
      carParks.filter(({ isParkAndRide }) => !isParkAndRide),
      toCarParkPlace,
    ),
    park_and_ride: createLayer(
      carParks.filter(({ isParkAndRide }) => isParkAndRide),
      toCarParkPlace,
    ),
  };
}

export function findNearby(
  context: Pick<AppContext, 'region' | 'liveData'>,
  query: NearbyQuery,
): Nearby {
  const layers = createLayers(context);
  const places = NEARBY_KINDS.filter((kind) => query.kinds?.includes(kind) ?? true)
    .flatMap((kind) => layers[kind].findNearest(query))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return { places, availableKinds: NEARBY_KINDS.filter((kind) => !layers[kind].isEmpty) };
}
