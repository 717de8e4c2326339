import { sortBy, sumBy } from 'es-toolkit';
import type { JSX } from 'preact';
import { STATEMENT_STATES } from '../../db/schema/statements.ts';
import type { StateTotals } from '../../modules/statements/month-report.ts';
import { getCloseTime, shiftMonth } from '../../modules/statements/months.ts';
import { Actions, Button, LinkButton } from '../components/buttons.tsx';
import { Card, DateTime, EmptyState, Money, Notice, Statistics } from '../components/content.tsx';
import { Form } from '../components/form.tsx';
import { Icon } from '../components/icon.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import { formatCount } from '../format-count.ts';
import { usePageContext } from '../page-context.ts';
import { formatMonth, StateBadge } from './statement-labels.tsx';

interface MonthPageProps {
  month: string;
  totals: StateTotals[];
  hasEnded: boolean;
  isCloseRequested: boolean;
}

const PROGRESS_REFRESH_SECONDS = 2;

function countStatements(totals: StateTotals[], state?: StateTotals['state']): number {
  return sumBy(totals, (row) => (!state || row.state === state ? row.statementCount : 0));
}

function isClosing({ totals, isCloseRequested }: MonthPageProps): boolean {
  return (
    isCloseRequested && countStatements(totals, 'open') + countStatements(totals, 'closed') > 0
  );
}

function MonthLinks({ month, hasEnded }: MonthPageProps): JSX.Element {
  const [previousMonth, nextMonth] = [shiftMonth(month, -1), shiftMonth(month, 1)];
  return (
    <>
      <LinkButton
        href={`/admin/statements/${previousMonth}`}
        variant="secondary"
        icon="mdiChevronLeft"
      >
        {formatMonth(previousMonth, 'MMMM')}
      </LinkButton>
      {hasEnded && (
        <LinkButton href={`/admin/statements/${nextMonth}`} variant="secondary">
          {formatMonth(nextMonth, 'MMMM')}
          <Icon name="mdiChevronRight" />
        </LinkButton>
      )}
    </>
  );
}

function MonthStatistics({ totals }: { totals: StateTotals[] }): JSX.Element {
  const collectedCents = sumBy(totals, (row) =>
    row.state === 'paid' ? (row.billedCents ?? 0) : 0,
  );
  const billedCents = sumBy(totals, (row) => row.billedCents ?? 0);
  return (
    <Statistics
      items={[
        {
          label: 'Sales',
          value: <Money cents={sumBy(totals, (row) => row.totalCents)} />,
          hint: 'net of credits',
        },
        {
          label: 'VAT',
          value: <Money cents={sumBy(totals, (row) => row.vatCents)} />,
          hint: 'included in sales',
        },
        {
          label: 'Collected',
          value: <Money cents={collectedCents} />,
          hint: 'on closed statements',
        },
        {
          label: 'Unpaid',
          value: <Money cents={billedCents - collectedCents} />,
          hint: 'failed or in progress',
        },
      ]}
    />
  );
}

function CloseProgress(props: MonthPageProps): JSX.Element {
  const { month, totals, hasEnded } = props;
  const { timeZone } = usePageContext().region;
  if (!hasEnded) {
    return (
      <p class="secondary">
        This month closes by itself on <DateTime value={getCloseTime(month, timeZone)} />.
      </p>
    );
  }
  const statementCount = countStatements(totals);
  const openCount = countStatements(totals, 'open');
  const confirmation = `Close ${formatCount(openCount, 'statement')}? Travellers’ cards will be charged. This can’t be undone.`;
  return (
    <>
      <progress
        aria-label="Statements closed"
        max={statementCount}
        value={statementCount - openCount}
      />
      <p class="secondary">
        {(statementCount - openCount).toLocaleString('en-GB')} of{' '}
        {formatCount(statementCount, 'statement')} closed
      </p>
      {openCount > 0 && !isClosing(props) && (
        <Form action={`/admin/statements/${month}/close`} confirmation={confirmation}>
          <Actions>
            <Button icon="mdiLockOutline">Close month</Button>
          </Actions>
        </Form>
      )}
    </>
  );
}

function MonthReport(props: MonthPageProps): JSX.Element {
  const { month, totals } = props;
  const failedCount = countStatements(totals, 'failed');
  return (
    <>
      {failedCount > 0 && (
        <Notice tone="warning">
          {formatCount(failedCount, 'statement')} could not be charged.{' '}
          <a href="/admin/payments">Review and retry</a>
        </Notice>
      )}
      <MonthStatistics totals={totals} />
      <Card title={isClosing(props) ? 'Closing…' : 'Month close'}>
        <CloseProgress {...props} />
        <Table
          rows={sortBy(totals, [(row) => STATEMENT_STATES.indexOf(row.state)])}
          columns={[
            { header: 'State', renderCell: ({ state }) => <StateBadge state={state} /> },
            {
              header: 'Statements',
              isNumeric: true,
              renderCell: (row) => row.statementCount.toLocaleString('en-GB'),
            },
            {
              header: 'Total',
              isNumeric: true,
              renderCell: (row) => <Money cents={row.totalCents} />,
            },
          ]}
        />
      </Card>
      <Card title="Export">
        <p class="secondary">CSV files for accounting. Amounts are in cents and times in UTC.</p>
        <Actions>
          <LinkButton
            href={`/admin/statements/${month}/statements.csv`}
            variant="secondary"
            icon="mdiDownload"
          >
            Export statements
          </LinkButton>
          <LinkButton
            href={`/admin/statements/${month}/lines.csv`}
            variant="secondary"
            icon="mdiDownload"
          >
            Export lines
          </LinkButton>
        </Actions>
      </Card>
    </>
  );
}

export function MonthPage(props: MonthPageProps): JSX.Element {
  const { month, totals } = props;
  return (
    <Page
      title={formatMonth(month)}
      description="Monthly statements of all travellers."
      refreshSeconds={isClosing(props) ? PROGRESS_REFRESH_SECONDS : undefined}
      actions={<MonthLinks {...props} />}
    >
      {totals.length > 0 ? (
        <MonthReport {...props} />
      ) : (
        <Card>
          <EmptyState icon="mdiFileDocumentOutline" title="No statements">
            Nobody has bought or booked anything in this month.
          </EmptyState>
        </Card>
      )}
    </Page>
  );
}
