import { z } from 'zod';

export const cardSummarySchema = z
  .object({
    brand: z.string().describe('Card network, such as "Visa"; empty when unknown'),
    last4: z.string(),
  })
  .meta({ id: 'CardSummary' });

const paymentMethodSchema = z
  .object({
    id: z.uuid(),
    ...cardSummarySchema.shape,
    expiryMonth: z.int(),
    expiryYear: z.int(),
    isExpired: z.boolean(),
    isDefault: z.boolean(),
  })
  .meta({ id: 'PaymentMethod' });

export const paymentMethodListSchema = z
  .object({ paymentMethods: z.array(paymentMethodSchema), postpaidEnabled: z.boolean() })
  .meta({ id: 'PaymentMethodList' });

export const cardSetupBodySchema = z
  .object({ returnUrl: z.url({ protocol: /^(vialo|https?)$/ }).max(500) })
  .meta({ id: 'CardSetupRequest' });

export const cardSetupLinkSchema = z
  .object({ id: z.string(), url: z.string().describe('The hosted card page') })
  .meta({ id: 'CardSetupLink' });

export const cardSetupSchema = z
  .object({
    id: z.string(),
    state: z.enum(['pending', 'succeeded', 'failed']),
    paymentMethodId: z.uuid().nullable(),
  })
  .meta({ id: 'CardSetup' });

export const postpaidConsentSchema = z
  .object({ postpaidEnabled: z.boolean().describe('True records the consent to monthly charges') })
  .meta({ id: 'PostpaidConsent' });

export type CardSummary = z.infer<typeof cardSummarySchema>;
export type PaymentMethodList = z.infer<typeof paymentMethodListSchema>;
export type CardSetupLink = z.infer<typeof cardSetupLinkSchema>;
