import type { TFunction } from 'i18next';

import { DEFAULT_PREFERENCES } from '@/entities/preferences';
import type { PreferenceMode, Preferences } from '@/shared/api';

import type { ModeOption } from './modeOptions';

function formatModes(t: TFunction<'plan'>, modes: PreferenceMode[], options: ModeOption[]): string {
  const allowedNames: string[] = [];
  const excludedNames: string[] = [];
  for (const { mode } of options) {
    const names = modes.includes(mode) ? allowedNames : excludedNames;
    names.push(t(`preferences.mode.${mode}`).toLowerCase());
  }

  const [allowedName] = allowedNames;
  const [excludedName] = excludedNames;
  if (!excludedName) return t('preferences.summary.allModes');
  if (!allowedName) return t('preferences.summary.walkOnly');
  if (excludedNames.length === 1) return t('preferences.summary.without', { mode: excludedName });
  if (allowedNames.length === 1) return t('preferences.summary.only', { mode: allowedName });
  return t('preferences.summary.modeCount', { modeCount: allowedNames.length });
}

/** The parts of a summary. The walk and step-free appear only when they are not the defaults. */
export function describePreferences(
  t: TFunction<'plan'>,
  { optimize, modes, maxWalkMin, stepFree }: Preferences,
  options: ModeOption[],
  formatMinutes: (minutes: number) => string,
): (string | false)[] {
  return [
    t(`preferences.summary.${optimize}`),
    formatModes(t, modes, options),
    maxWalkMin !== DEFAULT_PREFERENCES.maxWalkMin &&
      t('preferences.summary.maxWalk', { duration: formatMinutes(maxWalkMin) }),
    stepFree && t('preferences.summary.stepFree'),
  ];
}
