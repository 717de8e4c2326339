import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getPickupEtaMin,
  getRideMap,
  RideScreen,
  useSessionStatus,
} from '@/entities/mobility-session';
import { useRegion, type SessionState } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { useFormatters } from '@/shared/lib';
import { getBounds } from '@/shared/map';
import { SegmentedProgress, Text } from '@/shared/ui';

import type { ActiveRideProps } from './activeRideProps';
import { BookingRows } from './BookingRows';
import { CancelButton } from './CancelButton';
import { RideHeading } from './RideHeading';

const STEPS = [
  { state: 'requested', name: 'ordered' },
  { state: 'confirmed', name: 'onTheWay' },
  { state: 'in_progress', name: 'onBoard' },
  { state: 'completed', name: 'arrived' },
] as const;

function TaxiProgress({ state }: { state: SessionState }): ReactElement {
  const { t } = useTranslation('mobility');
  const labels = STEPS.map(({ name }) => t(`taxi.step.${name}`));
  const stepIndex = STEPS.findIndex((step) => step.state === state);
  const spokenLabel = t('taxi.spokenStep', {
    number: stepIndex + 1,
    total: STEPS.length,
    step: labels[stepIndex] ?? '',
  });
  return (
    <View accessible aria-label={spokenLabel} className="gap-1.5">
      <SegmentedProgress total={STEPS.length} filled={stepIndex + 1} />
      <View className="flex-row gap-[3px]">
        {labels.map((label, index) => (
          <Text
            key={label}
            variant="micro"
            weight={index === stepIndex ? 'semibold' : 'regular'}
            color={index === stepIndex ? 'brand' : 'text-secondary'}
            maxFontSizeMultiplier={1.3}
            className="flex-1"
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TaxiRide({ session, notices }: ActiveRideProps): ReactElement {
  const { formatDuration } = useFormatters();
  const status = useSessionStatus(session);
  const { liveDataMaxAgeMin } = useRegion().limits;
  const etaMin = useClockValue((now) => getPickupEtaMin(session, now, liveDataMaxAgeMin));
  const { state, from, tracking, actions } = session;
  const { camera, routes } = getRideMap(session);
  const position = tracking?.position;
  const isApproaching = state === 'confirmed';
  const text = isApproaching && etaMin ? formatDuration(etaMin) : undefined;

  return (
    <RideScreen
      map={{
        routes,
        camera: isApproaching && position ? { bounds: getBounds([from, position]) } : camera,
        pins: position ? [{ id: 'taxi', kind: 'taxi', ...position, text }] : [],
      }}
      footer={actions.includes('cancel') && <CancelButton session={session} />}
    >
      <RideHeading {...status} />
      <TaxiProgress state={state} />
      {notices}
      <BookingRows session={session} />
    </RideScreen>
  );
}
