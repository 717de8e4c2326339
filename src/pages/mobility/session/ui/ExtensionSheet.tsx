import { addHours, addMinutes, isEqual, max, min, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRideTimeText } from '@/entities/mobility-session';
import {
  extendCarBooking,
  getErrorMessage,
  useGetExtensionQuote,
  useRegion,
  type ApiError,
  type MobilitySession,
} from '@/shared/api';
import { getNow } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import { useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Chip, FieldError, ModalSheet, showToast, Text } from '@/shared/ui';

import { useSessionAction } from '../model/useSessionAction';
import { ExtensionPrice } from './ExtensionPrice';

const SHORTCUT_DURATIONS_MIN = [30, 60, 120];
const DEFAULT_DURATION_MIN = 60;

interface DurationChipsProps {
  earliestEndAt: Date;
  endAt: Date;
  onChange: (endAt: Date) => void;
}

function DurationChips({ earliestEndAt, endAt, onChange }: DurationChipsProps): ReactElement {
  const { formatDuration, formatSpokenDuration } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {SHORTCUT_DURATIONS_MIN.map((durationMin) => (
        <Chip
          key={durationMin}
          label={`+${formatDuration(durationMin)}`}
          aria-label={`+${formatSpokenDuration(durationMin)}`}
          isSelected={isEqual(addMinutes(earliestEndAt, durationMin), endAt)}
          onPress={() => onChange(addMinutes(earliestEndAt, durationMin))}
        />
      ))}
    </View>
  );
}

export function ExtensionSheet({
  session,
  onClose,
}: {
  session: MobilitySession;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { DateTimePicker } = useDeviceServices();
  const { limits } = useRegion();
  const { timeZone } = useFormatters();
  const { formatInlineDateTime, formatShortDateTime } = useRideTimeText();
  const currentEndAt = session.endAt ?? session.startAt;
  const latestEndAt = addHours(session.startAt, limits.maxCarDurationHours);
  // An overdue booking is extended from now.
  const [earliestEndAt] = useState(() => startOfMinute(max([currentEndAt, getNow()])));
  const [endAt, setEndAt] = useState(
    min([addMinutes(earliestEndAt, DEFAULT_DURATION_MIN), latestEndAt]),
  );
  const extension = useSessionAction(session.id, (acceptedPriceCents: number) =>
    extendCarBooking(session.id, { endAt: endAt.toISOString(), acceptedPriceCents }),
  );

  function findInputError(): string | null {
    if (endAt > latestEndAt || earliestEndAt >= latestEndAt)
      return t('errors.car_duration_too_long', { ...limits });
    return endAt <= earliestEndAt ? t('errors.car_end_too_early') : null;
  }

  function changeEndAt(nextEndAt: Date): void {
    if (extension.isPending) return;
    extension.reset();
    setEndAt(startOfMinute(nextEndAt));
  }

  function handleSuccess(): void {
    onClose();
    showToast({ tone: 'success', message: t('car.extend.done') });
  }

  const inputError = findInputError();
  const quoteQuery = useGetExtensionQuote(
    session.id,
    { endAt: endAt.toISOString() },
    { query: { enabled: inputError === null } },
  );
  const quote = inputError ? undefined : quoteQuery.data;

  function handleError({ code }: ApiError): void {
    if (code === 'payment_required') {
      onClose();
      navigation.navigate('PayBalance');
    } else void quoteQuery.refetch();
  }

  function submitExtension(): void {
    if (!quote) return;
    extension.mutate(quote.priceCents, { onSuccess: handleSuccess, onError: handleError });
  }

  const errorMessage = inputError ?? (extension.error && getErrorMessage(extension.error));
  return (
    <ModalSheet
      isOpen
      onClose={onClose}
      title={t('car.extend.title')}
      footer={
        <Button
          label={t('car.extend.confirm', { time: formatShortDateTime(endAt) })}
          isPending={extension.isPending}
          isDisabled={extension.isDisabled || !quote}
          onPress={submitExtension}
        />
      }
    >
      <Text color="text-secondary">
        {t('car.extend.currentEnd', { time: formatInlineDateTime(currentEndAt) })}
      </Text>
      <DurationChips earliestEndAt={earliestEndAt} endAt={endAt} onChange={changeEndAt} />
      <DateTimePicker
        value={endAt}
        onChange={changeEndAt}
        timeZone={timeZone}
        minimumDate={earliestEndAt}
      />
      {inputError === null && <ExtensionPrice query={quoteQuery} />}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </ModalSheet>
  );
}
