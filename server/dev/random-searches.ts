import { addSeconds } from 'date-fns';
import type { JourneySearch } from '../src/modules/journeys/schemas.ts';
import type { Region } from '../src/region/region.ts';
import { PREFERENCE_MODES, type Preferences } from '../src/routing/planner/preferences.ts';
import type { Random } from './demo-region/random.ts';

const JITTER_DEGREES = 0.001;

export type CompleteSearch = Required<Omit<JourneySearch, 'cursor'>>;

/** Generates a search between two points near points of interest, for tests and benchmarks. */
export function generateSearch(
  region: Region,
  random: Random,
  startTime: Date,
  spanHours: number,
): CompleteSearch {
  const pickLocation = (): JourneySearch['from'] => {
    const { name, lat, lon } = random.pickItem(region.pointsOfInterest);
    const getJitter = (): number => random.getFloat(-JITTER_DEGREES, JITTER_DEGREES);
    return { label: name, lat: lat + getJitter(), lon: lon + getJitter() };
  };
  return {
    from: pickLocation(),
    to: pickLocation(),
    dateTime: addSeconds(startTime, random.getInteger(0, spanHours * 3600)).toISOString(),
    timeMode: random.pickItem(['depart_at', 'arrive_by'] as const),
    preferences: generatePreferences(random),
  };
}

function generatePreferences(random: Random): Preferences {
  return {
    modes: PREFERENCE_MODES.filter(() => random.getBoolean(0.7)),
    maxWalkMin: random.getInteger(5, 30),
    optimize: random.pickItem(['fastest', 'fewest_changes'] as const),
    stepFree: random.getBoolean(0.3),
  };
}
