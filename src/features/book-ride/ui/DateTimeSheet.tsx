import { max, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNow } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/lib';
import { Button, ModalSheet } from '@/shared/ui';

interface DateTimeSheetProps {
  title: string;
  initialValue: Date;
  onApply: (value: Date) => void;
  onClose: () => void;
}

/** Picks a time in the future. It is open for as long as it is mounted. */
export function DateTimeSheet({
  title,
  initialValue,
  onApply,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { DateTimePicker } = useDeviceServices();
  const { timeZone } = useFormatters();
  const [minimumDate] = useState(() => startOfMinute(getNow()));
  const [value, setValue] = useState(max([initialValue, minimumDate]));

  function applyValue(): void {
    onApply(startOfMinute(value));
    onClose();
  }

  return (
    <ModalSheet
      isOpen
      onClose={onClose}
      title={title}
      footer={<Button label={t('apply')} onPress={applyValue} />}
    >
      <DateTimePicker
        value={value}
        onChange={setValue}
        timeZone={timeZone}
        minimumDate={minimumDate}
      />
    </ModalSheet>
  );
}
