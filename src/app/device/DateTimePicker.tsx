import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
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

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      ...dateProps,
      mode,
      is24Hour: true,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <View>
      <ListRow
        title={t('dateTimePicker.date')}
        value={formatDate(dateProps.value)}
        leading={<Icon name="calendar-outline" />}
        isInset={false}
        hasChevron
        onPress={() => openDialog('date')}
      />
      <ListRow
        title={t('dateTimePicker.time')}
        value={formatTime(dateProps.value)}
        leading={<Icon name="clock-outline" />}
        isInset={false}
        hasChevron
        onPress={() => openDialog('time')}
      />
    </View>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialogRows : IosWheel;
