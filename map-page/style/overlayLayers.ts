import tokens from '@vialo/design-tokens/tokens.json';
import { mapValues } from 'es-toolkit';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { MapTrafficLevel } from '@/shared/map/mapTypes';

import { matchProperty, scaleByZoom } from './expressions';
import { SEMIBOLD_FONT } from './labelLayers';
import { createNameLayer } from './nameLayers';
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
      'line-width': scaleByZoom({ 10: 1, 15: 2.2, 19: 6 }),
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
      'line-width': scaleByZoom({ 8: 1.3 * scale, 12: 1.8 * scale, 15: 3 * scale, 19: 10 * scale }),
    },
  });
  return [createLayer('fluid', 1), createLayer('slow', 1.45), createLayer('jammed', 2)];
}

export function getNetworkLayer(): LayerSpecification {
  const widthsByZoom = { 9: 1.5, 13: 2.5, 18: 6 };
  return {
    ...ROUND_LINE,
    id: 'route-network',
    source: 'routes',
    filter: matchProperty('role', 'network'),
    paint: {
      'line-color': ['get', 'color'],
      'line-width': scaleByZoom(widthsByZoom),
      'line-offset': scaleByZoom(
        mapValues(widthsByZoom, (width): ExpressionSpecification => ['*', ['get', 'lane'], width]),
      ),
    },
  };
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
  return [
    { ...createRing('stop', 2, 1.8), minzoom: 10.5 },
    createRing('end', 4.5, 4),
    createNameLayer('routes', { role: 'stop', minzoom: 13, gapPixels: 12 }, palette),
    createNameLayer(
      'routes',
      { role: 'end', textSize: 12, gapPixels: 16, isCentered: true },
      palette,
    ),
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
