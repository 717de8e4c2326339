import type { Language, LocalizedText } from '../db/schema/users.ts';

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'French' };

export function fillMissingLanguage(en: string, fr: string): LocalizedText {
  return { en: en || fr, fr: fr || en };
}

/** A text that was entered once is shown once, so that an edit cannot leave a stale copy. */
export function getDistinctFrench({ en, fr }: LocalizedText): string {
  return fr === en ? '' : fr;
}
