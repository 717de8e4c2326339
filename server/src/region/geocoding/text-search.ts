import { matchWord } from './text-index.ts';
import type { IndexEntry, Term, TermMatches, TextIndex } from './text-index.ts';
import { expandAbbreviation } from './text.ts';
import { getWordWeight, isDistinctive, isStopWord } from './vocabulary.ts';

interface QueryWord {
  matches: TermMatches;
  weight: number;
  isRequired: boolean;
}

// A name scores for matching the query's words well, for having few other words, and for starting
// as the query does.
const QUALITY_WEIGHT = 2;
const COVERAGE_WEIGHT = 0.6;
const SAME_START_BONUS = 0.2;
const ALIAS_PENALTY = 0.1;
const KEYWORD_QUALITY = 0.95;
const CONTEXT_QUALITY = 0.85;
const UNFINISHED_WORD_WEIGHT = 0.4;

/** Scores every location whose text matches `words`. The result is keyed by location index. */
export function searchText(index: TextIndex, words: readonly string[]): Map<number, number> {
  const scores = new Map<number, number>();
  const queryWords = parseQueryWords(index, words);
  for (const entry of findCandidates(queryWords)) {
    const score = scoreEntry(entry, queryWords);
    if (score > (scores.get(entry.locationIndex) ?? 0)) scores.set(entry.locationIndex, score);
  }
  return scores;
}

/** People misremember "rue" for "avenue" and "de" for "du", so only distinctive words must match. */
function parseQueryWords(index: TextIndex, words: readonly string[]): QueryWord[] {
  const fullWords = words.map(expandAbbreviation);
  const hasDistinctiveWord = fullWords.some(isDistinctive);
  return fullWords.map((fullWord, position) => {
    const isLastWord = position === words.length - 1;
    return {
      matches: matchWord(index, words[position]!, isLastWord),
      weight: isLastWord && isStopWord(fullWord) ? UNFINISHED_WORD_WEIGHT : getWordWeight(fullWord),
      isRequired: isDistinctive(fullWord) || !hasDistinctiveWord,
    };
  });
}

/** Returns the entries of the required word that has the fewest. */
function findCandidates(queryWords: readonly QueryWord[]): IndexEntry[] {
  let rarestTerms: Term[] = [];
  let minEntryCount = Infinity;
  for (const { matches, isRequired } of queryWords) {
    const terms = [...matches.keys()];
    const entryCount = terms.reduce((sum, term) => sum + term.entries.length, 0);
    if (isRequired && entryCount < minEntryCount) {
      rarestTerms = terms;
      minEntryCount = entryCount;
    }
  }
  return rarestTerms.flatMap((term) => term.entries);
}

/** Returns 0 when the entry does not match. */
function scoreEntry(entry: IndexEntry, queryWords: readonly QueryWord[]): number {
  const { nameTerms } = entry;
  let usedPositionBits = 0;
  let queryWeight = 0;
  let weightedQuality = 0;
  let coveredWeight = 0;
  let hasOwnMatch = false;
  let bonus = entry.isAlias ? -ALIAS_PENALTY : 0;

  for (const word of queryWords) {
    const position = findBestPosition(nameTerms, word.matches, usedPositionBits);
    const nameQuality = position === -1 ? 0 : word.matches.get(nameTerms[position]!)!;
    const keywordQuality = KEYWORD_QUALITY * getBestQuality(entry.keywordTerms, word.matches);
    const contextQuality = CONTEXT_QUALITY * getBestQuality(entry.contextTerms, word.matches);
    const quality = Math.max(nameQuality, keywordQuality, contextQuality);
    if (quality === 0 && word.isRequired) return 0;
    if (position !== -1 && nameQuality === quality) {
      if (position === 0 && word === queryWords[0]) bonus += SAME_START_BONUS;
      usedPositionBits |= 1 << position;
      coveredWeight += nameTerms[position]!.weight * quality ** 2;
    }
    hasOwnMatch ||= word.isRequired && quality > contextQuality;
    queryWeight += word.weight;
    weightedQuality += word.weight * quality;
  }
  if (!hasOwnMatch) return 0;
  const coverage = Math.min(1, coveredWeight / entry.nameWeight);
  return (QUALITY_WEIGHT * weightedQuality) / queryWeight + COVERAGE_WEIGHT * coverage + bonus;
}

function findBestPosition(
  terms: readonly Term[],
  matches: TermMatches,
  usedPositionBits: number,
): number {
  let bestPosition = -1;
  let bestQuality = 0;
  for (let position = 0; position < terms.length; position++) {
    const quality = usedPositionBits & (1 << position) ? 0 : (matches.get(terms[position]!) ?? 0);
    if (quality > bestQuality) {
      bestPosition = position;
      bestQuality = quality;
    }
  }
  return bestPosition;
}

function getBestQuality(terms: readonly Term[], matches: TermMatches): number {
  const position = findBestPosition(terms, matches, 0);
  return position === -1 ? 0 : matches.get(terms[position]!)!;
}
