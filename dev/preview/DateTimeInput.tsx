import { tz } from '@date-fns/tz';
import tokens from '@vialo/design-tokens/tokens.json';
import { format, isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/shared/device';
import { useTheme } from '@/shared/ui';

export function DateTimeInput({
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inRegion = { in: tz(timeZone) };

  function formatInputValue(date: Date | undefined): string | undefined {
    return date && format(date, "yyyy-MM-dd'T'HH:mm", inRegion);
  }

  function handleChange(text: string): void {
    const date = parseISO(text, inRegion);
    if (isValid(date)) onChange(new Date(date.getTime()));
  }

  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        color: colors.text,
        colorScheme: scheme,
        background: colors['surface-muted'],
        borderRadius: tokens.radii.control,
        font: `17px ${tokens.fonts.semibold}`,
        padding: 16,
      }}
    />
  );
}
