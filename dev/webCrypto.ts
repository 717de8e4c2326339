import type { CryptoService } from '@/shared/device';

/** The Web Crypto API, which both the browser preview and Node provide. */
export const webCrypto: CryptoService = {
  createUuid: () => crypto.randomUUID(),
  digestSha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', data)),
};
