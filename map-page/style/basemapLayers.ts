import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import { matchGeometry, matchProperty, scaleByZoom } from './expressions';
import type { Palette } from './palette';

interface RoadStyle {
  id: string;
  filter: ExpressionSpecification;
  color: keyof Palette;
  casingColor: keyof Palette;
  widthsByZoom: Record<number, number>;
  casingMinZoom: number;
}

const PARK_KINDS = ['park', 'forest', 'wood', 'cemetery', 'pitch', 'golf_course'];
const FIELD_KINDS = ['grass', 'grassland', 'meadow', 'scrub', 'wetland', 'farmland'];
const IS_LINK: ExpressionSpecification = ['has', 'is_link'];

// Round caps and joins add vertices, and show only on wide lines.
const LINE_LAYOUT: LineLayerSpecification['layout'] = {
  'line-cap': ['step', ['zoom'], 'butt', 14, 'round'],
  'line-join': ['step', ['zoom'], 'miter', 15, 'round'],
};

/** In drawing order. */
const ROAD_STYLES: RoadStyle[] = [
  {
    id: 'service-road',
    filter: matchProperty('kind_detail', 'service', 'pedestrian', 'taxiway'),
    color: 'road',
    casingColor: 'road-casing',
    widthsByZoom: { 12: 0.4, 14: 1.2, 16: 4, 19: 22 },
    casingMinZoom: 16,
  },
  {
    id: 'street',
    filter: [
      'any',
      IS_LINK,
      ['all', matchProperty('kind', 'minor_road'), ['!', matchProperty('kind_detail', 'service')]],
    ],
    color: 'road',
    casingColor: 'road-casing',
    widthsByZoom: { 11: 0.5, 13: 1.3, 15: 4.5, 19: 40 },
    casingMinZoom: 13,
  },
  {
    id: 'secondary-road',
    filter: matchMainCarriageway('secondary', 'tertiary'),
    color: 'road-major',
    casingColor: 'road-major-casing',
    widthsByZoom: { 8: 0.5, 12: 1.8, 15: 7, 19: 50 },
    casingMinZoom: 11,
  },
  {
    id: 'primary-road',
    filter: matchMainCarriageway('primary', 'runway'),
    color: 'road-primary',
    casingColor: 'road-primary-casing',
    widthsByZoom: { 6: 0.6, 12: 2.8, 15: 9, 19: 56 },
    casingMinZoom: 9,
  },
  {
    id: 'motorway',
    filter: matchMainCarriageway('motorway', 'trunk'),
    color: 'motorway',
    casingColor: 'road-primary-casing',
    widthsByZoom: { 5: 0.9, 12: 3.2, 15: 9, 19: 56 },
    casingMinZoom: 6,
  },
];

/** Returns the layers without labels for a source that has the Protomaps schema. */
export function getBasemapLayers(source: string, palette: Palette): LayerSpecification[] {
  return [
    ...getLandLayers(source, palette),
    ...getWaterLayers(source, palette),
    createFill(source, 'buildings', {
      id: 'buildings',
      minzoom: 15,
      paint: {
        'fill-color': palette.building,
        'fill-outline-color': palette['building-outline'],
        'fill-opacity': scaleByZoom({ 15: 0.55, 16: 1 }),
      },
    }),
    ...getRoadLayers(source, palette),
  ];
}

function getLandLayers(source: string, palette: Palette): LayerSpecification[] {
  return [
    createFill(source, 'earth', { id: 'earth', paint: { 'fill-color': palette.land } }),
    createFill(source, 'landcover', {
      id: 'woodland',
      filter: matchProperty('kind', 'forest'),
      paint: { 'fill-color': palette.field, 'fill-antialias': false },
    }),
    createFill(source, 'landuse', {
      id: 'fields',
      filter: matchProperty('kind', ...FIELD_KINDS, 'aerodrome'),
      paint: { 'fill-color': palette.field, 'fill-antialias': false },
    }),
    createFill(source, 'landuse', {
      id: 'parks',
      filter: matchProperty('kind', ...PARK_KINDS),
      paint: { 'fill-color': palette.park },
    }),
    createFill(source, 'landuse', {
      id: 'squares',
      filter: matchProperty('kind', 'pedestrian', 'beach'),
      paint: { 'fill-color': palette.road, 'fill-opacity': 0.55, 'fill-antialias': false },
    }),
  ];
}

function getWaterLayers(source: string, palette: Palette): LayerSpecification[] {
  return [
    createFill(source, 'water', {
      id: 'water',
      filter: matchGeometry('Polygon'),
      paint: { 'fill-color': palette.water },
    }),
    createLine(source, 'water', {
      id: 'waterways',
      filter: matchGeometry('LineString'),
      paint: { 'line-color': palette.water, 'line-width': scaleByZoom({ 8: 1, 14: 1.5, 19: 10 }) },
    }),
  ];
}

function getRoadLayers(source: string, palette: Palette): LayerSpecification[] {
  const paths = createLine(source, 'roads', {
    id: 'paths',
    minzoom: 14,
    filter: matchProperty('kind', 'path'),
    paint: { 'line-color': palette.path, 'line-width': scaleByZoom({ 14: 0.5, 16: 1.2, 19: 6 }) },
  });
  // A casing shares its road's geometry only if neither has a `minzoom`, so opacity hides it.
  const casings = ROAD_STYLES.map(({ id, filter, casingColor, widthsByZoom, casingMinZoom }) =>
    createLine(source, 'roads', {
      id: `${id}-casing`,
      filter,
      paint: {
        'line-color': palette[casingColor],
        'line-opacity': ['step', ['zoom'], 0, casingMinZoom, 1],
        'line-gap-width': scaleByZoom(widthsByZoom),
        'line-width': scaleByZoom({ 12: 0.6, 16: 1 }),
      },
    }),
  );
  const roads = ROAD_STYLES.map(({ id, filter, color, widthsByZoom }) =>
    createLine(source, 'roads', {
      id,
      filter,
      paint: { 'line-color': palette[color], 'line-width': scaleByZoom(widthsByZoom) },
    }),
  );
  const rails = createLine(source, 'roads', {
    id: 'rails',
    // At lower zoom levels, tram tracks would hide the street that they follow.
    filter: [
      'all',
      matchProperty('kind', 'rail'),
      ['any', ['>=', ['zoom'], 16], ['!', matchProperty('kind_detail', 'tram')]],
    ],
    paint: { 'line-color': palette.rail, 'line-width': scaleByZoom({ 9: 0.5, 15: 0.8, 19: 2.5 }) },
  });
  return [paths, ...casings, ...roads, rails];
}

function createFill(
  source: string,
  sourceLayer: string,
  layer: Omit<FillLayerSpecification, 'type' | 'source'>,
): FillLayerSpecification {
  const id = `${source}-${layer.id}`;
  return { ...layer, id, type: 'fill', source, 'source-layer': sourceLayer };
}

function createLine(
  source: string,
  sourceLayer: string,
  layer: Omit<LineLayerSpecification, 'type' | 'source'>,
): LineLayerSpecification {
  const id = `${source}-${layer.id}`;
  return { ...layer, id, type: 'line', source, 'source-layer': sourceLayer, layout: LINE_LAYOUT };
}

function matchMainCarriageway(...kindDetails: string[]): ExpressionSpecification {
  return ['all', matchProperty('kind_detail', ...kindDetails), ['!', IS_LINK]];
}
