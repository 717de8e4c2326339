import { decode } from '@googlemaps/polyline-codec';
import type { Locator, Page } from '@playwright/test';

import type { Journey, JourneyPage, LatLon, Leg, RefreshedJourney } from '@/shared/api';

import type { AppDriver } from './AppDriver';
import type { SimulatorConsole } from './SimulatorConsole';

/** About 100 m. */
const APPROACH_DEGREES = 0.001;

/** Locations of the demo region, in the format of a journey link. */
export const LOCATIONS = {
  north: '47.02806,2.00641,120 Avenue de la Liberté',
  south: '46.99180,2.00674,12 Avenue Jean Moulin',
  nearSouth: '46.99090,2.00700,30 Avenue Jean Moulin',
  stadium: '46.99352,2.03236,Stade',
  /** Too far from its station for the default longest walk. */
  hamlet: '47.21976,3.23564,Les Granges, Hautecombe',
  /** Too far from any stop for any walk. */
  forest: '47.30000,3.23564,Forêt de Hautecombe',
  otherCity: '47.04562,2.24910,12 Avenue Victor Hugo, Valmont',
};

export function getJourneyPath(from: string, to: string): string {
  return `/journey?from=${encodeURIComponent(from)}&to=${encodeURIComponent(to)}`;
}

export function getJourneyCards(page: Page): Locator {
  return page.getByRole('button', { name: /^Leave at .*, arrive at/ });
}

export async function pickLocation(page: Page, field: 'From' | 'To', query: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field},`) }).click();
  await page.getByRole('textbox').fill(query);
  await page
    .getByRole('button', { name: new RegExp(`^${query},`, 'i') })
    .first()
    .click();
}

export async function toggleModes(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: /^Preferences/ }).click();
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
}

/** Merges the fields that `getPatch` returns into each response of the journey search. */
export async function patchSearchResponses(
  page: Page,
  getPatch: (body: JourneyPage) => object,
): Promise<void> {
  await page.route('**/journeys/search', async (route) => {
    const response = await route.fetch();
    const body: JourneyPage = await response.json();
    await route.fulfill({ response, json: { ...body, ...getPatch(body) } });
  });
}

/** Opens the second journey with two scheduled legs, since the first may be leaving at once. */
export async function openJourneyWithChange(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Leave at(?!.*(Bike|Taxi)).* 1 change,/ })
    .nth(1)
    .click();
}

/** Presses a button that starts guidance, and returns the guided journey with its live times. */
export async function startGuidance(page: Page, buttonName = 'Start'): Promise<Journey> {
  const refresh = page.waitForResponse(
    (response) =>
      response.url().endsWith('/journeys/refresh') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const { journey }: RefreshedJourney = await (await refresh).json();
  return journey;
}

/** Puts the traveller at `point` at `time`, and makes the app read the server's clock. */
export async function moveTraveller(
  { app, simulators }: { app: AppDriver; simulators: SimulatorConsole },
  { lat, lon }: LatLon,
  time: string,
): Promise<void> {
  await app.setDeviceState({ position: { lat, lon, accuracyMeters: 10 } });
  await simulators.setClock(time);
  await app.refetchQueries();
}

/** Puts the traveller on `ride`, between its last two stops. */
export async function approachEnd(
  fixtures: Parameters<typeof moveTraveller>[0],
  ride: Leg,
): Promise<void> {
  const points = decode(ride.geometry).map(([lat, lon]) => ({ lat, lon }));
  const point = points.findLast(
    ({ lat, lon }) => Math.hypot(lat - ride.to.lat, lon - ride.to.lon) > APPROACH_DEGREES,
  );
  if (!point) throw new Error(`The ride on line=${ride.line} is too short to approach its end`);
  await moveTraveller(fixtures, point, new Date(Date.parse(ride.endAt) - 20_000).toISOString());
}
