import type { FeedStop } from './read-stops.ts';
import { readTable, type FeedSource } from './read-table.ts';

/** Either end may be a parent station, which stands for all its stops. */
export interface TransferRule {
  from: FeedStop;
  to: FeedStop;
  isForbidden: boolean;
  minChangeSeconds: number;
}

const QUALIFIER_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'] as const;

const TRANSFERS_TABLE = {
  fileName: 'transfers.txt',
  isOptional: true,
  requiredColumns: ['transfer_type'],
  optionalColumns: ['from_stop_id', 'to_stop_id', 'min_transfer_time', ...QUALIFIER_COLUMNS],
} as const;

const MINIMUM_TIME_TYPE = 2;
const FORBIDDEN_TYPE = 3;

export async function readTransfers(
  source: FeedSource,
  stops: Map<string, FeedStop>,
): Promise<TransferRule[]> {
  const rules: TransferRule[] = [];
  await readTable(source, TRANSFERS_TABLE, (row) => {
    const qualifier = QUALIFIER_COLUMNS.find((column) => row[column].getText() !== '');
    if (qualifier) row[qualifier].rejectRow('is not supported: only rules between stops apply');
    const type = row.transfer_type.getOptionalInteger(FORBIDDEN_TYPE);
    rules.push({
      from: row.from_stop_id.getReference(stops, 'stops.txt'),
      to: row.to_stop_id.getReference(stops, 'stops.txt'),
      isForbidden: type === FORBIDDEN_TYPE,
      minChangeSeconds: type === MINIMUM_TIME_TYPE ? row.min_transfer_time.getOptionalInteger() : 0,
    });
  });
  return rules;
}
