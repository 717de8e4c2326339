import type { Line, Station } from '../../routing/timetable/timetable.ts';
import type { AppContext } from '../context.ts';
import { isQuietTime } from '../notifications/push-content.ts';
import type { PushMessage } from '../notifications/push-queue.ts';
import { createDisruptionPush } from './disruption-push.ts';
import type { DisruptionDraft } from './staff-disruptions.ts';
import { countSubscribedDevices } from './subscribers.ts';
import { findLines, findStations } from './timetable-lookup.ts';

export interface DisruptionPreview {
  draft: DisruptionDraft;
  lines: Line[];
  stations: Station[];
  push: PushMessage;
  recipientCount: number;
  isPushConfigured: boolean;
  isQuietTime: boolean;
}

/** Describes what publishing `draft` now would do, without changing anything. */
export async function previewDisruption(
  { database, region, clock, gateways }: AppContext,
  draft: DisruptionDraft,
): Promise<DisruptionPreview> {
  const lines = findLines(region.timetable, draft.lineIds);
  return {
    draft,
    lines,
    stations: findStations(region.timetable, draft.stopIds),
    push: createDisruptionPush(draft, lines, region.timeZone, clock.now()),
    recipientCount: await countSubscribedDevices(database, draft.lineIds),
    isPushConfigured: gateways.push !== undefined,
    isQuietTime: isQuietTime(clock.now(), region.timeZone),
  };
}
