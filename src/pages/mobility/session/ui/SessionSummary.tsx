import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OverdueNotice, useBillingSummary } from '@/entities/billing';
import { BOOKING_ROUTE_NAMES, hasDriver } from '@/entities/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { useIsScreenActive } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { ActionBar, Button, NavigationHeader, Screen } from '@/shared/ui';

import { RideDetails } from './RideDetails';
import { SessionOutcome } from './SessionOutcome';

const BILLING_POLLING_INTERVAL_MS = 5_000;

/** A job charges the card after the ride is billed, so a decline is known only a moment later. */
function useHasDeclinedCharge({ amountCents, paymentMethodId }: MobilitySession): boolean {
  const isChargedToCard = Boolean(amountCents && paymentMethodId);
  const isPolling = useIsScreenActive() && isChargedToCard;
  const { data: summary } = useBillingSummary(isPolling ? BILLING_POLLING_INTERVAL_MS : undefined);
  return isChargedToCard && summary?.isBlocked === true;
}

function RebookingButtons({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { service, from, to } = session;

  function openBooking(): void {
    if (hasDriver(service))
      navigation.replace(BOOKING_ROUTE_NAMES[service], { from, to: to ?? undefined });
    else navigation.replace(BOOKING_ROUTE_NAMES[service]);
  }

  return (
    <>
      <Button label={t(`summary.rebook.${service}`)} onPress={openBooking} />
      {hasDriver(service) && to && (
        <Button
          variant="secondary"
          label={t('summary.otherWays')}
          onPress={() =>
            navigation.navigate('JourneyResults', { from, to, excludedModes: [service] })
          }
        />
      )}
    </>
  );
}

export function SessionSummary({ session }: { session: MobilitySession }): ReactElement {
  const { t } = useTranslation('mobility');
  const navigation = useAppNavigation();
  const { state, endReason } = session;
  const hasDeclinedCharge = useHasDeclinedCharge(session);
  const needsRebooking = state !== 'completed' && endReason !== 'cancelled_by_user';

  return (
    <Screen
      header={<NavigationHeader icon="close" />}
      footer={
        <ActionBar>
          {needsRebooking ? (
            <RebookingButtons session={session} />
          ) : (
            <Button label={t('summary.done')} onPress={navigation.goBack} />
          )}
        </ActionBar>
      }
    >
      <View className="grow justify-center gap-3">
        <SessionOutcome session={session} hasDeclinedCharge={hasDeclinedCharge} />
        {hasDeclinedCharge && <OverdueNotice />}
        <RideDetails session={session} />
      </View>
    </Screen>
  );
}
