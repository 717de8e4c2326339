import { getUnixTime } from 'date-fns';

import type { CryptoService } from '@/shared/device';

import { computeHmacSha256 } from './hmac';

const VERSION = 'v1';

export const TIME_STEP_SECONDS = 10;

interface QrClaims {
  ticketId: string;
  validationId: string;
  validatedAt: string;
  timeStep: number;
}

export function getTimeStep(time: Date): number {
  return Math.floor(getUnixTime(time) / TIME_STEP_SECONDS);
}

function decodeHex(hex: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The payload is in upper case, which selects the QR alphanumeric mode and a smaller symbol. */
export async function createQrPayload(
  crypto: CryptoService,
  claims: QrClaims,
  qrSeed: string,
): Promise<string> {
  const { ticketId, validationId, validatedAt, timeStep } = claims;
  const message = [VERSION, ticketId, validationId, getUnixTime(validatedAt), timeStep]
    .join('.')
    .toUpperCase();
  const signature = await computeHmacSha256(
    crypto,
    decodeHex(qrSeed),
    new TextEncoder().encode(message),
  );
  return `${message}.${encodeHex(signature).toUpperCase()}`;
}
