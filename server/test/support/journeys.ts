import { expect } from 'vitest';
import {
  journeyPageSchema,
  type Journey,
  type JourneySearch,
} from '../../src/modules/journeys/schemas.ts';
import { DEFAULT_PREFERENCES, type Preferences } from '../../src/routing/planner/preferences.ts';
import type { TestApp } from './test-app.ts';

export const DEMO_LOCATIONS = {
  university: { lat: 47.02806, lon: 2.00641, label: '120 Avenue de la Liberté' },
  southBank: { lat: 46.9918, lon: 2.00674, label: '12 Avenue Jean Moulin' },
  northWest: { lat: 47.02107, lon: 1.97963, label: '120 Avenue Pasteur' },
  east: { lat: 47.00448, lon: 2.01323, label: '12 Avenue Victor Hugo' },
  centre: { lat: 47, lon: 2, label: 'République' },
  valmont: { lat: 47.04562, lon: 2.2491, label: '12 Avenue Victor Hugo, Valmont' },
  hautecombe: { lat: 47.208, lon: 3.238, label: 'Hautecombe' },
};

type SearchInput = Omit<Partial<JourneySearch>, 'preferences'> & {
  preferences?: Partial<Preferences>;
};

/** Also checks the response against its schema, which the route does not do at run time. */
export async function requestJourneys(app: TestApp['app'], search: SearchInput) {
  const payload = { ...search, preferences: { ...DEFAULT_PREFERENCES, ...search.preferences } };
  const response = await app.inject({ method: 'POST', url: '/journeys/search', payload });
  expect(response.statusCode, response.body).toBe(200);
  return journeyPageSchema.parse(response.json());
}

export function listModes(journey: Journey) {
  return journey.legs.map((leg) => leg.mode);
}
