import { z } from 'zod';

import type { JourneyLocation } from '@/shared/api';
import { DEEP_LINK_PREFIX } from '@/shared/config';
import type { TravelTime } from '@/shared/navigation';

export const JOURNEY_LINK_PATH = 'journey';

interface JourneyLink {
  from?: JourneyLocation;
  to: JourneyLocation;
  time?: TravelTime;
}

const LOCATION_PATTERN = /^(-?[\d.]+),(-?[\d.]+),(.{1,200})$/;

const locationSchema = z
  .string()
  .transform((text): unknown => LOCATION_PATTERN.exec(text)?.slice(1))
  .pipe(
    z.tuple([z.coerce.number().min(-90).max(90), z.coerce.number().min(-180).max(180), z.string()]),
  )
  .transform(([lat, lon, label]) => ({ lat, lon, label }));

const linkParamsSchema = z.object({
  from: locationSchema.optional(),
  to: locationSchema,
  timeMode: z.enum(['depart_at', 'arrive_by']).default('depart_at'),
  dateTime: z.iso.datetime({ offset: true }).optional(),
});

function encodeLocation({ lat, lon, label }: JourneyLocation): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)},${encodeURIComponent(label)}`;
}

export function createJourneyLink({ from, to, time }: JourneyLink): string {
  const params = [
    from && `from=${encodeLocation(from)}`,
    `to=${encodeLocation(to)}`,
    time && `dateTime=${encodeURIComponent(time.dateTime)}&timeMode=${time.timeMode}`,
  ];
  return `${DEEP_LINK_PREFIX}${JOURNEY_LINK_PATH}?${params.filter(Boolean).join('&')}`;
}

/** Takes the decoded query parameters of a link. Returns null when they are malformed. */
export function parseJourneyLink(params: unknown): JourneyLink | null {
  const { data } = linkParamsSchema.safeParse(params);
  if (!data) return null;
  const { from, to, timeMode, dateTime } = data;
  return { from, to, time: dateTime ? { timeMode, dateTime } : undefined };
}
