import type { Transaction } from '../../db/client.ts';
import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { Language } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { billSession } from '../payments/bill-session.ts';
import { creditLine, getCreditableCents } from '../payments/credit-line.ts';
import type { StatementLine } from '../statements/write-line.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import type { Transition } from './state-machine.ts';

const DESCRIPTIONS = {
  fee: { en: 'Cancellation fee', fr: 'Frais d’annulation' },
  adjustment: { en: 'Price adjustment', fr: 'Ajustement du prix' },
};

/** Returns "3.6 km". The app parses this format to spell it out for screen readers. */
function formatDistance(distanceMeters: number, language: Language): string {
  const options = { maximumFractionDigits: 1, useGrouping: false };
  return `${(distanceMeters / 1000).toLocaleString(language, options)} km`;
}

export async function writeSessionLine(
  context: AppContext,
  transaction: Transaction,
  session: MobilitySession,
  { kind, amountCents }: NonNullable<Transition['charge']>,
): Promise<StatementLine | null> {
  const { id, userId, service, paymentMethodId, lineId, distanceMeters } = session;
  const ride = RULES_BY_SERVICE[service].describeRide(session);
  const distance = distanceMeters
    ? { en: formatDistance(distanceMeters, 'en'), fr: formatDistance(distanceMeters, 'fr') }
    : undefined;
  const texts =
    kind === 'fare'
      ? { description: ride, note: distance }
      : { description: DESCRIPTIONS[kind], note: ride };
  if (amountCents < 0 && lineId) {
    // Earlier credits count towards the partner's refund, so that one fault is not credited twice.
    const netFareCents = await getCreditableCents(transaction, lineId);
    return creditLine(context, transaction, {
      ...texts,
      lineId,
      sourceId: id,
      kind: 'credit',
      amountCents: netFareCents - (session.amountCents ?? 0),
    });
  }
  return billSession(context, transaction, {
    ...texts,
    userId,
    sessionId: id,
    service,
    kind,
    amountCents,
    paymentMethodId,
  });
}
