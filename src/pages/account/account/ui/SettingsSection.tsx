import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferencesSheet } from '@/features/edit-preferences';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, ListCard, ListRow, SectionHeader } from '@/shared/ui';

import { ExportDataRow } from './ExportDataRow';

export function SettingsSection({ hasAccount }: { hasAccount: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const [isPreferencesSheetOpen, setIsPreferencesSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('settings.title')} />
      <ListCard>
        {hasAccount && (
          <ListRow
            leading={<Icon name="star-outline" size={22} />}
            title={t('favourites.title')}
            hasChevron
            onPress={() => navigation.navigate('Favourites')}
          />
        )}
        <ListRow
          leading={<Icon name="tune-variant" size={22} />}
          title={t('settings.preferences')}
          hasChevron
          onPress={() => setIsPreferencesSheetOpen(true)}
        />
        <ListRow
          leading={<Icon name="translate" size={22} />}
          title={t('appearance.title')}
          hasChevron
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          leading={<Icon name="information-outline" size={22} />}
          title={t('credits.title')}
          hasChevron
          onPress={() => navigation.navigate('DataCredits')}
        />
        {hasAccount && <ExportDataRow />}
      </ListCard>
      <PreferencesSheet
        isOpen={isPreferencesSheetOpen}
        onClose={() => setIsPreferencesSheetOpen(false)}
      />
    </>
  );
}
