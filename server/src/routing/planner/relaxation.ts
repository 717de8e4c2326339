import { isSubset } from 'es-toolkit';
import type { Itinerary } from './itinerary.ts';
import { planItineraries } from './plan-itineraries.ts';
import type { PlanRequest } from './plan-request.ts';
import type { Planner } from './planner.ts';
import type { Preferences } from './preferences.ts';

type LoosestPreferences = Pick<Preferences, 'modes' | 'maxWalkMin' | 'stepFree'>;

interface Relaxation {
  preference: keyof LoosestPreferences | 'modesAndWalk';
  preferences: Preferences;
}

/**
 * Finds the preference that leaves a search empty or, although it allows transit, leaves it only
 * rented vehicles. `itineraries` are the results of that search.
 */
export function findRelaxation(
  planner: Planner,
  request: PlanRequest,
  loosest: LoosestPreferences,
  itineraries: Itinerary[],
): Relaxation | null {
  const current = request.preferences;
  const isEmpty = itineraries.length === 0;
  const lacksTransit = current.modes.includes('transit') && !itineraries.some(isTransitOrWalk);
  if (!isEmpty && !lacksTransit) return null;

  const hasResult = (preferences: Preferences): boolean =>
    isLooser(preferences, current) &&
    planItineraries(planner, { ...request, preferences }).itineraries.some(
      (itinerary) => isEmpty || isTransitOrWalk(itinerary),
    );
  const { maxWalkMin, stepFree } = loosest;
  const modes = isEmpty ? loosest.modes : current.modes;
  if (!hasResult({ ...current, modes, maxWalkMin, stepFree })) return null;

  const relaxations: Relaxation[] = [
    { preference: 'modes', preferences: { ...current, modes } },
    { preference: 'maxWalkMin', preferences: { ...current, maxWalkMin } },
    { preference: 'modesAndWalk', preferences: { ...current, modes, maxWalkMin } },
  ];
  // Step-free is often a need and not a choice, so it comes last and is never part of a combination.
  return (
    relaxations.find(({ preferences }) => hasResult(preferences)) ?? {
      preference: 'stepFree',
      preferences: { ...current, stepFree },
    }
  );
}

function isLooser(preferences: Preferences, current: Preferences): boolean {
  return (
    !isSubset(current.modes, preferences.modes) ||
    preferences.maxWalkMin > current.maxWalkMin ||
    preferences.stepFree !== current.stepFree
  );
}

function isTransitOrWalk({ legs }: Itinerary): boolean {
  return legs.some((leg) => leg.mode === 'transit') || legs.every((leg) => leg.mode === 'walk');
}
