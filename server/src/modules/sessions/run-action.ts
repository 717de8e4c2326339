import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { PartnerClient } from '../../gateways/partner-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { createPartnerClient, requirePartnerResult } from '../offers/partners.ts';
import type { SessionAction } from './schemas.ts';
import { getSession, type SessionKey } from './session-records.ts';
import { listActions } from './state-machine.ts';
import { syncSession } from './sync-session.ts';

export function assertAllowed(session: MobilitySession, action: SessionAction): void {
  if (listActions(session).includes(action)) return;
  const { service, state } = session;
  const detail = `action="${action}" is not allowed for service="${service}" in state="${state}"`;
  throw new ApiError(409, 'action_not_allowed', detail, { state });
}

/** Reads the booking first, so that a retry after a lost response finds its action already done. */
export async function runAction<Result extends object>(
  context: AppContext,
  key: SessionKey,
  performAction: (session: MobilitySession, partner: PartnerClient) => Promise<Result>,
): Promise<Result> {
  const session = await getSession(context.database, key);
  return requirePartnerResult(context, async () => {
    const partner = createPartnerClient(context, session);
    return performAction(await syncSession(context, session, partner), partner);
  });
}
