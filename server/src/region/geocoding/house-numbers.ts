import { splitWords } from './text.ts';

/** A query read as a house number and the words that name its street. */
interface AddressQuery {
  houseNumberKey: string;
  streetWords: string[];
}

const NUMBER_PATTERN = /^\d{1,4}([a-z]|bis|ter|quater)?$/;
const SUFFIX_PATTERN = /^([a-hqt]|bis|ter|quater)$/;

/** Returns a key that is equal for "12B", "12bis" and "12 BIS". */
export function getHouseNumberKey(houseNumber: string): string {
  return splitWords(houseNumber)
    .join('-')
    .replace(/-(?=[a-z])/, '')
    .replace(/(bis|ter|quater)$/, (suffix) => suffix.charAt(0));
}

/** Reads the first and the last number of `words` as the house number; a street name may have one. */
export function findAddressQueries(words: readonly string[]): AddressQuery[] {
  const positions = [...words.keys()].filter((position) => NUMBER_PATTERN.test(words[position]!));
  return positions
    .filter((_, index) => index === 0 || index === positions.length - 1)
    .map((position) => {
      const end = position + (SUFFIX_PATTERN.test(words[position + 1] ?? '') ? 2 : 1);
      return {
        houseNumberKey: getHouseNumberKey(words.slice(position, end).join(' ')),
        streetWords: [...words.slice(0, position), ...words.slice(end)],
      };
    });
}

/** Returns the index of the house number with that key or else of the closest, or -1 if none. */
export function findClosestHouseNumber(houseNumbers: readonly string[], key: string): number {
  const requestedNumber = Number.parseInt(key, 10);
  const differences = houseNumbers.map((houseNumber) => {
    const difference = Math.abs(Number.parseInt(houseNumber, 10) - requestedNumber);
    if (difference === 0) return getHouseNumberKey(houseNumber) === key ? 0 : 1;
    // The two sides of a street are numbered independently, so the same side is a better guide.
    return difference % 2 === 0 ? difference : difference + 10;
  });
  return differences.indexOf(Math.min(...differences));
}
