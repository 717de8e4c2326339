import { compact, memoize, range } from 'es-toolkit';
import type { Term, TextIndex } from './text-index.ts';
import { expandAbbreviation } from './text.ts';
import { getSynonyms, isStopWord } from './vocabulary.ts';

/** The terms that one word of a query may stand for. */
export interface WordMatches {
  terms: Term[];
  /** By `termIndex`: how well the term matches, from 0 to 1. */
  qualities: Float32Array;
}

export type WordMatcher = (word: string, isLastWord: boolean) => WordMatches;

const QUALITY = { exact: 1, synonym: 0.9, minPrefix: 0.7, maxPrefix: 0.95, typo: 0.6 };
const MIN_LENGTH = { transposition: 4, oneEdit: 5, twoEdits: 8 };
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Creates the matcher for one query, whose several readings share most of their words. */
export function createWordMatcher(index: TextIndex): WordMatcher {
  const matchInnerWord = memoize((word: string) => matchWord(index, word, false));
  const matchLastWord = memoize((word: string) => matchWord(index, word, true));
  return (word, isLastWord) => (isLastWord ? matchLastWord(word) : matchInnerWord(word));
}

function matchWord(index: TextIndex, word: string, isLastWord: boolean): WordMatches {
  const terms: Term[] = [];
  const qualities = new Float32Array(index.termCount);
  function addMatch(term: Term | undefined, quality: number): void {
    if (!term || quality <= qualities[term.termIndex]!) return;
    if (qualities[term.termIndex] === 0) terms.push(term);
    qualities[term.termIndex] = quality;
  }

  addMatch(index.terms.get(expandAbbreviation(word)), QUALITY.exact);
  for (const synonym of getSynonyms(word)) addMatch(index.terms.get(synonym), QUALITY.synonym);
  const isNumber = /^\d/.test(word);
  if (isLastWord || !(isNumber || isStopWord(word))) {
    for (const [text, term] of index.terms.atPrefix(word)) {
      const typedShare = word.length / text.length;
      addMatch(term, QUALITY.minPrefix + typedShare * (QUALITY.maxPrefix - QUALITY.minPrefix));
    }
  }
  if (isNumber) return { terms, qualities };

  for (const term of findCloseTerms(index, word)) addMatch(term, QUALITY.typo);
  if (terms.length === 0) {
    for (const term of findDistantTerms(index, word)) addMatch(term, QUALITY.typo);
  }
  return { terms, qualities };
}

/** Finds the terms that differ from `word` by one typo. */
function findCloseTerms(index: TextIndex, word: string): Term[] {
  if (word.length < MIN_LENGTH.transposition) return [];
  // Swapped letters are one typo but two edits.
  const transposedTerms = compact(listTranspositions(word).map((text) => index.terms.get(text)));
  if (word.length < MIN_LENGTH.oneEdit) return transposedTerms;
  return [...transposedTerms, ...findEditedTerms(index, word, 1)];
}

/** Finds the terms that `word` starts with one typo, or spells with two. This is slower. */
function findDistantTerms(index: TextIndex, word: string): Term[] {
  if (word.length < MIN_LENGTH.oneEdit) return [];
  const completedTerms = [...listTranspositions(word), ...listEdits(index, word)].flatMap(
    (prefix) => [...index.terms.atPrefix(prefix).values()],
  );
  if (word.length < MIN_LENGTH.twoEdits) return completedTerms;
  return [...completedTerms, ...findEditedTerms(index, word, 2)];
}

function findEditedTerms(index: TextIndex, word: string, maxEditDistance: number): Term[] {
  return [...index.terms.fuzzyGet(word, maxEditDistance).values()].map(([term]) => term);
}

function listTranspositions(word: string): string[] {
  return range(word.length - 1).map(
    (position) =>
      word.slice(0, position) + word[position + 1]! + word[position]! + word.slice(position + 2),
  );
}

/** Lists each deletion, substitution and insertion that follows a prefix of some term. */
function listEdits(index: TextIndex, word: string): string[] {
  return range(word.length).flatMap((position) => {
    const head = word.slice(0, position);
    if (index.terms.atPrefix(head).keys().next().done) return [];
    const tail = word.slice(position + 1);
    return [
      head + tail,
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + word.slice(position)]),
    ];
  });
}
