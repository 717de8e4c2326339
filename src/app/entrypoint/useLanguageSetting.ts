import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { useSettingsStore } from '@/shared/config';
import { getSystemLanguage, i18n } from '@/shared/i18n';

export function useLanguageSetting(): void {
  const language = useSettingsStore((settings) => settings.language);
  // Android changes its locales without restarting the app.
  const systemLocales = useLocales();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
  }, [language, systemLocales]);
}
