import tokens from '@vialo/design-tokens/tokens.json';

import type { MapIconName } from '@/shared/map';
import type { ColorName } from '@/shared/ui';

interface ModeAppearance {
  icon: MapIconName;
  /** The icon's colour on a surface. */
  color: ColorName;
  /** The fill of a badge or route whose line has no colour of its own. */
  fill: string;
}

const MODE_APPEARANCES = {
  walk: { icon: 'walk', color: 'text-secondary', fill: tokens.modes.walk },
  bus: { icon: 'bus', color: 'brand', fill: tokens.modes.transit },
  tram: { icon: 'tram', color: 'success', fill: tokens.modes.transit },
  metro: { icon: 'subway-variant', color: 'brand', fill: tokens.modes.transit },
  ferry: { icon: 'ferry', color: 'brand', fill: tokens.modes.transit },
  coach: { icon: 'bus-side', color: 'mode-train', fill: tokens.modes.train },
  train: { icon: 'train', color: 'mode-train', fill: tokens.modes.train },
  bike: { icon: 'bike', color: 'mode-bike', fill: tokens.modes.bike },
  car: { icon: 'car-key', color: 'mode-car', fill: tokens.modes.car },
  taxi: { icon: 'taxi', color: 'mode-taxi', fill: tokens.modes.taxi },
  carpool: { icon: 'account-group', color: 'mode-carpool', fill: tokens.modes.carpool },
} satisfies Record<string, ModeAppearance>;

export type TravelMode = keyof typeof MODE_APPEARANCES;

export function getModeIcon(mode: TravelMode): MapIconName {
  return MODE_APPEARANCES[mode].icon;
}

export function getModeColor(mode: TravelMode): ColorName {
  return MODE_APPEARANCES[mode].color;
}

/** `lineColor` is the feed's `#RRGGBB` colour, if it has one. */
export function getLineFill(mode: TravelMode, lineColor?: string | null): string {
  return lineColor ?? MODE_APPEARANCES[mode].fill;
}
