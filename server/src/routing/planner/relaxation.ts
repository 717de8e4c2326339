import { isEqual } from 'es-toolkit';
import { planItineraries } from './plan-itineraries.ts';
import type { PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import type { Preferences } from './preferences.ts';

// Step-free comes last, because it is often a need and not a choice.
const RELAXABLE_PREFERENCES = ['modes', 'maxWalkMin', 'stepFree'] as const;

type RelaxablePreference = (typeof RELAXABLE_PREFERENCES)[number];

type LoosestPreferences = Pick<Preferences, RelaxablePreference>;

export interface Relaxation {
  preference: RelaxablePreference;
  preferences: Preferences;
}

/** Finds the one preference whose loosest value gives an empty search a result. */
export function findRelaxation(
  planner: Planner,
  request: PlanRequest,
  loosest: LoosestPreferences,
): Relaxation | null {
  for (const preference of RELAXABLE_PREFERENCES) {
    if (isEqual(request.preferences[preference], loosest[preference])) continue;
    const preferences = { ...request.preferences, [preference]: loosest[preference] };
    if (planItineraries(planner, { ...request, preferences }).itineraries.length > 0)
      return { preference, preferences };
  }
  return null;
}
