import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '@/entities/preferences';
import { useRegion } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Chip } from '@/shared/ui';

import { describePreferences } from '../model/describePreferences';
import { getModeOptions } from '../model/modeOptions';
import { PreferencesSheet } from './PreferencesSheet';

export function PreferencesChip(): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const preferences = usePreferencesStore((state) => state.preferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatSummary(formatMinutes: (minutes: number) => string): string {
    return joinDetails(describePreferences(t, preferences, getModeOptions(region), formatMinutes));
  }

  return (
    <>
      <Chip
        icon="tune-variant"
        label={formatSummary(formatDuration)}
        aria-label={joinSpoken([t('preferences.title'), formatSummary(formatSpokenDuration)])}
        onPress={() => setIsSheetOpen(true)}
      />
      <PreferencesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
