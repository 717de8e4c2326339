import { buffer } from 'node:stream/consumers';
import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import { compact, sumBy, upperFirst } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { getFont, replaceMissingGlyphs, type FontWeight, type PdfDocument } from './pdf-fonts.ts';
import type { ServiceTotal } from './schemas.ts';
import type { StatementDocument } from './statement-pdf.ts';

interface TextStyle {
  weight: FontWeight;
  size: number;
  color: string;
}

const colors = tokens.colors.light;
const SERVICE_COLORS = { ...tokens.modes, ticket: colors.brand };
const STATE_COLORS = {
  open: colors['text-secondary'],
  closed: colors.warning,
  paid: colors.success,
  failed: colors.danger,
};

// Lengths are in points, on an A4 page.
const MARGIN = 56;
const CONTENT_WIDTH = 595 - 2 * MARGIN;
const DATE_WIDTH = 60;
const AMOUNT_WIDTH = 90;
const CARD_PADDING = 20;
const LOGO_SIZE = 36;

function createStyle(weight: FontWeight, size: number, color = colors.text): TextStyle {
  return { weight, size, color };
}

const STYLES = {
  brand: createStyle('SemiBold', 22, colors.brand),
  display: createStyle('SemiBold', 22),
  heading: createStyle('SemiBold', 12),
  body: createStyle('Regular', 10),
  secondary: createStyle('Regular', 10, colors['text-secondary']),
  caption: createStyle('Regular', 8, colors['text-secondary']),
};

function applyStyle(document: PdfDocument, style: TextStyle): PdfDocument {
  return document.font(getFont(style.weight)).fontSize(style.size).fillColor(style.color);
}

/** Starts a new page unless `height` fits, and returns the top coordinate of the reserved area. */
function reserveHeight(document: PdfDocument, height: number): number {
  if (document.y + height > document.page.maxY()) document.addPage();
  return document.y;
}

function drawRow(
  document: PdfDocument,
  style: TextStyle,
  [label, amount]: [string, string],
  indent = 0,
): void {
  const top = document.y;
  applyStyle(document, style)
    .text(amount, MARGIN, top, { width: CONTENT_WIDTH, align: 'right' })
    .text(label, MARGIN + indent, top, { width: CONTENT_WIDTH - indent - AMOUNT_WIDTH });
}

function drawSeparator(document: PdfDocument): void {
  const top = document.y + 7;
  document
    .moveTo(MARGIN, top)
    .lineTo(MARGIN + CONTENT_WIDTH, top)
    .lineWidth(0.5)
    .stroke(colors.border);
  document.y = top + 7;
}

/** Uses the coordinates of assets/admin/logo.svg. */
function drawLogo(document: PdfDocument): void {
  const stops = [
    { x: 292, y: 312 },
    { x: 512, y: 736 },
    { x: 732, y: 312 },
  ];
  document
    .save()
    .translate(MARGIN, MARGIN)
    .scale(LOGO_SIZE / 1024);
  document.roundedRect(0, 0, 1024, 1024, 256).fill(colors.brand);
  document
    .path('M292 312 L512 736 L732 312')
    .lineWidth(92)
    .lineJoin('round')
    .stroke(colors['on-brand']);
  for (const { x, y } of stops)
    document.circle(x, y, 71).lineWidth(50).fillAndStroke(colors.brand, colors['on-brand']);
  document.restore();
}

function drawHeader(document: PdfDocument, { user, issuer }: StatementDocument): void {
  const columnWidth = CONTENT_WIDTH / 2;
  const indent = LOGO_SIZE + 10;
  drawLogo(document);
  applyStyle(document, STYLES.brand).text('Vialo', MARGIN + indent, MARGIN - 2);
  applyStyle(document, STYLES.caption).text(issuer, { width: columnWidth - indent - CARD_PADDING });
  const issuerBottom = document.y;
  const recipient = compact([replaceMissingGlyphs(user.displayName, ''), user.email]).join('\n');
  applyStyle(document, STYLES.body).text(recipient, MARGIN + columnWidth, MARGIN + 8, {
    width: columnWidth,
    align: 'right',
    lineGap: 2,
  });
  document.y = Math.max(document.y, issuerBottom) + 24;
}

function drawServiceBar(document: PdfDocument, services: ServiceTotal[], top: number): void {
  const [height, gap] = [6, 3];
  const segments = services.filter(({ totalCents }) => totalCents > 0);
  const flexibleWidth = CONTENT_WIDTH - 2 * CARD_PADDING - segments.length * (height + gap) + gap;
  const widthPerCent = flexibleWidth / sumBy(segments, ({ totalCents }) => totalCents);
  let left = MARGIN + CARD_PADDING;
  for (const { service, totalCents } of segments) {
    const width = height + totalCents * widthPerCent;
    document.roundedRect(left, top, width, height, height / 2).fill(SERVICE_COLORS[service]);
    left += width + gap;
  }
}

