import { sortBy } from 'es-toolkit';
import { splitWords } from '../../region/geocoding/text.ts';
import type { Station } from '../../routing/timetable/timetable.ts';

/** Finds the stations in which every word of `query` starts a word, the closest names first. */
export function searchStations(stations: Station[], query: string): Station[] {
  const queryWords = splitWords(query);
  const matches = stations.flatMap((station) => {
    const words = splitWords([station.name, ...station.aliases].join(' '));
    const isMatch = queryWords.every((prefix) => words.some((word) => word.startsWith(prefix)));
    if (!isMatch) return [];
    const unmatchedWords = splitWords(station.name).filter((word) => !queryWords.includes(word));
    return { station, unmatchedWordCount: unmatchedWords.length };
  });
  return sortBy(matches, ['unmatchedWordCount']).map(({ station }) => station);
}
