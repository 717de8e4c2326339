import { z } from 'zod';

/** Normalises an address, so that addresses compare case-insensitively everywhere. */
export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'This email address is too long.', abort: true })
  .check(z.email('Enter an email address such as name@example.org.'));
