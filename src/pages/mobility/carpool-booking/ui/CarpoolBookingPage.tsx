import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionNotice } from '@/entities/location';
import {
  findSelectedOffer,
  OfferResults,
  useBookingHandlers,
  useOffers,
  useRideLocations,
} from '@/features/book-ride';
import { PaymentChoice, useCheckout } from '@/features/checkout';
import { EndpointFields, useEndpointForm } from '@/features/search-journeys';
import { useRegion } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import {
  Card,
  EmptyState,
  NavigationHeader,
  Notice,
  Screen,
  Stepper,
  useIsLargeText,
} from '@/shared/ui';

import { BookingFooter } from './BookingFooter';
import { DepartureChip } from './DepartureChip';
import { RideOption } from './RideOption';

export function CarpoolBookingPage({
  route: { params = {} },
  navigation,
}: ScreenProps<'CarpoolBooking'>): ReactElement {
  const { t } = useTranslation('mobility');
  const { maxCarpoolSeatCount } = useRegion().limits;
  const isLargeText = useIsLargeText();
  const checkout = useCheckout('createSession', useBookingHandlers());
  const form = useEndpointForm({ from: params.from, to: params.to });
  const { from, to } = useRideLocations(form);
  const [startAt, setStartAt] = useState(params.departAt);
  const [seatCount, setSeatCount] = useState(1);
  // A selection belongs to its search: another route or time starts again from the first ride.
  const searchKey = JSON.stringify([form.from, form.to, startAt]);
  const [selection, setSelection] = useState({ searchKey, offerId: params.offerId });
  const selectedId = selection.searchKey === searchKey ? selection.offerId : undefined;

  const route = from && to && !form.hasSameEndpoints ? { from, to } : null;
  const query = useOffers(route && { ...route, service: 'carpool', startAt, seatCount });
  const selectedOffer = findSelectedOffer(query.data, selectedId);
  const isSelectionUnavailable = query.isSuccess && selectedId !== undefined && !selectedOffer;
  const hasTooFewSeats = query.data?.some(({ id, freeSeats }) => id === selectedId && freeSeats);
  // Unlike `route`, this is already true while the device is finding its position.
  const hasEndpoints = form.from !== null && form.to !== null && !form.hasSameEndpoints;
  const hasFooter = hasEndpoints && query.data?.length !== 0;

  return (
    <Screen
      header={<NavigationHeader title={t('carpool.title')} />}
      footer={hasFooter && <BookingFooter checkout={checkout} offer={selectedOffer} />}
      onRefresh={async () => route && query.refetch()}
    >
      <Card className="gap-2.5">
        <EndpointFields form={form} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <DepartureChip departAt={startAt} onChange={setStartAt} />
          <View className={isLargeText ? 'w-full' : 'min-w-[190px]'}>
            <Stepper
              label={t('carpool.seats')}
              value={seatCount}
              min={1}
              max={maxCarpoolSeatCount}
              onChange={setSeatCount}
            />
          </View>
        </View>
      </Card>
      {!form.from && <PositionNotice />}
      {!form.to && (
        <EmptyState
          icon="account-group"
          color="mode-carpool"
          title={t('carpool.introTitle')}
          message={t('carpool.introMessage')}
          action={{ label: t('taxi.chooseTo'), onPress: () => form.pickEndpoint('to') }}
        />
      )}
      {isSelectionUnavailable && !checkout.isBusy && (
        <Notice
          tone="warning"
          title={t(hasTooFewSeats ? 'carpool.tooFewSeats' : 'carpool.unavailable')}
        />
      )}
      {hasEndpoints && (
        <OfferResults
          title={t('carpool.choose')}
          query={query}
          emptyState={{
            icon: 'car-off',
            color: 'mode-carpool',
            title: t('carpool.emptyTitle'),
            message: t('carpool.emptyMessage'),
            action: {
              label: t('summary.otherWays'),
              onPress: () =>
                navigation.navigate('JourneyResults', {
                  from: form.from ?? 'current',
                  to: form.to ?? 'current',
                  excludedModes: ['carpool'],
                }),
            },
          }}
          renderOffers={(offers) =>
            from &&
            offers.map((offer) => (
              <RideOption
                key={offer.id}
                offer={offer}
                origin={from}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelection({ searchKey, offerId: offer.id })}
              />
            ))
          }
        />
      )}
      {selectedOffer && <PaymentChoice checkout={checkout} />}
    </Screen>
  );
}
