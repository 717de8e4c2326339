import { availableParallelism } from 'node:os';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const secretSchema = z.string().min(32, 'must have at least 32 characters');
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema,
  REGION_DIR: z.string(),
  SECRET_KEY: secretSchema,
  TRUSTED_PROXIES: listSchema.optional(),
  CORS_ORIGINS: listSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PLANNER_THREADS: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.max(1, availableParallelism() - 1)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PUSH_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  PAYMENT_URL: httpUrlSchema,
  PAYMENT_API_KEY: z.string(),
  PAYMENT_TIMEOUT_MS: z.coerce.number().int().positive().optional(),
  STATEMENT_ISSUER: z.string().optional(),
  CREDIT_LIMIT_CENTS: z.coerce.number().int().positive().default(15_000),
  INGEST_TOKEN: secretSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Validates the environment. The error names every invalid variable and none of the values. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const schema = configSchema.refine((config) => !config.PUSH_URL || config.PUSH_IOS_TOPIC, {
    path: ['PUSH_IOS_TOPIC'],
    error: 'must be set when PUSH_URL is',
  });
  return parseVariables(schema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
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
