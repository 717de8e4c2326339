import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Timetable } from '../routing/timetable/timetable.ts';

const { FeedHeader, FeedMessage } = bindings.transit_realtime;

const MAX_ENTITY_AGE_MS = 5 * 60_000;
const MAX_EPOCH_SECONDS = Date.UTC(2200, 0) / 1000;

export interface RealtimeSource {
  timetable: Timetable;
  feedId: string;
  now: Date;
}

export interface FeedSummary {
  updatedAt: Date;
  /** The entities that refer to nothing in the timetable. */
  unmatchedCount: number;
}

export function decodeFeedMessage(
  bytes: Uint8Array,
  { feedId, now }: RealtimeSource,
): { entities: transit_realtime.IFeedEntity[]; updatedAt: Date } {
  const subject = `GTFS Realtime message of feedId="${feedId}" (${bytes.length} bytes)`;
  let message: transit_realtime.FeedMessage;
  try {
    message = FeedMessage.decode(bytes);
  } catch (cause) {
    throw new Error(`${subject} is truncated or is not a FeedMessage`, { cause });
  }
  if (message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error(`${subject} has incrementality=DIFFERENTIAL; only FULL_DATASET is supported`);
  }
  return {
    entities: message.entity.filter((entity) => !entity.isDeleted),
    updatedAt: readTimestamp(message.header.timestamp) ?? now,
  };
}

/** Returns null for an absent timestamp, which reads as 0, and for one that is out of range. */
export function readTimestamp(timestamp: transit_realtime.IFeedHeader['timestamp']): Date | null {
  const seconds = readSeconds(timestamp);
  return seconds > 0 && seconds < MAX_EPOCH_SECONDS ? new Date(seconds * 1000) : null;
}

export function readSeconds(timestamp: transit_realtime.IFeedHeader['timestamp']): number {
  return typeof timestamp === 'number' ? timestamp : (timestamp?.toNumber() ?? 0);
}

/** An absent field reads as its default from the prototype, so a delay of 0 needs this check. */
export function readOptionalField<Message extends object, Key extends keyof Message>(
  message: Message,
  key: Key,
): NonNullable<Message[Key]> | undefined {
  return Object.hasOwn(message, key) ? (message[key] ?? undefined) : undefined;
}

/** A fresh message can still repeat the last report of a vehicle that has gone silent. */
export function isEntityStale(
  entity: transit_realtime.ITripUpdate | transit_realtime.IVehiclePosition,
  now: Date,
): boolean {
  return now.getTime() - (readTimestamp(entity.timestamp) ?? now).getTime() > MAX_ENTITY_AGE_MS;
}
