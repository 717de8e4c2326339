import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { pMapIterable } from 'p-map';
import { Piscina } from 'piscina';
import type { TextPool } from './pools.ts';
import type { FeedStop } from './read-stops.ts';
import { assertHasValidRow, streamTableBlocks, type FeedSource } from './read-table.ts';
import type { FeedTrip } from './read-trips.ts';
import {
  parseStopTimeBlock,
  RECORD,
  RECORD_LENGTH,
  STOP_TIMES_TABLE,
  type StopTimeBlock,
  type StopTimeRecords,
} from './stop-time-records.ts';
import { StopTimeStore } from './stop-time-store.ts';

/** Starting the threads takes about as long as parsing this many lines without them. */
const MAIN_THREAD_LINE_COUNT = 100_000;
/** The main thread cannot supply blocks to more. */
const MAX_THREAD_COUNT = 3;
const BLOCKS_PER_THREAD = 8;

export async function readStopTimes(
  source: FeedSource,
  trips: Map<string, FeedTrip>,
  stops: Map<string, FeedStop>,
  texts: TextPool,
): Promise<StopTimeStore> {
  const store = new StopTimeStore(trips.size, [...stops.values()]);
  const blocks = streamTableBlocks(source.files, STOP_TIMES_TABLE);
  const stopIndexes = new Map(Array.from(stops, ([id, stop]) => [id, stop.index]));
  for await (const { records, tripIds, headsigns, issues } of parseBlocks(blocks, stopIndexes)) {
    for (const issue of issues) source.reportIssue(issue);
    const blockTrips = tripIds.map((id) => trips.get(id));
    const textIndexes = headsigns.map((headsign) => texts.internText(headsign));
    for (let start = 0; start < records.length; start += RECORD_LENGTH) {
      const tripIndex = records[start + RECORD.tripIndex]!;
      const trip = blockTrips[tripIndex];
      if (trip) {
        store.addRecord(trip, records, start, textIndexes[records[start + RECORD.headsignIndex]!]!);
      } else {
        source.reportIssue(
          `stop_times.txt line ${records[start + RECORD.lineNumber]}: trip_id="${tripIds[tripIndex]}" has no valid row in trips.txt`,
        );
      }
    }
  }
  assertHasValidRow(STOP_TIMES_TABLE, store.recordCount);
  return store;
}

/** Yields in the order of `blocks`. A long file is parsed in worker threads. */
async function* parseBlocks(
  blocks: AsyncIterable<StopTimeBlock>,
  stopIndexes: Map<string, number>,
): AsyncGenerator<StopTimeRecords> {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  let threads: Piscina<StopTimeBlock, StopTimeRecords> | undefined;
  const parseBlock = (block: StopTimeBlock): StopTimeRecords | Promise<StopTimeRecords> => {
    if (block.firstLineNumber < MAIN_THREAD_LINE_COUNT)
      return parseStopTimeBlock(block, stopIndexes);
    threads ??= new Piscina({
      // The extension is .ts in development and .js when built.
      filename: new URL(`stop-time-worker${extname(import.meta.url)}`, import.meta.url).href,
      workerData: stopIndexes,
      minThreads: threadCount,
      maxThreads: threadCount,
      concurrentTasksPerWorker: BLOCKS_PER_THREAD,
      recordTiming: false,
    });
    return threads.run(block);
  };
  try {
    yield* pMapIterable(blocks, parseBlock, { concurrency: threadCount * BLOCKS_PER_THREAD });
  } finally {
    await threads?.destroy();
  }
}
