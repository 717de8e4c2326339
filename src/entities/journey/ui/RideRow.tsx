import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge, useLineLabel } from '@/entities/line/@x/journey';
import type { Leg } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Badge, DelayBadge, getDelayTone, Text, useTheme } from '@/shared/ui';

import { getDepartureDelayMinutes, getLegStroke } from '../model/legs';
import { useJourneyText } from '../model/useJourneyText';
import { StreetLegDetails } from './StreetLegDetails';
import { TimelineRow } from './TimelineRow';
import { TransitLegDetails } from './TransitLegDetails';

function VehicleLegDetails({ leg }: { leg: Leg }): ReactElement {
  const getLineLabel = useLineLabel();
  const { formatAvailability } = useJourneyText();
  const modeLabel = getLineLabel(leg.mode);
  const availability = formatAvailability(leg);
  return (
    <View className="gap-1.5 pt-1.5">
      <View
        accessible
        aria-label={joinSpoken([modeLabel, availability])}
        className="flex-row items-center gap-2"
      >
        <LineBadge mode={leg.mode} name={null} />
        <Text className="flex-1">{availability || modeLabel}</Text>
      </View>
      <StreetLegDetails leg={leg} />
    </View>
  );
}

interface RideRowProps {
  leg: Leg;
  showsAccessibility: boolean;
  children: ReactNode;
}

export function RideRow({ leg, showsAccessibility, children }: RideRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatTime, formatSpokenDelay } = useFormatters();
  const theme = useTheme();
  const { transit } = leg;
  const delayMinutes = transit?.isCancelled ? null : getDepartureDelayMinutes(leg);
  const badge = transit?.isCancelled ? (
    <Badge tone="danger" label={t('leg.cancelled')} />
  ) : (
    delayMinutes !== null && <DelayBadge delayMinutes={delayMinutes} />
  );
  const spokenDelay = delayMinutes === null ? undefined : formatSpokenDelay(delayMinutes);

  return (
    <TimelineRow
      time={formatTime(leg.startAt)}
      timeColor={delayMinutes === null ? 'text' : getDelayTone(delayMinutes)}
      scheduledTime={transit && delayMinutes ? formatTime(transit.scheduledStartAt) : undefined}
      title={leg.fromName}
      badge={badge}
      spokenBadge={transit?.isCancelled ? t('leg.cancelled') : spokenDelay}
      ringColor={getLegStroke(leg, theme)}
      rail="solid"
    >
      {transit ? (
        <TransitLegDetails leg={leg} transit={transit} showsAccessibility={showsAccessibility} />
      ) : (
        <VehicleLegDetails leg={leg} />
      )}
      {children}
    </TimelineRow>
  );
}
