import { memoize, sumBy } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import type { NamedLocation } from './geocoding-data.ts';
import { expandAbbreviation, splitWords } from './text.ts';
import { getWordWeight } from './vocabulary.ts';

/** One distinct word of the index. */
export interface Term {
  termIndex: number;
  weight: number;
  /** The entries that have this term in their name or keywords, in the order of their locations. */
  entries: IndexEntry[];
  contextEntries: IndexEntry[];
}

/** One name or alias of a location. */
export interface IndexEntry {
  locationIndex: number;
  /** Null for the entry of the location's own name. */
  alias: string | null;
  /** The words of the name, then the joined form of each compound, such as "guisthau". */
  nameTerms: Term[];
  nameWeight: number;
  keywordTerms: Term[];
  /** The words of the town and street, which can narrow a search but not satisfy it. */
  contextTerms: Term[];
}

export interface TextIndex {
  terms: SearchableMap<Term>;
  termCount: number;
}

export function buildTextIndex(locations: readonly NamedLocation[]): TextIndex {
  const index: TextIndex = { terms: new SearchableMap<Term>(), termCount: 0 };
  const getTerm = memoize((word: string) => addTerm(index, word));
  const getTerms = memoize((text: string) => splitWords(text).map(expandAbbreviation).map(getTerm));

  for (const [locationIndex, location] of locations.entries()) {
    const { name, aliases = [], keywords = '', locality, nearbyCity = '', address = '' } = location;
    const contextTerms = [...getTerms(locality ?? nearbyCity), ...getTerms(address)];
    for (const text of [name, ...aliases]) {
      addEntry({
        locationIndex,
        alias: text === name ? null : text,
        nameTerms: [...getTerms(text), ...joinCompounds(text).map(getTerm)],
        nameWeight: sumBy(getTerms(text), (term) => term.weight),
        keywordTerms: getTerms(keywords),
        contextTerms,
      });
    }
  }
  return index;
}

function addTerm(index: TextIndex, word: string): Term {
  const term = {
    termIndex: index.termCount++,
    weight: getWordWeight(word),
    entries: [],
    contextEntries: [],
  };
  index.terms.set(word, term);
  return term;
}

function addEntry(entry: IndexEntry): void {
  for (const term of [...entry.nameTerms, ...entry.keywordTerms]) term.entries.push(entry);
  for (const term of entry.contextTerms) term.contextEntries.push(entry);
}

function joinCompounds(text: string): string[] {
  // A name such as "La Fayette" is often written as one word.
  return text
    .replace(/\b(La|Le) /g, '$1-')
    .split(' ')
    .filter((word) => /.['’.-]./.test(word))
    .map((compound) => splitWords(compound).join(''));
}
