import { tz } from '@date-fns/tz';
import { format, isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/shared/device';
import { useFormatters } from '@/shared/lib';
import { Icon, Text, useTheme } from '@/shared/ui';

export function DateTimeInput({
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  const { scheme } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const inRegion = { in: tz(timeZone) };

  function formatInputValue(date: Date | undefined): string | undefined {
    return date && format(date, "yyyy-MM-dd'T'HH:mm", inRegion);
  }

  function handleChange(text: string): void {
    const date = parseISO(text, inRegion);
    if (isValid(date)) onChange(new Date(date.getTime()));
  }

  // The input is transparent, because a browser writes its value in the system's locale.
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-surface-muted p-4">
      <Text variant="heading" weight="semibold" className="flex-1">
        {formatDate(value)}, {formatTime(value)}
      </Text>
      <Icon name="calendar-outline" />
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={formatInputValue(value)}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        onChange={(event) => handleChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, opacity: 0, colorScheme: scheme }}
      />
    </View>
  );
}
