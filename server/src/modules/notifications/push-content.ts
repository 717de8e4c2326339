import { tz } from '@date-fns/tz';
import { getHours } from 'date-fns/getHours';

const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 6;
// Keeps the payload under the 4 KB limit of APNs and FCM, even when every character is escaped.
const MAX_TEXT_LENGTH = 240;

export function isQuietTime(now: Date, timeZone: string): boolean {
  const hour = getHours(now, { in: tz(timeZone) });
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

export function truncatePushText(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= MAX_TEXT_LENGTH) return text;
  const prefix = codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}
