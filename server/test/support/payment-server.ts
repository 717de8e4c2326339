import fastify from 'fastify';
import { onTestFinished } from 'vitest';
import { createPaymentSimulator } from '../../dev/simulators/payments/payment-simulator.ts';
import { getCardToken, type TestCardName } from '../../dev/simulators/payments/test-cards.ts';
import { createPaymentGateway } from '../../src/gateways/payment-client.ts';
import { createGatewayId } from '../../src/modules/payments/payment.ts';

/** Connects the real client to the simulator over loopback, and records each HTTP exchange. */
export async function startPaymentServer(clientOptions = {}) {
  const simulator = createPaymentSimulator({ simulatorsUrl: '' });
  const exchanges = [];
  const app = fastify({ forceCloseConnections: true });
  app.addHook('onSend', async ({ method, url, body }, reply, payload) => {
    exchanges.push({
      method,
      url,
      requestBody: body,
      status: reply.statusCode,
      responseBody: JSON.parse(payload),
    });
  });
  await simulator.registerRoutes(app);
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const gateway = createPaymentGateway({
    baseUrl,
    apiKey: simulator.environment.PAYMENT_API_KEY,
    ...clientOptions,
  });
  return { gateway, store: simulator.store, exchanges };
}

export function buildCharge(cardName: TestCardName = 'succeeds') {
  const customerId = 'customer-1';
  return {
    paymentId: createGatewayId('pay'),
    customerId,
    cardToken: getCardToken(customerId, cardName),
    amountCents: 1700,
    currency: 'EUR',
  };
}

export function buildRefund({ paymentId }, amountCents: number) {
  return { refundId: createGatewayId('ref'), paymentId, amountCents };
}
