// Hermes has no Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language in the system's order of preference. */
export function getSystemLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: getSystemLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

export function useLanguage(): Language {
  // Subscribes the component to language changes.
  useTranslation();
  return getLanguage();
}

/** Looks an API problem code up in the `errors` section of every namespace. */
export function findErrorTranslation(
  code: string,
  parameters: Record<string, string | number>,
): string | undefined {
  const keys = Object.keys(en).map((namespace) => `${namespace}:errors.${code}`);
  return i18n.t(keys, { defaultValue: '', replace: parameters }) || undefined;
}
