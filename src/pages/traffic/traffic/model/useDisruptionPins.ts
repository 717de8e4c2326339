import tokens from '@vialo/design-tokens/tokens.json';

import { useDisruptions } from '@/entities/disruption';
import { useClockValue } from '@/shared/clock';
import { getEpochMs } from '@/shared/lib';
import type { MapPin } from '@/shared/map';

const PIN_STYLE = { kind: 'incident', icon: 'bus-alert', color: tokens.modes.train } as const;

/** Marks each current public transport disruption at its first stop. A pin's ID is the disruption's. */
export function useDisruptionPins(): MapPin[] {
  const { data } = useDisruptions();
  const startedDisruptions = useClockValue((now) =>
    (data?.disruptions ?? []).filter(
      ({ startAt }) => startAt === null || getEpochMs(startAt) <= now.getTime(),
    ),
  );
  return startedDisruptions.flatMap(({ id, title, stops: [stop] }) =>
    stop ? { ...PIN_STYLE, id, lat: stop.lat, lon: stop.lon, label: title } : [],
  );
}
