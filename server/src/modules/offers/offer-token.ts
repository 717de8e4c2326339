import { createHmac } from 'node:crypto';
import type { z } from 'zod';
import { ApiError } from '../../http/problem.ts';
import { languageSchema } from '../account/schemas.ts';
import { hashToken } from '../auth/secrets.ts';
import { quoteSchema } from './schemas.ts';

const signedQuoteSchema = quoteSchema.extend({ language: languageSchema });

export type SignedQuote = z.infer<typeof signedQuoteSchema>;

function signPayload(secretKey: string, payload: string): string {
  const signature = createHmac('sha256', secretKey).update(`offer:${payload}`).digest('base64url');
  return `${payload}.${signature}`;
}

/** Proves which terms the traveller saw. It needs no expiry, because a booking is quoted again. */
export function createOfferToken(secretKey: string, quote: SignedQuote): string {
  const json = JSON.stringify(signedQuoteSchema.encode(quote));
  return signPayload(secretKey, Buffer.from(json).toString('base64url'));
}

export function parseOfferToken(secretKey: string, token: string): SignedQuote {
  const [payload = ''] = token.split('.');
  // The duration of a comparison of hashes reveals nothing about the signature.
  if (hashToken(token) !== hashToken(signPayload(secretKey, payload)))
    throw new ApiError(409, 'offer_unavailable', 'offerToken has an invalid signature');
  return signedQuoteSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
}
