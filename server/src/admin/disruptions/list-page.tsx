import type { JSX } from 'preact';
import type { Disruption, DisruptionRow } from '../../db/schema/disruptions.ts';
import { findLines } from '../../modules/disruptions/timetable-lookup.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { LinkButton } from '../components/buttons.tsx';
import { Card, EmptyState } from '../components/content.tsx';
import { Page } from '../components/page.tsx';
import { RowActions } from '../components/row-actions.tsx';
import { Table, type Column } from '../components/table.tsx';
import { formatCount } from '../format-count.ts';
import { PeriodText } from '../period-form.tsx';
import { LineBadges, SeverityBadge } from './badges.tsx';

const MAX_BADGE_COUNT = 8;

interface ListPageProps {
  timetable: Timetable;
  published: DisruptionRow[];
  fromFeeds: Disruption[];
  ended: DisruptionRow[];
}

export function DisruptionListPage({
  timetable,
  published,
  fromFeeds,
  ended,
}: ListPageProps): JSX.Element {
  const columns: Column<Disruption>[] = [
    {
      header: 'Disruption',
      renderCell: ({ title, lineIds }) => (
        <>
          <strong>{title.en}</strong>
          <LineBadges lines={findLines(timetable, lineIds)} maxCount={MAX_BADGE_COUNT} />
        </>
      ),
    },
    { header: 'Severity', renderCell: ({ severity }) => <SeverityBadge severity={severity} /> },
    { header: 'Period', renderCell: (disruption) => <PeriodText period={disruption} /> },
  ];
  const staffColumns: Column<DisruptionRow>[] = [
    ...columns,
    {
      header: 'Push',
      renderCell: (row) =>
        row.isPushPending ? 'Sending…' : formatCount(row.recipientCount, 'device'),
    },
  ];
  return (
    <Page
      title="Disruptions"
      description="What travellers see on lines, stops and journeys."
      actions={<NewDisruptionButton />}
    >
      <Card title="Current and upcoming">
        <Table
          rows={published}
          columns={[...staffColumns, { renderCell: (row) => <DisruptionActions {...row} /> }]}
          empty={
            <EmptyState icon="mdiCheckCircleOutline" title="Nothing published by staff">
              When a line is disrupted, publish it here to alert the people who use it.
            </EmptyState>
          }
        />
      </Card>
      {fromFeeds.length > 0 && (
        <Card
          title="From operators’ feeds"
          action={<small>Edit these in the operator’s own system</small>}
        >
          <Table rows={fromFeeds} columns={columns} />
        </Card>
      )}
      {ended.length > 0 && (
        <Card title="Recently ended">
          <Table rows={ended} columns={staffColumns} />
        </Card>
      )}
    </Page>
  );
}

export function NewDisruptionButton(): JSX.Element {
  return (
    <LinkButton href="/admin/disruptions/new" icon="mdiPlus">
      New disruption
    </LinkButton>
  );
}

function DisruptionActions({ id, title }: Disruption): JSX.Element {
  return (
    <RowActions
      subject={title.en}
      edit={{ label: 'Edit', path: `/admin/disruptions/${id}/edit` }}
      remove={{
        label: 'End',
        path: `/admin/disruptions/${id}/end`,
        confirmation: `End “${title.en}” now? It will disappear from the app.`,
      }}
    />
  );
}
