import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRideTimeText } from '@/entities/mobility-session';
import { CheckoutBar, CheckoutButton, type Checkout } from '@/features/checkout';
import type { Offer } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';

interface BookingFooterProps {
  checkout: Checkout<'createSession'>;
  offer: Offer | undefined;
}

export function BookingFooter({ checkout, offer }: BookingFooterProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const { formatMoney } = useFormatters();
  const { formatShortDateTime } = useRideTimeText();

  function getSummary({ startAt, seatCount, cancellationFeeCents, priceCents }: Offer): {
    label: string;
    value: string;
  } {
    const feeRule =
      cancellationFeeCents > 0
        ? t('carpool.feeRule', { fee: formatMoney(cancellationFeeCents) })
        : t('carpool.freeCancellation');
    return {
      label: joinDetails([formatShortDateTime(startAt), t('seats', { count: seatCount }), feeRule]),
      value: formatMoney(priceCents),
    };
  }

  function submitBooking(): void {
    if (offer)
      checkout.submit(
        { offerToken: offer.token },
        joinDetails([t('ui:mode.carpool'), offer.to?.label]),
      );
  }

  return (
    <CheckoutBar checkout={checkout} summary={offer && getSummary(offer)}>
      <CheckoutButton
        checkout={checkout}
        label={t('carpool.book')}
        isDisabled={!offer}
        onPress={submitBooking}
      />
    </CheckoutBar>
  );
}
