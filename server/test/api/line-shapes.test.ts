import { expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.ts';

const { app } = await createTestApp();

it('lists the tram lines, and no bus line or railway', async () => {
  const { lines } = (await app.inject('/line-shapes')).json();

  expect(lines.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['belrive:1', 'belrive:2', 'belrive:3']),
  );
  expect(lines.filter(({ mode }) => mode !== 'tram')).toEqual([]);
});

it("gives a line its colour and its first direction's route", async () => {
  const { id, color, directions } = (await app.inject('/lines/belrive:1')).json();

  const { lines } = (await app.inject('/line-shapes')).json();

  expect(lines).toContainEqual(
    expect.objectContaining({ id, color, geometries: directions[0].geometries }),
  );
});
