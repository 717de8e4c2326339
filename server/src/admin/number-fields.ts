import { z } from 'zod';

const MAX_AMOUNT = 10_000;

export function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const error = `Enter a whole number from ${min} to ${max.toLocaleString('en-GB')}.`;
  return z
    .string(error)
    .trim()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error));
}

/** Accepts a decimal point or a decimal comma. */
export function createDecimalSchema(min: number, max: number): z.ZodType<number> {
  const error = `Enter a number from ${min} to ${max}, with at most two decimals.`;
  return z
    .string(error)
    .trim()
    .regex(/^\d+([.,]\d{1,2})?$/, error)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(error).min(min, error).max(max, error));
}

export function createCentsSchema(minAmount: number): z.ZodType<number> {
  return createDecimalSchema(minAmount, MAX_AMOUNT).transform((amount) => Math.round(amount * 100));
}

export function formatAmount(cents: number | null): string {
  return cents === null ? '' : (cents / 100).toFixed(2);
}
