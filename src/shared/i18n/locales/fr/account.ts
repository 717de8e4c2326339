import type { Translation } from '../../translation';
import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {
  title: 'Compte',
  version: 'Vialo {{version}} · {{region}}',
  guest: {
    title: 'Un compte pour tous vos trajets',
    tickets: 'Achetez et validez vos titres sur votre téléphone',
    ticketsAndRides: 'Achetez vos titres et réservez vos trajets sur votre téléphone',
    favourites: 'Suivez vos favoris en direct et recevez les alertes de vos lignes',
    statement: 'Retrouvez tout sur un seul relevé mensuel',
    signIn: 'Se connecter',
  },
  expired: {
    title: 'Reconnectez-vous',
    message: 'Votre session a expiré. Vos titres restent utilisables.',
  },
  signIn: {
    title: {
      account: 'Connectez-vous à Vialo',
      booking: 'Connectez-vous pour réserver',
      expired: 'Reconnectez-vous',
      favourite: 'Connectez-vous pour garder vos favoris',
      ticket: 'Connectez-vous pour acheter',
    },
    benefit: {
      account: 'Pas de mot de passe : vous recevez un code à 6 chiffres par e‑mail.',
      booking:
        'Un seul compte pour tous vos trajets et vos titres. Vous recevez un code à 6 chiffres par e‑mail.',
      expired:
        'Votre session a expiré, mais rien n’est perdu. Vous recevez un code à 6 chiffres par e‑mail.',
      favourite:
        'Vos favoris affichent leurs prochains départs dès l’ouverture de Vialo. Vous recevez un code à 6 chiffres par e‑mail.',
      ticket:
        'Vos titres sont conservés dans votre compte et fonctionnent hors ligne. Vous recevez un code à 6 chiffres par e‑mail.',
    },
    nextStep: {
      account: 'Il peut mettre une minute à arriver.',
      booking: 'Vous reviendrez ensuite à votre réservation.',
      expired: 'Vous reprendrez ensuite là où vous en étiez.',
      favourite: 'Vous reviendrez ensuite à votre favori.',
      ticket: 'Vous reviendrez ensuite à votre titre.',
    },
    emailLabel: 'Adresse e-mail',
    emailPlaceholder: 'nom@example.org',
    invalidEmail: 'Saisissez une adresse du type nom@example.org.',
    sendCode: 'Recevoir un code',
    footnote: 'Première visite ? Le même code crée votre compte.',
    codeTitle: 'Vérifiez votre messagerie',
    codeSentTo: 'Saisissez le code à 6 chiffres envoyé à',
    codeLabel: 'Code à 6 chiffres',
    continue: 'Continuer',
    resendIn: 'Nouveau code possible dans {{timer}}',
    spokenResendIn_one: 'Nouveau code possible dans {{count}} seconde',
    spokenResendIn_other: 'Nouveau code possible dans {{count}} secondes',
    resend: 'Recevoir un nouveau code',
    codeResent: 'Un nouveau code est en route',
  },
  details: {
    title: 'Mes informations',
    name: 'Nom',
    nameHint: 'Facultatif. Il figure sur vos relevés.',
    emailHint: 'Pour vos codes de connexion et vos relevés',
    createdAt: 'Création du compte',
    saved: 'Informations enregistrées',
  },
  settings: {
    title: 'Réglages',
    preferences: 'Préférences de trajet',
    exportData: 'Télécharger mes données',
  },
  appearance: {
    title: 'Langue et thème',
    language: { title: 'Langue', system: 'Langue du téléphone', en: 'English', fr: 'Français' },
    theme: { title: 'Thème', system: 'Thème du téléphone', light: 'Clair', dark: 'Sombre' },
  },
  credits: {
    title: 'Sources des données',
    introduction:
      'Les horaires et les informations en temps réel proviennent des opérateurs de transport du territoire ({{region}}). Vialo s’appuie aussi sur ces ressources ouvertes.',
    data: 'Cartes et horaires',
    design: 'Affichage de la carte, police et icônes',
  },
  signOut: {
    label: 'Se déconnecter',
    confirm: {
      title: 'Se déconnecter ?',
      message:
        'Vos titres et vos favoris seront retirés de ce téléphone. Ils restent dans votre compte.',
      action: 'Se déconnecter',
    },
    unsynced: {
      title: 'Votre compte n’a pas pu être mis à jour',
      message:
        'Si vous vous déconnectez maintenant, vos titres restent liés à ce téléphone et les voyages validés hors ligne seront transmis à votre prochaine connexion ici.',
      action: 'Se déconnecter quand même',
    },
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'Avant de partir',
    erasedTitle: 'Vos informations sont effacées',
    erasedMessage: 'Nom, adresse e-mail, favoris, préférences et cartes enregistrées.',
    refundedTitle: 'Les voyages restants sont remboursés',
    refundedMessage: 'Le montant est reversé sur la carte qui les a payés.',
    keptTitle: 'Les relevés sont conservés',
    keptMessage: 'C’est une obligation comptable. Ils ne sont plus liés à votre identité.',
    action: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage: 'Cette action est irréversible.',
    confirm: 'Supprimer définitivement',
    offline: 'La suppression du compte demande une connexion.',
    refused: 'Votre compte n’a pas été supprimé',
    unconfirmed: 'La suppression n’a pas pu être confirmée',
    blockers: {
      balance_due: 'Il vous reste {{amount}} à régler. Payez ce solde, puis réessayez.',
      payment_in_progress:
        'Un paiement est en cours de traitement. Réessayez dans quelques minutes.',
      session_in_progress:
        'Un trajet ou une réservation est en cours. Mettez-y fin depuis l’onglet Titres.',
    },
    openWallet: 'Voir mes titres',
    done: 'Votre compte a été supprimé',
  },
  alerts: {
    title: 'Alertes de ligne',
    lineLabel: 'Alertes pour {{line}}',
    turnOn: 'Activer les alertes',
    turnOff: 'Désactiver les alertes',
    enableInSettings: 'à activer dans les réglages',
    emptyTitle: 'Aucune ligne favorite',
    emptyMessage: 'Touchez la cloche d’une ligne pour suivre ses perturbations.',
    notNow: 'Plus tard',
    prompt: {
      title: 'Sachez-le avant de partir',
      message:
        'Autorisez les notifications et nous vous préviendrons si cette ligne est perturbée. Les alertes sont silencieuses de 22 h à 6 h.',
      confirm: 'Continuer',
    },
    blocked: {
      title: 'Notifications désactivées',
      message:
        'Pour suivre les perturbations de cette ligne, autorisez les notifications de Vialo dans les réglages du téléphone.',
      confirm: 'Ouvrir les réglages',
    },
  },
  favourites: {
    title: 'Favoris',
    add: 'Ajouter aux favoris',
    remove: 'Retirer des favoris',
    edit: 'Modifier',
    editAll: 'Modifier les favoris',
    addPlace: 'Ajouter un lieu',
    emptyTitle: 'Aucun favori',
    emptyMessage:
      'Touchez l’étoile d’un arrêt, d’une ligne ou d’un trajet pour voir ses prochains départs dès l’accueil.',
    promptTitle: 'Vos arrêts habituels, en direct',
    promptMessage:
      'Touchez l’étoile d’un arrêt, d’une ligne ou d’un trajet pour voir ici ses prochains départs.',
    stop: 'Arrêt',
    route: '{{from}} vers {{to}}',
    fromOrigin: 'Depuis {{from}}',
    currentLocation: 'Ma position',
    unavailable: 'Ne figure plus dans les horaires',
    updatedAgo: 'Mis à jour il y a {{age}}. Horaires sans temps réel.',
    noDepartures: 'Aucun départ à venir',
    noJourneys: 'Aucun trajet à venir',
    outdated: 'Pas d’horaire récent',
    status: {
      unavailable: 'Ne figure plus dans les horaires',
      needs_position: 'Position requise',
      at_destination: 'Vous y êtes',
      search_failed: 'Horaires indisponibles',
    },
    shortcut: {
      home: 'Domicile',
      work: 'Travail',
      add: 'Ajouter',
      homeAddress: 'Adresse du domicile',
      workAddress: 'Adresse du travail',
    },
  },
  editFavourite: {
    title: 'Modifier le favori',
    name: 'Nom',
    nameLength: '{{length}} sur {{maxLength}} caractères',
    nameRequired: 'Saisissez un nom.',
    address: 'Adresse',
    changeAddress: 'Modifier',
    lines: 'Lignes et directions',
    allLines: 'Tous les départs sont affichés. Cochez des directions pour ne voir qu’elles.',
    someLines: 'Seules les directions cochées sont affichées.',
    showAll: 'Tout afficher',
    direction: '{{line}} vers {{direction}}',
  },
  errors: {
    account_changed: 'Vous avez changé de compte, cette action n’a donc pas été effectuée.',
    code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    code_incorrect: 'Ce code est incorrect. Essais restants : {{attemptsLeft}}.',
    email_rejected: 'Impossible d’écrire à cette adresse. Vérifiez-la.',
    email_unavailable: 'L’envoi d’e-mails est indisponible. Réessayez dans un instant.',
    favourite_not_found: 'Ce favori a été retiré depuis un autre téléphone.',
    too_many_attempts: 'Trop d’essais incorrects. Demandez un nouveau code.',
    too_many_codes: 'Vous avez demandé trop de codes. Réessayez plus tard.',
    too_many_favourites:
      'Vous pouvez garder {{maxCount}} favoris de ce type. Retirez-en un d’abord.',
  },
};
