import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  getFloat(minimum: number, maximum: number): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getFloat = (minimum: number, maximum: number): number =>
    minimum + uniformFloat64(generator) * (maximum - minimum);
  const getInteger = (minimum: number, maximum: number): number =>
    Math.floor(getFloat(minimum, maximum + 1));
  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat(0, 1) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)]!,
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getFloat(0, 1) }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
