import { availableParallelism } from 'node:os';
import { z } from 'zod';
import type { MobilityService } from './gateways/partner-gateway.ts';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .transform((url) => url.replace(/\/$/, ''));
const secretSchema = z.string().min(32, 'must have at least 32 characters');
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const portSchema = z.coerce.number().int().min(0).max(65_535);
const proxyListSchema = listSchema.pipe(
  z.array(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range')
      .refine((range) => !range.endsWith('/0'), 'must not cover every address'),
  ),
);

const PARTNER_VARIABLE_PREFIXES = {
  bike: 'BIKE_PARTNER',
  car: 'CAR_PARTNER',
  taxi: 'TAXI_PARTNER',
  carpool: 'CARPOOL_PARTNER',
} as const;

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: httpUrlSchema,
  REGION_DIR: z.string(),
  SECRET_KEY: secretSchema,
  TRUSTED_PROXIES: proxyListSchema.optional(),
  CORS_ORIGINS: listSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PLANNER_THREADS: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.max(1, availableParallelism() - 1)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  PUSH_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  PAYMENT_URL: httpUrlSchema,
  PAYMENT_API_KEY: z.string(),
  PAYMENT_TIMEOUT_MS: z.coerce.number().int().positive().optional(),
  STATEMENT_ISSUER: z.string().optional(),
  CREDIT_LIMIT_CENTS: z.coerce.number().int().positive().default(15_000),
  INGEST_TOKEN: secretSchema.optional(),
  BIKE_PARTNER_URL: httpUrlSchema.optional(),
  BIKE_PARTNER_API_KEY: z.string().optional(),
  BIKE_PARTNER_CALLBACK_TOKEN: secretSchema.optional(),
  CAR_PARTNER_URL: httpUrlSchema.optional(),
  CAR_PARTNER_API_KEY: z.string().optional(),
  CAR_PARTNER_CALLBACK_TOKEN: secretSchema.optional(),
  TAXI_PARTNER_URL: httpUrlSchema.optional(),
  TAXI_PARTNER_API_KEY: z.string().optional(),
  TAXI_PARTNER_CALLBACK_TOKEN: secretSchema.optional(),
  CARPOOL_PARTNER_URL: httpUrlSchema.optional(),
  CARPOOL_PARTNER_API_KEY: z.string().optional(),
  CARPOOL_PARTNER_CALLBACK_TOKEN: secretSchema.optional(),
  PARTNER_MAAS_ID: z.string().default('vialo'),
  // The app gives up on a request after 15 s.
  PARTNER_TIMEOUT_MS: z.coerce.number().int().positive().max(14_000).default(12_000),
  CARPOOL_SEARCH_TIMEOUT_MS: z.coerce.number().int().positive().default(280),
});

export type Config = z.infer<typeof variablesSchema>;

/** The second variable of each pair must be set when the first is. */
const DEPENDENT_VARIABLES: (readonly [keyof Config, keyof Config])[] = [
  ['PUSH_URL', 'PUSH_IOS_TOPIC'],
  ...Object.values(PARTNER_VARIABLE_PREFIXES).flatMap((prefix) => [
    [`${prefix}_URL`, `${prefix}_API_KEY`] as const,
    [`${prefix}_URL`, `${prefix}_CALLBACK_TOKEN`] as const,
  ]),
];

export const configSchema = variablesSchema.check(
  ...DEPENDENT_VARIABLES.map(([name, dependentName]) =>
    z.refine<Config>((config) => !config[name] || config[dependentName], {
      path: [dependentName],
      error: `must be set when ${name} is`,
      // By default, Zod skips a refinement when another variable is missing.
      when: () => true,
    }),
  ),
);

/** Validates the environment. The error names every invalid variable and none of the values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseVariables(configSchema, environment);
}

/** Returns null when `service` has no partner. */
export function getPartnerConfig(
  config: Config,
  service: MobilityService,
): { baseUrl: string; apiKey: string; callbackToken: string } | null {
  const prefix = PARTNER_VARIABLE_PREFIXES[service];
  const baseUrl = config[`${prefix}_URL`];
  const apiKey = config[`${prefix}_API_KEY`];
  const callbackToken = config[`${prefix}_CALLBACK_TOKEN`];
  return baseUrl && apiKey && callbackToken ? { baseUrl, apiKey, callbackToken } : null;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(variablesSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseVariables<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
}
