import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import type { JSX } from 'preact';
import { render } from 'preact-render-to-string';
import type { Language } from '../../db/schema/users.ts';
import type { Email } from '../../gateways/mail-gateway.ts';

interface EmailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** The one value that the email is about, such as a code or a total. */
  highlight?: string;
  rows?: { label: string; value: string }[];
  footnote: string;
}

const { light, dark } = tokens.colors;
const FONT_FAMILY = 'Inter, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

// Some mail clients drop style sheets, so the light theme is inline and this only overrides it.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; color: ${dark.text} !important; }
  .brand { color: ${dark.brand} !important; }
  .highlight { background: ${dark['brand-subtle']} !important; }
  .secondary { color: ${dark['text-secondary']} !important; }
  .cell { border-color: ${dark.border} !important; }
}`;

/** Renders the HTML and plain text parts. Every string of `content` is text, never markup. */
export function renderEmail(content: EmailContent): Email {
  const { to, subject, heading, paragraphs, highlight, rows, footnote } = content;
  const rowLines = rows?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const text = [heading, ...paragraphs, highlight, rowLines, footnote].filter(Boolean).join('\n\n');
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
              class="brand"
              style={`padding:0 8px 16px;font-size:24px;font-weight:700;letter-spacing:-0.5px;color:${light.brand}`}
            >
              Vialo
            </td>
          </tr>
          <tr>
            <td
              class="card"
              style={`padding:28px 24px;border-radius:${tokens.radii.card}px;background:${light.surface};color:${light.text}`}
            >
              <EmailBody {...content} />
            </td>
          </tr>
          <tr>
            <td
              class="secondary"
              style={`padding:16px 8px 0;font-size:13px;line-height:18px;color:${light['text-secondary']}`}
            >
              {content.footnote}
            </td>
          </tr>
        </table>
      </body>
    </html>
  );
}

function EmailBody({ heading, paragraphs, highlight, rows }: EmailContent): JSX.Element {
  const cellStyle = `padding:12px 0;border-bottom:1px solid ${light.border}`;
  return (
    <>
      <h1 style="margin:0;font-size:22px;line-height:28px">{heading}</h1>
      {paragraphs.map((paragraph) => (
        <p style="margin:12px 0 0">{paragraph}</p>
      ))}
      {highlight && (
        <p
          class="highlight brand"
          style={`margin:20px 0 0;padding:20px 8px;border-radius:${tokens.radii.control}px;background:${light['brand-subtle']};color:${light.brand};font-size:34px;line-height:40px;font-weight:700;letter-spacing:2px;text-align:center`}
        >
          {highlight}
        </p>
      )}
      {rows && (
        <table style="width:100%;margin-top:12px;border-spacing:0">
          {rows.map(({ label, value }) => (
            <tr>
              <td class="cell" style={cellStyle}>
                {label}
              </td>
              <td class="cell" style={`${cellStyle};font-weight:600;text-align:right`}>
                {value}
              </td>
            </tr>
          ))}
        </table>
      )}
    </>
  );
}
