import type { LatLon } from '../../routing/geo.ts';
import { findFeatures, removeNearbyDuplicates } from './features.ts';
import type { OsmFeature } from './features.ts';
import type { OsmExtract } from './osm-extract.ts';
import { isAffirmative, isOneOf } from './way-tags.ts';

interface Facility extends LatLon {
  id: string;
  name: string;
  capacity: number | null;
}

export interface CarParkFacility extends Facility {
  isParkAndRide: boolean;
}

interface Facilities {
  bikeStations: Facility[];
  carStations: Facility[];
  carParks: CarParkFacility[];
}

const DUPLICATE_RADIUS_METERS = 200;

/** Lists the named bike stations, car-sharing stations and car parks that the public may use. */
export function extractFacilities(osm: OsmExtract | null): Facilities {
  const findAmenities = (amenity: string): (OsmFeature & { name: string })[] => {
    const features = findFeatures(
      osm,
      (tags) =>
        tags.amenity === amenity &&
        tags.name !== undefined &&
        !isOneOf(tags.access, ['private', 'no', 'permit']),
    );
    const namedFeatures = features.map((feature) => ({ ...feature, name: feature.tags.name! }));
    return removeNearbyDuplicates(namedFeatures, DUPLICATE_RADIUS_METERS);
  };
  return {
    bikeStations: findAmenities('bicycle_rental').map(toFacility),
    carStations: findAmenities('car_sharing').map(toFacility),
    carParks: findAmenities('parking').map((feature) => ({
      ...toFacility(feature),
      isParkAndRide: isAffirmative(feature.tags.park_ride),
    })),
  };
}

function toFacility({ id, name, lat, lon, tags }: OsmFeature & { name: string }): Facility {
  const capacity = Number.parseInt(tags.capacity ?? '', 10);
  return { id, name, lat, lon, capacity: capacity > 0 ? capacity : null };
}
