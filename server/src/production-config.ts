import { z } from 'zod';
import { configSchema, parseVariables, type Config } from './config.ts';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PLACEHOLDER_PATTERN = /development|example|change.?me|secret|password/i;
const MIN_DISTINCT_CHARACTER_COUNT = 8;

const SECRET_MESSAGE = 'must be random, not a development value; use `openssl rand -hex 32`';
const URL_MESSAGE = 'must use https, unless its host is a loopback address';

function isSafeSecret(secret: string | undefined): boolean {
  if (secret === undefined) return true;
  return !PLACEHOLDER_PATTERN.test(secret) && new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT;
}

function isSafeUrl(url: string | undefined): boolean {
  if (url === undefined) return true;
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOST_PATTERN.test(hostname);
}

const { shape } = configSchema;
const optionalSecretSchema = shape.INGEST_TOKEN.refine(isSafeSecret, SECRET_MESSAGE);
const partnerUrlSchema = shape.BIKE_PARTNER_URL.refine(isSafeUrl, URL_MESSAGE);

const productionSchema = configSchema
  .safeExtend({
    SECRET_KEY: shape.SECRET_KEY.refine(isSafeSecret, SECRET_MESSAGE),
    INGEST_TOKEN: optionalSecretSchema,
    BIKE_PARTNER_CALLBACK_TOKEN: optionalSecretSchema,
    CAR_PARTNER_CALLBACK_TOKEN: optionalSecretSchema,
    TAXI_PARTNER_CALLBACK_TOKEN: optionalSecretSchema,
    CARPOOL_PARTNER_CALLBACK_TOKEN: optionalSecretSchema,
    PUBLIC_URL: shape.PUBLIC_URL.refine(isSafeUrl, URL_MESSAGE),
    PAYMENT_URL: shape.PAYMENT_URL.refine(isSafeUrl, URL_MESSAGE),
    BIKE_PARTNER_URL: partnerUrlSchema,
    CAR_PARTNER_URL: partnerUrlSchema,
    TAXI_PARTNER_URL: partnerUrlSchema,
    CARPOOL_PARTNER_URL: partnerUrlSchema,
    CORS_ORIGINS: shape.CORS_ORIGINS.refine(
      (origins) => !origins?.includes('*'),
      'must list origins, not "*"',
    ),
    NODE_TLS_REJECT_UNAUTHORIZED: z.literal('1', 'must not disable certificate checks').optional(),
  })
  // The server has no TLS of its own, so https implies a proxy.
  .refine((config) => config.TRUSTED_PROXIES ?? !/^https:/i.test(config.PUBLIC_URL), {
    path: ['TRUSTED_PROXIES'],
    error: 'must list the reverse proxy, or all clients share its address in the rate limits',
    when: () => true,
  });

/** Like `parseConfig`, and also refuses the values that are safe only in development. */
export function parseProductionConfig(environment: NodeJS.ProcessEnv): Config {
  return parseVariables(productionSchema, environment);
}
