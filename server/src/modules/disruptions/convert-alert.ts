import { createHash } from 'node:crypto';
import { compile } from 'html-to-text';
import type { Disruption } from '../../db/schema/disruptions.ts';
import type { Language } from '../../db/schema/users.ts';
import type { ServiceAlert } from '../../realtime/gtfs-alerts.ts';
import { hasEnded } from './active-period.ts';

type AlertContent = Pick<Disruption, 'id' | 'title' | 'body'>;

// GTFS Realtime specifies plain text, but some agencies publish the HTML of their web editor.
const HTML_PATTERN = /<\/(p|div|h\d|li|a|b|i|em|strong|span)>|<br\s*\/?>|&(nbsp|amp|#\d+);/i;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

// Parsing HTML for every request would be slow, and an alert object lives until the next poll.
const contentByAlert = new WeakMap<ServiceAlert, AlertContent>();

/** Uses the alert's current or next period. Returns null when it has no text or no period left. */
export function convertAlert(alert: ServiceAlert, now: Date): Disruption | null {
  const periods =
    alert.activePeriods.length > 0 ? alert.activePeriods : [{ startAt: null, endAt: null }];
  const [period] = periods
    .filter((candidate) => !hasEnded(candidate, now))
    .sort((a, b) => Number(a.startAt) - Number(b.startAt));
  const content = contentByAlert.get(alert) ?? readContent(alert);
  contentByAlert.set(alert, content);
  if (!period || !content.title.en) return null;
  const { lineIds, stopIds, severity } = alert;
  return { ...content, ...period, source: 'feed', lineIds, stopIds, severity };
}

function readContent(alert: ServiceAlert): AlertContent {
  const body = { en: selectText(alert.body, 'en'), fr: selectText(alert.body, 'fr') };
  const selectTitle = (language: Language): string =>
    selectText(alert.title, language) || body[language].replace(/\n.*/s, '');
  // An entity ID is arbitrary text, and a disruption's ID appears in URLs and deep links.
  const id = createHash('sha256').update(alert.id).digest('hex').slice(0, 32);
  return { id, title: { en: selectTitle('en'), fr: selectTitle('fr') }, body };
}

function selectText(translations: ServiceAlert['title'], language: Language): string {
  const findTranslation = (tag: Language): (typeof translations)[number] | undefined =>
    translations.find((candidate) => candidate.language?.toLowerCase().split('-')[0] === tag);
  const translation =
    findTranslation(language) ??
    translations.find((candidate) => candidate.language === null) ??
    findTranslation('en') ??
    translations[0];
  // PostgreSQL cannot store NUL, and all alerts are recorded in one statement.
  const text = translation?.text.replaceAll('\0', '').toWellFormed() ?? '';
  return (HTML_PATTERN.test(text) ? convertHtml(text) : text).replace(/\n\s*\n/g, '\n\n').trim();
}
