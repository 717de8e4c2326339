import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceBar, StatementBadge, useCardLabel } from '@/entities/billing';
import type { StatementDetail } from '@/shared/api';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Card, Text } from '@/shared/ui';

export function StatementSummary({ statement }: { statement: StatementDetail }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const getCardLabel = useCardLabel();
  const getSpokenCardLabel = useCardLabel('spoken');
  const { services, state, totalCents } = statement;
  const card = state === 'paid' && statement.card;
  const vatText = t('statement.vatIncluded');
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="hero">{formatMoney(totalCents)}</Text>
        <StatementBadge statement={statement} />
      </View>
      <ServiceBar services={services} />
      <Text
        aria-label={joinSpoken([card && getSpokenCardLabel(card), vatText])}
        variant="caption"
        color="text-secondary"
      >
        {joinDetails([card && getCardLabel(card), vatText])}
      </Text>
    </Card>
  );
}
