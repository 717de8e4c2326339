import { getLocales } from 'expo-localization';

import { getSystemLanguage } from './i18n';
import { en } from './locales/en';
import { fr } from './locales/fr';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

function listPlaceholders(translations) {
  if (typeof translations === 'string') return new Set(translations.match(/{{\w+/g));
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

it.each([
  [['br', 'fr', 'en'], 'fr'],
  [['de'], 'en'],
])('selects from the system languages %j the language %s', (languageCodes, expected) => {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getSystemLanguage()).toBe(expected);
});
