import type { CryptoService } from '@/shared/device';

const BLOCK_SIZE_BYTES = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

/** HMAC-SHA256 as defined by RFC 2104. expo-crypto provides the digest, but no HMAC. */
export async function computeHmacSha256(
  crypto: CryptoService,
  key: Uint8Array<ArrayBuffer>,
  message: Uint8Array,
): Promise<Uint8Array> {
  const keyBlock = new Uint8Array(BLOCK_SIZE_BYTES);
  keyBlock.set(key.length > BLOCK_SIZE_BYTES ? await crypto.digestSha256(key) : key);

  function digestWithKey(pad: number, data: Uint8Array): Promise<Uint8Array> {
    return crypto.digestSha256(Uint8Array.from([...keyBlock.map((byte) => byte ^ pad), ...data]));
  }

  return digestWithKey(OUTER_PAD, await digestWithKey(INNER_PAD, message));
}
