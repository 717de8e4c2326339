import { createScheduledWorker, type JobWorker } from '../../db/job-queue.ts';
import type { AppContext } from '../context.ts';
import { deleteExpiredStaffSessions } from '../staff/staff-sessions.ts';
import { deleteExpiredAccessTokens } from './access-tokens.ts';
import { deleteExpiredSignInCodes } from './sign-in-codes.ts';

export function createAuthWorkers({ database, clock }: AppContext): JobWorker[] {
  return [
    createScheduledWorker('delete-expired-credentials', '17 * * * *', async () => {
      await deleteExpiredSignInCodes(database, clock.now());
      await deleteExpiredAccessTokens(database, clock.now());
      await deleteExpiredStaffSessions(database, clock.now());
    }),
  ];
}
