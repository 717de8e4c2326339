import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/shared/device';

export const crypto: CryptoService = {
  createUuid: () => randomUUID(),
  digestSha256: async (data) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data)),
};
