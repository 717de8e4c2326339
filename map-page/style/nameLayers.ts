import type { SymbolLayerSpecification } from 'maplibre-gl';

import { matchProperty } from './expressions';
import { createLabelLayer, SEMIBOLD_FONT } from './labelLayers';
import type { Palette } from './palette';

interface NameStyle {
  /** Selects the source's features. */
  role: string;
  /** From the feature's position to its name. */
  gapPixels: number;
  minzoom?: number;
  textSize?: number;
  color?: keyof Palette;
  /** Prefers a narrow name above or below, which fits in the margin around a fitted route. */
  isCentered?: boolean;
}

const CENTERED_ANCHORS = ['bottom', 'top'] as const;
const SIDE_ANCHORS = [
  'left',
  'right',
  'top-left',
  'bottom-right',
  'top-right',
  'bottom-left',
] as const;

/** Writes each feature's name on whichever side of it has room. */
export function createNameLayer(
  source: string,
  { role, gapPixels, minzoom = 0, textSize = 11, color = 'text', isCentered }: NameStyle,
  palette: Palette,
): SymbolLayerSpecification {
  const layout: SymbolLayerSpecification['layout'] = {
    'text-font': SEMIBOLD_FONT,
    'text-size': textSize,
    'text-justify': 'auto',
    'text-variable-anchor': isCentered
      ? [...CENTERED_ANCHORS, ...SIDE_ANCHORS]
      : [...SIDE_ANCHORS, ...CENTERED_ANCHORS],
    'text-max-width': isCentered ? 6 : 8,
    'text-radial-offset': gapPixels / textSize,
    'text-padding': 1,
  };
  const filter = matchProperty('role', role);
  return createLabelLayer(source, { id: `${role}-names`, minzoom, filter, color, layout }, palette);
}

/** Markers are DOM elements, so an invisible symbol under each one keeps labels away from it. */
export function getMarkerLayers(palette: Palette): SymbolLayerSpecification[] {
  return [
    createNameLayer(
      'markers',
      { role: 'poi', gapPixels: 17, minzoom: 15, color: 'text-secondary' },
      palette,
    ),
    createNameLayer('markers', { role: 'stop', gapPixels: 17, minzoom: 14 }, palette),
    {
      id: 'marker-collisions',
      type: 'symbol',
      source: 'markers',
      layout: {
        'text-field': ['get', 'placeholder'],
        'text-font': SEMIBOLD_FONT,
        'text-size': ['get', 'placeholderSize'],
        'text-line-height': 1.9,
        'text-padding': 0,
        'text-allow-overlap': true,
      },
      paint: { 'text-opacity': 0 },
    },
  ];
}
