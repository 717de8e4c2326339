import { useTranslation } from 'react-i18next';

import { useActiveTrip, useInstructionText, useTripColors } from '@/features/guide-trip';
import { getReadableTextColor } from '@/shared/lib';
import { useTheme } from '@/shared/ui';

import { findReplanningStart } from './replanning';

type InstructionText = NonNullable<ReturnType<typeof useInstructionText>>;
type BannerText = Omit<InstructionText, 'kind'> & { kind?: InstructionText['kind'] };

interface BannerContent {
  instruction: BannerText | null;
  spokenInstruction: BannerText | null;
  fillColor: string;
  textColor: string;
}

/** The current instruction, unless it would lead to a ride that the traveller cannot take. */
export function useBannerContent(): BannerContent {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const instruction = useInstructionText();
  const spokenInstruction = useInstructionText({ isSpoken: true });
  const tripColors = useTripColors();
  const isOutdated = useActiveTrip((trip) => findReplanningStart(trip)?.kind === 'on_foot');
  if (!isOutdated) return { instruction, spokenInstruction, ...tripColors };

  const warning: BannerText = {
    icon: 'alert-circle-outline',
    title: t('alternative.bannerTitle'),
    detail: t('alternative.bannerDetail'),
  };
  return {
    instruction: warning,
    spokenInstruction: warning,
    fillColor: colors.danger,
    textColor: getReadableTextColor(colors.danger),
  };
}
