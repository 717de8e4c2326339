import type { JSX } from 'preact';
import type { Report } from '../../db/schema/reports.ts';
import type { ReportPage, ReportRecord } from '../../modules/reports/report-records.ts';
import { LinkButton } from '../components/buttons.tsx';
import { Badge, Card, DateTime, EmptyState, Money } from '../components/content.tsx';
import { Page } from '../components/page.tsx';
import { Table, type Column } from '../components/table.tsx';
import { KindBadge, Outcome, REASON_LABELS, REPORTS_PATH } from './report-labels.tsx';

interface QueuePageProps extends ReportPage {
  state: Report['state'];
  openCount: number;
}

function Amount(report: ReportRecord): JSX.Element {
  if (report.state === 'resolved') return <Outcome {...report} />;
  return (
    <>
      <Money cents={report.heldCents ?? report.line?.amountCents ?? 0} />
      {report.heldCents !== null && <small>On hold</small>}
    </>
  );
}

const COLUMNS: Column<ReportRecord>[] = [
  {
    header: 'Report',
    renderCell: ({ id, subject, user }) => (
      <>
        <a href={`${REPORTS_PATH}/${id}`}>{subject.en}</a>
        <small>{user.email}</small>
      </>
    ),
  },
  {
    header: 'Type',
    renderCell: ({ kind, reason }) =>
      reason ? <Badge tone="brand">{REASON_LABELS[reason]}</Badge> : <KindBadge kind={kind} />,
  },
  { header: 'Received', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
  { header: 'Amount', isNumeric: true, renderCell: (report) => <Amount {...report} /> },
];

function EmptyQueue({ isOpen }: { isOpen: boolean }): JSX.Element {
  return isOpen ? (
    <EmptyState icon="mdiCheck" title="Nothing to answer">
      No report is waiting.
    </EmptyState>
  ) : (
    <EmptyState icon="mdiMessageAlertOutline" title="No answered reports">
      A report moves here once it is answered.
    </EmptyState>
  );
}

export function QueuePage({ state, openCount, reports, nextCursor }: QueuePageProps): JSX.Element {
  const isOpen = state === 'open';
  return (
    <Page
      title="Reports"
      description="Problems that travellers reported, and rides that need a decision."
      actions={
        <LinkButton
          variant="secondary"
          href={`${REPORTS_PATH}?state=${isOpen ? 'resolved' : 'open'}`}
        >
          {isOpen ? 'Answered reports' : 'Waiting reports'}
        </LinkButton>
      }
    >
      <Card
        title={isOpen ? 'Waiting, oldest first' : 'Answered'}
        action={isOpen && openCount > 0 && <Badge>{openCount} waiting</Badge>}
      >
        <Table
          rows={reports}
          columns={COLUMNS}
          empty={<EmptyQueue isOpen={isOpen} />}
          nextPagePath={
            nextCursor ? `${REPORTS_PATH}?state=${state}&cursor=${nextCursor}` : undefined
          }
        />
      </Card>
    </Page>
  );
}
