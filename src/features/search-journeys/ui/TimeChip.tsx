import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useStartOfToday } from '@/shared/lib';
import type { TravelTime } from '@/shared/navigation';
import { Chip } from '@/shared/ui';

import { TimeSheet } from './TimeSheet';

interface TimeChipProps {
  /** Undefined means leaving now. */
  time: TravelTime | undefined;
  onChange: (time: TravelTime | undefined) => void;
}

export function TimeChip({ time, onChange }: TimeChipProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatTime, formatDate, getDayOffset } = useFormatters();
  const today = useStartOfToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatTravelTime({ timeMode, dateTime }: TravelTime): string {
    const day = getDayOffset(dateTime, today) === 0 ? 'today' : 'otherDay';
    return t(`time.${day}.${timeMode}`, { date: formatDate(dateTime), time: formatTime(dateTime) });
  }

  function applyTime(nextTime: TravelTime | undefined): void {
    setIsSheetOpen(false);
    onChange(nextTime);
  }

  const label = time ? formatTravelTime(time) : t('time.now');
  return (
    <>
      <Chip
        icon="clock-outline"
        label={label}
        aria-label={`${t('time.title')}, ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet initialTime={time} onApply={applyTime} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
