import SearchableMap from 'minisearch/SearchableMap';
import type { NamedLocation } from './geocoding-data.ts';
import { expandAbbreviation, splitWords } from './text.ts';
import { getSynonyms, getWordWeight, isStopWord } from './vocabulary.ts';

/** One distinct word of the index. */
export interface Term {
  weight: number;
  entries: IndexEntry[];
}

/** One name or alias of a location. */
export interface IndexEntry {
  locationIndex: number;
  isAlias: boolean;
  /** The words of the name, then the joined form of each compound, such as "guisthau". */
  nameTerms: Term[];
  nameWeight: number;
  keywordTerms: Term[];
  /** The words of the town and street, which can narrow a search but not satisfy it. */
  contextTerms: Term[];
}

export type TextIndex = SearchableMap<Term>;

/** How well each term matches one word of a query, from 0 to 1. */
export type TermMatches = Map<Term, number>;

const QUALITY = { exact: 1, synonym: 0.85, minPrefix: 0.7, maxPrefix: 0.95, typo: 0.6 };
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

export function buildTextIndex(locations: readonly NamedLocation[]): TextIndex {
  const termsByWord = new Map<string, Term>();
  function getTerm(word: string): Term {
    const term = termsByWord.get(word) ?? { weight: getWordWeight(word), entries: [] };
    termsByWord.set(word, term);
    return term;
  }
  const getTerms = (text: string): Term[] => splitWords(text).map(expandAbbreviation).map(getTerm);

  locations.forEach(
    ({ name, aliases = [], keywords = '', locality, address = '' }, locationIndex) => {
      const keywordTerms = getTerms(keywords);
      const contextTerms = getTerms(`${locality ?? ''} ${address}`);
      for (const text of [name, ...aliases]) {
        const wordTerms = getTerms(text);
        const nameTerms = [...wordTerms, ...joinCompounds(text).map(getTerm)];
        const nameWeight = wordTerms.reduce((sum, term) => sum + term.weight, 0);
        const entry = {
          locationIndex,
          isAlias: text !== name,
          nameTerms,
          nameWeight,
          keywordTerms,
          contextTerms,
        };
        for (const term of new Set([...nameTerms, ...keywordTerms, ...contextTerms]))
          term.entries.push(entry);
      }
    },
  );
  const index = new SearchableMap<Term>();
  for (const [word, term] of termsByWord) index.set(word, term);
  return index;
}

function joinCompounds(text: string): string[] {
  return (text.match(/[^\s'’.-]+(['’.-][^\s'’.-]+)+/g) ?? []).map((compound) =>
    splitWords(compound).join(''),
  );
}

/** Finds the terms that `word` may stand for. The last word of a query may be unfinished. */
export function matchWord(index: TextIndex, word: string, isLastWord: boolean): TermMatches {
  const matches: TermMatches = new Map();
  function addMatch(term: Term | undefined, quality: number): void {
    if (term && quality > (matches.get(term) ?? 0)) matches.set(term, quality);
  }

  addMatch(index.get(expandAbbreviation(word)), QUALITY.exact);
  for (const synonym of getSynonyms(word)) addMatch(index.get(synonym), QUALITY.synonym);
  const isNumber = /^\d/.test(word);
  if (isLastWord || !(isNumber || isStopWord(word))) {
    for (const [text, term] of index.atPrefix(word)) {
      const typedShare = word.length / text.length;
      addMatch(term, QUALITY.minPrefix + typedShare * (QUALITY.maxPrefix - QUALITY.minPrefix));
    }
  }
  if (!isNumber) for (const term of findTypoTerms(index, word)) addMatch(term, QUALITY.typo);
  return matches;
}

function findTypoTerms(index: TextIndex, word: string): (Term | undefined)[] {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO) return [];
  const maxEditDistance = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const editedTerms = [...index.fuzzyGet(word, maxEditDistance).values()].map(([term]) => term);
  // Swapped letters are one typo but two edits.
  const transposedTerms = Array.from({ length: word.length - 1 }, (_, position) =>
    index.get(
      word.slice(0, position) + word[position + 1]! + word[position]! + word.slice(position + 2),
    ),
  );
  return [...editedTerms, ...transposedTerms];
}
