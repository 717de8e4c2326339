import { FIRST_NAMES, PROMINENT_STREET_NAMES, SURNAMES } from '../definition/names.ts';
import type { Random } from '../random.ts';

/** Returns a name that is unique in its town, for a street type such as "Rue" or "Quai". */
export type StreetNameGenerator = (streetType: string) => string;

export function createStreetNameGenerator(random: Random): StreetNameGenerator {
  const fullNames = FIRST_NAMES.flatMap((firstName) =>
    SURNAMES.map((surname) => `${firstName} ${surname}`),
  );
  const names = [...PROMINENT_STREET_NAMES, ...random.shuffleItems(fullNames)];
  let nextIndex = 0;
  return (streetType) => {
    const name = names[nextIndex++];
    if (!name) throw new Error(`A town needs more than the ${names.length} available street names`);
    return `${streetType} ${name}`;
  };
}

/** "Rue des Lilas" becomes "Lilas", and "Rue Alice Duval" becomes "Duval". */
export function shortenStreetName(streetName: string): string {
  const [firstWord, ...otherWords] = streetName
    .replace(/^\S+ (de la |de l'|des |du |de |d')?/, '')
    .split(' ');
  return (FIRST_NAMES.includes(firstWord!) ? otherWords : [firstWord, ...otherWords]).join(' ');
}
