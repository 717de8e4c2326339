import type { MobilitySession } from '../../db/schema/sessions.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { transitionSession } from './apply-transition.ts';
import { assertAllowed, runAction } from './run-action.ts';
import { getPartnerIds, getSession, type SessionKey } from './session-records.ts';
import { followBooking, isActive, recordReportedReturn, type Transition } from './state-machine.ts';
import { refreshSession, syncSession } from './sync-session.ts';

export function pickUpCar(context: AppContext, key: SessionKey): Promise<MobilitySession> {
  return runAction(context, key, async (session, partner) => {
    if (session.state === 'in_progress') return session;
    assertAllowed(session, 'pick_up');
    const now = context.clock.now();
    if (now < session.startAt) {
      const startAt = session.startAt.toISOString();
      throw new ApiError(409, 'pick_up_too_early', `The booking has startAt=${startAt}`, {
        startAt,
      });
    }
    await partner.sendLegEvent(getPartnerIds(session).legId, 'SET_IN_USE', now);
    return syncSession(context, session, partner);
  });
}

export function returnCar(context: AppContext, key: SessionKey): Promise<MobilitySession> {
  return runAction(context, key, async (session, partner) => {
    if (session.state === 'completed') return session;
    assertAllowed(session, 'return');
    await partner.sendLegEvent(getPartnerIds(session).legId, 'FINISH', context.clock.now());
    return syncSession(context, session, partner);
  });
}

function recordCancelRequest(
  session: MobilitySession,
  acceptedFeeCents: number,
  now: Date,
): Transition | null {
  if (session.state === 'cancelled') return null;
  assertAllowed(session, 'cancel');
  const feeCents = session.cancellationFeeCents;
  if (feeCents > acceptedFeeCents) {
    const detail = `feeCents=${feeCents} exceeds acceptedFeeCents=${acceptedFeeCents}`;
    throw new ApiError(409, 'cancellation_fee_changed', detail, { feeCents });
  }
  return { changes: { cancelRequestedAt: now, acceptedFeeCents: feeCents, nextSyncAt: now } };
}

export function cancelSession(
  context: AppContext,
  key: SessionKey,
  acceptedFeeCents: number,
): Promise<MobilitySession> {
  const { clock } = context;
  return runAction(context, key, async (synced, partner) => {
    const session = await transitionSession(context, synced, (current) =>
      recordCancelRequest(current, acceptedFeeCents, clock.now()),
    );
    if (session.state === 'cancelled') return session;
    const booking = await partner.cancelBooking(getPartnerIds(session).bookingId, 'END_USER');
    // The response reports this outcome. A push is sent only when a later sync discovers it.
    return transitionSession(context, session, (current) =>
      isActive(current)
        ? { ...followBooking(current, { booking }, clock.now()), push: undefined }
        : null,
    );
  });
}

/** Works while the partner is down, which is a likely reason for a dock that reports nothing. */
export async function reportBikeReturn(
  context: AppContext,
  key: SessionKey,
  message: string,
): Promise<MobilitySession> {
  const reportedAt = context.clock.now();
  const session = await refreshSession(context, await getSession(context.database, key));
  return transitionSession(context, session, (current) => {
    if (current.state === 'completed') return null;
    assertAllowed(current, 'report_return');
    return recordReportedReturn(message, reportedAt);
  });
}
