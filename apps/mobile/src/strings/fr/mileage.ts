import type { Catalogue } from '../Catalogue';

export const mileage: Catalogue['mileage'] = {
  title: 'Distance pro',
  link: 'Distance pro',
  summary: 'Vos totaux mensuels, à déclarer pour la paie',
  purpose: { label: 'Usage', business: 'Pro', private: 'Privé', unsorted: 'Non classé' },
  makeIt: { business: 'Classer en pro', private: 'Classer en privé' },
  note: {
    title: 'Mémo',
    add: 'Ajouter un mémo',
    spoken: 'Mémo\u00A0: {{note}}',
    hint: 'Personne d’autre ne le voit.',
  },
  month: { earlier: 'Mois précédent', later: 'Mois suivant' },
  trips_one: '{{count}} trajet',
  trips_other: '{{count}} trajets',
  noTrips: 'Vous n’avez pas conduit ce mois-là.',
  whatCounts:
    'Un trajet compte dans le mois où il a commencé. Ceux où vous n’étiez pas au volant sont exclus.',
  unsorted_one: '{{count}} trajet n’est encore ni pro ni privé, et n’est donc pas dans le total.',
  unsorted_other:
    '{{count}} trajets ne sont encore ni pro ni privés, et ne sont donc pas dans le total.',
  recording: 'Un trajet ou une tournée est en cours. Vous pourrez déclarer ensuite.',
  waiting_one:
    '{{count}} trajet pro est en cours d’envoi ou de notation. Vous pourrez déclarer ensuite.',
  waiting_other:
    '{{count}} trajets pro sont en cours d’envoi ou de notation. Vous pourrez déclarer ensuite.',
  refused_one:
    '{{count}} trajet pro n’a pas pu être envoyé, et n’est pas dans le total. Réessayez dans Trajets, ou ajoutez-le en correction.',
  refused_other:
    '{{count}} trajets pro n’ont pas pu être envoyés, et ne sont pas dans le total. Réessayez dans Trajets, ou ajoutez-les en correction.',
  noHours: {
    message: 'Indiquez vos horaires de travail, et les nouveaux trajets seront classés pour vous.',
    fix: 'Mes horaires',
  },
  noVehicle: 'Aucun véhicule',
  deletedVehicle: '{{name}} (supprimé)',
  sort: {
    title: 'Classer les trajets',
    open: 'Classer',
    hint: 'Cochez des trajets pour les classer ensemble. Ou balayez-en un\u00A0: à droite pour pro, à gauche pour privé.',
    all: 'Tout cocher',
    unsorted: 'Cocher les non classés',
    none: 'Tout décocher',
    chosen_one: '{{count}} trajet coché',
    chosen_other: '{{count}} trajets cochés',
  },
  claim: {
    title: 'Déclaré',
    date: 'Le {{date}}',
    dateAgain: 'À nouveau le {{date}}',
    parts: '{{recorded}} enregistrés, correction de {{correction}}\u00A0: {{reason}}',
    changed:
      'Vos trajets pro ont changé depuis. La paie garde le total déclaré tant que vous ne déclarez pas à nouveau.',
  },
  form: {
    open: 'Vérifier et déclarer',
    openAgain: 'Vérifier et redéclarer',
    recorded: 'Enregistré',
    correction: 'Correction',
    directions: { none: 'Aucune', add: 'Ajouter', subtract: 'Retirer' },
    distance: { km: 'Distance (km)', miles: 'Distance (miles)' },
    reason: 'Motif',
    reasonHint: 'Vos responsables le voient.',
    whoSees:
      'Vos responsables reçoivent votre nom, votre adresse e-mail, votre matricule et, pour chaque véhicule, son nom, sa plaque, la distance, la correction et son motif. Ils ne reçoivent ni trajet, ni jour, ni mémo.',
    submit: 'Déclarer',
    submitTotal: 'Déclarer {{distance}}',
    question: '{{month}}\u00A0: déclarer {{distance}}\u00A0?',
    stays: 'Ce total ne change que si vous déclarez à nouveau.',
    replaces: 'Ce total remplace votre déclaration de {{distance}}.',
    notOver: 'Le mois n’est pas fini, et les prochains trajets ne s’ajouteront pas tout seuls.',
    outdated: {
      title: 'Rien n’a été déclaré',
      message:
        'Ce mois a changé entre-temps, peut-être sur un autre téléphone. Vérifiez le total, et déclarez à nouveau.',
    },
  },
  lost: {
    message: '{{month}}\u00A0: le serveur a perdu votre déclaration.',
    fix: 'Redéclarer',
    notification: {
      title: 'Déclarez à nouveau votre distance',
      body: 'Le serveur a perdu un mois que vous aviez déclaré.',
    },
  },
};
