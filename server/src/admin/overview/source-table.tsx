import type { JSX } from 'preact';
import type { SourceHealth } from '../../realtime/polled-source.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { Badge, DateTime, type Tone } from '../components/content.tsx';
import { Table } from '../components/table.tsx';
import { getFeedName } from '../feed-names.ts';

const SOURCE_NAMES: Record<SourceHealth['kind'], string> = {
  trip_updates: 'Live times',
  vehicle_positions: 'Vehicle positions',
  alerts: 'Service alerts',
  bike_stations: 'Bike stations',
  car_stations: 'Shared car stations',
  car_parks: 'Car parks',
  road_speeds: 'Road speeds',
  incidents: 'Road incidents',
};

const STATUSES: Record<SourceHealth['status'], { label: string; tone: Tone; rank: number }> = {
  failing: { label: 'Failing', tone: 'danger', rank: 0 },
  stale: { label: 'Out of date', tone: 'warning', rank: 1 },
  healthy: { label: 'Live', tone: 'success', rank: 2 },
  no_data: { label: 'No data yet', tone: 'neutral', rank: 3 },
};

export function SourceTable({
  sources,
  timetable,
}: {
  sources: SourceHealth[];
  timetable: Timetable;
}): JSX.Element {
  return (
    <Table
      rows={sources.toSorted((a, b) => STATUSES[a.status].rank - STATUSES[b.status].rank)}
      columns={[
        {
          header: 'Source',
          renderCell: ({ kind, feedId, error }) => (
            <>
              <strong>{SOURCE_NAMES[kind]}</strong>
              <small>{feedId && getFeedName(timetable, feedId)}</small>
              <small>{error}</small>
            </>
          ),
        },
        {
          header: 'Status',
          renderCell: ({ status }) => (
            <Badge tone={STATUSES[status].tone}>{STATUSES[status].label}</Badge>
          ),
        },
        {
          header: 'Latest data',
          renderCell: ({ updatedAt }) => updatedAt && <DateTime value={updatedAt} />,
        },
        { header: 'Records', isNumeric: true, renderCell: formatRecordCounts },
      ]}
    />
  );
}

function formatRecordCounts({ itemCount, unmatchedCount }: SourceHealth): string {
  const suffix = unmatchedCount > 0 ? ` (${unmatchedCount.toLocaleString('en-GB')} skipped)` : '';
  return `${itemCount.toLocaleString('en-GB')}${suffix}`;
}
