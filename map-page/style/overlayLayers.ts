import tokens from '@vialo/design-tokens/tokens.json';
import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';

import type { MapTrafficLevel } from '@/shared/map/mapTypes';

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

export function getTrafficLayers(): LayerSpecification[] {
  const createLayer = (level: MapTrafficLevel, scale: number) => ({
    ...ROUND_LINE,
    id: `traffic-${level}`,
    source: 'traffic',
    filter: matchProperty('level', level),
    paint: {
      'line-color': tokens.traffic[level],
      'line-width': scaleByZoom({ 8: scale, 12: 1.8 * scale, 15: 3 * scale, 19: 10 * scale }),
    },
  });
  return [createLayer('fluid', 1), createLayer('slow', 1.45), createLayer('jammed', 2)];
}

export function getRouteLineLayers(): LayerSpecification[] {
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
    createLayer('route-casing', 'solid', {
      'line-color': ['get', 'casingColor'],
      'line-width': 8.5,
    }),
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
        'text-variable-anchor': [
          'left',
          'right',
          'top-left',
          'bottom-right',
          'top',
          'bottom',
          'top-right',
          'bottom-left',
        ],
        'text-radial-offset': 1.1,
        'text-padding': 2,
      },
    },
    palette,
  );
  return [
    { ...createRing('stop', 2, 1.8), minzoom: 10.5 },
    createRing('end', 4.5, 4),
    stopNames,
    createCollisionLayer(),
  ];
}

/** Labels avoid only other symbols, so invisible ones along each route keep labels off it. */
function createCollisionLayer(): LayerSpecification {
  return {
    id: 'route-collisions',
    type: 'symbol',
    source: 'routes',
    filter: matchProperty('role', 'solid'),
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 12,
      'text-field': 'o',
      'text-font': SEMIBOLD_FONT,
      'text-size': 5,
      'text-padding': 0,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  };
}
