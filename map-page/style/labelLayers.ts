import type { SymbolLayerSpecification } from 'maplibre-gl';

import { matchGeometry, matchProperty, scaleByZoom } from './expressions';
import type { Palette } from './palette';

type LabelStyle = Omit<SymbolLayerSpecification, 'type' | 'source' | 'paint'> & {
  color: keyof Palette;
};

/** The families that fonts.css declares. MapLibre reads the weight from the name. */
const MEDIUM_FONT = ['Inter Medium'];
export const SEMIBOLD_FONT = ['Inter SemiBold'];

/** Where labels collide, the later style wins. */
const LOCAL_LABEL_STYLES: LabelStyle[] = [
  {
    id: 'street-names',
    'source-layer': 'roads',
    minzoom: 15,
    filter: [
      'any',
      matchProperty('kind', 'minor_road'),
      matchProperty('kind_detail', 'pedestrian'),
    ],
    color: 'text-secondary',
    layout: { 'symbol-placement': 'line', 'text-size': scaleByZoom({ 15: 9.5, 18: 13 }) },
  },
  {
    id: 'main-road-names',
    'source-layer': 'roads',
    minzoom: 13,
    filter: matchProperty('kind', 'major_road', 'highway'),
    color: 'text-secondary',
    layout: { 'symbol-placement': 'line', 'text-size': scaleByZoom({ 13: 9.5, 18: 14 }) },
  },
  {
    id: 'park-names',
    'source-layer': 'pois',
    minzoom: 13,
    filter: matchProperty('kind', 'park', 'forest'),
    color: 'park-label',
    layout: { 'text-size': 11 },
  },
  {
    id: 'lake-names',
    'source-layer': 'water',
    filter: matchGeometry('Point'),
    color: 'water-label',
    layout: { 'text-size': 11 },
  },
  {
    id: 'river-names',
    'source-layer': 'water',
    minzoom: 11,
    filter: ['all', matchGeometry('LineString'), matchProperty('kind', 'river', 'canal')],
    color: 'water-label',
    layout: {
      'symbol-placement': 'line',
      'text-size': scaleByZoom({ 11: 10, 16: 13 }),
      'text-letter-spacing': 0.12,
    },
  },
  createDistrictStyle('neighbourhood', { minzoom: 14.5, maxzoom: 17 }, 10),
  createDistrictStyle('macrohood', { minzoom: 11.8, maxzoom: 16 }, 11),
];

const TOWN_LABEL_STYLE: LabelStyle = {
  id: 'town-names',
  'source-layer': 'places',
  maxzoom: 15,
  filter: [
    'all',
    matchProperty('kind', 'locality'),
    // A city's name gives way to those of its districts.
    ['any', ['<', ['zoom'], 13], ['!', matchProperty('kind_detail', 'city')]],
  ],
  color: 'text',
  layout: {
    'text-font': SEMIBOLD_FONT,
    'text-size': ['match', ['get', 'kind_detail'], 'city', 15, 'town', 12.5, 'village', 11, 10],
    'text-padding': 10,
    'text-radial-offset': 1.7,
    'symbol-sort-key': ['get', 'min_zoom'],
  },
};

export function getLocalLabelLayers(source: string, palette: Palette): SymbolLayerSpecification[] {
  return LOCAL_LABEL_STYLES.map((style) => createLabelLayer(source, style, palette));
}

/**
 * A name moves aside when it collides, up to its source's `maxZoom`. Beyond that it is hidden
 * instead, because it may be colliding with the same name from a more detailed source.
 */
export function getTownLabelLayer(
  source: string,
  maxZoom: number,
  palette: Palette,
): SymbolLayerSpecification {
  const layout: LabelStyle['layout'] = {
    ...TOWN_LABEL_STYLE.layout,
    'text-variable-anchor': [
      'step',
      ['zoom'],
      ['literal', ['center', 'bottom', 'top', 'left', 'right']],
      maxZoom + 1,
      ['literal', ['center']],
    ],
  };
  return createLabelLayer(source, { ...TOWN_LABEL_STYLE, layout }, palette);
}

export function createLabelLayer(
  source: string,
  { id, color, layout, ...layer }: LabelStyle,
  palette: Palette,
): SymbolLayerSpecification {
  return {
    ...layer,
    id: `${source}-${id}`,
    type: 'symbol',
    source,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MEDIUM_FONT,
      'text-max-width': 8,
      'text-max-angle': 30,
      'text-padding': 6,
      'symbol-spacing': 360,
      ...layout,
    },
    paint: {
      'text-color': palette[color],
      'text-halo-color': color === 'water-label' ? palette.water : palette.land,
      'text-halo-width': 1.5,
    },
  };
}

function createDistrictStyle(
  kind: string,
  zoomRange: Pick<LabelStyle, 'minzoom' | 'maxzoom'>,
  textSize: number,
): LabelStyle {
  return {
    ...zoomRange,
    id: `${kind}-names`,
    'source-layer': 'places',
    filter: matchProperty('kind', kind),
    color: 'text-secondary',
    layout: {
      'text-font': SEMIBOLD_FONT,
      'text-size': scaleByZoom({ 12: textSize - 1.5, 15: textSize }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-padding': 16,
    },
  };
}
