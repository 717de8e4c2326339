import { deburr } from 'es-toolkit';

/** Resolves a scenario's text field. It ignores case and accents, and prefers a whole match. */
export function findByName<Item extends { name: string | null }>(
  items: Item[],
  query: string,
): Item {
  const normalizeName = (name: string | null): string =>
    deburr(name ?? '')
      .trim()
      .toLowerCase();
  const normalizedQuery = normalizeName(query);
  const matches = items.filter(({ name }) => name && normalizeName(name).includes(normalizedQuery));
  const item = matches.find(({ name }) => normalizeName(name) === normalizedQuery) ?? matches[0];
  if (!item) throw new Error(`No name contains "${query}"`);
  return item;
}
