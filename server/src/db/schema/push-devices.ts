import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accessTokens, LANGUAGES, users } from './users.ts';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const pushDevices = pgTable(
  'push_devices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The cascade unregisters the device when it signs out. */
    accessTokenId: uuid()
      .notNull()
      .unique('push_devices_access_token_unique')
      .references(() => accessTokens.id, { onDelete: 'cascade' }),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    /** The native APNs or FCM token. */
    token: text().notNull().unique(),
    language: text({ enum: LANGUAGES }).notNull(),
  },
  (table) => [index('push_devices_user_index').on(table.userId)],
);
