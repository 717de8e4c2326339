import { z } from 'zod';
import { BILLED_SERVICES, statementLines, STATEMENT_STATES } from '../../db/schema/statements.ts';
import { dateTimeSchema, localizedTextSchema } from '../../http/schemas.ts';
import { cardSummarySchema } from '../payment-methods/schemas.ts';

export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);
const serviceSchema = z.enum(BILLED_SERVICES).meta({ id: 'BilledService' });

const statementLineSchema = z
  .object({
    id: z.uuid(),
    month: monthSchema,
    sourceId: z.uuid(),
    service: serviceSchema,
    kind: z.enum(statementLines.kind.enumValues),
    description: localizedTextSchema,
    note: localizedTextSchema.nullable(),
    amountCents: z.int().describe('VAT included; negative for a credit'),
    vatPercent: z.number(),
    vatCents: z.int(),
    settlement: z.enum(statementLines.settlement.enumValues),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'StatementLine' });

const serviceTotalSchema = z
  .object({ service: serviceSchema, totalCents: z.int() })
  .meta({ id: 'ServiceTotal' });

export const statementSchema = z
  .object({
    id: z.uuid(),
    month: monthSchema,
    state: z.enum(STATEMENT_STATES),
    totalCents: z.int(),
    vatCents: z.int(),
    closedAt: dateTimeSchema.nullable(),
    paidAt: dateTimeSchema.nullable(),
    services: z.array(serviceTotalSchema).describe('In display order'),
  })
  .meta({ id: 'Statement' });

export const statementPageSchema = z
  .object({ statements: z.array(statementSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'StatementPage' });

const vatTotalSchema = z
  .object({ vatPercent: z.number(), totalCents: z.int(), vatCents: z.int() })
  .meta({ id: 'VatTotal' });

export const statementDetailSchema = z
  .object({
    ...statementSchema.shape,
    alreadyPaidCents: z.int().describe('Charged to a card, net of refunds, before the close'),
    billedCents: z.int().describe('totalCents minus alreadyPaidCents'),
    card: cardSummarySchema.nullable().describe('The card of the last successful payment'),
    chargedCents: z
      .int()
      .nullable()
      .describe('The charge that paid the closed statement; it can include lines of other months'),
    vatTotals: z.array(vatTotalSchema),
    lines: z.array(statementLineSchema).describe('Oldest first'),
  })
  .meta({ id: 'StatementDetail' });

export const historyQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const historyPageSchema = z
  .object({
    lines: z.array(statementLineSchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });

export const receiptSchema = z
  .object({
    line: statementLineSchema,
    statementId: z.uuid(),
    card: cardSummarySchema.nullable().describe('The card that settled the line'),
    paidAt: dateTimeSchema.nullable().describe('Null for a credit and for an unpaid line'),
    credits: z.array(statementLineSchema),
    trips: z
      .array(
        z.object({ ticketId: z.uuid(), validatedAt: dateTimeSchema, expiresAt: dateTimeSchema }),
      )
      .describe('The validations of the purchased tickets'),
  })
  .meta({ id: 'Receipt' });

export type ServiceTotal = z.infer<typeof serviceTotalSchema>;
export type StatementSummary = z.infer<typeof statementSchema>;
export type StatementPage = z.infer<typeof statementPageSchema>;
export type StatementDetail = z.infer<typeof statementDetailSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
