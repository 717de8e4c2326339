import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Statement } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Text } from '@/shared/ui';

import { AmountRow } from './AmountRow';
import { StatementBadge } from './StatementBadge';

export function StatementRow({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney, formatMonth } = useFormatters();
  const navigation = useAppNavigation();
  const month = formatMonth(statement.month);
  const total = formatMoney(statement.totalCents);
  return (
    <AmountRow
      aria-label={joinSpoken([month, total, t(`statement.state.${statement.state}`)])}
      title={month}
      subtitle={
        <View className="mt-1 flex-row">
          <StatementBadge statement={statement} />
        </View>
      }
      amount={
        <Text variant="heading" isTabular>
          {total}
        </Text>
      }
      hasChevron
      onPress={() => navigation.navigate('StatementDetail', { statementId: statement.id })}
    />
  );
}
