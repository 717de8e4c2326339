import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { AppContext } from '../context.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import type { SessionResponse } from './schemas.ts';
import { listActions } from './state-machine.ts';

export function toSessionResponse(
  { fares, clock }: AppContext,
  session: MobilitySession,
): SessionResponse {
  const runningCost =
    session.state === 'in_progress'
      ? RULES_BY_SERVICE[session.service].getRunningCost?.(session, fares.getTable(), clock.now())
      : null;
  return {
    ...session,
    actions: listActions(session),
    runningCost: runningCost ?? null,
    isUnderReview: session.reportId !== null && session.amountCents === null,
  };
}
