import type { Translation } from '../../translation';
import type { ui as english } from '../en/ui';

export const ui: Translation<typeof english> = {
  action: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    dismiss: 'Fermer',
    retry: 'Réessayer',
    decrease: 'Diminuer : {{label}}',
    increase: 'Augmenter : {{label}}',
  },
  state: {
    loading: 'Chargement',
    errorTitle: 'Chargement impossible',
    offlineTitle: 'Indisponible hors ligne',
  },
  day: { today: 'Aujourd’hui', tomorrow: 'Demain', yesterday: 'Hier' },
  delay: { onTime: 'à l’heure', late: '{{duration}} de retard', early: '{{duration}} d’avance' },
  mode: {
    walk: 'Marche',
    bus: 'Bus',
    tram: 'Tram',
    metro: 'Métro',
    ferry: 'Bateau',
    coach: 'Car',
    train: 'Train',
    bike: 'Vélo',
    car: 'Autopartage',
    taxi: 'Taxi',
    carpool: 'Covoiturage',
  },
  unit: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}}',
    meters: '{{value}} m',
    kilometers: '{{value}} km',
    grams: '{{value}} g',
    kilograms: '{{value}} kg',
  },
  spoken: {
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hours_one: '{{count}} heure',
    hours_other: '{{count}} heures',
    meters_one: '{{value}} mètre',
    meters_other: '{{value}} mètres',
    kilometers_one: '{{value}} kilomètre',
    kilometers_other: '{{value}} kilomètres',
  },
};
