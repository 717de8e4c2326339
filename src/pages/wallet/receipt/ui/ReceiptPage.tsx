import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, StatementLineRow, useOfflineAgeText, useReceipt } from '@/entities/billing';
import { RefreshErrorNotice } from '@/entities/live-data';
import { getPersistOptions, useListReports, type Receipt, type ReportPage } from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useFormatters } from '@/shared/lib';
import { useAppNavigation, type ScreenProps } from '@/shared/navigation';
import {
  Card,
  DetailRow,
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/shared/ui';

import { ReceiptCard } from './ReceiptCard';
import { ReportCard } from './ReportCard';

const SKELETON = (
  <SkeletonGroup>
    <Card className="items-center gap-3">
      <Skeleton className="mt-2 h-14 w-14 rounded-full" />
      <Skeleton className="h-5 w-40" />
      <Skeleton className="h-9 w-28" />
      <Skeleton className="mb-6 h-5 w-20 rounded-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-full" />
    </Card>
    <Card className="gap-8">
      <Skeleton className="h-5 w-2/5" />
      <Skeleton className="h-5 w-3/5" />
    </Card>
  </SkeletonGroup>
);

function ReceiptActions({
  receipt,
  canReport,
}: {
  receipt: Receipt;
  canReport: boolean;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMonth } = useFormatters();
  const navigation = useAppNavigation();
  const { line, statementId } = receipt;
  return (
    <ListCard>
      <ListRow
        leading={<Icon name="receipt-text-outline" size={22} />}
        title={t('statement.title')}
        value={formatMonth(line.month)}
        hasChevron
        onPress={() => navigation.navigate('StatementDetail', { statementId }, { pop: true })}
      />
      {canReport && (
        <ListRow
          leading={<Icon name="message-alert-outline" size={22} />}
          title={t('report.title')}
          hasChevron
          onPress={() => navigation.navigate('ReportProblem', { lineId: line.id })}
        />
      )}
    </ListCard>
  );
}

function ReceiptActivity({ receipt: { credits, trips } }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatDate, formatTime } = useFormatters();
  return (
    <>
      {credits.length > 0 && (
        <>
          <SectionHeader title={t('receipt.credits')} />
          <ListCard>
            {credits.map((credit) => (
              <StatementLineRow key={credit.id} line={credit} />
            ))}
          </ListCard>
        </>
      )}
      {trips.length > 0 && (
        <>
          <SectionHeader title={t('receipt.validations')} />
          <Card className="gap-2.5">
            {trips.map(({ ticketId, validatedAt }) => (
              <DetailRow
                key={ticketId + validatedAt}
                label={formatDate(validatedAt)}
                value={formatTime(validatedAt)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

export function ReceiptPage({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { lineId } = route.params;
  const receiptQuery = useReceipt(lineId);
  const reportQuery = useListReports<ReportPage>(
    { lineId },
    { query: { enabled: useIsSignedIn(), ...getPersistOptions('reports', 10) } },
  );
  const receipt = receiptQuery.data;
  const reports = reportQuery.data?.reports ?? [];
  const ageText = useOfflineAgeText(receiptQuery.dataUpdatedAt);

  function refetchAll(): Promise<unknown> {
    return Promise.all([receiptQuery.refetch(), reportQuery.refetch()]);
  }

  return (
    <Screen
      header={<NavigationHeader title={t('receipt.title')} overline={ageText} />}
      onRefresh={refetchAll}
    >
      {receipt ? (
        <>
          <RefreshErrorNotice
            error={receiptQuery.error ?? reportQuery.error}
            hasData
            onRetry={() => void refetchAll()}
          />
          <ReceiptCard receipt={receipt} />
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
          <ReceiptActions
            receipt={receipt}
            canReport={!reportQuery.isLoading && reports.every(({ state }) => state !== 'open')}
          />
          <ReceiptActivity receipt={receipt} />
        </>
      ) : (
        <QueryFallback query={receiptQuery} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
