import type { Translation } from '../../translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  tabs: {
    Plan: 'Trajet',
    Nearby: 'Autour',
    Traffic: 'Trafic',
    Wallet: 'Titres',
    Account: 'Compte',
  },
  actions: { save: 'Enregistrer' },
  offline: {
    noNetwork: 'Vous êtes hors ligne.',
    apiUnreachable: 'Vialo est injoignable.',
    guestHint: 'Infos non actualisées.',
    accountHint: 'Vos titres fonctionnent.',
  },
  firstLaunch: {
    title: 'Vialo est injoignable',
    message: 'Vialo a besoin d’une connexion à sa première ouverture.',
  },
  crash: {
    title: 'Une erreur est survenue',
    message: 'Vialo a rencontré un problème. Vos titres et vos favoris sont conservés.',
  },
  discard: {
    title: 'Abandonner les modifications ?',
    message: 'Elles n’ont pas encore été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  dateTimePicker: { date: 'Date', time: 'Heure' },
  pushChannels: { default: 'Alertes de trajet', quiet: 'Alertes de nuit' },
  walk: '{{duration}} à pied',
  errors: {
    unknown: 'Une erreur est survenue. Veuillez réessayer.',
    network_error: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    timeout: 'Cela prend trop de temps. Veuillez réessayer.',
    unauthenticated: 'Reconnectez-vous pour continuer.',
    rate_limited: 'Trop de tentatives. Patientez un instant et réessayez.',
    invalid_request: 'Certaines informations sont incorrectes. Vérifiez-les et réessayez.',
    service_unavailable: 'Service indisponible, réessayez',
  },
};
