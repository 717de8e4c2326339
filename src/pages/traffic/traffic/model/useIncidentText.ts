import { useTranslation } from 'react-i18next';

import type { Incident } from '@/shared/api';
import { joinSpoken, useFormatters, useStartOfToday } from '@/shared/lib';

interface IncidentText {
  title: string;
  start: string;
  end: string | null;
  delay: string | null;
  spokenLabel: string;
}

export function useIncidentText({ type, road, startAt, endAt, delayMin }: Incident): IncidentText {
  const { t } = useTranslation('live');
  const { formatDate, formatTime, formatDelay, formatSpokenDuration } = useFormatters();
  const today = useStartOfToday();

  function formatInstant(instant: string): string {
    const isToday = formatDate(instant) === formatDate(today);
    return isToday ? formatTime(instant) : `${formatDate(instant)}, ${formatTime(instant)}`;
  }

  const title = t(`traffic.type.${type}`);
  const start = t('traffic.since', { time: formatInstant(startAt) });
  const spokenDelay = delayMin
    ? t('traffic.spokenDelay', { duration: formatSpokenDuration(delayMin) })
    : null;
  return {
    title,
    start,
    end: endAt && t('traffic.until', { time: formatInstant(endAt) }),
    delay: delayMin ? formatDelay(delayMin) : null,
    spokenLabel: joinSpoken([title, road, start, spokenDelay]),
  };
}
