import { webCrypto } from '../../../../../dev/webCrypto';
import vectors from '../../../../../server/test/vectors/tickets.json';
import { createQrPayload, getTimeStep } from './qrPayload';

it.each(vectors.qrPayloads)('agrees with the server on the payload: $name', async (vector) => {
  const claims = { ...vector, timeStep: getTimeStep(new Date(vector.now)) };

  expect(await createQrPayload(webCrypto, claims, vector.qrSeed)).toBe(vector.expectedPayload);
});
