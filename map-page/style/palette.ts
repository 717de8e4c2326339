import tokens from '@vialo/design-tokens/tokens.json';

import type { MapState } from '@/shared/map/mapMessages';

export type Palette = typeof tokens.colors.light & typeof tokens.map.light;

export function getPalette(colorScheme: MapState['colorScheme']): Palette {
  return { ...tokens.colors[colorScheme], ...tokens.map[colorScheme] };
}
