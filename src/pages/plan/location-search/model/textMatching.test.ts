import { splitByMatches } from './textMatching';

it.each([
  ['Rue de la Gare', 'gare', 'Rue de la [Gare]'],
  ['Saint-Étienne-de-Montluc', 'etienne mont', 'Saint-[Étienne]-de-[Mont]luc'],
  ['Musée d’arts', "MUSEE d'ar", '[Musée] [d]’[ar]ts'],
  ['Beauregard', 'gar', 'Beauregard'],
  ['Commerce', '(.*', 'Commerce'],
])('marks the matches in "%s" for the query "%s"', (name, query, expected) => {
  const segments = splitByMatches(name, query);

  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    expected,
  );
});
