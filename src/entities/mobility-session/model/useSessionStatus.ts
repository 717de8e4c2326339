import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useRegion, type MobilitySession } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';

import { getPickupEtaMin } from './sessionState';
import { useRideTimeText } from './useRideTimeText';
import { useVehicleText } from './useVehicleText';

interface SessionStatus {
  title: string;
  /** Set when `title` has an abbreviated unit. */
  spokenTitle?: string;
  subtitle: string;
}

/** Describes an unfinished session in two lines. */
export function useSessionStatus(session: MobilitySession): SessionStatus {
  const { t } = useTranslation(['mobility', 'ui']);
  const { formatArrivalTime, formatDuration, formatSpokenDuration } = useFormatters();
  const { formatInlineDateTime, formatShortDateTime } = useRideTimeText();
  const { getVehicleName } = useVehicleText();
  const { liveDataMaxAgeMin } = useRegion().limits;
  const { service, state, from, to, startAt, endAt } = session;
  const bookingTitle = joinDetails([t(`ui:mode.${service}`), formatInlineDateTime(startAt)]);

  function getBikeStatus(now: Date): SessionStatus {
    if (state !== 'in_progress') return { title: t('bike.unlocking'), subtitle: from.label };
    const durationMin = Math.max(1, differenceInMinutes(now, startAt));
    return {
      title: joinDetails([getVehicleName(session), formatDuration(durationMin)]),
      spokenTitle: joinSpoken([getVehicleName(session), formatSpokenDuration(durationMin)]),
      subtitle: t('bike.startedAt', { station: from.label, time: formatShortDateTime(startAt) }),
    };
  }

  function getCarStatus(): SessionStatus {
    if (state === 'in_progress' && endAt) {
      return {
        title: t('car.returnBy', { time: formatShortDateTime(endAt) }),
        subtitle: joinDetails([getVehicleName(session), from.label]),
      };
    }
    const until = endAt && t('car.until', { time: formatShortDateTime(endAt, startAt) });
    return { title: bookingTitle, subtitle: joinDetails([from.label, until]) };
  }

  function getOnBoardStatus(): SessionStatus {
    return {
      title: endAt
        ? t('session.arriveAt', { time: formatArrivalTime(endAt) })
        : t('session.onBoard'),
      subtitle: to?.label
        ? t('session.destination', { address: to.label })
        : getVehicleName(session),
    };
  }

  function getPickupTitles(now: Date): Omit<SessionStatus, 'subtitle'> {
    if (state === 'requested') return { title: t('taxi.searching') };
    const etaMin = getPickupEtaMin(session, now, liveDataMaxAgeMin);
    if (!etaMin) return { title: t(etaMin === null ? 'taxi.onTheWay' : 'taxi.arriving') };
    return {
      title: t('taxi.arrivesIn', { duration: formatDuration(etaMin) }),
      spokenTitle: t('taxi.arrivesIn', { duration: formatSpokenDuration(etaMin) }),
    };
  }

  return useClockValue((now) => {
    if (state === 'completed') {
      return {
        title: bookingTitle,
        subtitle: t(session.isUnderReview ? 'summary.underReview' : 'summary.pricePending'),
      };
    }
    if (service === 'bike') return getBikeStatus(now);
    if (service === 'taxi' && state !== 'in_progress') {
      return {
        ...getPickupTitles(now),
        subtitle: from.label && t('taxi.waitAt', { address: from.label }),
      };
    }
    if (state === 'requested')
      return { title: bookingTitle, subtitle: t('session.awaitingConfirmation') };
    if (service === 'car') return getCarStatus();
    if (state === 'in_progress') return getOnBoardStatus();
    return {
      title: bookingTitle,
      subtitle: from.label && t('carpool.meetAt', { address: from.label }),
    };
  });
}
