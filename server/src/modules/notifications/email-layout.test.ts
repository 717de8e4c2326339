import { expect, it } from 'vitest';
import { renderEmail } from './email-layout.tsx';

function renderWithText(text) {
  return renderEmail({
    to: 'name@example.org',
    language: 'en',
    subject: text,
    heading: text,
    paragraphs: [text],
    subheading: text,
    highlight: text,
    status: { label: text, tone: 'danger' },
    rows: [{ label: text, value: text }],
    footnote: text,
  });
}

it('escapes markup in every text of the HTML part', () => {
  const { html } = renderWithText('<img src=x>');

  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x>/g)).toHaveLength(9);
});

it('repeats the content unescaped in the plain text part', () => {
  expect(renderWithText('A&B').text).toBe('A&B\n\nA&B\n\nA&B\n\nA&B\n\nA&B\n\nA&B: A&B\n\nA&B');
});
