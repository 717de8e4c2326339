import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findSelectedOffer,
  OfferResults,
  StationField,
  useBookingHandlers,
  useOffers,
  useStationChoice,
} from '@/features/book-ride';
import { PaymentChoice, useCheckout } from '@/features/checkout';
import { useRegion, type Offer } from '@/shared/api';
import { getNow, useClockValue } from '@/shared/clock';
import type { ScreenProps } from '@/shared/navigation';
import { NavigationHeader, Notice, Screen } from '@/shared/ui';

import { clampDuration, findPeriodError, getInitialPeriod } from '../model/bookingPeriod';
import { BookingFooter } from './BookingFooter';
import { CarOption } from './CarOption';
import { PeriodFields } from './PeriodFields';

export function CarBookingPage({
  route: { params = {} },
}: ScreenProps<'CarBooking'>): ReactElement {
  const { t } = useTranslation('mobility');
  const { limits } = useRegion();
  const checkout = useCheckout('createSession', useBookingHandlers());
  const stationChoice = useStationChoice('car', params.station);
  const [period, setPeriod] = useState(() => getInitialPeriod(params, getNow(), limits));
  const [selectedId, setSelectedId] = useState<string>();

  const { station } = stationChoice;
  const periodError = useClockValue((now) => findPeriodError(period, now, limits));
  // The server quotes no invalid duration, so the list shows the cars for the suggested one.
  const { startAt, endAt } = clampDuration(period, limits);
  const query = useOffers(
    station
      ? {
          service: 'car',
          stationId: station.id,
          startAt: startAt.toISOString(),
          endAt: endAt.toISOString(),
        }
      : null,
  );
  const selectedOffer = findSelectedOffer(query.data, selectedId);
  const isSelectionUnavailable = query.isSuccess && selectedId !== undefined && !selectedOffer;

  function renderCar(offer: Offer): ReactElement {
    return (
      <CarOption
        key={offer.id}
        offer={offer}
        isSelected={offer === selectedOffer}
        onSelect={() => setSelectedId(offer.id)}
      />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title={t('car.title')} />}
      footer={<BookingFooter checkout={checkout} offer={selectedOffer} periodError={periodError} />}
      onRefresh={async () => station && query.refetch()}
    >
      <StationField choice={stationChoice} onChange={() => setSelectedId(undefined)} />
      <PeriodFields period={period} error={periodError} onChange={setPeriod} />
      {isSelectionUnavailable && !checkout.isBusy && (
        <Notice tone="warning" title={t('car.unavailable')} />
      )}
      {station && (
        <OfferResults
          title={t('car.choose')}
          query={query}
          emptyState={{
            icon: 'car-off',
            color: 'mode-car',
            title: t('car.emptyTitle'),
            message: t('car.emptyMessage'),
            action: {
              label: t('station.changeSpoken'),
              onPress: () => stationChoice.setIsSheetOpen(true),
            },
          }}
          renderOffers={(offers) =>
            partition(offers, ({ isAvailable }) => isAvailable)
              .flat()
              .map(renderCar)
          }
        />
      )}
      {selectedOffer && <PaymentChoice checkout={checkout} />}
    </Screen>
  );
}
