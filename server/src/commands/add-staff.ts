import { parseArgs } from 'node:util';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import { parseDatabaseUrl } from '../config.ts';
import { createDatabase, type Database } from '../db/client.ts';
import { STAFF_ROLES } from '../db/schema/staff.ts';
import { createLogger } from '../logger.ts';
import { emailSchema } from '../modules/auth/email-address.ts';
import {
  addStaffMember,
  changeStaffRole,
  findStaffMember,
} from '../modules/staff/staff-members.ts';
import { readEnvironment } from './read-environment.ts';
import { runCommand } from './run-command.ts';

const AUDIT_ACTOR = 'Command line';
const USAGE = `Usage: npm run staff:add -- <email address> [--role ${STAFF_ROLES.join('|')}]`;

const argumentsSchema = z.object({ email: emailSchema, role: z.enum(STAFF_ROLES).optional() });

/** Returns the message to print. Without `role`, an existing staff member keeps theirs. */
async function grantAccess(
  database: Database,
  { email, role: requestedRole }: z.infer<typeof argumentsSchema>,
): Promise<string> {
  const context = { database, clock: systemClock };
  const member = await findStaffMember(database, email);
  const role = requestedRole ?? member?.role ?? 'administrator';
  if (member?.role === role) return `${email} is already a staff member, with the role "${role}".`;
  if (member) await changeStaffRole(context, AUDIT_ACTOR, member, role);
  else await addStaffMember(context, AUDIT_ACTOR, email, role);
  return `${email} can now sign in at /admin, with the role "${role}".`;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { role: { type: 'string' } },
    allowPositionals: true,
  });
  const { data } = argumentsSchema.safeParse({ ...values, email: positionals.join(' ') });
  if (!data) throw new Error(USAGE);
  const database = createDatabase(parseDatabaseUrl(readEnvironment()), 1, createLogger('warn'));
  console.log(await grantAccess(database, data));
  await database.$client.end();
});
