import { addMinutes } from 'date-fns/addMinutes';
import { compact } from 'es-toolkit';
import type { MobilitySession } from '../../db/schema/sessions.ts';
import type { LocalizedText } from '../../db/schema/users.ts';
import type { MobilityService } from '../../gateways/partner-gateway.ts';
import type { AppContext } from '../context.ts';
import type { PushMessage } from '../notifications/push-queue.ts';
import { formatLocalizedMoney } from './localized-money.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';

export type SessionEvent =
  'confirmed' | 'arriving' | 'cancelled' | 'completed' | 'adjusted' | 'started_after_failure';

type PushText = Pick<PushMessage, 'title' | 'body'>;

const PICKUP_PUSH_LIFETIME_MIN = 10;

const COMPLETION_TITLES: Record<MobilityService, LocalizedText> = {
  bike: { en: 'Bike returned', fr: 'Vélo rendu' },
  car: { en: 'Car returned', fr: 'Voiture rendue' },
  taxi: { en: 'Taxi ride finished', fr: 'Course terminée' },
  carpool: { en: 'Carpool finished', fr: 'Covoiturage terminé' },
};

const CANCELLATION_TITLES: Record<MobilityService, LocalizedText> = {
  bike: { en: 'Your bike ride was cancelled', fr: 'Votre trajet à vélo a été annulé' },
  car: { en: 'Your car booking was cancelled', fr: 'Votre réservation de voiture a été annulée' },
  taxi: { en: 'Your taxi was cancelled', fr: 'Votre taxi a été annulé' },
  carpool: { en: 'Your driver cancelled the ride', fr: 'Votre covoiturage a été annulé' },
};

const START_AFTER_FAILURE_TEXT: PushText = {
  title: { en: 'Your ride did start', fr: 'Votre trajet a bien démarré' },
  body: {
    en: 'It started despite the error, and you won’t be charged.',
    fr: 'Il a démarré malgré l’erreur et ne vous sera pas facturé.',
  },
};

const UNLOCK_AFTER_FAILURE_TEXT: PushText = {
  title: { en: 'Your bike did unlock', fr: 'Votre vélo s’est bien déverrouillé' },
  body: {
    en: 'Please put it back in a dock. You won’t be charged for this ride.',
    fr: 'Merci de le remettre sur une borne. Ce trajet ne vous sera pas facturé.',
  },
};

function getCancellationTitle({ service, endReason }: MobilitySession): LocalizedText {
  if (endReason === 'cancelled_by_user')
    return { en: 'Your booking is cancelled', fr: 'Votre réservation est annulée' };
  if (endReason === 'no_taxi_found') return { en: 'No taxi found', fr: 'Aucun taxi disponible' };
  if (endReason === 'not_picked_up')
    return { en: 'Your car wasn’t picked up', fr: 'Votre voiture n’a pas été retirée' };
  return CANCELLATION_TITLES[service];
}

function describeFee(context: AppContext, { amountCents }: MobilitySession): LocalizedText {
  if (!amountCents) return { en: 'You won’t be charged.', fr: 'Rien ne vous sera facturé.' };
  const fee = formatLocalizedMoney(context, amountCents);
  return { en: `Cancellation fee: ${fee.en}`, fr: `Frais d’annulation\u00a0: ${fee.fr}` };
}

function describePickup({ vehicle, from }: MobilitySession): LocalizedText {
  const text = compact([vehicle?.model, vehicle?.licensePlate, from.label]).join(' · ');
  return { en: text, fr: text };
}

function describeFare(context: AppContext, session: MobilitySession): LocalizedText {
  const ride = RULES_BY_SERVICE[session.service].describeRide(session);
  const amount = formatLocalizedMoney(context, session.amountCents ?? 0);
  return { en: `${ride.en} · ${amount.en}`, fr: `${ride.fr} · ${amount.fr}` };
}

function getPushText(context: AppContext, session: MobilitySession, event: SessionEvent): PushText {
  switch (event) {
    case 'confirmed':
      return {
        title:
          session.service === 'taxi'
            ? { en: 'Your taxi is on its way', fr: 'Votre taxi est en route' }
            : { en: 'Your booking is confirmed', fr: 'Votre réservation est confirmée' },
        body: describePickup(session),
      };
    case 'arriving':
      return {
        title: { en: 'Your taxi is arriving', fr: 'Votre taxi arrive' },
        body: describePickup(session),
      };
    case 'cancelled':
      return { title: getCancellationTitle(session), body: describeFee(context, session) };
    case 'completed':
      return { title: COMPLETION_TITLES[session.service], body: describeFare(context, session) };
    case 'adjusted':
      return {
        title: { en: 'The price of your ride changed', fr: 'Le prix de votre trajet a changé' },
        body: describeFare(context, session),
      };
    case 'started_after_failure':
      return session.service === 'bike' ? UNLOCK_AFTER_FAILURE_TEXT : START_AFTER_FAILURE_TEXT;
  }
}

export function createSessionPush(
  context: AppContext,
  session: MobilitySession,
  event: SessionEvent,
): PushMessage {
  const isAboutPickup = event === 'confirmed' || event === 'arriving';
  return {
    ...getPushText(context, session, event),
    data: { sessionId: session.id, service: session.service },
    isUrgent:
      event !== 'completed' && event !== 'adjusted' && session.endReason !== 'not_picked_up',
    expiresAt: isAboutPickup
      ? addMinutes(context.clock.now(), PICKUP_PUSH_LIFETIME_MIN).toISOString()
      : undefined,
  };
}
