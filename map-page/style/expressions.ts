import type { ExpressionSpecification } from 'maplibre-gl';

/** Interpolates between the values given by zoom level, growing as map distances do. */
export function scaleByZoom(
  valuesByZoom: Record<number, number | ExpressionSpecification>,
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function matchProperty(name: string, ...values: string[]): ExpressionSpecification {
  return ['in', ['get', name], ['literal', values]];
}

export function matchGeometry(type: 'Point' | 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['==', ['geometry-type'], type];
}
