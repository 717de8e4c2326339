import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line/@x/journey';
import type { Journey, JourneyProblem, Leg, StreetDirection } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';

import { isRide } from './legs';

type TextForm = 'written' | 'spoken';

interface JourneyText {
  formatTimeRange: (journey: Journey) => string;
  formatSpokenTimes: (journey: Journey) => string;
  formatChanges: (journey: Journey) => string;
  formatCost: (journey: Journey, form?: TextForm) => string;
  /** Empty when the emissions are unknown. */
  formatEmissions: (journey: Journey) => string;
  /** The live counts or waiting time of a bike, car, taxi or carpool leg; otherwise empty. */
  formatAvailability: (leg: Leg) => string;
  formatDirection: (direction: StreetDirection) => string;
  formatProblem: (problem: JourneyProblem, journey: Journey) => string;
}

export function useJourneyText(): JourneyText {
  const { t } = useTranslation(['plan', 'mobility']);
  const formatters = useFormatters();
  const getLineLabel = useLineLabel();

  function formatEstimate(amountCents: number, form: TextForm): string {
    return form === 'spoken'
      ? t('mobility:price.about', { amount: formatters.formatMoney(amountCents) })
      : formatters.formatApproximateMoney(amountCents);
  }

  function formatCost(
    { estCostCents, isCostPartial, legs }: Journey,
    form: TextForm = 'written',
  ): string {
    if (estCostCents === 0) return t(isCostPartial ? 'cost.unknown' : 'cost.free');
    const isMetered = legs.some((leg) => leg.mode === 'taxi' || leg.mode === 'car');
    const amount = isMetered
      ? formatEstimate(estCostCents, form)
      : formatters.formatMoney(estCostCents);
    return isCostPartial ? t('cost.partial', { amount }) : amount;
  }

  function formatChanges({ transfers, directMode, legs }: Journey): string {
    // `transfers` omits the change to or from a bike or taxi.
    const feederCount = directMode ? 0 : legs.filter((leg) => isRide(leg) && !leg.transit).length;
    const count = transfers + feederCount;
    return count === 0 ? t('journey.direct') : t('journey.changes', { count });
  }

  function formatCount(noun: 'bikes' | 'docks' | 'cars' | 'seats', count?: number | null): string {
    return typeof count === 'number' ? t(`leg.${noun}`, { count }) : '';
  }

  function formatAvailability({ bike, car, carpool, taxi }: Leg): string {
    return joinDetails([
      formatCount('bikes', bike?.bikes),
      formatCount('docks', bike?.docks),
      formatCount('cars', car?.cars),
      formatCount('seats', carpool?.seats),
      taxi && t('leg.taxiWait', { duration: formatters.formatSpokenDuration(taxi.waitMin) }),
    ]);
  }

  function formatDirection({ maneuver, streetName, wayType }: StreetDirection): string {
    const action = t(`maneuver.${maneuver}`);
    const street = streetName ?? (wayType === 'street' ? null : t(`wayType.${wayType}`));
    if (!street) return action;
    const isTurn = maneuver !== 'depart' && maneuver !== 'continue';
    return t(isTurn ? 'maneuver.onto' : 'maneuver.along', { action, street });
  }

  function formatProblem({ kind, legIndex }: JourneyProblem, journey: Journey): string {
    const leg = journey.legs[legIndex];
    if (!leg) throw new RangeError(`legIndex=${legIndex} is outside journey.legs`);
    return t(`problem.${kind}`, {
      line: getLineLabel(leg.mode, leg.line),
      from: leg.fromName,
      to: leg.toName,
    });
  }

  return {
    formatTimeRange: ({ departAt, arriveAt }) =>
      `${formatters.formatTime(departAt)} – ${formatters.formatArrivalTime(arriveAt)}`,
    formatSpokenTimes: ({ departAt, arriveAt }) =>
      t('journey.spokenTimes', {
        departure: formatters.formatTime(departAt),
        arrival: formatters.formatArrivalTime(arriveAt),
      }),
    formatChanges,
    formatCost,
    formatEmissions: ({ co2Grams }) =>
      co2Grams === null ? '' : t('journey.emissions', { mass: formatters.formatMass(co2Grams) }),
    formatAvailability,
    formatDirection,
    formatProblem,
  };
}
