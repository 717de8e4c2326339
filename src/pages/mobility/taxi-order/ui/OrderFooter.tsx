import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePriceText } from '@/entities/mobility-session';
import { CheckoutButton, type Checkout } from '@/features/checkout';
import type { Offer } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Text } from '@/shared/ui';

interface OrderFooterProps {
  checkout: Checkout<'createSession'>;
  offer: Offer | undefined;
}

/** States the fare and the fee, because a small screen can clip the sheet but never the footer. */
export function OrderFooter({ checkout, offer }: OrderFooterProps): ReactElement {
  const { t } = useTranslation(['mobility', 'ui']);
  const { formatApproximateMoney, formatMoney } = useFormatters();
  const formatPrice = usePriceText();
  const formatFare = offer?.isEstimate ? formatApproximateMoney : formatMoney;

  function submitOrder(): void {
    if (!offer) return;
    checkout.submit({ offerToken: offer.token }, joinDetails([t('ui:mode.taxi'), offer.to?.label]));
  }

  return (
    <>
      {offer && offer.cancellationFeeCents > 0 && (
        <Text variant="caption" color="text-secondary" className="text-center">
          {t('taxi.feeRule', { fee: formatMoney(offer.cancellationFeeCents) })}
        </Text>
      )}
      <CheckoutButton
        checkout={checkout}
        label={joinDetails([t('action.taxi'), offer && formatFare(offer.priceCents)])}
        aria-label={joinSpoken([t('action.taxi'), offer && formatPrice(offer, 'spoken')])}
        isDisabled={!offer}
        onPress={submitOrder}
      />
    </>
  );
}
