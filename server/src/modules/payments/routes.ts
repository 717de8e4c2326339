import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import { idempotencyHeadersSchema, idempotencyParamsSchema } from '../../http/idempotency.ts';
import type { AppContext } from '../context.ts';
import { getBillingSummary } from './billing-summary.ts';
import { lookUpBalancePayment, payBalance } from './pay-balance.ts';
import { getOutcomeStatusCode } from './payment.ts';
import { balancePaymentBodySchema, billingSummarySchema, paymentSchema } from './schemas.ts';

const tags = ['payments'];

export function registerPaymentRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/billing',
    { schema: { operationId: 'getBillingSummary', tags, response: { 200: billingSummarySchema } } },
    (request) => getBillingSummary(context, getAuthentication(request).userId),
  );

  app.post(
    '/payments',
    {
      schema: {
        operationId: 'payBalance',
        tags,
        headers: idempotencyHeadersSchema,
        body: balancePaymentBodySchema,
        response: { 201: paymentSchema, 202: paymentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getAuthentication(request);
      const payment = await payBalance(context, {
        userId,
        idempotencyKey: request.headers['idempotency-key'],
        body: request.body,
      });
      return reply.status(getOutcomeStatusCode(payment)).send(payment);
    },
  );

  app.get(
    '/payments/by-key/:idempotencyKey',
    {
      schema: {
        operationId: 'getPaymentByKey',
        tags,
        params: idempotencyParamsSchema,
        response: { 200: paymentSchema },
      },
    },
    (request) =>
      lookUpBalancePayment(context, { ...getAuthentication(request), ...request.params }),
  );
}
