import { z } from 'zod';
import { PUSH_PLATFORMS } from '../../db/schema/push-devices.ts';
import { LANGUAGES } from '../../db/schema/users.ts';
import { dateTimeSchema } from '../../http/schemas.ts';
import { preferencesSchema } from '../journeys/schemas.ts';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().describe('Empty until the user sets it'),
    language: languageSchema,
    preferences: preferencesSchema,
    paymentMethodId: z.string().nullable(),
    postpaidEnabled: z.boolean(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });

export const userUpdateSchema = z
  .object({
    displayName: z.string().trim().max(80),
    language: languageSchema,
    preferences: preferencesSchema,
  })
  .partial()
  .meta({ id: 'UserUpdate' });

export const pushDeviceSchema = z
  .object({
    platform: z.enum(PUSH_PLATFORMS),
    token: z
      .string()
      .regex(/^[!-~]{1,1024}$/)
      .describe('The native APNs or FCM token'),
    language: languageSchema,
  })
  .meta({ id: 'PushDevice' });

export const accountExportSchema = z
  .record(z.string(), z.unknown())
  .meta({ id: 'AccountExport', description: 'Everything that is stored about the user' });

export type UserResponse = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