function drawSummary(document: PdfDocument, { statement, formatter }: StatementDocument): void {
  const { texts, formatMoney, formatMonth, formatDay, formatCard } = formatter;
  const { paidAt, card, state } = statement;
  const status = paidAt
    ? compact([texts.formatPaidOn(formatDay(paidAt)), card && formatCard(card)]).join('  ·  ')
    : texts.states[state];
  const [top, left, height] = [document.y, MARGIN + CARD_PADDING, 102];
  const rightAligned = { width: CONTENT_WIDTH - 2 * CARD_PADDING, align: 'right' } as const;

  document
    .roundedRect(MARGIN, top, CONTENT_WIDTH, height, tokens.radii.control)
    .fill(colors.background);
  applyStyle(document, STYLES.secondary).text(texts.title, left, top + CARD_PADDING);
  document.fillColor(STATE_COLORS[state]).text(status, left, top + CARD_PADDING, rightAligned);
  applyStyle(document, STYLES.display)
    .text(upperFirst(formatMonth(statement.month)), left, top + 36)
    .text(formatMoney(statement.totalCents), left, top + 36, rightAligned);
  drawServiceBar(document, statement.services, top + 76);
  document.y = top + height + 10;
}

function drawService(
  document: PdfDocument,
  { statement, formatter }: StatementDocument,
  { service, totalCents }: ServiceTotal,
): void {
  const { texts, language, formatMoney, formatDay } = formatter;
  document.y += 14;
  document.circle(MARGIN + 4, reserveHeight(document, 80) + 7.5, 4).fill(SERVICE_COLORS[service]);
  drawRow(document, STYLES.heading, [texts.services[service], formatMoney(totalCents)], 15);
  drawSeparator(document);
  for (const line of statement.lines.filter((candidate) => candidate.service === service)) {
    const top = reserveHeight(document, 48);
    applyStyle(document, STYLES.secondary).text(formatDay(line.createdAt), MARGIN, top);
    document.y = top;
    drawRow(
      document,
      STYLES.body,
      [replaceMissingGlyphs(line.description[language], '…'), formatMoney(line.amountCents)],
      DATE_WIDTH,
    );
    const note = replaceMissingGlyphs(line.note?.[language] ?? '', '…');
    if (note) applyStyle(document, STYLES.caption).text(note, document.x, document.y + 1);
    drawSeparator(document);
  }
}

function drawTotals(document: PdfDocument, { statement, formatter }: StatementDocument): void {
  const { texts, formatMoney, formatPercent } = formatter;
  const indent = CONTENT_WIDTH * 0.42;
  document.y += 18;
  reserveHeight(document, 90 + 17 * statement.vatTotals.length);
  drawRow(document, STYLES.heading, [texts.total, formatMoney(statement.totalCents)], indent);
  for (const { vatPercent, vatCents } of statement.vatTotals) {
    document.y += 4;
    const label = texts.formatVat(formatPercent(vatPercent));
    drawRow(document, STYLES.secondary, [label, formatMoney(vatCents)], indent);
  }
  document.y += 14;
  drawRow(
    document,
    STYLES.body,
    [texts.alreadyPaid, formatMoney(statement.alreadyPaidCents)],
    indent,
  );
  document.y += 6;
  drawRow(document, STYLES.heading, [texts.billed, formatMoney(statement.billedCents)], indent);
}

function drawFooters(document: PdfDocument, { statement, formatter }: StatementDocument): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text below the bottom margin would start a new page.
    document.page.margins.bottom = 0;
    document.y = document.page.height - 40;
    drawRow(document, STYLES.caption, [
      `${formatter.texts.reference} ${statement.id}`,
      `${pageIndex + 1} / ${pageCount}`,
    ]);
  }
}

export function drawStatementPdf(content: StatementDocument): Promise<Buffer> {
  const { statement, formatter } = content;
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: formatter.texts.locale,
    info: {
      Title: formatter.texts.formatSubject(formatter.formatMonth(statement.month)),
      Author: content.issuer,
    },
  });
  drawHeader(document, content);
  drawSummary(document, content);
  for (const serviceTotal of statement.services) drawService(document, content, serviceTotal);
  drawTotals(document, content);
  drawFooters(document, content);
  document.end();
  return buffer(document);
}
