import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns';
import { maxTime, minTime } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { DateTimePickerProps } from '@/shared/device';
import { useLanguage } from '@/shared/i18n';
import { useFormatters } from '@/shared/lib';
import { Icon, ListRow } from '@/shared/ui';

// Both locales use the 24-hour clock, as the rest of the app does.
const PICKER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

function IosWheel({ onChange, timeZone, ...dateProps }: DateTimePickerProps): ReactElement {
  const language = useLanguage();
  return (
    <View className="items-center">
      <NativeDateTimePicker
        {...dateProps}
        mode="datetime"
        display="spinner"
        locale={PICKER_LOCALES[language]}
        timeZoneName={timeZone}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

function AndroidDialogRows({
  onChange,
  timeZone,
  ...dateProps
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  // The time dialog has no limits, and those of the date dialog are whole days.
  function limitDate(date: Date): Date {
    return clamp(date, {
      start: dateProps.minimumDate ?? minTime,
      end: dateProps.maximumDate ?? maxTime,
    });
  }

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      ...dateProps,
      mode,
      is24Hour: true,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onChange(limitDate(date)),
    });
  }

  return (
    <View>
      <ListRow
        title={formatDate(dateProps.value)}
        subtitle={t('dateTimePicker.date')}
        leading={<Icon name="calendar-outline" />}
        isInset={false}
        hasChevron
        onPress={() => openDialog('date')}
      />
      <ListRow
        title={formatTime(dateProps.value)}
        subtitle={t('dateTimePicker.time')}
        leading={<Icon name="clock-outline" />}
        isInset={false}
        hasChevron
        onPress={() => openDialog('time')}
      />
    </View>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialogRows : IosWheel;
