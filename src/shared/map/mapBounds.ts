import { decode } from '@googlemaps/polyline-codec';

import type { MapBounds, MapPoint, MapRoute } from './mapTypes';

/** `points` must not be empty. */
export function getBounds(points: MapPoint[]): MapBounds {
  return points.reduce(
    (bounds, { lat, lon }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lon),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lon),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

export function getRouteBounds(routes: Pick<MapRoute, 'geometry'>[]): MapBounds {
  return getBounds(
    routes.flatMap((route) => decode(route.geometry).map(([lat, lon]) => ({ lat, lon }))),
  );
}

export function isInsideBounds({ lat, lon }: MapPoint, bounds: MapBounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
