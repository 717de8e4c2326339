import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { JSX } from 'preact';
import { formatServiceDate } from '../../routing/timetable/calendar.ts';
import type { Timetable } from '../../routing/timetable/timetable.ts';
import { Badge, Notice } from '../components/content.tsx';
import { Table } from '../components/table.tsx';
import { getFeedName } from '../feed-names.ts';
import { formatCount } from '../format-count.ts';

const WARNING_DAYS = 14;

interface FeedExpiry {
  feedId: string;
  feedName: string;
  lastDate: string;
  remainingDays: number;
}

export function listFeedExpiries(timetable: Timetable, now: Date): FeedExpiry[] {
  return timetable.feeds.map(({ id, timeZone, lastServiceDay }) => {
    const options = { in: tz(timeZone) };
    const lastDate = parseISO(formatServiceDate(lastServiceDay), options);
    return {
      feedId: id,
      feedName: getFeedName(timetable, id),
      lastDate: format(lastDate, 'd MMM yyyy'),
      remainingDays: differenceInCalendarDays(lastDate, now, options),
    };
  });
}

export function formatRemainingDays(remainingDays: number): string {
  return remainingDays > 365 ? '1+ year' : formatCount(remainingDays, 'day');
}

export function ExpiryNotice({ expiries }: { expiries: FeedExpiry[] }): JSX.Element | null {
  const dueExpiries = expiries.filter(({ remainingDays }) => remainingDays <= WARNING_DAYS);
  if (dueExpiries.length === 0) return null;
  const hasExpired = dueExpiries.some(({ remainingDays }) => remainingDays < 0);
  return (
    <Notice tone={hasExpired ? 'danger' : 'warning'}>
      A new timetable is needed for {dueExpiries.map(({ feedName }) => feedName).join(', ')}.
      Travellers get no departures or journeys after a timetable’s last day.
    </Notice>
  );
}

export function ExpiryTable({ expiries }: { expiries: FeedExpiry[] }): JSX.Element {
  return (
    <Table
      rows={expiries}
      columns={[
        {
          header: 'Network',
          renderCell: ({ feedId, feedName }) => (
            <>
              <strong>{feedName}</strong>
              <small>Feed “{feedId}”</small>
            </>
          ),
        },
        {
          header: 'Status',
          renderCell: ({ remainingDays }) => <ExpiryBadge remainingDays={remainingDays} />,
        },
        { header: 'Last day of service', isNumeric: true, renderCell: ({ lastDate }) => lastDate },
      ]}
    />
  );
}

function ExpiryBadge({ remainingDays }: { remainingDays: number }): JSX.Element {
  if (remainingDays < 0) return <Badge tone="danger">Expired</Badge>;
  if (remainingDays === 0) return <Badge tone="danger">Ends today</Badge>;
  return (
    <Badge tone={remainingDays <= WARNING_DAYS ? 'warning' : 'success'}>
      {formatRemainingDays(remainingDays)} left
    </Badge>
  );
}
