import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const STAFF_ROLES = [
  'inspector',
  'dispatcher',
  'support',
  'accountant',
  'administrator',
] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const staffMembers = pgTable('staff_members', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  role: text({ enum: STAFF_ROLES }).notNull().default('inspector'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type StaffMember = typeof staffMembers.$inferSelect;

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    staffMemberId: uuid()
      .notNull()
      .references(() => staffMembers.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('staff_sessions_staff_member_index').on(table.staffMemberId)],
);

export const auditEntries = pgTable('audit_entries', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** A copy instead of a reference, so that the entry outlives the staff member. */
  staffEmail: text().notNull(),
  action: text().notNull(),
  detail: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type AuditEntry = typeof auditEntries.$inferSelect;
