export {
  findErrorTranslation,
  getLanguage,
  getSystemLanguage,
  i18n,
  LANGUAGES,
  useLanguage,
} from './i18n';
export type { Language } from './i18n';
