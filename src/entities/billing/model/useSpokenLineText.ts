import { minutesInHour } from 'date-fns/constants';

import { joinSpoken, useFormatters } from '@/shared/lib';

const MINUTES_PATTERN = /^(\d+) min$/;
const HOURS_PATTERN = /^(\d+) h(?: (\d\d))?$/;
const KILOMETERS_PATTERN = /^(\d+)(?:[.,](\d))? km$/;

/**
 * A statement line's text is stored as printed, such as "Bike · 14 min". Returns a function that
 * spells out its durations and distances for a screen reader.
 */
export function useSpokenLineText(): (text: string) => string {
  const { formatSpokenDistance, formatSpokenDuration } = useFormatters();

  function expandUnit(segment: string): string {
    const [, minutes] = MINUTES_PATTERN.exec(segment) ?? [];
    if (minutes) return formatSpokenDuration(Number(minutes));
    const [, hours, extraMinutes = 0] = HOURS_PATTERN.exec(segment) ?? [];
    if (hours) return formatSpokenDuration(Number(hours) * minutesInHour + Number(extraMinutes));
    const [, kilometers, tenths = 0] = KILOMETERS_PATTERN.exec(segment) ?? [];
    if (kilometers) return formatSpokenDistance(Number(`${kilometers}.${tenths}`) * 1000);
    return segment;
  }

  return (text) => joinSpoken(text.split(' · ').map(expandUnit));
}
