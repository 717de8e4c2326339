import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVatLabel } from '@/entities/billing';
import type { StatementDetail } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import { Card, DetailRow, Divider, SectionHeader, Text } from '@/shared/ui';

export function StatementTotals({ statement }: { statement: StatementDetail }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const getVatLabel = useVatLabel();
  const { alreadyPaidCents, billedCents, chargedCents, totalCents, vatTotals } = statement;
  return (
    <>
      <SectionHeader title={t('statement.totals')} />
      <Card className="gap-2.5">
        <DetailRow label={t('statement.total')} value={formatMoney(totalCents)} />
        {vatTotals.map(({ vatPercent, vatCents }) => (
          <DetailRow
            key={vatPercent}
            label={getVatLabel(vatPercent)}
            value={formatMoney(vatCents)}
          />
        ))}
        <Divider />
        <DetailRow label={t('statement.alreadyPaid')} value={formatMoney(alreadyPaidCents)} />
        <DetailRow label={t('statement.billed')} value={formatMoney(billedCents)} />
        {chargedCents !== null && chargedCents !== billedCents && (
          <Text variant="caption" color="text-secondary">
            {t('statement.combinedCharge', { amount: formatMoney(chargedCents) })}
          </Text>
        )}
      </Card>
    </>
  );
}
