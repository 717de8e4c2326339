import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MobilitySession } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';
import { IconCircle, Text, type ColorName, type IconName } from '@/shared/ui';

function getAppearance({ state, endReason, isUnderReview }: MobilitySession): {
  name: IconName;
  color: ColorName;
} {
  if (isUnderReview) return { name: 'clipboard-text-clock-outline', color: 'brand' };
  if (state === 'completed') return { name: 'check-bold', color: 'success' };
  if (endReason === 'cancelled_by_user') return { name: 'close-thick', color: 'text-secondary' };
  return { name: 'alert-outline', color: 'warning' };
}

/** How a session ended and what it costs. */
export function SessionOutcome({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const { formatMoney } = useFormatters();
  const { service, state, endReason, amountCents, isUnderReview, paymentMethodId } = session;

  function getTitle(): string {
    if (service === 'carpool' && endReason === 'cancelled_by_partner')
      return t('summary.reason.cancelled_by_driver');
    const isSettled = state === 'completed' && !isUnderReview;
    return endReason && !isSettled
      ? t(`summary.reason.${endReason}`)
      : t(`summary.completed.${service}`);
  }

  function getBillingText(): string {
    if (isUnderReview) return t('summary.underReviewHint');
    if (amountCents === null) return t('summary.pricePendingHint');
    if (amountCents === 0) return t('summary.noCharge');
    return joinDetails([
      state === 'cancelled' && t('summary.fee'),
      t(paymentMethodId ? 'price.billedToCard' : 'price.onStatement'),
    ]);
  }

  return (
    <View className="items-center gap-1 px-4 pb-4 pt-2">
      <IconCircle {...getAppearance(session)} size={72} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {getTitle()}
      </Text>
      {amountCents ? (
        <Text variant="hero" isTabular>
          {formatMoney(amountCents)}
        </Text>
      ) : null}
      <Text color="text-secondary" aria-live="polite" className="text-center">
        {getBillingText()}
      </Text>
    </View>
  );
}
