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
  widthsByZoom: Record<number, number>;
  casingMinZoom: number;
}

const PARK_KINDS = ['park', 'forest', 'wood', 'cemetery', 'pitch', 'golf_course'];
const FIELD_KINDS = ['grass', 'grassland', 'meadow', 'scrub', 'wetland', 'farmland'];
const IS_LINK: ExpressionSpecification = ['has', 'is_link'];

/** In drawing order. */
const ROAD_STYLES: RoadStyle[] = [
  {
    id: 'service-road',
    filter: matchProperty('kind_detail', 'service', 'pedestrian', 'taxiway'),
    color: 'road',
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
    widthsByZoom: { 11: 0.5, 13: 1.4, 15: 4.5, 19: 40 },
    casingMinZoom: 14,
  },
  {
    id: 'secondary-road',
    filter: matchMainCarriageway('secondary', 'tertiary'),
    color: 'road-major',
    widthsByZoom: { 8: 0.5, 12: 1.8, 15: 6.5, 19: 50 },
    casingMinZoom: 11,
  },
  {
    id: 'primary-road',
    filter: matchMainCarriageway('primary', 'runway'),
    color: 'road-major',
    widthsByZoom: { 6: 0.6, 12: 2.6, 15: 8, 19: 56 },
    casingMinZoom: 9,
  },
  {
    id: 'motorway',
    filter: matchMainCarriageway('motorway', 'trunk'),
    color: 'motorway',
    widthsByZoom: { 5: 0.9, 12: 3, 15: 8, 19: 56 },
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
      minzoom: 14,
      paint: { 'fill-color': palette.building, 'fill-opacity': scaleByZoom({ 14: 0.45, 16: 1 }) },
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
      paint: { 'fill-color': palette.field },
    }),
    createFill(source, 'landuse', {
      id: 'fields',
      filter: matchProperty('kind', ...FIELD_KINDS, 'aerodrome'),
      paint: { 'fill-color': palette.field },
    }),
    createFill(source, 'landuse', {
      id: 'parks',
      filter: matchProperty('kind', ...PARK_KINDS),
      paint: { 'fill-color': palette.park },
    }),
    createFill(source, 'landuse', {
      id: 'squares',
      filter: matchProperty('kind', 'pedestrian', 'beach'),
      paint: { 'fill-color': palette.road, 'fill-opacity': 0.55 },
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
  const casings = ROAD_STYLES.map(({ id, filter, widthsByZoom, casingMinZoom }) =>
    createLine(source, 'roads', {
      id: `${id}-casing`,
      filter,
      minzoom: casingMinZoom,
      paint: {
        'line-color': palette['road-casing'],
        'line-gap-width': scaleByZoom(widthsByZoom),
        'line-width': scaleByZoom({ 12: 0.5, 18: 1 }),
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
    filter: matchProperty('kind', 'rail'),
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
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return { ...layer, id, type: 'line', source, 'source-layer': sourceLayer, layout };
}

function matchMainCarriageway(...kindDetails: string[]): ExpressionSpecification {
  return ['all', matchProperty('kind_detail', ...kindDetails), ['!', IS_LINK]];
}
