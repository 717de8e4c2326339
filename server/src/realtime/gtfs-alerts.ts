import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { findLine, findStation, getPatternLine } from '../routing/timetable/lookups.ts';
import { findStringIndex } from '../routing/timetable/string-table.ts';
import type { Line } from '../routing/timetable/timetable.ts';
import { getTripPattern } from '../routing/timetable/trip-runs.ts';
import {
  decodeFeedMessage,
  readOptionalField,
  readTimestamp,
  type FeedSummary,
  type RealtimeSource,
} from './gtfs-feed-message.ts';

const { Effect, SeverityLevel } = bindings.transit_realtime.Alert;

interface Translation {
  language: string | null;
  text: string;
}

export interface ServiceAlert {
  id: string;
  lineIds: string[];
  /** Station IDs. */
  stopIds: string[];
  severity: 'info' | 'warning' | 'severe';
  title: Translation[];
  body: Translation[];
  /** Empty when the alert applies for as long as it is published. */
  activePeriods: { startAt: Date | null; endAt: Date | null }[];
}

export function decodeAlerts(
  bytes: Uint8Array,
  source: RealtimeSource,
): FeedSummary & { alerts: ServiceAlert[] } {
  const { entities, updatedAt } = decodeFeedMessage(bytes, source);
  const allAlerts = entities.flatMap(({ id, alert }) =>
    alert ? createAlert(source, id, alert) : [],
  );
  const alerts = allAlerts.filter((alert) => alert.lineIds.length + alert.stopIds.length > 0);
  return { updatedAt, alerts, unmatchedCount: allAlerts.length - alerts.length };
}

function createAlert(
  source: RealtimeSource,
  entityId: string,
  alert: transit_realtime.IAlert,
): ServiceAlert {
  const { timetable, feedId } = source;
  const selectors = alert.informedEntity ?? [];
  const lines = selectors.flatMap((selector) => listSelectedLines(source, selector));
  const stations = selectors.flatMap(
    ({ stopId }) => findStation(timetable, `${feedId}:${stopId}`) ?? [],
  );
  return {
    id: `${feedId}:${entityId}`,
    lineIds: [...new Set(lines.map((line) => line.id))],
    stopIds: [...new Set(stations.map((station) => station.id))],
    severity: readSeverity(alert),
    title: readTranslations(alert.headerText),
    body: readTranslations(alert.descriptionText),
    activePeriods: (alert.activePeriod ?? []).map(({ start, end }) => ({
      startAt: readTimestamp(start),
      endAt: readTimestamp(end),
    })),
  };
}

function listSelectedLines(
  { timetable, feedId }: RealtimeSource,
  selector: transit_realtime.IEntitySelector,
): Line[] {
  const { agencyId, stopId, trip } = selector;
  const routeId = selector.routeId || trip?.routeId;
  if (routeId) {
    const line = findLine(timetable, `${feedId}:${routeId}`);
    return line ? [line] : [];
  }
  if (trip) {
    const tripIndex = findStringIndex(timetable.trips.ids, `${feedId}:${trip.tripId}`);
    return tripIndex === undefined
      ? []
      : [getPatternLine(timetable, getTripPattern(timetable, tripIndex))];
  }

  const routeType = readOptionalField(selector, 'routeType');
  if (stopId || (!agencyId && routeType === undefined)) return [];
  return timetable.lines.filter(
    (line) =>
      timetable.feeds[line.feedIndex]?.id === feedId &&
      (!agencyId || !line.agencyId || line.agencyId === agencyId) &&
      (routeType === undefined || line.routeType === routeType),
  );
}

function readSeverity({
  severityLevel,
  effect,
}: transit_realtime.IAlert): ServiceAlert['severity'] {
  if (severityLevel === SeverityLevel.INFO) return 'info';
  if (severityLevel === SeverityLevel.WARNING) return 'warning';
  if (severityLevel === SeverityLevel.SEVERE || effect === Effect.NO_SERVICE) return 'severe';
  return effect === Effect.ADDITIONAL_SERVICE || effect === Effect.NO_EFFECT ? 'info' : 'warning';
}

function readTranslations(text: transit_realtime.IAlert['headerText']): Translation[] {
  return (text?.translation ?? []).map((translation) => ({
    language: translation.language || null,
    text: translation.text,
  }));
}
