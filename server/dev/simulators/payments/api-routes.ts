import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { CARD_PAGE_PATH } from './card-page-routes.tsx';
import {
  PaymentApiError,
  type PaymentStore,
  type SimulatedPayment,
  type SimulatedRefund,
} from './payment-store.ts';
import { getCardToken, TEST_CARDS } from './test-cards.ts';

export const SIMULATOR_API_KEY = 'simulator-payments-key';

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const paramsSchema = z.object({ id: z.string() });
const basePaymentSchema = z.object({
  payment_id: idSchema,
  currency: z.string().length(3),
  customer: z.object({ id: idSchema }),
});
const paymentSchema = z.discriminatedUnion('confirm', [
  basePaymentSchema.extend({
    confirm: z.literal(false),
    amount: z.literal(0),
    payment_link: z.literal(true),
    payment_type: z.literal('setup_mandate'),
    setup_future_usage: z.literal('off_session'),
    return_url: z.url(),
  }),
  basePaymentSchema.extend({
    confirm: z.literal(true),
    amount: z.int().positive(),
    off_session: z.literal(true),
    recurring_details: z.object({ type: z.literal('payment_method_id'), data: z.string() }),
  }),
]);
const cancellationSchema = z.object({ cancellation_reason: z.string().optional() });
const refundSchema = z.object({
  refund_id: idSchema,
  payment_id: idSchema,
  amount: z.int().positive(),
});

/** Returns the response body, or null to leave the request unanswered. */
type Handler = (request: FastifyRequest) => object | null;

function serializePayment(payment: SimulatedPayment): object {
  const { cardName } = payment;
  return {
    payment_id: payment.id,
    merchant_id: 'vialo',
    processor_merchant_id: 'vialo',
    status: payment.status,
    amount: payment.amountCents,
    net_amount: payment.amountCents,
    amount_capturable: 0,
    currency: payment.currency,
    payment_method: 'card',
    attempt_count: 1,
    cancellation_reason: payment.cancellationReason ?? null,
    ...(cardName && {
      payment_method_id: getCardToken(payment.customerId, cardName),
      payment_method_data: {
        card: {
          card_network: TEST_CARDS[cardName].brand,
          last4: TEST_CARDS[cardName].last4,
          card_exp_month: '08',
          card_exp_year: '39',
        },
      },
    }),
  };
}

function serializeRefund(refund: SimulatedRefund): object {
  return {
    refund_id: refund.id,
    payment_id: refund.payment.id,
    amount: refund.amountCents,
    currency: refund.payment.currency,
    status: refund.status,
    connector: 'simulator',
  };
}

function createPayment(store: PaymentStore, request: FastifyRequest): object | null {
  const body = paymentSchema.parse(request.body);
  const { payment_id: id, amount: amountCents, currency } = body;
  const fields = { id, customerId: body.customer.id, amountCents, currency };
  if (body.confirm) {
    const charge = store.createCharge(fields, body.recurring_details.data);
    return charge.cardName === 'timesOut' ? null : serializePayment(charge);
  }
  const link = `${request.protocol}://${request.host}${request.server.prefix}${CARD_PAGE_PATH}/${id}`;
  return {
    ...serializePayment(store.createCardSetup(fields, body.return_url)),
    payment_link: { link, payment_link_id: `plink_${id}` },
  };
}

function sendError(error: unknown, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message } =
    error instanceof PaymentApiError ? error : new PaymentApiError(400, 'IR_06', String(error));
  return reply.code(status).send({ error: { type: 'invalid_request', code, message } });
}

function getId(request: FastifyRequest): string {
  return paramsSchema.parse(request.params).id;
}

export function registerApiRoutes(app: FastifyInstance, store: PaymentStore): void {
  function addRoute(method: 'GET' | 'POST' | 'DELETE', url: string, handle: Handler): void {
    app.route({
      method,
      url,
      handler(request, reply) {
        if (request.headers['api-key'] !== SIMULATOR_API_KEY) {
          throw new PaymentApiError(401, 'IR_01', 'api-key is missing or invalid');
        }
        const fault = store.faultQueue.shift();
        if (fault === 'lock_contention')
          throw new PaymentApiError(422, 'HE_00', 'resource is locked');
        const body = handle(request);
        if (fault === 'error_after') throw new PaymentApiError(500, 'HE_00', 'injected error');
        return body ? reply.send(body) : reply.hijack();
      },
    });
  }

  app.setErrorHandler(sendError);
  addRoute('POST', '/payments', (request) => createPayment(store, request));
  addRoute('GET', '/payments/:id', (request) => serializePayment(store.getPayment(getId(request))));
  addRoute('POST', '/payments/:id/cancel', (request) => {
    const reason = cancellationSchema.parse(request.body).cancellation_reason;
    return serializePayment(store.cancelPayment(getId(request), reason));
  });
  addRoute('POST', '/refunds', (request) => {
    const { refund_id: id, payment_id: paymentId, amount } = refundSchema.parse(request.body);
    return serializeRefund(store.createRefund({ id, paymentId, amountCents: amount }));
  });
  addRoute('GET', '/refunds/:id', (request) => serializeRefund(store.getRefund(getId(request))));
  addRoute('DELETE', '/payment_methods/:id', (request) => {
    store.deleteCard(getId(request));
    return { payment_method_id: getId(request), deleted: true };
  });
}
