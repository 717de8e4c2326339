import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Journey, Leg } from '@/shared/api';
import { getMinutesUntil, useFormatters } from '@/shared/lib';
import { Badge, Text, useTheme } from '@/shared/ui';

import { getLegStroke, isRide } from '../model/legs';
import { RideRow } from './RideRow';
import { StreetLegDetails } from './StreetLegDetails';
import { TimelineRow } from './TimelineRow';

const MIN_WALK_METERS = 25;

/** A journey from or to a stop has a walk of a few metres at that end, which would repeat its name. */
function dropNegligibleWalks(legs: Leg[]): Leg[] {
  if (legs.length === 1) return legs;
  return legs.filter((leg) => isRide(leg) || leg.distanceMeters >= MIN_WALK_METERS);
}

interface ConnectionRowProps {
  /** The ride that ends here. Undefined at the origin. */
  previousRide: Leg | undefined;
  /** The walk that starts here, or the next ride when the change needs no walk. */
  leg: Leg;
  nextRide: Leg | undefined;
}

function ConnectionRow({ previousRide, leg, nextRide }: ConnectionRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const theme = useTheme();
  const { formatTime, formatArrivalTime, formatDuration, formatSpokenDuration } = useFormatters();
  const walk = isRide(leg) ? undefined : leg;
  const platform = previousRide?.transit?.toPlatform;
  const platformLabel = platform ? t('leg.platform', { platform }) : undefined;
  const waitMinutes =
    previousRide && nextRide ? getMinutesUntil(nextRide.startAt, (walk ?? previousRide).endAt) : 0;

  return (
    <TimelineRow
      time={previousRide ? formatArrivalTime(previousRide.endAt) : formatTime(leg.startAt)}
      title={previousRide?.toName ?? leg.fromName}
      badge={platformLabel ? <Badge label={platformLabel} /> : null}
      spokenBadge={platformLabel}
      ringColor={previousRide ? getLegStroke(previousRide, theme) : theme.colors['text-secondary']}
      rail="dotted"
    >
      {walk && <StreetLegDetails leg={walk} />}
      {waitMinutes > 0 && (
        <Text
          variant="caption"
          color="text-secondary"
          aria-label={t('leg.wait', { duration: formatSpokenDuration(waitMinutes) })}
        >
          {t('leg.wait', { duration: formatDuration(waitMinutes) })}
        </Text>
      )}
    </TimelineRow>
  );
}

interface JourneyTimelineProps {
  journey: Journey;
  /** Labels each scheduled leg as step-free or unknown. */
  showsAccessibility: boolean;
  /** Extra content of a ride, such as its booking action. */
  renderRideFooter?: (leg: Leg) => ReactNode;
}

export function JourneyTimeline({
  journey,
  showsAccessibility,
  renderRideFooter,
}: JourneyTimelineProps): ReactElement {
  const { colors } = useTheme();
  const { formatArrivalTime } = useFormatters();
  const legs = dropNegligibleWalks(journey.legs);

  return (
    <View>
      {legs.map((leg, index) => {
        const previousLeg = legs[index - 1];
        const previousRide = previousLeg && isRide(previousLeg) ? previousLeg : undefined;
        return (
          <Fragment key={index}>
            {(!isRide(leg) || previousRide) && (
              <ConnectionRow
                previousRide={previousRide}
                leg={leg}
                nextRide={legs.slice(index).find(isRide)}
              />
            )}
            {isRide(leg) && (
              <RideRow leg={leg} showsAccessibility={showsAccessibility}>
                {renderRideFooter?.(leg)}
              </RideRow>
            )}
          </Fragment>
        );
      })}
      <TimelineRow
        time={formatArrivalTime(journey.arriveAt)}
        title={journey.to.label}
        ringColor={colors.text}
        rail="none"
      />
    </View>
  );
}
