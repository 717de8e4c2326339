import { describe, expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.ts';

const { app, clock } = await createTestApp();

describe('service routes', () => {
  it.each(['/health/live', '/health/ready'])('answers %s without a token', async (url) => {
    expect((await app.inject(url)).json()).toEqual({ status: 'ok' });
  });

  it('describes the region and its limits', async () => {
    expect((await app.inject('/region')).json()).toMatchObject({
      name: 'Belrive',
      timeZone: 'Europe/Paris',
      mapCredit: '© Vialo',
      lastServiceDate: '2099-12-31',
      limits: { carLeadTimeMin: 15 },
    });
  });

  it('sends the server time with each response', async () => {
    expect((await app.inject('/region')).headers['x-server-time']).toBe(clock.now().toISOString());
  });
});

describe('problem responses', () => {
  it('has the problem media type', async () => {
    expect((await app.inject('/unknown')).headers['content-type']).toContain(
      'application/problem+json',
    );
  });

  it.each([
    ['an unknown path', { url: '/unknown' }, 404, 'not_found'],
    ['a malformed path', { url: '/stops/%zz' }, 400, 'invalid_request'],
    ['a NUL character', { url: '/geocoding/search?query=a%00b' }, 400, 'invalid_request'],
    [
      'malformed JSON',
      {
        method: 'POST',
        url: '/journeys/search',
        headers: { 'content-type': 'application/json' },
        payload: '{',
      },
      400,
      'invalid_request',
    ],
    [
      'a body over 1 MiB',
      { method: 'POST', url: '/journeys/search', payload: { text: 'a'.repeat(2 ** 20) } },
      413,
      'invalid_request',
    ],
  ])('gives %s a stable code', async (_, request, status, code) => {
    expect((await app.inject(request)).json()).toMatchObject({ status, code });
  });
});
