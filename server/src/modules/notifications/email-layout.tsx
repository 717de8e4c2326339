import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import type { JSX } from 'preact';
import { render } from 'preact-render-to-string';
import type { Language } from '../../db/schema/users.ts';
import type { Email } from '../../gateways/mail-gateway.ts';

const TONES = ['brand', 'success', 'warning', 'danger'] as const;

interface EmailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  subheading?: string;
  paragraphs: string[];
  /** The one value that the email is about, such as a code or a total. */
  highlight?: string;
  /** Captions and colours the highlight. */
  status?: { label: string; tone: (typeof TONES)[number] };
  rows?: { label: string; value: string }[];
  footnote: string;
}

const { light, dark } = tokens.colors;
const RADIUS = `${tokens.radii.card}px`;
const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

const DARK_TONE_STYLES = TONES.map(
  (tone) =>
    `.${tone} { color: ${dark[tone]} !important; background: ${dark[`${tone}-subtle`]} !important; }`,
);
// Some mail clients drop style sheets, so the light theme is inline and this only overrides it.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; color: ${dark.text} !important; }
  .secondary { color: ${dark['text-secondary']} !important; }
  .cell { border-color: ${dark.border} !important; }
  ${DARK_TONE_STYLES.join(' ')}
}`;

/** Renders the HTML and plain text parts. Every string of `content` is text, never markup. */
export function renderEmail(content: EmailContent): Email {
  const { to, subject, heading, subheading, paragraphs, highlight, status, rows, footnote } =
    content;
  const rowLines = rows?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const blocks = [heading, subheading, ...paragraphs, highlight, status?.label, rowLines, footnote];
  const text = blocks.filter(Boolean).join('\n\n');
  return { to, subject, text, html: `<!doctype html>${render(<EmailDocument {...content} />)}` };
}

function EmailDocument(content: EmailContent): JSX.Element {
  return (
    <html lang={content.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{content.subject}</title>
        <style>{DARK_STYLES}</style>
      </head>
      <body class="page" style={`margin:0;padding:32px 16px;background:${light.background}`}>
        <table
          role="presentation"
          style={`width:100%;max-width:480px;margin:0 auto;border-spacing:0;font:15px/22px ${FONT_FAMILY}`}
        >
          <tr>
            <td
              style={`padding:20px 24px;border-radius:${RADIUS} ${RADIUS} 0 0;background:${light.brand}`}
            >
              <Wordmark />
            </td>
          </tr>
          <tr>
            <td
              class="card"
              style={`padding:24px;border-radius:0 0 ${RADIUS} ${RADIUS};background:${light.surface};color:${light.text}`}
            >
              <EmailBody {...content} />
            </td>
          </tr>
          <tr>
            <td
              class="secondary"
              style={`padding:16px 24px 0;font-size:13px;line-height:18px;color:${light['text-secondary']}`}
            >
              {content.footnote}
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
}

/** The transit line is drawn with borders, because mail clients block or drop images. */
function Wordmark(): JSX.Element {
  const color = light['on-brand'];
  const inlineStyle = 'display:inline-block;vertical-align:middle';
  const stopStyle = `${inlineStyle};width:8px;height:8px;border:4px solid ${color};border-radius:50%`;
  const segmentStyle = `${inlineStyle};width:32px;margin:0 -1px;border-top:4px solid ${color}`;
  return (
    <table role="presentation" style="width:100%;border-spacing:0">
      <tr>
        <td style={`padding:0;font-size:24px;font-weight:700;letter-spacing:-0.5px;color:${color}`}>
          Vialo
        </td>
        <td style="padding:0;text-align:right">
          {[stopStyle, segmentStyle, stopStyle, segmentStyle, stopStyle].map((style) => (
            <span style={style} />
          ))}
        </td>
      </tr>
    </table>
  );
}

function EmailBody(content: EmailContent): JSX.Element {
  const { heading, subheading, paragraphs, highlight, rows } = content;
  return (
    <>
      <h1 style="margin:0;font-size:22px;line-height:28px">{heading}</h1>
      {subheading && (
        <p class="secondary" style={`margin:2px 0 0;color:${light['text-secondary']}`}>
          {subheading}
        </p>
      )}
      {paragraphs.map((paragraph) => (
        <p style="margin:12px 0 0;word-break:break-word">{paragraph}</p>
      ))}
      {highlight && <Highlight {...content} />}
      {rows && <RowTable {...content} />}
    </>
  );
}

function Highlight({ highlight, status }: EmailContent): JSX.Element {
  const tone = status?.tone ?? 'brand';
  return (
    <div
      class={tone}
      style={`margin-top:20px;padding:20px 8px;border-radius:${tokens.radii.control}px;background:${light[`${tone}-subtle`]};color:${light[tone]};font-weight:700;text-align:center`}
    >
      <p style={`margin:0;font-size:34px;line-height:40px;letter-spacing:${status ? 0 : 6}px`}>
        {highlight}
      </p>
      {status && <p style="margin:0">{status.label}</p>}
    </div>
  );
}

function RowTable({ rows = [] }: EmailContent): JSX.Element {
  return (
    <table style="width:100%;margin-top:12px;border-spacing:0">
      {rows.map(({ label, value }, index) => {
        const cellStyle = `padding:12px 0;border-top:${index === 0 ? 0 : 1}px solid ${light.border}`;
        return (
          <tr>
            <td class="cell" style={cellStyle}>
              {label}
            </td>
            <td class="cell" style={`${cellStyle};font-weight:600;text-align:right`}>
              {value}
            </td>
          </tr>
        );
      })}
    </table>
  );
}
