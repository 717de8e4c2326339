import tokens from '@vialo/design-tokens/tokens.json';

import type { MapIconName, MapPin, MapPinKind } from '@/shared/map/mapTypes';

interface PinAppearance {
  icon: MapIconName;
  fillColor: string;
}

// Pins have a white outline, so they keep the saturated fills of the light theme in both themes.
const { brand, warning, danger, text, 'text-secondary': neutral } = tokens.colors.light;
const LOW_BIKE_COUNT = 3;

const DEFAULT_APPEARANCES: Record<MapPinKind, PinAppearance> = {
  origin: { icon: 'map-marker', fillColor: brand },
  destination: { icon: 'map-marker', fillColor: text },
  stop: { icon: 'bus', fillColor: tokens.modes.train },
  vehicle: { icon: 'bus', fillColor: tokens.modes.train },
  poi: { icon: 'star', fillColor: neutral },
  bike: { icon: 'bike', fillColor: tokens.modes.bike },
  dock: { icon: 'lock-open-variant', fillColor: tokens.modes.bike },
  car: { icon: 'car-key', fillColor: tokens.modes.car },
  car_park: { icon: 'parking', fillColor: brand },
  park_and_ride: { icon: 'train-car', fillColor: brand },
  taxi: { icon: 'taxi', fillColor: tokens.modes.taxi },
  carpool: { icon: 'account-group', fillColor: tokens.modes.carpool },
  incident: { icon: 'alert', fillColor: warning },
};

export function getPinAppearance(pin: MapPin): PinAppearance {
  const defaults = DEFAULT_APPEARANCES[pin.kind];
  return {
    icon: pin.icon ?? defaults.icon,
    fillColor: pin.color ?? getScarcityColor(pin) ?? defaults.fillColor,
  };
}

function getScarcityColor({ kind, count }: MapPin): string | undefined {
  if (count === undefined) return undefined;
  if (count === 0) return danger;
  return (kind === 'bike' || kind === 'dock') && count <= LOW_BIKE_COUNT ? warning : undefined;
}
