import { minBy, sumBy } from 'es-toolkit';
import type { IndexEntry, Term } from './text-index.ts';
import { expandAbbreviation } from './text.ts';
import { getWordWeight, isDistinctive, isStopWord } from './vocabulary.ts';
import type { WordMatcher, WordMatches } from './word-matching.ts';

interface TextMatch {
  score: number;
  /** The alias that matched, when the location's own name did not. */
  alias: string | null;
}

interface QueryWord extends WordMatches {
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
// The user cannot see keywords, so a short prefix of one would give inexplicable results.
const MIN_KEYWORD_MATCH = 0.88;
const CONTEXT_QUALITY = 0.85;
const UNFINISHED_WORD_WEIGHT = 0.4;

/** Scores, by index, those of the first `locationCount` locations whose text matches `words`. */
export function searchText(
  matchWord: WordMatcher,
  words: readonly string[],
  locationCount: number,
): Map<number, TextMatch> {
  const matches = new Map<number, TextMatch>();
  const queryWords = parseQueryWords(matchWord, words);
  for (const entries of findCandidateLists(queryWords)) {
    for (const entry of entries) {
      if (entry.locationIndex >= locationCount) break;
      const score = scoreEntry(entry, queryWords);
      if (score > 0) recordMatch(matches, entry, score);
    }
  }
  return matches;
}

function recordMatch(
  matches: Map<number, TextMatch>,
  { locationIndex, alias }: IndexEntry,
  score: number,
): void {
  const match = matches.get(locationIndex) ?? { score, alias };
  if (alias === null || (match.alias !== null && score > match.score)) match.alias = alias;
  match.score = Math.max(match.score, score);
  matches.set(locationIndex, match);
}

/** People misremember "rue" for "avenue" and "de" for "du", so only distinctive words must match. */
function parseQueryWords(matchWord: WordMatcher, words: readonly string[]): QueryWord[] {
  const fullWords = words.map(expandAbbreviation);
  const hasDistinctiveWord = fullWords.some(isDistinctive);
  return fullWords.map((fullWord, position) => {
    const isLastWord = position === words.length - 1;
    const { terms, qualities } = matchWord(words[position]!, isLastWord);
    return {
      terms,
      qualities,
      weight: isLastWord && isStopWord(fullWord) ? UNFINISHED_WORD_WEIGHT : getWordWeight(fullWord),
      isRequired: isDistinctive(fullWord) || !hasDistinctiveWord,
    };
  });
}

/** Returns the entries of the required word that has the fewest. */
function findCandidateLists(queryWords: readonly QueryWord[]): IndexEntry[][] {
  const requiredWords = queryWords.filter((word) => word.isRequired);
  const listsByWord = requiredWords.map(({ terms }) => [
    ...terms.map((term) => term.entries),
    ...(requiredWords.length > 1 ? terms.map((term) => term.contextEntries) : []),
  ]);
  return minBy(listsByWord, (lists) => sumBy(lists, (entries) => entries.length)) ?? [];
}

/** Returns 0 when the entry does not match. */
function scoreEntry(entry: IndexEntry, queryWords: readonly QueryWord[]): number {
  const { nameTerms } = entry;
  let usedPositionBits = 0;
  let queryWeight = 0;
  let weightedQuality = 0;
  let coveredWeight = 0;
  let hasOwnMatch = false;
  let bonus = entry.alias === null ? 0 : -ALIAS_PENALTY;

  for (const word of queryWords) {
    const position = findBestPosition(nameTerms, word, usedPositionBits);
    const nameQuality = position === -1 ? 0 : word.qualities[nameTerms[position]!.termIndex]!;
    const keywordMatch = getBestQuality(entry.keywordTerms, word);
    const keywordQuality = keywordMatch >= MIN_KEYWORD_MATCH ? KEYWORD_QUALITY * keywordMatch : 0;
    const contextQuality = CONTEXT_QUALITY * getBestQuality(entry.contextTerms, word);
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
  const coverage = Math.min(1, coveredWeight / (entry.nameWeight || 1));
  return (QUALITY_WEIGHT * weightedQuality) / queryWeight + COVERAGE_WEIGHT * coverage + bonus;
}

function findBestPosition(
  terms: readonly Term[],
  { qualities }: WordMatches,
  usedPositionBits: number,
): number {
  let bestPosition = -1;
  let bestQuality = 0;
  for (let position = 0; position < terms.length; position++) {
    const quality = usedPositionBits & (1 << position) ? 0 : qualities[terms[position]!.termIndex]!;
    if (quality > bestQuality) {
      bestPosition = position;
      bestQuality = quality;
    }
  }
  return bestPosition;
}

function getBestQuality(terms: readonly Term[], matches: WordMatches): number {
  const position = findBestPosition(terms, matches, 0);
  return position === -1 ? 0 : matches.qualities[terms[position]!.termIndex]!;
}
