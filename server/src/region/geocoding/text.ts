const LIGATURES = new Map([
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['ß', 'ss'],
]);

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['bd', 'boulevard'],
  ['bld', 'boulevard'],
  ['blvd', 'boulevard'],
  ['bvd', 'boulevard'],
  ['av', 'avenue'],
  ['ave', 'avenue'],
  ['pl', 'place'],
  ['rte', 'route'],
  ['imp', 'impasse'],
  ['sq', 'square'],
  ['fbg', 'faubourg'],
  ['gal', 'general'],
  ['dr', 'docteur'],
]);

/** Splits text into lower-case words without accents. Hyphens and apostrophes separate words. */
export function splitWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES.get(ligature) ?? ligature);
  // The class omits modifier letters, one of which some keyboards type as the apostrophe.
  return folded.match(/[\p{Ll}\p{Lo}\p{N}]+/gu) ?? [];
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Returns a key that is equal for all spellings of one name. */
export function getNameKey(name: string): string {
  return splitWords(name).map(expandAbbreviation).join('');
}
