import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJourneyText } from '@/entities/journey';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Icon, Notice, Touchable } from '@/shared/ui';

import { useActiveTrip } from '../model/activeTripStore';
import { getExpectedArrivalMs } from '../model/instruction';
import { findTripProblem } from '../model/tripProblem';
import { useInstructionText } from '../model/useInstructionText';
import { useTripColors } from '../model/useTripColors';
import { InstructionContent } from './InstructionContent';

export function ActiveTripBar(): ReactElement | null {
  const { t } = useTranslation('guidance');
  const navigation = useAppNavigation();
  const { formatArrivalTime } = useFormatters();
  const { formatProblem } = useJourneyText();
  const instruction = useInstructionText();
  const spokenInstruction = useInstructionText({ isSpoken: true });
  const { fillColor, textColor } = useTripColors();
  const summary = useActiveTrip(({ journey, progress }) => [
    journey.to.label,
    progress.legIndex < journey.legs.length &&
      t('arriveAt', { time: formatArrivalTime(getExpectedArrivalMs(journey, progress)) }),
  ]);
  const problemTitle = useActiveTrip((trip) => {
    const problem = findTripProblem(trip);
    return problem && formatProblem(problem, trip.journey);
  });
  if (!instruction || !spokenInstruction || !summary) return null;

  function openGuidance(): void {
    navigation.navigate('TripGuidance');
  }

  if (problemTitle)
    return (
      <Notice
        tone="danger"
        title={problemTitle}
        message={t('alternative.open')}
        onPress={openGuidance}
      />
    );

  // Under "Get off at the next stop", the trip's destination would read as the name of that stop.
  const isAlighting = instruction.kind === 'alight';
  const spokenDetail = isAlighting ? spokenInstruction.detail : joinSpoken(summary);
  return (
    <Touchable
      feedback="scale"
      aria-label={joinSpoken([t('activeTrip'), spokenInstruction.title, spokenDetail])}
      onPress={openGuidance}
      className="flex-row items-center gap-3 rounded-card px-4 py-3"
      style={{ backgroundColor: fillColor }}
    >
      <InstructionContent
        size="small"
        icon={instruction.icon}
        title={instruction.title}
        detail={isAlighting ? instruction.detail : joinDetails(summary)}
        color={textColor}
      />
      <Icon name="chevron-right" customColor={textColor} />
    </Touchable>
  );
}
