import type { JSX } from 'preact';
import type { User } from '../../db/schema/users.ts';
import type { PaymentMethodList } from '../../modules/payment-methods/schemas.ts';
import type { BillingSummary } from '../../modules/payments/schemas.ts';
import type { HistoryPage, StatementSummary } from '../../modules/statements/schemas.ts';
import { MONTHLY_MOVE_LIMIT } from '../../modules/tickets/ticket-device.ts';
import { Actions, Button, LinkButton } from '../components/buttons.tsx';
import {
  Card,
  Columns,
  DateTime,
  DetailList,
  EmptyState,
  Money,
  Notice,
} from '../components/content.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import { formatMonth, StateBadge } from '../statements/statement-labels.tsx';

export interface TravellerPageProps extends PaymentMethodList {
  user: User;
  billing: BillingSummary;
  statements: StatementSummary[];
  lines: HistoryPage['lines'];
  usableTicketCount: number;
  moveCount: number;
}

const SETTLEMENT_LABELS = {
  unsettled: 'On the statement',
  charging: 'Being charged',
  refunding: 'Being refunded',
  settled: 'Settled',
};

function BillingCard({
  billing,
  paymentMethods,
  postpaidEnabled,
}: TravellerPageProps): JSX.Element {
  const card = paymentMethods.find(({ isDefault }) => isDefault);
  return (
    <Card title="Billing">
      <DetailList
        items={[
          { label: 'Default card', value: card ? `${card.brand} ···· ${card.last4}` : 'None' },
          { label: 'Pays once a month', value: postpaidEnabled ? 'Yes' : 'No' },
          { label: 'Not yet paid', value: <Money cents={billing.balanceCents} /> },
        ]}
      />
    </Card>
  );
}

function WalletCard({ user, usableTicketCount, moveCount }: TravellerPageProps): JSX.Element {
  return (
    <Card title="Wallet">
      <DetailList
        items={[
          { label: 'Usable tickets', value: usableTicketCount },
          { label: 'Moves this month', value: `${moveCount} of ${MONTHLY_MOVE_LIMIT}` },
        ]}
      />
      {moveCount > 0 && (
        <Form
          action={`/admin/travellers/${user.id}/reset-moves`}
          confirmation={`Allow ${MONTHLY_MOVE_LIMIT} more moves to another phone this month?`}
        >
          <Actions>
            <Button variant="secondary">Reset moves</Button>
          </Actions>
        </Form>
      )}
    </Card>
  );
}

function StatementTable({ user, statements }: TravellerPageProps): JSX.Element {
  return (
    <Table
      rows={statements}
      empty={
        <EmptyState icon="mdiFileDocumentOutline" title="No statements">
          This traveller hasn’t bought or booked anything.
        </EmptyState>
      }
      columns={[
        { header: 'Month', renderCell: ({ month }) => <strong>{formatMonth(month)}</strong> },
        { header: 'State', renderCell: ({ state }) => <StateBadge state={state} /> },
        {
          header: 'Total',
          isNumeric: true,
          renderCell: ({ totalCents }) => <Money cents={totalCents} />,
        },
        {
          renderCell: ({ id, month }) => (
            <Actions>
              <LinkButton
                href={`/admin/travellers/${user.id}/statements/${id}`}
                variant="secondary"
                icon="mdiDownload"
                subject={formatMonth(month)}
              >
                PDF
              </LinkButton>
            </Actions>
          ),
        },
      ]}
    />
  );
}

function LineTable({ lines }: TravellerPageProps): JSX.Element {
  return (
    <Table
      rows={lines}
      columns={[
        {
          header: 'Description',
          renderCell: ({ description, note }) => (
            <>
              <strong>{description.en}</strong>
              <small>{note?.en}</small>
            </>
          ),
        },
        { header: 'Date', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
        { header: 'Status', renderCell: ({ settlement }) => SETTLEMENT_LABELS[settlement] },
        {
          header: 'Amount',
          isNumeric: true,
          renderCell: ({ amountCents }) => <Money cents={amountCents} />,
        },
      ]}
    />
  );
}

export function TravellerPage(props: TravellerPageProps): JSX.Element {
  const { user, billing, lines } = props;
  return (
    <Page
      title={user.displayName || 'Traveller'}
      description={user.email}
      parent={{ label: 'Travellers', path: '/admin/travellers' }}
    >
      {billing.isBlocked && (
        <Notice tone="warning">
          A charge was declined. This traveller can’t buy or book until it is paid.
        </Notice>
      )}
      <Columns>
        <BillingCard {...props} />
        <WalletCard {...props} />
      </Columns>
      <Card title="Statements">
        <StatementTable {...props} />
      </Card>
      {lines.length > 0 && (
        <Card title="Latest purchases and credits">
          <LineTable {...props} />
        </Card>
      )}
    </Page>
  );
}
