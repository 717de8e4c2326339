import { readFile } from 'node:fs/promises';
import { Ajv } from 'ajv';
import { addHours } from 'date-fns';
import { beforeAll, expect, it, vi } from 'vitest';
import { parse } from 'yaml';
import { z } from 'zod';
import { getReferencePath } from '../../dev/reference-data.ts';
import { advanceRide, createMobilityApp, createRider, listOffers } from '../support/rider.ts';

const contract = parse(await readFile(getReferencePath('../contracts/tomp-api-1.6.yaml'), 'utf8'));
const { schemas, parameters } = contract.components;
// The file limits a range in metres to 100, and excludes the western hemisphere.
delete schemas.asset.properties.maxRange.maximum;
delete schemas.coordinates.properties.lng.minimum;
// Without this, a misspelled field would validate.
for (const name of [
  'planningRequest',
  'bookingOperation',
  'legEvent',
  'leg',
  'place',
  'asset',
  'assetType',
  'assetProperties',
  'notification',
])
  schemas[name].additionalProperties = false;

const ajv = new Ajv({
  strict: false,
  logger: false,
  formats: { 'date-time': (text) => z.iso.datetime({ offset: true }).safeParse(text).success },
});
ajv.addSchema({ components: { schemas } }, 'contract');

const testApp = await createMobilityApp();
const exchanges = [];

function getSchemaErrors(message, text) {
  const schema = message.content?.['application/json'].schema;
  if (!schema) return text ? ['The message must have no body'] : [];
  const validate = ajv.getSchema(`contract${schema.$ref ?? schema.items.$ref}`);
  const values = schema.items ? JSON.parse(text) : [JSON.parse(text)];
  return values.flatMap((value) => (validate(value) ? [] : validate.errors));
}

function findOperation(method, url) {
  const path = Object.keys(contract.paths).find((template) =>
    new RegExp(`^/partners/\\w+${template.replace(/{\w+}/g, '[^/]+')}$`).test(url.pathname),
  );
  const operation = contract.paths[path][method.toLowerCase()];
  const allParameters = [...contract.paths[path].parameters, ...(operation.parameters ?? [])].map(
    (parameter) => (parameter.$ref ? parameters[parameter.$ref.split('/').at(-1)] : parameter),
  );
  return { ...operation, name: `${method} ${path}`, parameters: allParameters };
}

async function runEveryFlow() {
  const rider = await createRider(testApp, { isPostpaid: true });
  await advanceRide(testApp, await rider.startSession('bike'), 'dock-bike');
  const taxi = await rider.startSession('taxi');
  for (const stepId of ['assign-taxi-driver', 'start-taxi-ride', 'finish-taxi-ride'])
    await advanceRide(testApp, taxi, stepId);
  await advanceRide(testApp, await rider.startSession('taxi'), 'find-no-taxi');
  await advanceRide(testApp, await rider.startSession('carpool'), 'cancel-carpool-ride');
  await rider.cancelSession(await rider.startSession('carpool'));
  const car = await rider.startCarRental();
  await listOffers(testApp, 'car');
  await rider.extendBooking(car, addHours(car.endAt, 1));
  await rider.sendAction(car, 'return');
}

beforeAll(async () => {
  const sendRequest = globalThis.fetch;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (address, request) => {
    const response = await sendRequest(address, request);
    const url = new URL(address);
    if (url.pathname.startsWith('/partners/')) {
      const operation = findOperation(request.method, url);
      exchanges.push({
        url,
        operation,
        request,
        status: response.status,
        responseText: await response.clone().text(),
      });
    }
    return response;
  });
  await runEveryFlow();
  spy.mockRestore();
});

it('covers every operation of the client and of the callbacks', () => {
  expect(new Set(exchanges.map(({ operation }) => operation.name)).size).toBe(9);
});

it('validates every request body', () => {
  for (const { operation, request } of exchanges)
    expect(getSchemaErrors(operation.requestBody ?? {}, request.body), operation.name).toEqual([]);
});

it('validates every response status and body', () => {
  for (const { operation, status, responseText } of exchanges)
    expect(getSchemaErrors(operation.responses[status], responseText), operation.name).toEqual([]);
});

it('sends the required headers and only declared query parameters to partners', () => {
  for (const { operation, request, url } of exchanges.filter(
    ({ url }) => url.origin === testApp.simulatorsUrl,
  )) {
    const requiredHeaders = operation.parameters.filter(
      (parameter) => parameter.in === 'header' && parameter.required,
    );
    expect(Object.keys(request.headers)).toEqual(
      expect.arrayContaining(requiredHeaders.map(({ name }) => name.toLowerCase())),
    );
    expect(operation.parameters.map(({ name }) => name)).toEqual(
      expect.arrayContaining([...url.searchParams.keys()]),
    );
  }
});

it('gives a partner the URL that accepts its callbacks', () => {
  const { request } = exchanges.find(({ operation }) => operation.name === 'POST /bookings');

  expect(JSON.parse(request.body).callbackUrl).toBe(
    testApp.simulators.partners.partners.bike.callbackUrl,
  );
});

it('detects a request that violates the OpenAPI file', () => {
  const body = JSON.stringify({ from: { coordinates: { lat: 47, lon: 2 } } });

  expect(getSchemaErrors(contract.paths['/planning/offers'].post.requestBody, body)).not.toEqual(
    [],
  );
});
