import { z } from 'zod';
import { DISRUPTION_SEVERITIES } from '../../db/schema/disruptions.ts';
import { dateTimeSchema, latLonSchema } from '../../http/schemas.ts';
import { languageSchema } from '../account/schemas.ts';
import { lineSummarySchema } from '../lines/line-summary.ts';

export const disruptionSchema = z
  .object({
    id: z.string(),
    lineIds: z.array(z.string()).describe('Empty when the disruption concerns stops alone'),
    stopIds: z
      .array(z.string())
      .describe('The affected stops and all their platforms; empty when whole lines are affected'),
    lines: z.array(lineSummarySchema),
    stops: z.array(
      z
        .object({ id: z.string(), name: z.string(), ...latLonSchema.shape })
        .meta({ id: 'DisruptedStop' }),
    ),
    severity: z.enum(DISRUPTION_SEVERITIES).meta({ id: 'DisruptionSeverity' }),
    title: z.string(),
    body: z.string().describe('Plain text with line breaks; may be empty'),
    startAt: dateTimeSchema
      .nullable()
      .describe('null: a feed alert that is in effect and gives no start'),
    endAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Disruption' });

export const disruptionListSchema = z
  .object({ disruptions: z.array(disruptionSchema) })
  .meta({ id: 'DisruptionList' });

export const languageQuerySchema = z.object({ language: languageSchema.default('en') });

export type DisruptionResponse = z.infer<typeof disruptionSchema>;
