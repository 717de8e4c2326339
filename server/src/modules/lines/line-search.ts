import { expandAbbreviation, splitWords } from '../../region/geocoding/text.ts';
import type { Line, TransitMode } from '../../routing/timetable/timetable.ts';

/** What travellers type before a line's name, in English and French. */
const LINE_WORDS = ['line', 'ligne'];
const MODE_WORDS: Record<TransitMode, string[]> = {
  train: ['train'],
  metro: ['metro'],
  tram: ['tramway'],
  ferry: ['ferry', 'bateau'],
  bus: ['bus'],
  coach: ['coach', 'car', 'autocar'],
};

interface SearchEntry {
  line: Line;
  nameWords: string[];
  words: string[];
}

/** Returns a search in which each word of the query must start a word of the line. */
export function createLineSearch(lines: Line[]): (query: string) => Line[] {
  const entries = lines.map(createEntry);
  return (query) => {
    const queryWords = splitWords(query);
    return entries
      .filter(({ words }) => queryWords.every((queryWord) => hasPrefix(words, queryWord)))
      .sort((a, b) => getRank(a, queryWords) - getRank(b, queryWords))
      .map((entry) => entry.line);
  };
}

function createEntry(line: Line): SearchEntry {
  const words = splitWords(`${line.shortName} ${line.longName} ${line.agencyName}`);
  return {
    line,
    nameWords: splitWords(line.shortName),
    words: [...words, ...words.map(expandAbbreviation), ...MODE_WORDS[line.mode], ...LINE_WORDS],
  };
}

function hasPrefix(words: string[], queryWord: string): boolean {
  return (
    words.some((word) => word.startsWith(queryWord)) ||
    words.includes(expandAbbreviation(queryWord))
  );
}

function getRank({ nameWords }: SearchEntry, queryWords: string[]): number {
  if (nameWords.every((word) => queryWords.includes(word))) return 0;
  return queryWords.some((queryWord) => hasPrefix(nameWords, queryWord)) ? 1 : 2;
}
