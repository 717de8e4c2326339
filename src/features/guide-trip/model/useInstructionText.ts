import { useTranslation } from 'react-i18next';

import { useJourneyText } from '@/entities/journey';
import { getModeIcon, useLineLabel } from '@/entities/line';
import type { Leg } from '@/shared/api';
import { joinDetails, MAX_COUNTDOWN_MINUTES, useFormatters, useStartOfToday } from '@/shared/lib';
import type { IconName } from '@/shared/ui';

import { useActiveTrip } from './activeTripStore';
import { getInstruction, type Instruction } from './instruction';

const VEHICLE_MODES = ['bike', 'car', 'taxi', 'carpool'] as const;

interface InstructionText {
  icon: IconName;
  title: string;
  detail: string;
}

type DescribedInstruction = InstructionText & Pick<Instruction, 'kind'>;

function findVehicleMode(leg: Leg): (typeof VEHICLE_MODES)[number] | undefined {
  return VEHICLE_MODES.find((mode) => mode === leg.mode);
}

/** Null without an active trip. With `isSpoken`, units are written in full for a screen reader. */
export function useInstructionText({ isSpoken = false } = {}): DescribedInstruction | null {
  const { t } = useTranslation(['guidance', 'plan']);
  const { formatTime, formatDay, ...formatters } = useFormatters();
  const formatDuration = isSpoken ? formatters.formatSpokenDuration : formatters.formatDuration;
  const formatDistance = isSpoken ? formatters.formatSpokenDistance : formatters.formatDistance;
  const { formatAvailability, formatDirection } = useJourneyText();
  const getLineLabel = useLineLabel();
  const today = useStartOfToday();

  function describeLeaving(leg: Leg, minutes: number): InstructionText {
    const isSoon = minutes <= MAX_COUNTDOWN_MINUTES;
    return {
      icon: 'clock-outline',
      title: isSoon
        ? t('leaveIn', { duration: formatDuration(minutes) })
        : t('leaveAt', { time: formatTime(leg.startAt) }),
      detail: joinDetails([
        !isSoon && formatDay(leg.startAt, today),
        t('follow.walk', { destination: leg.toName }),
      ]),
    };
  }

  function describeBoarding(leg: Leg, minutes: number): InstructionText {
    const { transit } = leg;
    const isSoon = minutes >= 1 && minutes <= MAX_COUNTDOWN_MINUTES;
    const details = transit
      ? [
          transit.fromPlatform && t('plan:leg.platform', { platform: transit.fromPlatform }),
          t('plan:leg.direction', { direction: transit.direction }),
          isSoon ? t('departsIn', { duration: formatDuration(minutes) }) : formatTime(leg.startAt),
        ]
      : [leg.fromName, formatAvailability(leg)];
    return {
      icon: getModeIcon(leg.mode),
      title: t(`board.${findVehicleMode(leg) ?? 'transit'}`, {
        line: getLineLabel(leg.mode, leg.line),
      }),
      detail: joinDetails(details),
    };
  }

  function describeStreetLeg({
    leg,
    minutesToEnd,
    remainingMeters,
    nextTurn,
  }: Extract<Instruction, { kind: 'follow_street' }>): InstructionText {
    return {
      icon: getModeIcon(leg.mode),
      title: t(`follow.${findVehicleMode(leg) ?? 'walk'}`, { destination: leg.toName }),
      detail: nextTurn
        ? t('nextTurn', {
            direction: formatDirection(nextTurn.direction),
            distance: formatDistance(nextTurn.remainingMeters),
          })
        : joinDetails([formatDistance(remainingMeters), formatDuration(minutesToEnd)]),
    };
  }

  function describeInstruction(instruction: Instruction, destination: string): InstructionText {
    switch (instruction.kind) {
      case 'leave':
        return describeLeaving(instruction.leg, instruction.minutesToStart);
      case 'board':
        return describeBoarding(instruction.leg, instruction.minutesToStart);
      case 'follow_street':
        return describeStreetLeg(instruction);
      case 'ride':
        return {
          icon: getModeIcon(instruction.leg.mode),
          title: t('stopsLeft', { count: instruction.stopCount }),
          detail: joinDetails([
            t('getOffAt', { stop: instruction.leg.toName }),
            formatDuration(instruction.minutesToEnd),
          ]),
        };
      case 'alight':
        return {
          icon: 'exit-run',
          title: t('alight'),
          detail: joinDetails([instruction.leg.toName, formatDuration(instruction.minutesToEnd)]),
        };
      case 'arrive':
        return { icon: 'flag-checkered', title: t('arrived'), detail: destination };
    }
  }

  return useActiveTrip(({ journey, progress }) => {
    const instruction = getInstruction(journey.legs, progress, progress.updatedAtMs);
    return { kind: instruction.kind, ...describeInstruction(instruction, journey.to.label) };
  });
}
