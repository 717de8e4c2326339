import { addHours } from 'date-fns/addHours';
import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { staffMembers, staffSessions, type StaffMember } from '../../db/schema/staff.ts';
import type { Email } from '../../gateways/mail-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import { generateToken, hashToken } from '../auth/secrets.ts';
import { CODE_LIFETIME_MINUTES, redeemSignInCode, sendSignInCode } from '../auth/sign-in-codes.ts';
import type { AppContext } from '../context.ts';
import { renderEmail } from '../notifications/email-layout.tsx';
import { recordAuditEntry } from './audit-log.ts';
import { findStaffMember } from './staff-members.ts';

export const SESSION_LIFETIME_HOURS = 12;

const FOOTNOTE = 'Didn’t try to sign in? You can ignore this email.';

/** Every address gets an email, so neither the response nor its duration reveals who is staff. */
export async function sendStaffSignInCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const staffMember = await findStaffMember(context.database, email);
  await sendSignInCode(context, { audience: 'staff', email, ipAddress }, (code) =>
    staffMember ? renderCodeEmail(email, code) : renderNoAccessEmail(email),
  );
}

/** Redeems the code and returns the token of a new session. */
export async function signInStaffMember(
  context: AppContext,
  email: string,
  code: string,
): Promise<string> {
  await redeemSignInCode(context, { audience: 'staff', email }, code);
  const staffMember = await findStaffMember(context.database, email);
  if (!staffMember) throw new ApiError(422, 'code_expired', 'The code has no staff member');
  return context.database.transaction(async (transaction) => {
    await recordAuditEntry(context, transaction, {
      staffEmail: email,
      action: 'Signed in',
      detail: '',
    });
    return createStaffSession(transaction, staffMember.id, context.clock.now());
  });
}

export async function createStaffSession(
  database: Queryable,
  staffMemberId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await database.insert(staffSessions).values({
    tokenHash: hashToken(token),
    staffMemberId,
    expiresAt: addHours(now, SESSION_LIFETIME_HOURS),
  });
  return token;
}

export async function verifyStaffSession(
  database: Queryable,
  token: string,
  now: Date,
): Promise<StaffMember | null> {
  const [staffMember] = await database
    .select(getTableColumns(staffMembers))
    .from(staffSessions)
    .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffMemberId))
    .where(and(eq(staffSessions.tokenHash, hashToken(token)), gt(staffSessions.expiresAt, now)));
  return staffMember ?? null;
}

export async function revokeStaffSession(database: Queryable, token: string): Promise<void> {
  await database.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredStaffSessions(database: Queryable, now: Date): Promise<void> {
  await database.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
}

function renderCodeEmail(to: string, code: string): Email {
  return renderEmail({
    to,
    language: 'en',
    subject: `${code} is your Vialo back office code`,
    heading: 'Your back office code',
    paragraphs: [
      `Enter this code on the sign-in page. It works once, for ${CODE_LIFETIME_MINUTES}\u00a0minutes.`,
    ],
    highlight: code,
    footnote: FOOTNOTE,
  });
}

function renderNoAccessEmail(to: string): Email {
  return renderEmail({
    to,
    language: 'en',
    subject: 'About your Vialo back office sign-in',
    heading: 'This address has no access',
    paragraphs: [
      'The back office is for staff. Ask an administrator to add this address on the Staff page, then sign in again.',
    ],
    footnote: FOOTNOTE,
  });
}
