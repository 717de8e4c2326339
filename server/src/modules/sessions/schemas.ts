import { z } from 'zod';
import { END_REASONS, SESSION_STATES } from '../../db/schema/sessions.ts';
import { dateTimeSchema, latLonSchema } from '../../http/schemas.ts';
import { geometrySchema, rideTermsSchema } from '../offers/schemas.ts';
import { paymentChoiceSchema } from '../payments/schemas.ts';
import { reportMessageSchema } from '../reports/schemas.ts';

const actionSchema = z
  .enum(['cancel', 'pick_up', 'extend', 'return', 'report_return'])
  .meta({ id: 'SessionAction' });

export const sessionBodySchema = z
  .object({
    offerToken: z.string().max(20_000),
    hasDrivingLicence: z.boolean().optional().describe('The declaration that a car requires'),
    ...paymentChoiceSchema.shape,
  })
  .meta({ id: 'SessionRequest' });

export const cancellationSchema = z
  .object({ acceptedFeeCents: z.int().min(0).describe('The fee that the traveller was shown') })
  .meta({ id: 'SessionCancellation' });

export const extensionQuerySchema = z.object({ endAt: dateTimeSchema });

export const extensionQuoteSchema = rideTermsSchema
  .pick({ priceCents: true, isEstimate: true, perKmCents: true })
  .meta({ id: 'ExtensionQuote' });

export const extensionSchema = extensionQuerySchema
  .extend({ acceptedPriceCents: z.int().min(0).describe('The price that the traveller was shown') })
  .meta({ id: 'SessionExtension' });

export const returnReportSchema = z
  .object({ message: reportMessageSchema })
  .meta({ id: 'BikeReturnReport' });

const trackingSchema = z
  .object({
    etaMin: z.int().nullable().describe('Until the pickup, as of updatedAt'),
    position: latLonSchema.nullable(),
  })
  .meta({ id: 'TaxiTracking' });

const runningCostSchema = z
  .object({
    amountCents: z.int(),
    untilMin: z.int().describe('The ride time that amountCents covers'),
  })
  .meta({ id: 'RunningCost' });

export const sessionSchema = z
  .object({
    id: z.uuid(),
    ...rideTermsSchema.shape,
    state: z.enum(SESSION_STATES).meta({ id: 'SessionState' }),
    endReason: z.enum(END_REASONS).meta({ id: 'SessionEndReason' }).nullable(),
    isPending: z.boolean().describe('The outcome of the creation is not known yet'),
    actions: z.array(actionSchema).describe('pick_up is accepted only from startAt'),
    partnerRef: z.string().nullable(),
    geometry: geometrySchema,
    tracking: trackingSchema.nullable(),
    runningCost: runningCostSchema.nullable().describe('Set during a bike ride'),
    paymentMethodId: z.uuid().nullable().describe('Null when billed on the statement'),
    amountCents: z.int().nullable().describe('The billed amount; null until it is known'),
    isUnderReview: z.boolean().describe('Staff have yet to decide amountCents'),
    lineId: z.uuid().nullable().describe('The statement line of the fare or fee'),
    reportId: z.uuid().nullable(),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'MobilitySession' });

export const sessionListSchema = z
  .object({
    sessions: z.array(sessionSchema).describe('The active sessions, by startAt'),
    unbilledSessions: z.array(sessionSchema).describe('Completed, with an unknown amount'),
  })
  .meta({ id: 'SessionList' });

export type SessionAction = z.infer<typeof actionSchema>;
export type SessionBody = z.infer<typeof sessionBodySchema>;
export type ExtensionBody = z.infer<typeof extensionSchema>;
export type RunningCost = z.infer<typeof runningCostSchema>;
export type SessionResponse = z.infer<typeof sessionSchema>;
