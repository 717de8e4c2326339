import { expect, it } from 'vitest';
import vectors from '../../../test/vectors/tickets.json' with { type: 'json' };
import { createQrPayload, getTimeStep, hasValidSignature, parseQrPayload } from './qr-code.ts';

const [{ expectedPayload: payload, qrSeed }] = vectors.qrPayloads;

it.each(vectors.qrPayloads)('creates the shared payload: $name', (vector) => {
  const claims = {
    ...vector,
    validatedAt: new Date(vector.validatedAt),
    timeStep: getTimeStep(new Date(vector.now)),
  };

  expect(createQrPayload(claims, vector.qrSeed)).toBe(vector.expectedPayload);
});

it('verifies a payload typed in lower case with a line break', () => {
  expect(hasValidSignature(parseQrPayload(`${payload.toLowerCase()}\r\n`), qrSeed)).toBe(true);
});

it('rejects a payload with any one character changed', () => {
  const acceptedIndexes = [...payload].flatMap((character, index) => {
    const claims = parseQrPayload([...payload].with(index, character === '1' ? '2' : '1').join(''));
    return claims && hasValidSignature(claims, qrSeed) ? [index] : [];
  });

  expect(acceptedIndexes).toEqual([]);
});
