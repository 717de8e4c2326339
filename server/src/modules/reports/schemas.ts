import { z } from 'zod';
import { REPORT_KINDS, REPORT_REASONS, reports } from '../../db/schema/reports.ts';
import { dateTimeSchema, localizedTextSchema } from '../../http/schemas.ts';
import { LIMITS } from '../region/limits.ts';
import { historyQuerySchema } from '../statements/schemas.ts';

export const reportMessageSchema = z
  .string()
  .trim()
  .max(LIMITS.maxReportMessageLength)
  .describe('May be empty');

const reasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

export const reportBodySchema = z
  .object({ lineId: z.uuid(), reason: reasonSchema, message: reportMessageSchema })
  .meta({ id: 'ReportRequest' });

export const reportQuerySchema = historyQuerySchema.extend({ lineId: z.uuid().optional() });

export const reportSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(REPORT_KINDS).meta({ id: 'ReportKind' }),
    state: z.enum(reports.state.enumValues),
    subject: localizedTextSchema,
    lineId: z.uuid().nullable(),
    sessionId: z.uuid().nullable(),
    reason: reasonSchema.nullable(),
    message: z.string(),
    heldCents: z.int().nullable().describe('The most that a ride under review can cost'),
    answer: z.string().nullable().describe('As staff wrote it'),
    chargedCents: z.int().nullable().describe('The fare that staff set for a ride under review'),
    creditedCents: z.int().nullable().describe('Positive'),
    createdAt: dateTimeSchema,
    resolvedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'ProblemReport' });

export const reportPageSchema = z
  .object({
    reports: z.array(reportSchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ReportPage' });

export type ReportBody = z.infer<typeof reportBodySchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;
