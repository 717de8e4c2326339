import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { LIVE_DATA_MAX_AGE_MIN } from './max-age.ts';

export const POLL_TIMEOUT_MS = 10_000;

type SourceKind =
  | 'trip_updates'
  | 'vehicle_positions'
  | 'alerts'
  | 'bike_stations'
  | 'car_stations'
  | 'car_parks'
  | 'road_speeds'
  | 'incidents';

/** The result of one successful poll. */
export interface SourceData<Item> {
  items: Item[];
  /** When the source produced the items. Null when it has never produced any. */
  updatedAt: Date | null;
  /** Records that were skipped, because they are invalid or match nothing in the region. */
  unmatchedCount: number;
}

export interface SourceDefinition<Item> {
  kind: SourceKind;
  feedId?: string;
  load: (signal: AbortSignal) => Promise<SourceData<Item>>;
}

export interface SourceHealth {
  kind: SourceKind;
  feedId: string | null;
  /** `failing`: the last poll failed. `stale`: polls succeed, but the data is too old. */
  status: 'healthy' | 'stale' | 'failing' | 'no_data';
  updatedAt: Date | null;
  polledAt: Date | null;
  error: string | null;
  itemCount: number;
  unmatchedCount: number;
}

export interface PolledSource<Item> {
  /** Never rejects: a failure keeps the previous data and shows in the health. */
  refresh(): Promise<void>;
  /** The last good data, of any age. */
  getData(): SourceData<Item>;
  isFresh(): boolean;
  getHealth(): SourceHealth;
}

// These sources change only when an event occurs, so the age of their data is no fault.
const EVENT_KINDS: SourceKind[] = ['alerts', 'incidents'];

async function loadWithTimeout<Item>({ load }: SourceDefinition<Item>): Promise<SourceData<Item>> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  // A database query ignores the signal, so the timeout also races the load.
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No response within ${POLL_TIMEOUT_MS} ms`)),
      POLL_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([load(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

/** fetch and Drizzle put the reason in `cause`; Drizzle's own message holds query parameters. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const isWrapper = error instanceof TypeError || error instanceof DrizzleQueryError;
  return isWrapper && error.cause ? describeError(error.cause) : error.message;
}

export function createPolledSource<Item>(
  definition: SourceDefinition<Item>,
  { clock, logger }: { clock: Clock; logger: Logger },
): PolledSource<Item> {
  const { kind, feedId = null } = definition;
  let data: SourceData<Item> = { items: [], updatedAt: null, unmatchedCount: 0 };
  let error: string | null = null;
  let polledAt: Date | null = null;
  let startedPollCount = 0;
  let appliedPollNumber = 0;

  async function poll(): Promise<SourceData<Item> | { error: string }> {
    try {
      const loaded = await loadWithTimeout(definition);
      // A timestamp in the future would keep the data fresh after its source has gone down.
      return { ...loaded, updatedAt: loaded.updatedAt && min([loaded.updatedAt, clock.now()]) };
    } catch (cause) {
      return { error: describeError(cause) };
    }
  }

  async function refresh(): Promise<void> {
    const pollNumber = ++startedPollCount;
    const result = await poll();
    if (pollNumber < appliedPollNumber) return;
    appliedPollNumber = pollNumber;
    polledAt = clock.now();
    if ('error' in result) {
      if (error === null) logger.warn({ kind, feedId, reason: result.error }, 'Live source failed');
      error = result.error;
    } else {
      if (error !== null) logger.info({ kind, feedId }, 'Live source recovered');
      data = result;
      error = null;
    }
  }

  function isFresh(): boolean {
    return (
      data.updatedAt !== null && data.updatedAt >= subMinutes(clock.now(), LIVE_DATA_MAX_AGE_MIN)
    );
  }

  function getStatus(): SourceHealth['status'] {
    if (error !== null) return 'failing';
    if (data.updatedAt === null) return 'no_data';
    return isFresh() || EVENT_KINDS.includes(kind) ? 'healthy' : 'stale';
  }

  function getHealth(): SourceHealth {
    const { items, updatedAt, unmatchedCount } = data;
    return {
      kind,
      feedId,
      status: getStatus(),
      updatedAt,
      polledAt,
      error,
      itemCount: items.length,
      unmatchedCount,
    };
  }

  return { refresh, getData: () => data, isFresh, getHealth };
}
