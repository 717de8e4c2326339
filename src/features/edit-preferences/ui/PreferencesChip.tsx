import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '@/entities/preferences';
import { useRegion } from '@/shared/api';
import { Chip } from '@/shared/ui';

import { formatPreferences } from '../model/formatPreferences';
import { getModeOptions } from '../model/modeOptions';
import { PreferencesSheet } from './PreferencesSheet';

export function PreferencesChip(): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const preferences = usePreferencesStore((state) => state.preferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = formatPreferences(t, preferences, getModeOptions(region));
  return (
    <>
      <Chip
        icon="tune-variant"
        label={summary}
        aria-label={`${t('preferences.title')}, ${summary}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <PreferencesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
