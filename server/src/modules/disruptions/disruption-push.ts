import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { Disruption } from '../../db/schema/disruptions.ts';
import type { Language } from '../../db/schema/users.ts';
import type { Line } from '../../routing/timetable/timetable.ts';
import type { PushMessage } from '../notifications/push-queue.ts';

const MAX_NAMED_LINE_COUNT = 4;

const TEXTS = {
  en: { line: 'Line', lines: 'Lines', startPattern: "'From' EEE d MMM, HH:mm'.'", locale: enGB },
  fr: {
    line: 'Ligne',
    lines: 'Lignes',
    startPattern: "'À partir du' EEE d MMM, HH:mm'.'",
    locale: fr,
  },
};

export function createDisruptionPush(
  disruption: Omit<Disruption, 'source'>,
  lines: Line[],
  timeZone: string,
  now: Date,
): PushMessage {
  const formatTitle = (language: Language): string =>
    [formatLineNames(lines, language), disruption.title[language]].filter(Boolean).join(' · ');

  const formatBody = (language: Language): string => {
    if (!disruption.startAt || disruption.startAt <= now) return disruption.body[language];
    const { startPattern, locale } = TEXTS[language];
    const start = format(disruption.startAt, startPattern, { locale, in: tz(timeZone) });
    return `${start} ${disruption.body[language]}`.trim();
  };

  return {
    title: { en: formatTitle('en'), fr: formatTitle('fr') },
    body: { en: formatBody('en'), fr: formatBody('fr') },
    data: { disruptionId: disruption.id },
    expiresAt: disruption.endAt?.toISOString(),
  };
}

function formatLineNames(lines: Line[], language: Language): string {
  const names = [...new Set(lines.map((line) => line.shortName))];
  if (names.length === 0) return '';
  const prefix = names.length === 1 ? TEXTS[language].line : TEXTS[language].lines;
  const suffix =
    names.length > MAX_NAMED_LINE_COUNT ? ` +${names.length - MAX_NAMED_LINE_COUNT}` : '';
  return `${prefix} ${names.slice(0, MAX_NAMED_LINE_COUNT).join(', ')}${suffix}`;
}
