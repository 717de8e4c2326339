import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '@/shared/config';
import { LANGUAGES } from '@/shared/i18n';
import { Icon, ListCard, NavigationHeader, RadioRow, Screen, SectionHeader } from '@/shared/ui';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

const THEMES = [
  { theme: 'system', icon: 'theme-light-dark' },
  { theme: 'light', icon: 'white-balance-sunny' },
  { theme: 'dark', icon: 'weather-night' },
] as const;

export function AppearancePage(): ReactElement {
  const { t } = useTranslation('account');
  const settings = useSettingsStore();
  return (
    <Screen header={<NavigationHeader title={t('appearance.title')} />}>
      <SectionHeader title={t('appearance.language.title')} />
      <ListCard>
        {LANGUAGE_OPTIONS.map((language) => (
          <RadioRow
            key={language}
            title={t(`appearance.language.${language}`)}
            isSelected={settings.language === language}
            onPress={() => useSettingsStore.setState({ language })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('appearance.theme.title')} />
      <ListCard>
        {THEMES.map(({ theme, icon }) => (
          <RadioRow
            key={theme}
            leading={<Icon name={icon} size={22} />}
            title={t(`appearance.theme.${theme}`)}
            isSelected={settings.theme === theme}
            onPress={() => useSettingsStore.setState({ theme })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
