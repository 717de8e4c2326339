import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BalanceCard,
  QueryFallback,
  StatementLineRow,
  useOfflineAgeText,
} from '@/entities/billing';
import { RefreshErrorNotice } from '@/entities/live-data';
import {
  getPersistOptions,
  useGetStatement,
  usePollingOptions,
  type StatementDetail,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';
import { useFormatters } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import {
  Card,
  ListCard,
  ListSkeleton,
  NavigationHeader,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/shared/ui';

import { SharePdfButton } from './SharePdfButton';
import { StatementSummary } from './StatementSummary';
import { StatementTotals } from './StatementTotals';

const SKELETON = (
  <>
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-9 w-32" />
        <Skeleton className="h-2 rounded-full" />
        <Skeleton className="h-3 w-40" />
      </Card>
      <Skeleton className="mt-3 h-5 w-28" />
    </SkeletonGroup>
    <ListSkeleton />
  </>
);

function ServiceSections({ statement }: { statement: StatementDetail }): ReactElement[] {
  const { t } = useTranslation(['wallet', 'ui']);
  const { formatMoney } = useFormatters();
  return statement.services.map(({ service, totalCents }) => (
    <Fragment key={service}>
      <SectionHeader
        title={service === 'ticket' ? t('statement.tickets') : t(`ui:mode.${service}`)}
        value={formatMoney(totalCents)}
      />
      <ListCard>
        {statement.lines
          .filter((line) => line.service === service)
          .map((line) => (
            <StatementLineRow key={line.id} line={line} />
          ))}
      </ListCard>
    </Fragment>
  ));
}

export function StatementDetailPage({ route }: ScreenProps<'StatementDetail'>): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMonth } = useFormatters();
  const query = useGetStatement<StatementDetail>(route.params.statementId, {
    query: {
      enabled: useIsSignedIn(),
      ...usePollingOptions(),
      ...getPersistOptions('statementDetails', 3),
    },
  });
  const statement = query.data;
  const ageText = useOfflineAgeText(query.dataUpdatedAt);

  const header = (
    <NavigationHeader
      title={statement ? formatMonth(statement.month) : t('statement.title')}
      overline={ageText}
      trailing={statement && <SharePdfButton statement={statement} />}
    />
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {statement ? (
        <>
          <RefreshErrorNotice error={query.error} hasData onRetry={() => void query.refetch()} />
          <StatementSummary statement={statement} />
          {statement.state !== 'paid' && <BalanceCard />}
          <ServiceSections statement={statement} />
          <StatementTotals statement={statement} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
