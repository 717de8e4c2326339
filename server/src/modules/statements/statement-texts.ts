import type { Language } from '../../db/schema/users.ts';

const en = {
  locale: 'en-GB',
  firstDayOfMonth: '1',
  title: 'Monthly statement',
  services: {
    ticket: 'Tickets',
    taxi: 'Taxi',
    car: 'Shared car',
    bike: 'Bike',
    carpool: 'Carpool',
  },
  states: {
    open: 'Month in progress',
    closed: 'Payment in progress',
    paid: 'Paid',
    failed: 'Payment declined',
  },
  card: 'Card',
  total: 'Total, VAT included',
  alreadyPaid: 'Already paid',
  billed: 'Billed with this statement',
  reference: 'Reference',
  footnote: 'Every line is in the attached PDF, and in the Vialo app under Account.',
  nothingDue: 'There is nothing left to pay.',
  pending: 'Your bank has not confirmed the payment yet. You don’t need to do anything.',
  declined:
    'Your card was declined. Open Vialo and choose “Pay now”, or add another card, to buy and book again. The tickets that you already have still work.',
  formatPaidOn: (date: string): string => `Paid on ${date}`,
  formatVat: (rate: string): string => `VAT at ${rate}, rounded per line`,
  formatSubject: (month: string): string => `Your Vialo statement for ${month}`,
  formatDeclinedSubject: (month: string): string =>
    `Payment declined: your Vialo statement for ${month}`,
  formatCharge: (amount: string, card: string): string =>
    `We charged ${amount} to ${card}. Thank you for travelling with Vialo.`,
};

export type StatementTexts = typeof en;

const fr: StatementTexts = {
  locale: 'fr-FR',
  firstDayOfMonth: '1er',
  title: 'Relevé mensuel',
  services: {
    ticket: 'Titres',
    taxi: 'Taxi',
    car: 'Autopartage',
    bike: 'Vélo',
    carpool: 'Covoiturage',
  },
  states: {
    open: 'Mois en cours',
    closed: 'Paiement en cours',
    paid: 'Payé',
    failed: 'Paiement refusé',
  },
  card: 'Carte',
  total: 'Total TTC',
  alreadyPaid: 'Déjà payé',
  billed: 'Facturé avec ce relevé',
  reference: 'Référence',
  footnote: 'Le détail figure dans le PDF joint et dans l’application Vialo, onglet Compte.',
  nothingDue: 'Il ne vous reste rien à payer.',
  pending: 'Votre banque n’a pas encore confirmé le paiement. Vous n’avez rien à faire.',
  declined:
    'Votre carte a été refusée. Ouvrez Vialo et choisissez « Payer maintenant », ou ajoutez une autre carte, pour acheter et réserver à nouveau. Les titres que vous avez déjà restent valables.',
  formatPaidOn: (date) => `Payé le ${date}`,
  formatVat: (rate) => `TVA à ${rate}, arrondie par ligne`,
  formatSubject: (month) => `Votre relevé Vialo pour ${month}`,
  formatDeclinedSubject: (month) => `Paiement refusé : votre relevé Vialo pour ${month}`,
  formatCharge: (amount, card) =>
    `Nous avons prélevé ${amount} sur votre ${card}. Merci de voyager avec Vialo.`,
};

export const STATEMENT_TEXTS: Record<Language, StatementTexts> = { en, fr };
