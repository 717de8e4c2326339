import type { ReactElement } from 'react';

import type { StatementLine } from '@/shared/api';
import { getNow } from '@/shared/clock';
import { useLanguage } from '@/shared/i18n';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Text } from '@/shared/ui';

import { useSpokenLineText } from '../model/useSpokenLineText';
import { AmountRow } from './AmountRow';
import { StatementLineIcon } from './StatementLineIcon';

interface StatementLineRowProps {
  line: StatementLine;
  opensReceipt?: boolean;
}

export function StatementLineRow({
  line,
  opensReceipt = true,
}: StatementLineRowProps): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatDate, formatDayAndTime, formatLongDate, formatMoney, getDayOffset } =
    useFormatters();
  const getSpokenText = useSpokenLineText();
  const now = getNow();
  const isRecent = getDayOffset(line.createdAt, now) >= -1;
  const date = isRecent ? formatDayAndTime(line.createdAt, now) : formatDate(line.createdAt);
  const description = line.description[language];
  const note = line.note?.[language];
  const amount = formatMoney(line.amountCents);

  return (
    <AmountRow
      aria-label={joinSpoken([
        getSpokenText(description),
        amount,
        formatLongDate(line.createdAt),
        note && getSpokenText(note),
      ])}
      leading={<StatementLineIcon line={line} />}
      title={description}
      // A fare cap's note names the capped day, which a late upload makes differ from `date`.
      subtitle={joinDetails([line.kind !== 'fare_cap' && date, note])}
      amount={
        <Text weight="semibold" color={line.amountCents < 0 ? 'success' : 'text'} isTabular>
          {amount}
        </Text>
      }
      onPress={opensReceipt ? () => navigation.push('Receipt', { lineId: line.id }) : undefined}
    />
  );
}
