import type { Translation } from '../../translation';
import type { mobilitySummary as english } from '../en/mobilitySummary';

export const mobilitySummary: Translation<typeof english> = {
  completed: {
    bike: 'Vélo rendu',
    car: 'Voiture rendue',
    taxi: 'Course terminée',
    carpool: 'Trajet terminé',
  },
  reason: {
    cancelled_by_user: 'Réservation annulée',
    cancelled_by_partner: 'Annulation par l’opérateur',
    cancelled_by_driver: 'Votre conducteur a annulé',
    no_taxi_found: 'Aucun taxi disponible',
    not_picked_up: 'La voiture n’a pas été retirée',
    end_not_reported: 'Nous vérifions ce trajet',
    return_reported: 'Retour signalé',
    partner_unavailable: 'Service indisponible, réessayez',
    offer_unavailable: 'Plus disponible',
    price_changed: 'Le prix a changé',
  },
  noCharge: 'Rien ne vous sera facturé.',
  fee: 'Frais d’annulation',
  underReview: 'En cours de vérification',
  underReviewHint: 'Notre équipe vérifie la fin de ce trajet et vous indiquera son prix.',
  meterStopped:
    'Le compteur est arrêté. Notre équipe vérifie ce trajet et vous indiquera son prix.',
  pricePending: 'En attente du prix final',
  pricePendingHint: 'Le prix final apparaîtra dans votre historique dès que nous l’aurons.',
  receipt: 'Voir le reçu',
  rebook: {
    bike: 'Prendre un autre vélo',
    car: 'Réserver une autre voiture',
    taxi: 'Commander à nouveau',
    carpool: 'Trouver un autre covoiturage',
  },
  otherWays: 'Voir d’autres itinéraires',
  done: 'Terminé',
};
