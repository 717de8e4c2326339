import { expect, it } from 'vitest';
import { DEMO_LOCATIONS } from '../support/journeys.ts';
import { createTestApp } from '../support/test-app.ts';

const { app } = await createTestApp();
const { university: from, southBank: to } = DEMO_LOCATIONS;
const preferences = { modes: ['walk'], maxWalkMin: 5, optimize: 'fastest', stepFree: false };

function sendSearch() {
  return app.inject({
    method: 'POST',
    url: '/journeys/search',
    payload: { from, to, preferences },
  });
}

// The one planner thread has a queue of 64.
const responses = await Promise.all(Array.from({ length: 100 }, sendSearch));

it('serves the searches that fit in the queue', () => {
  expect(responses.slice(0, 64).map((response) => response.statusCode)).toEqual(
    Array(64).fill(200),
  );
});

it('refuses an excess search with Retry-After', () => {
  expect(responses.at(-1)).toMatchObject({ statusCode: 503, headers: { 'retry-after': '1' } });
});

it('serves searches again once the queue is empty', async () => {
  expect((await sendSearch()).statusCode).toBe(200);
});
