import tokens from '@vialo/design-tokens/tokens.json';

import { overlapsPeriod } from '@/entities/disruption';
import type { Disruption } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import type { MapPin } from '@/shared/map';

const PIN_STYLE = { kind: 'incident', icon: 'bus-alert', color: tokens.modes.train } as const;

/** Marks each current disruption at its first stop. A pin's ID is the disruption's. */
export function useDisruptionPins(disruptions: Disruption[]): MapPin[] {
  const currentDisruptions = useClockValue((now) =>
    disruptions.filter((disruption) => overlapsPeriod(disruption, { startAt: now, endAt: now })),
  );
  return currentDisruptions.flatMap(({ id, title, stops: [stop] }) =>
    stop ? { ...PIN_STYLE, id, lat: stop.lat, lon: stop.lon, label: title } : [],
  );
}
