import type { Feature, FeatureCollection } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { createPoint } from '../style/overlayFeatures';
import type { MarkerContent } from './markerContent';
import type { MarkerSpecification } from './markerSet';

/** The width of a marker without text, in characters of the placeholder. */
const ICON_CHARACTER_COUNT = 3;
const PLACEHOLDER_TEXT_SIZES: Record<MarkerContent['shape'], number> = {
  dot: 4,
  ring: 8,
  user: 10,
  pill: 14,
  cluster: 17,
  selected: 21,
};

/** Returns the points at which the style writes the markers' names and reserves their space. */
export function getMarkerFeatures(
  map: MapLibreMap,
  markers: MarkerSpecification[],
): FeatureCollection {
  const features = markers.map((marker) => createMarkerFeature(map, marker));
  return { type: 'FeatureCollection', features };
}

function createMarkerFeature(
  map: MapLibreMap,
  { point, offsetPixels, content }: MarkerSpecification,
): Feature {
  const { shape, kind = '', name = '', text = '' } = content;
  const { x, y } = map.project(point);
  const position = offsetPixels
    ? map.unproject([x, y + offsetPixels]).toArray()
    : [point.lon, point.lat];
  // A cluster has its count inside the circle, and a pill has it beside the icon.
  const characterCount = ICON_CHARACTER_COUNT + (shape === 'cluster' ? 0 : text.length);
  return createPoint(position, {
    role: kind,
    name,
    placeholder: 'o'.repeat(characterCount),
    placeholderSize: PLACEHOLDER_TEXT_SIZES[shape],
  });
}
