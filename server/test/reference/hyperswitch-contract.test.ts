import { readFile } from 'node:fs/promises';
import { Ajv } from 'ajv';
import { expect, it } from 'vitest';
import { getReferencePath } from '../../dev/reference-data.ts';
import { createGatewayId } from '../../src/modules/payments/payment.ts';
import { buildCharge, buildRefund, startPaymentServer } from '../support/payment-server.ts';

/** Converts the `nullable` keyword of OpenAPI 3.0 to JSON Schema. */
function convertNullable(_key, value) {
  if (value?.nullable !== true) return value;
  const { nullable, ...schema } = value;
  return { anyOf: [schema, { type: 'null' }] };
}

const contract = JSON.parse(
  await readFile(getReferencePath('../contracts/hyperswitch-v1.json'), 'utf8'),
  convertNullable,
);
const { schemas } = contract.components;
// The file declares a minimum of 100, although its description says that a captured payment has 0.
delete schemas.PaymentsResponse.properties.amount_capturable.minimum;
delete schemas.PaymentsCreateResponseOpenApi.properties.amount_capturable.minimum;
// Without this, a misspelled request field would validate.
schemas.PaymentsCreateRequest.additionalProperties = false;
schemas.PaymentsCancelRequest.additionalProperties = false;

const ajv = new Ajv({ strict: false, validateFormats: false });
ajv.addSchema({ components: { schemas } }, 'contract');

function getSchemaErrors(message, body) {
  const validate = ajv.getSchema(`contract${message.content['application/json'].schema.$ref}`);
  return validate(body) ? [] : validate.errors;
}

function findOperation(method, pathname) {
  const path = Object.keys(contract.paths).find((template) =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
  return { name: `${method} ${path}`, ...contract.paths[path][method.toLowerCase()] };
}

async function recordEveryCall() {
  const { gateway, store, exchanges } = await startPaymentServer();
  const setupId = createGatewayId('set');
  const charge = buildCharge();
  const refund = buildRefund(charge, 500);
  await gateway.createCardSetup({
    setupId,
    customerId: charge.customerId,
    currency: 'EUR',
    returnUrl: 'vialo://card-setup',
    validitySeconds: 1800,
  });
  store.completeCardSetup(setupId, 'succeeds');
  await gateway.getCardSetup(setupId);
  for (const request of [charge, buildCharge('declines'), buildCharge('needsAuthentication')])
    await gateway.createCharge(request);
  await gateway.getCharge(charge.paymentId);
  await gateway.createRefund(refund);
  await gateway.getRefund(refund.refundId);
  await gateway.deleteCard(charge.cardToken);
  return exchanges;
}

it("validates the client's requests and the simulator's responses against the OpenAPI file", async () => {
  const operationNames = new Set();

  for (const { method, url, requestBody, status, responseBody } of await recordEveryCall()) {
    const [pathname, query] = url.split('?');
    const operation = findOperation(method, pathname);
    operationNames.add(operation.name);
    const parameterNames = operation.parameters.map((parameter) => parameter.name);
    expect(parameterNames).toEqual(expect.arrayContaining([...new URLSearchParams(query).keys()]));
    if (operation.requestBody)
      expect(getSchemaErrors(operation.requestBody, requestBody), operation.name).toEqual([]);
    expect(getSchemaErrors(operation.responses[status], responseBody), operation.name).toEqual([]);
  }

  expect(operationNames.size).toBe(6);
});

it('detects a request that violates the OpenAPI file', () => {
  const { requestBody } = findOperation('POST', '/payments');

  expect(
    getSchemaErrors(requestBody, { amount: 0, currency: 'EUR', payment_type: 'setup' }),
  ).not.toEqual([]);
});
