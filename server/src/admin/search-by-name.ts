import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { splitWords } from '../region/geocoding/text.ts';

export const searchRouteOptions = {
  schema: { querystring: z.object({ query: z.string().max(100).default('') }) },
};

/** Finds the items in which every word of `query` starts a word. An item's first name ranks it. */
export function searchByName<Item>(
  items: Item[],
  query: string,
  getNames: (item: Item) => [string, ...string[]],
): Item[] {
  const queryWords = splitWords(query);
  const matches = items.flatMap((item) => {
    const names = getNames(item);
    const words = splitWords(names.join(' '));
    if (!queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))))
      return [];
    const unmatchedWordCount = splitWords(names[0]).filter(
      (word) => !queryWords.includes(word),
    ).length;
    return { item, unmatchedWordCount };
  });
  return sortBy(matches, ['unmatchedWordCount']).map(({ item }) => item);
}
