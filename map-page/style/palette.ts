import tokens from '@vialo/design-tokens/tokens.json';

import type { MapState } from '@/shared/map/mapMessages';

type ShadeName = 'building-outline' | 'road-major-casing' | 'road-primary' | 'road-primary-casing';

export type Palette = typeof tokens.colors.light &
  typeof tokens.map.light &
  Record<ShadeName, string>;

export function getPalette(colorScheme: MapState['colorScheme']): Palette {
  const colors = { ...tokens.colors[colorScheme], ...tokens.map[colorScheme] };
  return {
    ...colors,
    'building-outline': mixColors(colors.building, colors.text, 0.05),
    'road-major-casing': mixColors(colors['road-casing'], '#000000', 0.1),
    'road-primary': mixColors(colors['road-major'], colors.motorway, 0.75),
    'road-primary-casing': mixColors(colors.motorway, '#000000', 0.13),
  };
}

/** Mixes two `#RRGGBB` colours. `otherShare` is from 0 to 1. */
function mixColors(color: string, otherColor: string, otherShare: number): string {
  const channels = [1, 3, 5].map((start) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(start, start + 2), 16);
    return Math.round(readChannel(color) * (1 - otherShare) + readChannel(otherColor) * otherShare);
  });
  return `rgb(${channels.join()})`;
}
