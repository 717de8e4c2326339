import { systemClock } from '../clock.ts';
import { parseDatabaseUrl } from '../config.ts';
import { createDatabase } from '../db/client.ts';
import { createLogger } from '../logger.ts';
import { emailSchema } from '../modules/auth/email-address.ts';
import { addStaffMember } from '../modules/staff/staff-members.ts';
import { readEnvironment } from './read-environment.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { data: email } = emailSchema.safeParse(process.argv.slice(2).join(' '));
  if (!email) throw new Error('Usage: npm run staff:add -- <email address>');
  const database = createDatabase(parseDatabaseUrl(readEnvironment()), 1, createLogger('warn'));
  const isAdded = await addStaffMember({ database, clock: systemClock }, 'Command line', email);
  await database.$client.end();
  console.log(
    isAdded ? `${email} can now sign in at /admin.` : `${email} is already a staff member.`,
  );
});
