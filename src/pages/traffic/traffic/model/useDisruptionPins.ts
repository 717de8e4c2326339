import tokens from '@vialo/design-tokens/tokens.json';

import { useDisruptions } from '@/entities/disruption';
import { useNow } from '@/shared/clock';
import { getEpochMs } from '@/shared/lib';
import type { MapPin } from '@/shared/map';

const PIN_STYLE = { kind: 'incident', icon: 'bus-alert', color: tokens.modes.train } as const;

/** Marks each current public transport disruption at its first stop. A pin's ID is the disruption's. */
export function useDisruptionPins(): MapPin[] {
  const { data } = useDisruptions();
  const now = useNow(60_000);
  return (data?.disruptions ?? []).flatMap(({ id, title, startAt, stops: [stop] }) => {
    const hasStarted = startAt === null || getEpochMs(startAt) <= now.getTime();
    return stop && hasStarted
      ? { ...PIN_STYLE, id, lat: stop.lat, lon: stop.lon, label: title }
      : [];
  });
}
