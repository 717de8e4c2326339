import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRide, useJourneyText } from '@/entities/journey';
import type { Journey } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { Text } from '@/shared/ui';

interface FactProps {
  label: string;
  value: string;
  spokenLabel?: string;
}

function Fact({ label, value, spokenLabel = joinSpoken([label, value]) }: FactProps): ReactElement {
  return (
    <View
      accessible
      aria-label={spokenLabel}
      className="grow rounded-control bg-surface-muted px-3 py-2.5"
    >
      <Text weight="bold">{value}</Text>
      <Text variant="caption" color="text-secondary">
        {label}
      </Text>
    </View>
  );
}

export function JourneyFacts({ journey }: { journey: Journey }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatMass, formatDistance, formatSpokenDistance } = useFormatters();
  const { formatCost } = useJourneyText();
  const walkMeters = journey.legs.reduce(
    (sum, leg) => sum + (isRide(leg) ? 0 : leg.distanceMeters),
    0,
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Fact
          label={t('detail.cost')}
          value={formatCost(journey)}
          spokenLabel={joinSpoken([t('detail.cost'), formatCost(journey, 'spoken')])}
        />
        {journey.co2Grams !== null && (
          <Fact
            label={t('detail.emissions')}
            value={formatMass(journey.co2Grams)}
            spokenLabel={t('journey.spokenEmissions', { count: journey.co2Grams })}
          />
        )}
        {walkMeters > 0 && (
          <Fact
            label={t('detail.walking')}
            value={formatDistance(walkMeters)}
            spokenLabel={joinSpoken([t('detail.walking'), formatSpokenDistance(walkMeters)])}
          />
        )}
      </View>
      {journey.isCostPartial && (
        <Text variant="caption" color="text-secondary">
          {t('cost.partialHint')}
        </Text>
      )}
      {journey.legs.some((leg) => leg.car) && (
        <Text variant="caption" color="text-secondary">
          {t('cost.roundTripHint')}
        </Text>
      )}
    </>
  );
}
