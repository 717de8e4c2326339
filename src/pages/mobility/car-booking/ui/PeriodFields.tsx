import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRideTimeText } from '@/entities/mobility-session';
import { DateTimeSheet } from '@/features/book-ride';
import { useRegion } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Card, FieldError, Text, TextButton } from '@/shared/ui';

import { movePeriod, type BookingPeriod, type PeriodError } from '../model/bookingPeriod';

const FIELDS = ['startAt', 'endAt'] as const;

interface PeriodFieldsProps {
  period: BookingPeriod;
  error: PeriodError | null;
  onChange: (period: BookingPeriod) => void;
}

export function PeriodFields({ period, error, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { limits } = useRegion();
  const { formatTime } = useFormatters();
  const { formatInlineDay, formatInlineDateTime, formatShortDateTime } = useRideTimeText();
  const [editedField, setEditedField] = useState<keyof BookingPeriod | null>(null);

  function applyTime(time: Date): void {
    onChange(editedField === 'startAt' ? movePeriod(period, time) : { ...period, endAt: time });
  }

  return (
    <View className="-mb-2">
      <View className="flex-row gap-2">
        {FIELDS.map((field) => (
          <Card
            key={field}
            isPadded={false}
            aria-label={joinSpoken([t(`car.${field}`), formatInlineDateTime(period[field])])}
            onPress={() => setEditedField(field)}
            className={`flex-1 justify-between border-2 py-3 pl-3 ${error?.field === field ? 'border-danger' : 'border-surface'}`}
          >
            <Text variant="caption" color="text-secondary">
              {joinDetails([t(`car.${field}`), formatInlineDay(period[field])])}
            </Text>
            <Text variant="title" isTabular>
              {formatTime(period[field])}
            </Text>
          </Card>
        ))}
      </View>
      <View className="min-h-12 flex-row items-center justify-between gap-3 pt-1">
        {error ? (
          <>
            <FieldError message={t(`errors.${error.code}`, { ...limits })} />
            <TextButton
              label={t('car.useTime', { time: formatShortDateTime(error.correction[error.field]) })}
              onPress={() => onChange(error.correction)}
              className="max-w-[45%]"
            />
          </>
        ) : (
          <Text variant="caption" color="text-secondary" className="flex-1 pt-1">
            {t('car.rules', { ...limits })}
          </Text>
        )}
      </View>
      {editedField && (
        <DateTimeSheet
          title={t(`car.pickerTitle.${editedField}`)}
          initialValue={period[editedField]}
          onApply={applyTime}
          onClose={() => setEditedField(null)}
        />
      )}
    </View>
  );
}
