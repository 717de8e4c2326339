import { isAfter } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeSheet } from '@/features/book-ride';
import { getNow, useClockValue } from '@/shared/clock';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = useClockValue((now) =>
    departAt && isAfter(departAt, now) ? formatDayAndTime(departAt, now) : t('carpool.now'),
  );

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
          initialValue={new Date(departAt ?? getNow())}
          onApply={(value) => onChange(value.toISOString())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
