import type { Transaction } from '../../db/client.ts';
import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { Language } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { billSession } from '../payments/bill-session.ts';
import { creditLine } from '../payments/credit-line.ts';
import type { StatementLine } from '../statements/write-line.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import type { Transition } from './state-machine.ts';

const DESCRIPTIONS = {
  fee: { en: 'Cancellation fee', fr: 'Frais d’annulation' },
  adjustment: { en: 'Price adjustment', fr: 'Ajustement du prix' },
};

function formatDistance(distanceMeters: number, language: Language): string {
  return `${(distanceMeters / 1000).toLocaleString(language, { maximumFractionDigits: 1 })} km`;
}

export function writeSessionLine(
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
    return creditLine(context, transaction, {
      ...texts,
      lineId,
      sourceId: id,
      kind: 'credit',
      amountCents: -amountCents,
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
