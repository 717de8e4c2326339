import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { SESSION_COOKIE } from '../../src/admin/staff-authentication.ts';
import { signInStaff, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const PUBLIC_ROUTES = [
  'GET /health/live',
  'GET /health/ready',
  'GET /region',
  'GET /geocoding/search',
  'GET /geocoding/reverse',
  'POST /journeys/search',
  'POST /journeys/refresh',
  'GET /stops/:id',
  'GET /stops/:id/departures',
  'GET /stops/:id/arrivals',
  'GET /lines',
  'GET /lines/:id',
  'GET /line-shapes',
  'GET /nearby',
  'GET /traffic',
  'GET /disruptions',
  'GET /disruptions/:id',
  'GET /products',
  'GET /tariffs',
  'POST /offers',
  'POST /auth/codes',
  'POST /auth/tokens',
  'GET /admin/',
  'GET /admin/assets/*',
  'GET /admin/assets/tokens.css',
  'GET /admin/sign-in',
  'POST /admin/sign-in',
  'POST /admin/sign-in/code',
  'POST /admin/sign-out',
];

const PERMITTED_ROUTE_PATTERNS = {
  inspector: / \/admin\/inspection\b/,
  dispatcher: / \/admin($|\/(disruptions|incidents)\b)/,
  support: / \/admin\/(reports|travellers)\b/,
  accountant: / \/admin\/(fares|statements|payments|travellers)\b/,
  administrator: / \/admin/,
};

// Collects the routes as they are registered, so that one which OpenAPI hides is checked too.
const registrations = [];
function collectRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) registrations.push({ fastify, route: `${name} ${url}` });
  });
}

subscribe('fastify.initialization', collectRoutes);
const { app, context } = await createTestApp();
unsubscribe('fastify.initialization', collectRoutes);

const traveller = await signInTraveller(context);
const staff = await signInStaff(app, context);

const routes = registrations
  .filter(({ fastify, route }) => fastify === app && !/^(HEAD|OPTIONS) /.test(route))
  .map(({ route }) => route);
const privateRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));

function isAdminRoute(route) {
  return route.includes(' /admin');
}

function sendRequest(route, token) {
  const [method, pattern] = route.split(' ');
  const credentials = token && {
    headers: { authorization: `Bearer ${token}` },
    cookies: { ...staff.cookies, [SESSION_COOKIE]: token },
  };
  return app.inject({ method, url: pattern.replace(/:\w+|\*/g, randomUUID()), ...credentials });
}

it('covers every operation of openapi.json', () => {
  const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(operations.filter((operation) => !routes.includes(operation))).toEqual([]);
});

it('lists only existing routes as public', () => {
  expect(PUBLIC_ROUTES.filter((route) => !routes.includes(route))).toEqual([]);
});

it.each(PUBLIC_ROUTES)('%s asks for no credentials', async (route) => {
  expect([303, 401, 500]).not.toContain((await sendRequest(route)).statusCode);
});

describe.each(privateRoutes.filter((route) => !isAdminRoute(route)))('%s', (route) => {
  it.each([
    ['a missing token', undefined],
    ['a staff session', staff.cookies[SESSION_COOKIE]],
  ])('refuses %s', async (_name, token) => {
    expect((await sendRequest(route, token)).statusCode).toBe(401);
  });
});

describe.each(privateRoutes.filter(isAdminRoute))('%s', (route) => {
  const expectedResponse = route.startsWith('GET')
    ? { statusCode: 303, headers: { location: expect.stringMatching(/^\/admin\/sign-in/) } }
    : { statusCode: 401 };

  it.each([
    ['a missing session', undefined],
    ['the token of a traveller', traveller.token],
  ])('refuses %s', async (_name, token) => {
    expect(await sendRequest(route, token)).toMatchObject(expectedResponse);
  });
});

it.each(routes.filter((route) => isAdminRoute(route) && !route.startsWith('GET')))(
  '%s refuses a staff session without a CSRF token',
  async (route) => {
    expect((await sendRequest(route, staff.cookies[SESSION_COOKIE])).statusCode).toBe(403);
  },
);

it.each(Object.entries(PERMITTED_ROUTE_PATTERNS))(
  'lets the role %s access only %s',
  async (role, permittedPattern) => {
    const member = await signInStaff(app, context, role);
    const adminRoutes = privateRoutes.filter(isAdminRoute);

    // Without a CSRF token, a permitted POST is refused later, with another page, and changes nothing.
    const responses = await Promise.all(
      adminRoutes.map((route) => sendRequest(route, member.cookies[SESSION_COOKIE])),
    );

    const isRefused = ({ statusCode, body }) =>
      statusCode === 303 || (statusCode === 403 && body.includes('It isn’t part of your role'));
    expect(adminRoutes.filter((_, index) => !isRefused(responses[index]))).toEqual(
      adminRoutes.filter((route) => permittedPattern.test(route)),
    );
  },
);

it("keeps every private API response out of the phone's HTTP cache", async () => {
  const readRoutes = privateRoutes.filter(
    (route) => route.startsWith('GET') && !isAdminRoute(route),
  );

  const responses = await Promise.all(
    readRoutes.map((route) => sendRequest(route, traveller.token)),
  );

  expect(new Set(responses.map(({ headers }) => headers['cache-control']))).toEqual(
    new Set(['no-store']),
  );
});
