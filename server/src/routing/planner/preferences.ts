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
