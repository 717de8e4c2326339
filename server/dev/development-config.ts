import { parseConfig, type Config } from '../src/config.ts';
import { getDatabaseUrl } from './databases.ts';

const DEVELOPMENT_DEFAULTS = {
  PUBLIC_URL: 'http://localhost:3000',
  SECRET_KEY: 'development-only-secret-key-of-vialo',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'error',
  PLANNER_THREADS: '1',
  SMTP_URL: 'smtp://localhost:3003',
  MAIL_FROM: 'Vialo <hello@vialo.example>',
  PAYMENT_URL: 'http://localhost:3001/payments',
  PAYMENT_API_KEY: 'development',
};

export function createDevelopmentConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({ ...DEVELOPMENT_DEFAULTS, DATABASE_URL: getDatabaseUrl(), ...environment });
}
