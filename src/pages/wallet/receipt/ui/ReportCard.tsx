import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProblemReport } from '@/shared/api';
import { getNow } from '@/shared/clock';
import { joinDetails, useFormatters } from '@/shared/lib';
import { Badge, Card, Text } from '@/shared/ui';

export function ReportCard({ report }: { report: ProblemReport }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDayAndTime, formatMoney } = useFormatters();
  const { answer, createdAt, creditedCents, message, reason, resolvedAt, state } = report;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="text-secondary" className="shrink">
          {joinDetails([reason && t('report.yours'), formatDayAndTime(createdAt, getNow())])}
        </Text>
        <Badge label={t(`report.state.${state}`)} tone={state === 'open' ? 'warning' : 'success'} />
      </View>
      <View>
        <Text weight="semibold">
          {reason ? t(`report.reasons.${reason}`) : t('report.rideReview')}
        </Text>
        {message ? <Text color="text-secondary">{message}</Text> : null}
      </View>
      <View className="gap-1 rounded-control bg-surface-muted p-3">
        <Text variant="caption" color="text-secondary">
          {resolvedAt
            ? joinDetails([t('report.answer'), formatDayAndTime(resolvedAt, getNow())])
            : t('report.nextStep')}
        </Text>
        {answer ? <Text selectable>{answer}</Text> : null}
        {creditedCents ? (
          <Text weight="semibold" color="success">
            {t('report.credited', { amount: formatMoney(creditedCents) })}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
