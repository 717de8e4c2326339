import { randomUUID } from 'node:crypto';
import { mapValues, pickBy, range } from 'es-toolkit';
import type { Random } from '../../dev/demo-region/random.ts';
import openApiDocument from '../../openapi.json' with { type: 'json' };

export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Per route. */
export const FUZZ_REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 40);

const BAD_VALUES = [
  ...[undefined, null, true, [], {}, [null], { toString: 1 }, Array(200_000).fill({})],
  ...[0, -1, 0.5, 90, -90.01, 180, 181, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324],
  ...[
    '',
    ' ',
    'NaN',
    'Infinity',
    '1e999',
    '9'.repeat(15),
    '9'.repeat(30),
    'unknown:id',
    randomUUID(),
  ],
  ...[
    'a\0b',
    '\ud800',
    '🚲'.repeat(20),
    'a\r\nb: c',
    "' or 1=1 --",
    '%',
    '../..',
    '__proto__',
    'constructor',
  ],
  ...['a'.repeat(499), 'a '.repeat(4000), 'a'.repeat(500_000)],
  ...[
    '2027-02-30T08:00:00Z',
    '2027-03-16T25:00:00Z',
    '2027-03-28T02:30:00+23:59',
    '2027-13',
    '0000-00',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59Z',
    '9999-12-31T23:59:59Z',
  ],
];

/** In the formats of the back office's date, month, amount and position fields. */
const BAD_FORM_VALUES = [
  ...['2027-02-30T08:00', '2027-03-28T02:30', '0000-01-01T00:00', '2199-12-31T23:59', '2999-12'],
  ...['10000,00', '0.001', '99.9, 999.9', '0.0, 0.0'],
];

export function listOperations() {
  return Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

/** Describes a request as one object with the members `path`, `query`, `header` and `body`. */
function getRequestSchema({ parameters = [], requestBody }) {
  const properties = { body: requestBody?.content['application/json'].schema ?? {} };
  for (const location of ['path', 'query', 'header']) {
    const members = parameters.filter((parameter) => parameter.in === location);
    properties[location] = {
      type: 'object',
      properties: Object.fromEntries(members.map(({ name, schema }) => [name, schema])),
      required: members.filter(({ required }) => required).map(({ name }) => name),
    };
  }
  return { type: 'object', properties, required: Object.keys(properties) };
}

function generateValue(schema, random: Random, getKnownValue: (name: string) => unknown) {
  const generate = (member) => generateValue(member, random, getKnownValue);
  const { $ref, anyOf = schema.oneOf, type, minimum = 1, maximum = 100 } = schema;
  if ($ref) return generate(openApiDocument.components.schemas[$ref.split('/').at(-1)]);
  if (anyOf) return generate(random.pickItem(anyOf));
  if (schema.enum ?? schema.const) return random.pickItem(schema.enum ?? [schema.const]);
  switch (random.pickItem([type].flat())) {
    case 'object':
      return mapValues(
        pickBy(
          schema.properties ?? {},
          (_, name) => schema.required?.includes(name) || random.getBoolean(0.6),
        ),
        (member, name) => structuredClone(getKnownValue(name)) ?? generate(member),
      );
    case 'array':
      return range(random.getInteger(1, 2)).map(() => generate(schema.items));
    case 'string':
      return randomUUID().slice(0, schema.maxLength);
    case 'integer':
    case 'number':
      return random.pickItem([minimum, maximum, random.getInteger(minimum, maximum)]);
    case 'boolean':
      return random.getBoolean(0.5);
    case 'null':
      return null;
  }
}

function listMembers(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.keys(container).flatMap((key) => [
    { container, key },
    ...listMembers(container[key]),
  ]);
}

/** A value of the same type is more likely to pass validation and reach the handler. */
function replaceRandomMember(request, random: Random) {
  const members = [
    { container: request, key: 'body' },
    ...Object.values(request).flatMap(listMembers),
  ];
  const { container, key } = random.pickItem(members);
  const sameTypeValues = BAD_VALUES.filter((value) => typeof value === typeof container[key]);
  container[key] = random.pickItem(random.getBoolean(0.6) ? sameTypeValues : BAD_VALUES);
}

function formatParameter(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function encodeParameter(value) {
  return encodeURIComponent(formatParameter(value));
}

export function pickBadText(random: Random) {
  return formatParameter(random.pickItem([...BAD_VALUES, ...BAD_FORM_VALUES]));
}

/** Generates `app.inject` options from the operation's schemas. Four in five have one bad value. */
export function generateRequest(
  operation,
  random: Random,
  getKnownValue: (name: string) => unknown,
) {
  const request = generateValue(getRequestSchema(operation), random, getKnownValue);
  if (random.getBoolean(0.8)) replaceRandomMember(request, random);
  const path = operation.path.replace(/{(\w+)}/g, (_, name) => encodeParameter(request.path[name]));
  const query = Object.entries(request.query).map(
    ([name, value]) => `${name}=${encodeParameter(value)}`,
  );
  const payload = operation.method === 'GET' ? undefined : JSON.stringify(request.body);
  return {
    method: operation.method,
    url: `${path}?${query.join('&')}`,
    headers: {
      ...mapValues(request.header, encodeParameter),
      ...(payload && { 'content-type': 'application/json' }),
    },
    payload,
  };
}
