import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/features/book-ride';
import { useNow } from '@/shared/clock';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Chip } from '@/shared/ui';

interface DepartureChipProps {
  /** Undefined means now, and so does a time that has passed. */
  departAt: string | undefined;
  onChange: (departAt: string) => void;
}

export function DepartureChip({ departAt, onChange }: DepartureChipProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatDayAndTime } = useFormatters();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const time = new Date(departAt ?? now);
  const label = time > now ? formatDayAndTime(time, now) : t('carpool.now');

  return (
    <>
      <Chip
        icon="clock-outline"
        label={label}
        aria-label={joinSpoken([t('carpool.departure'), label])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateTimeSheet
          title={t('carpool.departure')}
          initialValue={time}
          onApply={(value) => onChange(value.toISOString())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
