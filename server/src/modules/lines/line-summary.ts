import { z } from 'zod';
import { TRANSIT_MODES, type Line } from '../../routing/timetable/timetable.ts';

export const transitModeSchema = z.enum(TRANSIT_MODES).meta({ id: 'TransitMode' });

export const lineSummarySchema = z
  .object({
    id: z.string(),
    shortName: z.string(),
    longName: z.string(),
    mode: transitModeSchema,
    color: z.string().nullable().describe('#RRGGBB'),
  })
  .meta({ id: 'LineSummary' });

export type LineSummary = z.infer<typeof lineSummarySchema>;

export function toLineSummary({ id, shortName, longName, mode, color }: Line): LineSummary {
  return { id, shortName, longName, mode, color };
}
