import { expect, it } from 'vitest';
import { replaceMissingGlyphs } from './pdf-fonts.ts';

it.each(['Zoé Łódź', 'Nguyễn Thị Hà', 'Олена', 'Νίκος', '4 × Single · 1 hour'])(
  'keeps %j, which the font covers',
  (text) => {
    expect(replaceMissingGlyphs(text, '…')).toBe(text);
  },
);

it.each(['王伟', 'بيت أمي', '🏠'])('replaces %j as one run', (text) => {
  expect(replaceMissingGlyphs(`Taxi to ${text}`, '…')).toBe('Taxi to …');
});
