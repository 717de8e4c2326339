import { decode } from '@googlemaps/polyline-codec';
import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';

import { addAlpha, getContrastRatio } from '@/shared/lib/color';
import type { MapState } from '@/shared/map/mapMessages';
import type { MapRoute } from '@/shared/map/mapTypes';

import { getPalette } from './palette';
import type { Palette } from './palette';

const MIN_ROUTE_CONTRAST_RATIO = 2;

export function getRouteFeatures({ routes, colorScheme }: MapState): FeatureCollection {
  const palette = getPalette(colorScheme);
  const features = routes.flatMap((route) => createRouteFeatures(route, palette));
  return { type: 'FeatureCollection', features };
}

export function getTrafficFeatures({ traffic }: MapState): FeatureCollection {
  const features = traffic.map(({ geometry, level }) =>
    createLine(decodePositions(geometry), { level }),
  );
  return { type: 'FeatureCollection', features };
}

function createRouteFeatures(route: MapRoute, palette: Palette): Feature[] {
  const { pattern, lane = 0, hasRingEnds, endNames = [], stops = [] } = route;
  const color = route.color ?? (pattern === 'solid' ? palette.text : palette['text-secondary']);
  const positions = decodePositions(route.geometry);
  const ends = hasRingEnds ? [...positions.slice(0, 1), ...positions.slice(-1)] : [];
  return [
    createLine(positions, {
      role: pattern,
      lane,
      color,
      casingColor: getCasingColor(color, palette),
    }),
    ...stops.map(({ lat, lon, name }) => createPoint([lon, lat], { role: 'stop', color, name })),
    ...ends.map((position, index) =>
      createPoint(position, { role: 'end', color, name: endNames[index] ?? '' }),
    ),
  ];
}

/** A line whose colour is close to that of the map gets a contrasting outline. */
function getCasingColor(color: string, palette: Palette): string {
  const isVisible = getContrastRatio(color, palette.surface) >= MIN_ROUTE_CONTRAST_RATIO;
  return isVisible ? palette.surface : addAlpha(palette['text-secondary'], 0.7);
}

function decodePositions(geometry: string): Position[] {
  return decode(geometry).map(([lat, lon]) => [lon, lat]);
}

function createLine(coordinates: Position[], properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
}

export function createPoint(coordinates: Position, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}
