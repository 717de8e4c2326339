import { differenceInMinutes } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicleText } from '@/entities/mobility-session';
import { CheckoutBar, CheckoutButton, type Checkout } from '@/features/checkout';
import { useRegion, type Offer } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Button, ConfirmDialog, showToast } from '@/shared/ui';

import type { PeriodError } from '../model/bookingPeriod';

interface BookingFooterProps {
  checkout: Checkout<'createSession'>;
  offer: Offer | undefined;
  periodError: PeriodError | null;
}

export function BookingFooter({ checkout, offer, periodError }: BookingFooterProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { limits } = useRegion();
  const { formatDuration, formatMoney, formatSpokenDuration } = useFormatters();
  const { getVehicleName } = useVehicleText();
  // The dialog hides the price, so it books the offer that was shown when it opened.
  const [confirmedOffer, setConfirmedOffer] = useState<Offer>();

  function getEstimateLabel(
    { startAt, endAt, perKmCents }: Offer,
    form: 'written' | 'spoken',
  ): string {
    const formatMinutes = form === 'spoken' ? formatSpokenDuration : formatDuration;
    const duration = formatMinutes(differenceInMinutes(endAt ?? startAt, startAt));
    const estimate = t('car.estimate', { duration });
    return perKmCents
      ? t(`price.perKm.${form}`, { price: estimate, rate: formatMoney(perKmCents) })
      : estimate;
  }

  function submitBooking(): void {
    if (!confirmedOffer) return;
    setConfirmedOffer(undefined);
    checkout.submit(
      { offerToken: confirmedOffer.token, hasDrivingLicence: true },
      getVehicleName(confirmedOffer),
    );
  }

  const summary = offer && {
    label: getEstimateLabel(offer, 'written'),
    spokenLabel: getEstimateLabel(offer, 'spoken'),
    value: formatMoney(offer.priceCents),
  };
  return (
    <CheckoutBar checkout={checkout} summary={summary}>
      {periodError && !checkout.isBusy ? (
        <Button
          label={t('car.confirm')}
          onPress={() =>
            showToast({ tone: 'danger', message: t(`errors.${periodError.code}`, { ...limits }) })
          }
        />
      ) : (
        <CheckoutButton
          checkout={checkout}
          label={t('car.confirm')}
          isDisabled={!offer}
          onPress={() => setConfirmedOffer(offer)}
        />
      )}
      <ConfirmDialog
        isOpen={confirmedOffer !== undefined}
        title={t('car.licence.title')}
        message={t('car.licence.message')}
        confirmLabel={t('car.licence.confirm')}
        onConfirm={submitBooking}
        onCancel={() => setConfirmedOffer(undefined)}
      />
    </CheckoutBar>
  );
}
