import { z } from 'zod';
import type { CardSetupOutcome, ChargeOutcome, RefundState } from './payment-gateway.ts';

export const AUTHENTICATION_CANCELLATION_REASON = 'authentication_required';

const FAILED_STATUSES = new Set(['failed', 'cancelled', 'cancelled_post_capture', 'expired']);

/** An off-session charge never leaves these statuses by itself. */
export const CANCELLABLE_STATUSES = new Set([
  'requires_customer_action',
  'requires_payment_method',
  'requires_confirmation',
  'requires_capture',
]);

const paymentResponseSchema = z.object({
  status: z.string(),
  cancellation_reason: z.string().nullish(),
  payment_method_id: z.string().nullish(),
  payment_method_data: z.unknown().optional(),
});
export type PaymentResponse = z.infer<typeof paymentResponseSchema>;

const savedCardSchema = z.object({
  payment_method_id: z.string(),
  payment_method_data: z.object({
    card: z.object({
      card_network: z.string().nullish(),
      last4: z.string(),
      card_exp_month: z.string().transform(Number),
      card_exp_year: z.string().transform(Number),
    }),
  }),
});

const refundResponseSchema = z.object({ status: z.string() });
const linkResponseSchema = z.object({ payment_link: z.object({ link: z.url() }) });

// The server nests the error under `error`, whereas its OpenAPI file declares it at the top level.
const errorSchema = z.object({ code: z.string() });
const errorResponseSchema = z.union([
  z.object({ error: errorSchema }).transform(({ error }) => error),
  errorSchema,
]);

export function parseErrorCode(body: unknown): string | undefined {
  return errorResponseSchema.safeParse(body).data?.code;
}

export function parsePayment(body: unknown): PaymentResponse {
  return paymentResponseSchema.parse(body);
}

export function parsePaymentLink(body: unknown): string {
  return linkResponseSchema.parse(body).payment_link.link;
}

export function parseRefundState(body: unknown): RefundState {
  const { status } = refundResponseSchema.parse(body);
  return status === 'succeeded' || status === 'failed' ? status : 'pending';
}

/** Money may have moved in any status that is neither success nor failure, so it stays pending. */
export function getChargeOutcome(payment: PaymentResponse): ChargeOutcome {
  if (payment.status === 'succeeded') return { state: 'succeeded' };
  if (!FAILED_STATUSES.has(payment.status)) return { state: 'pending' };
  const needsAuthentication = payment.cancellation_reason === AUTHENTICATION_CANCELLATION_REASON;
  return {
    state: 'declined',
    reason: needsAuthentication ? 'card_authentication_required' : 'card_declined',
  };
}

export function getCardSetupOutcome(payment: PaymentResponse): CardSetupOutcome {
  if (FAILED_STATUSES.has(payment.status)) return { state: 'failed' };
  if (payment.status !== 'succeeded' || !payment.payment_method_id) return { state: 'pending' };

  const { payment_method_id: token, payment_method_data } = savedCardSchema.parse(payment);
  const { card_network, last4, card_exp_month, card_exp_year } = payment_method_data.card;
  return {
    state: 'succeeded',
    card: {
      token,
      brand: card_network ?? '',
      last4,
      expiryMonth: card_exp_month,
      // The year comes back as it was typed, with two or four digits.
      expiryYear: 2000 + (card_exp_year % 100),
    },
  };
}
