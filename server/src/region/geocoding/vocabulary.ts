// French and English words with a special role in a search, in the form that `splitWords` gives.

const STOP_WORDS = new Set('a au aux d de des du en et l la le les sur and of the'.split(' '));

const STREET_TYPES = new Set(
  'rue avenue boulevard place allee impasse chemin route quai cours ruelle street road lane'.split(
    ' ',
  ),
);

// Each group includes the OSM tag value, which is a keyword of its points of interest.
const SYNONYM_GROUPS = [
  ['station', 'gare'],
  ['railway', 'sncf'],
  ['aerodrome', 'airport', 'aeroport'],
  ['hospital', 'hopital', 'chu'],
  ['museum', 'musee'],
  ['townhall', 'mairie'],
  ['university', 'universite', 'faculte', 'fac'],
  ['library', 'bibliotheque', 'mediatheque'],
  ['stadium', 'stade'],
  ['castle', 'chateau'],
  ['cathedral', 'cathedrale'],
  ['church', 'eglise'],
  ['park', 'parc'],
  ['garden', 'jardin'],
  ['school', 'ecole'],
  ['pharmacy', 'pharmacie'],
  ['supermarket', 'supermarche'],
  ['marketplace', 'market', 'marche'],
  ['bakery', 'boulangerie'],
  ['pool', 'piscine'],
];

const NUMBER_WORDS = {
  2: 'deux',
  3: 'trois',
  4: 'quatre',
  5: 'cinq',
  6: 'six',
  7: 'sept',
  8: 'huit',
  9: 'neuf',
  10: 'dix',
  11: 'onze',
  14: 'quatorze',
  20: 'vingt',
  50: 'cinquante',
  100: 'cent',
};

const SYNONYMS_BY_WORD = new Map(
  [...SYNONYM_GROUPS, ...Object.entries(NUMBER_WORDS)].flatMap((group) =>
    group.map((word) => [word, group]),
  ),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** Tests whether `word` can tell one location from another. */
export function isDistinctive(word: string): boolean {
  return !STOP_WORDS.has(word) && !STREET_TYPES.has(word);
}

/** Returns how much `word` contributes to the identity of a name, from 0 to 1. */
export function getWordWeight(word: string): number {
  if (STOP_WORDS.has(word)) return 0.05;
  return STREET_TYPES.has(word) ? 0.4 : 1;
}

export function getSynonyms(word: string): readonly string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [];
}
