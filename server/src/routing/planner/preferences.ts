import type { WalkProfile } from '../streets/street-graph.ts';
import { TRANSIT_MODES, type TransitMode } from '../timetable/timetable.ts';

export const PREFERENCE_MODES = [
  'transit',
  'train',
  'bike',
  'car',
  'taxi',
  'carpool',
  'walk',
] as const;

export type PreferenceMode = (typeof PREFERENCE_MODES)[number];

export interface Preferences {
  modes: PreferenceMode[];
  /** Limits each continuous walk. */
  maxWalkMin: number;
  optimize: 'fastest' | 'fewest_changes';
  stepFree: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  modes: [...PREFERENCE_MODES],
  maxWalkMin: 15,
  optimize: 'fastest',
  stepFree: false,
};

export function getWalkProfile({ stepFree }: Preferences): WalkProfile {
  return stepFree ? 'stepFree' : 'walk';
}

export function getMaxWalkSeconds({ maxWalkMin }: Preferences): number {
  return maxWalkMin * 60;
}

export function getTransitModes({ modes }: Preferences): TransitMode[] {
  return TRANSIT_MODES.filter((mode) => modes.includes(mode === 'train' ? 'train' : 'transit'));
}
