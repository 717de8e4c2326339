import { z } from 'zod';
import { encodePolyline } from '../../http/polyline.ts';
import { listLineDirections } from '../../routing/timetable/line-directions.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { lineSummarySchema, toLineSummary } from './line-summary.ts';

const lineShapeSchema = z
  .object({
    ...lineSummarySchema.shape,
    geometries: z.array(z.string()).describe('Encoded polylines, precision 5, of one direction'),
  })
  .meta({ id: 'LineShape' });

export const lineShapeListSchema = z
  .object({ lines: z.array(lineShapeSchema).describe('The tram and metro lines') })
  .meta({ id: 'LineShapeList' });

/** Bus lines are too many to draw at once, and railways are part of the basemap. */
export function listLineShapes(timetable: Timetable): z.infer<typeof lineShapeSchema>[] {
  return timetable.lines
    .filter(({ mode }) => mode === 'tram' || mode === 'metro')
    .map((line) => ({
      ...toLineSummary(line),
      geometries: listLineDirections(timetable, line)[0]?.paths.map(encodePolyline) ?? [],
    }));
}
