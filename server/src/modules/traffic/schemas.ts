import { z } from 'zod';
import { INCIDENT_TYPES } from '../../db/schema/road-data.ts';
import { dateTimeSchema, latLonSchema, localizedTextSchema } from '../../http/schemas.ts';

export const incidentTypeSchema = z.enum(INCIDENT_TYPES).meta({ id: 'IncidentType' });

const trafficSegmentSchema = z
  .object({
    geometry: z.string().describe('Encoded polyline with a precision of 5 digits'),
    level: z.enum(['fluid', 'slow', 'jammed']).meta({ id: 'TrafficLevel' }),
  })
  .meta({ id: 'TrafficSegment' });

const incidentSchema = z
  .object({
    id: z.string(),
    type: incidentTypeSchema,
    road: z.string(),
    text: localizedTextSchema,
    ...latLonSchema.shape,
    delayMin: z.int().nullable(),
    startAt: dateTimeSchema,
    endAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Incident' });

export const trafficSchema = z
  .object({
    updatedAt: dateTimeSchema
      .nullable()
      .describe('The time of the latest road speed; null when none was ever received'),
    segments: z.array(trafficSegmentSchema).describe('Empty when the speeds are over an hour old'),
    incidents: z.array(incidentSchema).describe('In progress, newest first'),
  })
  .meta({ id: 'Traffic' });

export type TrafficSegment = z.infer<typeof trafficSegmentSchema>;
