import { expect, it } from 'vitest';
import { convertAlert } from './convert-alert.ts';

const NOW = new Date('2027-03-16T12:00:00Z');

function convertWith(overrides) {
  const title = [{ language: null, text: 'Travaux' }];
  return convertAlert(
    {
      id: 'feed:a/b',
      lineIds: ['feed:1'],
      stopIds: [],
      severity: 'info',
      title,
      body: [],
      activePeriods: [],
      ...overrides,
    },
    NOW,
  );
}

function createPeriod(day) {
  return {
    startAt: new Date(`2027-03-${day}T08:00:00Z`),
    endAt: new Date(`2027-03-${day}T10:00:00Z`),
  };
}

it('selects the translation of each language, else the untagged one', () => {
  const title = [
    { language: 'de', text: 'Bauarbeiten' },
    { language: 'EN-gb', text: 'Works' },
    { language: null, text: 'Travaux' },
  ];

  expect(convertWith({ title }).title).toEqual({ en: 'Works', fr: 'Travaux' });
});

it('prefers English to another foreign language', () => {
  const title = [
    { language: 'de', text: 'Bauarbeiten' },
    { language: 'en', text: 'Works' },
  ];

  expect(convertWith({ title }).title.fr).toBe('Works');
});

it('removes NUL characters', () => {
  expect(convertWith({ title: [{ language: null, text: 'Works\0' }] }).title.en).toBe('Works');
});

it('converts HTML to text with its line breaks', () => {
  const text = '<h4>Lundi</h4><p><strong>&gt; Nord</strong><br>- arrêt fermé</p><p>&nbsp;</p>';

  expect(convertWith({ body: [{ language: null, text }] }).body.fr).toBe(
    'Lundi\n\n> Nord\n- arrêt fermé',
  );
});

it('leaves plain text with angle brackets unchanged', () => {
  const text = 'Gare <> Stade\nDelay <5 min';

  expect(convertWith({ body: [{ language: null, text }] }).body.en).toBe(text);
});

it('uses the first line of the body when the title is missing', () => {
  expect(
    convertWith({ title: [], body: [{ language: null, text: 'First\nSecond' }] }).title.en,
  ).toBe('First');
});

it('skips an alert without any text', () => {
  expect(convertWith({ title: [] })).toBeNull();
});

it('selects the next period of a recurring alert', () => {
  expect(convertWith({ activePeriods: [18, 15, 17].map(createPeriod) })).toMatchObject(
    createPeriod(17),
  );
});

it('skips an alert whose periods have all ended', () => {
  expect(convertWith({ activePeriods: [createPeriod(16)] })).toBeNull();
});

it('gives an alert a stable ID that is safe in a URL', () => {
  const { id } = convertWith({});

  expect(id).toMatch(/^[0-9a-f]{32}$/);
  expect(convertWith({ severity: 'severe' }).id).toBe(id);
});
