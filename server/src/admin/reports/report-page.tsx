import { compact } from 'es-toolkit';
import type { JSX } from 'preact';
import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { ReportRecord } from '../../modules/reports/report-records.ts';
import type { StatementLine } from '../../modules/statements/write-line.ts';
import { Actions, Button } from '../components/buttons.tsx';
import {
  Badge,
  Card,
  Columns,
  DateTime,
  DetailList,
  Money,
  Notice,
} from '../components/content.tsx';
import { AmountField, TextAreaField } from '../components/fields.tsx';
import { Form } from '../components/form.tsx';
import { Page } from '../components/page.tsx';
import type { FormState } from '../form-state.ts';
import { LANGUAGE_NAMES } from '../localized-fields.ts';
import { formatAmount } from '../number-fields.ts';
import { formatMonth } from '../statements/statement-labels.tsx';
import { TravellerLink } from '../travellers/traveller-link.tsx';
import { KindBadge, Outcome, REASON_LABELS, REPORTS_PATH } from './report-labels.tsx';

export interface ReportPageProps {
  report: ReportRecord;
  maxAmountCents: number;
  form?: FormState;
}

const EXPLANATIONS: Partial<Record<ReportRecord['kind'], string>> = {
  bike_return:
    'The traveller says that they returned this bike, but the dock didn’t report it. The meter stopped at that time, and nothing is charged until you answer.',
  missing_price:
    'The partner never sent the price of this ride. Ask them for it. Nothing is charged until you answer.',
  unconfirmed_start:
    'The request failed in the app, but the partner started the ride. The traveller was told that it is free. Check with the partner that the ride has ended.',
};

function ReportCard({ user, kind, reason, message, createdAt }: ReportRecord): JSX.Element {
  const items = compact([
    { label: 'Traveller', value: <TravellerLink userId={user.id} email={user.email} /> },
    { label: 'Received', value: <DateTime value={createdAt} /> },
    reason && { label: 'Reason', value: REASON_LABELS[reason] },
  ]);
  return (
    <Card title="Report" action={<KindBadge kind={kind} />}>
      {message && <blockquote>{message}</blockquote>}
      <DetailList items={items} />
    </Card>
  );
}

function LineCard({
  description,
  note,
  createdAt,
  month,
  amountCents,
}: StatementLine): JSX.Element {
  const items = [
    { label: 'Description', value: compact([description.en, note?.en]).join(' · ') },
    { label: 'Date', value: <DateTime value={createdAt} /> },
    { label: 'Statement', value: formatMonth(month) },
    { label: 'Amount', value: <Money cents={amountCents} /> },
  ];
  return (
    <Card title="Statement line">
      <DetailList items={items} />
    </Card>
  );
}

function RideCard(session: MobilitySession): JSX.Element {
  const { vehicle, from, to, startAt, endAt, partnerAmountCents } = session;
  const items = compact([
    vehicle && {
      label: 'Vehicle',
      value: compact([vehicle.model, vehicle.licensePlate ?? `No. ${vehicle.id}`]).join(' · '),
    },
    { label: 'From', value: from.label },
    to && { label: 'To', value: to.label },
    { label: 'Start', value: <DateTime value={startAt} /> },
    endAt && { label: 'End', value: <DateTime value={endAt} /> },
    { label: 'Quoted price', value: <Money cents={session.priceCents} /> },
    {
      label: 'Partner’s final price',
      value: partnerAmountCents === null ? 'Not received' : <Money cents={partnerAmountCents} />,
    },
  ]);
  return (
    <Card title="Ride">
      <DetailList items={items} />
      <small>Partner’s reference: {session.partnerRef}</small>
    </Card>
  );
}

function AnswerForm({ report, maxAmountCents, form }: ReportPageProps): JSX.Element {
  const { id, user, heldCents, session, line } = report;
  const suggestedCents = heldCents && Math.min(heldCents, session?.partnerAmountCents ?? heldCents);
  const limit = `At most ${formatAmount(maxAmountCents)}.`;
  const creditedCents = line ? line.amountCents - maxAmountCents : 0;
  return (
    <Card title="Reply to the traveller">
      {creditedCents > 0 && (
        <Notice tone="warning">
          <Money cents={creditedCents} /> of this purchase has already been credited. Check the
          traveller’s account before you credit it again.
        </Notice>
      )}
      <Form
        action={`${REPORTS_PATH}/${id}`}
        state={form ?? { values: { amount: formatAmount(suggestedCents) } }}
        confirmsDiscard
      >
        <TextAreaField
          name="answer"
          label="Answer"
          hint={`Sent by notification and email. The traveller’s language is ${LANGUAGE_NAMES[user.language]}.`}
        />
        {heldCents !== null && (
          <AmountField
            name="amount"
            label="Fare to charge"
            hint={`${limit} Enter 0 to make the ride free.`}
          />
        )}
        {heldCents === null && maxAmountCents > 0 && (
          <AmountField
            name="amount"
            label="Credit"
            hint={`${limit} Leave it empty to answer without one.`}
          />
        )}
        <Actions>
          <Button icon="mdiSend">Send answer</Button>
        </Actions>
      </Form>
    </Card>
  );
}

function AnswerCard(report: ReportRecord): JSX.Element {
  return (
    <Card
      title="Answer"
      action={
        <Badge tone="success">
          <Outcome {...report} />
        </Badge>
      }
    >
      <blockquote>{report.answer}</blockquote>
      <small>{report.resolvedAt && <DateTime value={report.resolvedAt} />}</small>
    </Card>
  );
}

export function ReportDetailPage(props: ReportPageProps): JSX.Element {
  const { report } = props;
  const isOpen = report.state === 'open';
  const explanation = isOpen && EXPLANATIONS[report.kind];
  return (
    <Page
      title={report.subject.en}
      description={`Report no. ${report.sequence}`}
      parent={{ label: 'Reports', path: REPORTS_PATH }}
    >
      {explanation && <Notice tone="warning">{explanation}</Notice>}
      <Columns>
        <div class="stack">
          <ReportCard {...report} />
          {report.session && <RideCard {...report.session} />}
          {report.line && <LineCard {...report.line} />}
        </div>
        <div>{isOpen ? <AnswerForm {...props} /> : <AnswerCard {...report} />}</div>
      </Columns>
    </Page>
  );
}
