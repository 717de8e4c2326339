import type { JSX } from 'preact';
import type { PaymentReview } from '../../modules/payments/staff-review.ts';
import { Actions, Button } from '../components/buttons.tsx';
import { Card, DateTime, EmptyState, Money, Notice, Statistics } from '../components/content.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import { Table } from '../components/table.tsx';
import { formatMonth } from '../statements/statement-labels.tsx';
import { TravellerLink } from '../travellers/traveller-link.tsx';

function FailedStatements({ failedStatements, nextCursor }: PaymentReview): JSX.Element {
  return (
    <Card title="Failed statements">
      <p class="secondary">
        These travellers can’t buy or book until they have paid. A retry charges their default card.
      </p>
      <Table
        rows={failedStatements}
        nextPagePath={nextCursor && `/admin/payments?cursor=${nextCursor}`}
        columns={[
          {
            header: 'Traveller',
            renderCell: (row) => (
              <>
                <TravellerLink {...row} />
                <small>{formatMonth(row.month)}</small>
              </>
            ),
          },
          {
            header: 'Next automatic retry',
            renderCell: ({ nextRetryAt }) =>
              nextRetryAt ? <DateTime value={nextRetryAt} /> : 'None',
          },
          {
            header: 'Billed',
            isNumeric: true,
            renderCell: ({ billedCents }) => <Money cents={billedCents ?? 0} />,
          },
          {
            renderCell: ({ userId, email }) => (
              <Form action={`/admin/payments/accounts/${userId}/retry`}>
                <Actions>
                  <Button variant="secondary" subject={email ?? undefined}>
                    Retry charge
                  </Button>
                </Actions>
              </Form>
            ),
          },
        ]}
      />
    </Card>
  );
}

function FailedRefunds({ failedRefunds }: PaymentReview): JSX.Element {
  return (
    <Card title="Failed refunds">
      <p class="secondary">
        The bank refused these refunds. Retry them, or pay the traveller another way and record it
        here.
      </p>
      <Table
        rows={failedRefunds}
        columns={[
          {
            header: 'Traveller',
            renderCell: (row) => (
              <>
                <TravellerLink {...row} />
                <small>Payment {row.paymentId}</small>
              </>
            ),
          },
          { header: 'Requested', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
          {
            header: 'Amount',
            isNumeric: true,
            renderCell: ({ amountCents }) => <Money cents={amountCents} />,
          },
          {
            renderCell: ({ id, paymentId }) => (
              <Actions>
                <Form action={`/admin/payments/refunds/${id}/retry`}>
                  <Button variant="secondary" subject={paymentId}>
                    Retry refund
                  </Button>
                </Form>
                <Form
                  action={`/admin/payments/refunds/${id}/mark-paid`}
                  confirmation="Has the traveller received this amount another way? It won’t be sent to their card."
                >
                  <Button variant="secondary" subject={paymentId}>
                    Mark as paid
                  </Button>
                </Form>
              </Actions>
            ),
          },
        ]}
      />
    </Card>
  );
}

function UnresolvedPayments({ unresolvedPayments }: PaymentReview): JSX.Element {
  return (
    <Card title="Unresolved payments">
      <p class="secondary">
        The payment server has no final answer for these yet. Vialo asks again every minute; look
        them up there by their ID.
      </p>
      <Table
        rows={unresolvedPayments}
        columns={[
          {
            header: 'Traveller',
            renderCell: (row) => (
              <>
                <TravellerLink {...row} />
                <small>Payment {row.id}</small>
              </>
            ),
          },
          { header: 'Started', renderCell: ({ createdAt }) => <DateTime value={createdAt} /> },
          {
            header: 'Amount',
            isNumeric: true,
            renderCell: ({ amountCents }) => <Money cents={amountCents} />,
          },
        ]}
      />
    </Card>
  );
}

export function ReviewPage({
  review,
  warning,
}: {
  review: PaymentReview;
  warning?: string;
}): JSX.Element {
  const { counts } = review;
  return (
    <Page title="Payments" description="Charges and refunds that need attention.">
      {warning && <Notice tone="warning">{warning}</Notice>}
      <Statistics
        items={[
          { label: 'Failed statements', value: counts.failedStatements },
          { label: 'Failed refunds', value: counts.failedRefunds },
          { label: 'Unresolved payments', value: counts.unresolvedPayments },
        ]}
      />
      {counts.failedRefunds > 0 && <FailedRefunds {...review} />}
      {counts.unresolvedPayments > 0 && <UnresolvedPayments {...review} />}
      {counts.failedStatements > 0 && <FailedStatements {...review} />}
      {Object.values(counts).every((count) => count === 0) && (
        <Card>
          <EmptyState icon="mdiCheck" title="Nothing to review">
            No charge or refund has failed.
          </EmptyState>
        </Card>
      )}
    </Page>
  );
}
