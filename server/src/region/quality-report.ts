import type { FeedReport } from './gtfs/read-feed.ts';

export const REPORT_FILE_NAME = 'report.json';

const PRINTED_ITEM_COUNT = 5;

export interface QualityReport {
  feeds: FeedReport[];
  /** The stops with no street nearby, which only straight-line walks reach. */
  unlinkedStops: { id: string; name: string }[];
}

export function formatQualityReport({ feeds, unlinkedStops }: QualityReport): string {
  return [
    ...feeds.flatMap((feed) => [
      `Feed ${feed.feedId}: ${feed.firstServiceDate} to ${feed.lastServiceDate}, ${feed.lineCount} lines, ${feed.stopCount} stops, ${feed.tripCount} trips, ${feed.issueCount} issues`,
      ...formatFirstItems(feed.issues),
    ]),
    `Stops not linked to a street: ${unlinkedStops.length}`,
    ...formatFirstItems(unlinkedStops.map(({ id, name }) => `${id} ${name}`)),
  ].join('\n');
}

function formatFirstItems(items: string[]): string[] {
  const lines = items.slice(0, PRINTED_ITEM_COUNT).map((item) => `  ${item}`);
  return items.length > PRINTED_ITEM_COUNT ? [...lines, `  More in ${REPORT_FILE_NAME}`] : lines;
}
