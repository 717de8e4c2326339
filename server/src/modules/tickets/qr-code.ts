import { createHmac, timingSafeEqual } from 'node:crypto';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

const VERSION = 'v1';
const TIME_STEP_SECONDS = 10;

interface QrClaims {
  ticketId: string;
  validationId: string;
  validatedAt: Date;
  timeStep: number;
}

export interface SignedQrClaims extends QrClaims {
  signature: Buffer;
}

const decimalSchema = z
  .string()
  .regex(/^\d{1,11}$/)
  .transform(Number);
const fieldsSchema = z.tuple([
  z.literal(VERSION),
  z.guid(),
  z.guid(),
  decimalSchema,
  decimalSchema,
  z.string().regex(/^[\da-f]{64}$/),
]);

export function getTimeStep(time: Date): number {
  return Math.floor(getUnixTime(time) / TIME_STEP_SECONDS);
}

/** Incrementing the account's `seedVersion` rotates every seed, and earlier seeds stay derivable. */
export function deriveQrSeed(ticketSecret: string, seedVersion: number): string {
  return createHmac('sha256', ticketSecret).update(String(seedVersion)).digest('hex');
}

// Upper case selects the QR alphanumeric mode, which gives a smaller symbol.
function formatMessage({ ticketId, validationId, validatedAt, timeStep }: QrClaims): string {
  return [VERSION, ticketId, validationId, getUnixTime(validatedAt), timeStep]
    .join('.')
    .toUpperCase();
}

function signClaims(claims: QrClaims, qrSeed: string): Buffer {
  return createHmac('sha256', Buffer.from(qrSeed, 'hex')).update(formatMessage(claims)).digest();
}

export function createQrPayload(claims: QrClaims, qrSeed: string): string {
  return `${formatMessage(claims)}.${signClaims(claims, qrSeed).toString('hex').toUpperCase()}`;
}

/** Ignores case, because a keyboard-wedge scanner inverts it while Caps Lock is on. */
export function parseQrPayload(payload: string): SignedQrClaims | null {
  const fields = fieldsSchema.safeParse(payload.trim().toLowerCase().split('.'));
  if (!fields.success) return null;
  const [, ticketId, validationId, validatedAtSeconds, timeStep, signature] = fields.data;
  return {
    ticketId,
    validationId,
    validatedAt: fromUnixTime(validatedAtSeconds),
    timeStep,
    signature: Buffer.from(signature, 'hex'),
  };
}

export function hasValidSignature(claims: SignedQrClaims, qrSeed: string): boolean {
  return timingSafeEqual(claims.signature, signClaims(claims, qrSeed));
}
