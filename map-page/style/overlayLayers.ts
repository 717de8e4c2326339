import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import { matchProperty, scaleByZoom } from './expressions';
import { createLabelLayer, SEMIBOLD_FONT } from './labelLayers';
import type { Palette } from './palette';

const ROUND_LINE = { type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } } as const;

export function getCyclePathLayers(palette: Palette): LayerSpecification[] {
  const createLayer = (kind: string, paint: LineLayerSpecification['paint']) => ({
    ...ROUND_LINE,
    id: `cycle-${kind}s`,
    source: 'cycle-paths',
    'source-layer': 'cycle_paths',
    filter: matchProperty('kind', kind),
    paint: {
      'line-color': palette['cycle-path'],
      'line-width': scaleByZoom({ 10: 0.8, 15: 1.7, 19: 5 }),
      'line-opacity': 0.85,
      ...paint,
    },
  });
  return [createLayer('lane', { 'line-dasharray': [2, 2.5] }), createLayer('track', {})];
}

export function getTrafficLayer(): LayerSpecification {
  return {
    id: 'traffic',
    type: 'line',
    source: 'traffic',
    layout: { ...ROUND_LINE.layout, 'line-sort-key': ['get', 'sortKey'] },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': scaleByZoom({ 8: 1.5, 12: 2.4, 15: 4, 19: 14 }),
    },
  };
}

export function getRouteLineLayers(palette: Palette): LayerSpecification[] {
  const createLayer = (id: string, role: string, paint: LineLayerSpecification['paint']) => ({
    ...ROUND_LINE,
    id,
    source: 'routes',
    filter: matchProperty('role', role),
    paint,
  });
  return [
    createLayer('route-dotted', 'dotted', {
      'line-color': ['get', 'color'],
      'line-width': 4.5,
      'line-dasharray': [0, 1.7],
    }),
    createLayer('route-approximate', 'approximate', {
      'line-color': ['get', 'color'],
      'line-width': 3,
      'line-dasharray': [2, 2.5],
    }),
    createLayer('route-casing', 'solid', { 'line-color': palette.surface, 'line-width': 9 }),
    createLayer('route-solid', 'solid', { 'line-color': ['get', 'color'], 'line-width': 6 }),
  ];
}

export function getRouteStopLayers(palette: Palette): LayerSpecification[] {
  const createRing = (role: string, radius: number, strokeWidth: number): LayerSpecification => ({
    id: `route-${role}s`,
    type: 'circle',
    source: 'routes',
    filter: matchProperty('role', role),
    paint: {
      'circle-radius': radius,
      'circle-color': 'white',
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-width': strokeWidth,
    },
  });
  const stopNames = createLabelLayer(
    'routes',
    {
      id: 'stop-names',
      minzoom: 13,
      filter: matchProperty('role', 'stop'),
      color: 'text',
      layout: {
        'text-font': SEMIBOLD_FONT,
        'text-size': 11,
        'text-variable-anchor': ['top-left', 'bottom-right', 'top-right', 'bottom-left'],
        'text-radial-offset': 0.9,
      },
    },
    palette,
  );
  return [{ ...createRing('stop', 2, 1.8), minzoom: 10.5 }, createRing('end', 4.5, 4), stopNames];
}
