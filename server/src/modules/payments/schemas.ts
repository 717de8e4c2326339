import { z } from 'zod';
import { DECLINE_REASONS } from '../../gateways/payment-gateway.ts';
import { dateTimeSchema } from '../../http/schemas.ts';
import { cardSummarySchema } from '../payment-methods/schemas.ts';
import { monthSchema, statementSchema } from '../statements/schemas.ts';

export const paymentChoiceSchema = z.object({
  payWith: z
    .enum(['card', 'statement'])
    .optional()
    .describe('Defaults to "statement" when postpaid is on and paymentMethodId is omitted'),
  paymentMethodId: z.uuid().optional().describe('Defaults to the default card'),
});

export const paymentOutcomeSchema = z.object({
  state: z.enum(['pending', 'succeeded', 'declined']),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
});

export const balancePaymentBodySchema = paymentChoiceSchema
  .pick({ paymentMethodId: true })
  .extend({
    expectedAmountCents: z.int().describe('The balance shown to the user; a mismatch is refused'),
  })
  .meta({ id: 'BalancePaymentRequest' });

export const paymentSchema = z
  .object({
    id: z.string(),
    ...paymentOutcomeSchema.shape,
    amountCents: z.int(),
    card: cardSummarySchema,
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Payment' });

export const billingSummarySchema = z
  .object({
    balanceCents: z.int().describe('The unsettled total, which "Pay now" charges'),
    creditLimitCents: z.int(),
    isBlocked: z.boolean().describe('Purchases answer 402'),
    isPaymentInProgress: z.boolean(),
    lastDeclinedPayment: paymentSchema.nullable().describe('Set only while blocked'),
    nextRetryAt: dateTimeSchema.nullable(),
    failedStatements: z.array(statementSchema),
    currentMonth: monthSchema,
    currentStatement: statementSchema.nullable().describe('Null until the month has a line'),
    nextCloseAt: dateTimeSchema.describe('When a postpaid purchase made now is charged'),
  })
  .meta({ id: 'BillingSummary' });

export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;
export type BalancePaymentBody = z.infer<typeof balancePaymentBodySchema>;
export type BillingSummary = z.infer<typeof billingSummarySchema>;
