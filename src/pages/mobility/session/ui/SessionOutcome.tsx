import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { MobilitySession } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { IconCircle, Text, useLiveRegion, type ColorName, type IconName } from '@/shared/ui';

function getAppearance({ state, endReason, isUnderReview }: MobilitySession): {
  name: IconName;
  color: ColorName;
} {
  if (isUnderReview) return { name: 'clipboard-text-clock-outline', color: 'brand' };
  if (state === 'completed') return { name: 'check-bold', color: 'success' };
  if (endReason === 'cancelled_by_user') return { name: 'close-thick', color: 'text-secondary' };
  return { name: 'alert-outline', color: 'warning' };
}

interface SessionOutcomeProps {
  session: MobilitySession;
  hasDeclinedCharge: boolean;
}

/** How a session ended and what it costs. */
export function SessionOutcome({ session, hasDeclinedCharge }: SessionOutcomeProps): ReactElement {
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
    if (isUnderReview)
      return t(service === 'bike' ? 'summary.meterStopped' : 'summary.underReviewHint');
    if (amountCents === null) return t('summary.pricePendingHint');
    if (amountCents === 0) return t('summary.noCharge');
    return joinDetails([
      state === 'cancelled' && t('summary.fee'),
      !hasDeclinedCharge && t(paymentMethodId ? 'price.billedToCard' : 'price.onStatement'),
    ]);
  }

  const amount = amountCents ? formatMoney(amountCents) : null;
  const billingText = getBillingText();
  const liveRegionProps = useLiveRegion(joinSpoken([getTitle(), amount, billingText]));
  return (
    <View {...liveRegionProps} className="items-center gap-1 px-4 pb-3">
      <Animated.View entering={ZoomIn}>
        <IconCircle {...getAppearance(session)} size={72} />
      </Animated.View>
      <Text role="heading" variant="title" className="mt-3 text-center">
        {getTitle()}
      </Text>
      {amount ? (
        <Text variant="hero" isTabular>
          {amount}
        </Text>
      ) : null}
      {billingText ? (
        <Text color="text-secondary" className="text-center">
          {billingText}
        </Text>
      ) : null}
    </View>
  );
}
