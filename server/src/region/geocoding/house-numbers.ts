import { expandAbbreviation, splitWords } from './text.ts';
import { isStopWord, isStreetType } from './vocabulary.ts';

/** A query read as a house number and the words that name its street. */
interface AddressQuery {
  houseNumberKey: string;
  streetWords: string[];
}

const NUMBER_PATTERN = /^\d{1,4}([a-z]|bis|ter|quater)?$/;
const SUFFIX_PATTERN = /^(bis|ter|quater)$/;
const POSSIBLE_SUFFIX_PATTERN = /^([a-z\d]{1,3}|\d+)$/;

/** Returns a key that is equal for "12B", "12bis" and "12 BIS". */
export function getHouseNumberKey(houseNumber: string): string {
  return splitWords(houseNumber)
    .join('-')
    .replace(/-(?=[a-z])/, '')
    .replace(/(bis|ter|quater)$/, (suffix) => suffix.charAt(0));
}

/** Reads the first and the last number of `words` as the house number; a street name may have one. */
export function findAddressQueries(words: readonly string[]): AddressQuery[] {
  const positions = [...words.keys()].filter(
    (position) => NUMBER_PATTERN.test(words[position]!) && !isStopWord(words[position - 1] ?? ''),
  );
  return positions
    .filter((_, index) => index === 0 || index === positions.length - 1)
    .flatMap((start) =>
      listHouseNumberEnds(words, start).map((end) => ({
        houseNumberKey: getHouseNumberKey(words.slice(start, end).join(' ')),
        streetWords: [...words.slice(0, start), ...words.slice(end)],
      })),
    );
}

/** The word after a number may complete it, as in "12 b" and "12-14", or begin the street name. */
function listHouseNumberEnds(words: readonly string[], start: number): number[] {
  const nextWord = words[start + 1] ?? '';
  if (SUFFIX_PATTERN.test(nextWord)) return [start + 2];
  const isAmbiguous =
    POSSIBLE_SUFFIX_PATTERN.test(nextWord) && !isStreetType(expandAbbreviation(nextWord));
  return isAmbiguous ? [start + 2, start + 1] : [start + 1];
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
