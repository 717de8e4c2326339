import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { createDevelopmentConfig } from '../dev/development-config.ts';
import { parseProductionConfig } from './production-config.ts';

const ENVIRONMENT = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  SECRET_KEY: '9f2c41d87be05a36c1d94e70f8a2b5637e0d1c49a8b3f625d47c90e1b6a85f32',
  PAYMENT_API_KEY: 'key',
};

function getErrorMessage(environment) {
  try {
    parseProductionConfig(environment);
    return '';
  } catch (error) {
    return error.message;
  }
}

function listRefusedVariables(environment) {
  return (getErrorMessage(environment).match(/(?<=^ {2})[A-Z_]+/gm) ?? []).sort();
}

it('accepts .env.example once its secrets are filled in', () => {
  expect(parseProductionConfig(ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('accepts http on a loopback address, without a proxy', () => {
  const environment = { ...ENVIRONMENT, PUBLIC_URL: 'http://localhost:3000', TRUSTED_PROXIES: '' };

  expect(listRefusedVariables(environment)).toEqual([]);
});

it('names every missing variable', () => {
  expect(listRefusedVariables({})).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PAYMENT_API_KEY',
    'PAYMENT_URL',
    'PUBLIC_URL',
    'REGION_DIR',
    'SECRET_KEY',
    'SMTP_URL',
  ]);
});

it.each([
  ['SECRET_KEY', createDevelopmentConfig({ REGION_DIR: '.' }).SECRET_KEY],
  ['SECRET_KEY', 'a'.repeat(64)],
  ['SECRET_KEY', '9f2c41d87be05a36'],
  ['INGEST_TOKEN', 'development-only-ingest-token-of-vialo'],
  ['TAXI_PARTNER_CALLBACK_TOKEN', 'development-only-callback-token-of-taxi'],
  ['PUBLIC_URL', 'http://api.example.org'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.org'],
  ['PUBLIC_URL', 'api.example.org'],
  ['PAYMENT_URL', 'http://hyperswitch.example.org'],
  ['TRUSTED_PROXIES', ''],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['MAIL_FROM', 'Vialo'],
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
])('refuses %s="%s"', (name, value) => {
  expect(listRefusedVariables({ ...ENVIRONMENT, [name]: value })).toEqual([name]);
});

it('names missing, dependent and unsafe variables in one error', () => {
  const environment = {
    ...ENVIRONMENT,
    SECRET_KEY: '',
    TRUSTED_PROXIES: '',
    CAR_PARTNER_URL: 'http://cars.example.org',
  };

  expect(listRefusedVariables(environment)).toEqual([
    'CAR_PARTNER_API_KEY',
    'CAR_PARTNER_CALLBACK_TOKEN',
    'CAR_PARTNER_URL',
    'SECRET_KEY',
    'TRUSTED_PROXIES',
  ]);
});

it('quotes no value in its error', () => {
  const message = getErrorMessage({ ...ENVIRONMENT, DATABASE_URL: 'mysql://vialo:hunter2@host' });

  expect(message).toContain('DATABASE_URL');
  expect(message).not.toContain('hunter2');
});
