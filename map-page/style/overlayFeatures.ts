import { decode } from '@googlemaps/polyline-codec';
import tokens from '@vialo/design-tokens/tokens.json';
import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import type { MapState } from '@/shared/map/mapMessages';
import type { MapRoute, MapTrafficLevel } from '@/shared/map/mapTypes';

import { getPalette } from './palette';
import type { Palette } from './palette';

const TRAFFIC_SORT_KEYS: Record<MapTrafficLevel, number> = { fluid: 0, slow: 1, jammed: 2 };

export function getRouteFeatures({ routes, colorScheme }: MapState): FeatureCollection {
  const palette = getPalette(colorScheme);
  const features = routes.flatMap((route) => createRouteFeatures(route, palette));
  return { type: 'FeatureCollection', features };
}

export function getTrafficFeatures({ traffic }: MapState): FeatureCollection {
  const features = traffic.map(({ geometry, level }) =>
    createLine(decodePositions(geometry), {
      color: tokens.traffic[level],
      sortKey: TRAFFIC_SORT_KEYS[level],
    }),
  );
  return { type: 'FeatureCollection', features };
}

function createRouteFeatures(route: MapRoute, palette: Palette): Feature[] {
  const { pattern, hasRingEnds, stops = [] } = route;
  const color = route.color ?? (pattern === 'solid' ? palette.text : palette['text-secondary']);
  const positions = decodePositions(route.geometry);
  const ends = hasRingEnds ? [...positions.slice(0, 1), ...positions.slice(-1)] : [];
  return [
    createLine(positions, { role: pattern, color }),
    ...stops.map(({ lat, lon, name }) => createPoint([lon, lat], { role: 'stop', color, name })),
    ...ends.map((position) => createPoint(position, { role: 'end', color })),
  ];
}

function decodePositions(geometry: string): Position[] {
  return decode(geometry).map(([lat, lon]) => [lon, lat]);
}

function createLine(coordinates: Position[], properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

function createPoint(coordinates: Position, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}
