import { tz } from '@date-fns/tz';
import { addMinutes, isSameMinute, startOfDay, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNow } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/lib';
import type { TravelTime } from '@/shared/navigation';
import { Button, Chip, ModalSheet, SegmentedControl } from '@/shared/ui';

const TIME_MODES = ['depart_at', 'arrive_by'] as const;
const SHORTCUT_OFFSETS_MINUTES = [15, 30, 60];

interface TimeSheetProps {
  initialTime: TravelTime | undefined;
  /** Receives undefined for leaving now. */
  onApply: (time: TravelTime | undefined) => void;
  onClose: () => void;
}

export function TimeSheet({ initialTime, onApply, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const { DateTimePicker } = useDeviceServices();
  const { timeZone, formatDuration, formatSpokenDuration } = useFormatters();
  const [openedAt] = useState(getNow);
  const [timeMode, setTimeMode] = useState(initialTime?.timeMode ?? 'depart_at');
  const [date, setDate] = useState(() => new Date(initialTime?.dateTime ?? openedAt));

  function applyTime(): void {
    const isLeavingNow = timeMode === 'depart_at' && isSameMinute(date, openedAt);
    onApply(isLeavingNow ? undefined : { timeMode, dateTime: startOfMinute(date).toISOString() });
  }

  return (
    <ModalSheet
      isOpen
      onClose={onClose}
      title={t('time.title')}
      action={{ label: t('time.now'), onPress: () => onApply(undefined) }}
      footer={<Button label={t('form.apply')} onPress={applyTime} />}
    >
      <SegmentedControl
        options={TIME_MODES.map((value) => ({ value, label: t(`time.mode.${value}`) }))}
        value={timeMode}
        onChange={setTimeMode}
      />
      <DateTimePicker
        value={date}
        onChange={setDate}
        timeZone={timeZone}
        minimumDate={startOfDay(openedAt, { in: tz(timeZone) })}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {SHORTCUT_OFFSETS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={t('time.in', { duration: formatDuration(minutes) })}
            aria-label={t('time.in', { duration: formatSpokenDuration(minutes) })}
            onPress={() => setDate(addMinutes(getNow(), minutes))}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
