import { LABELS } from '@fleet/domain';
import type { Catalogue } from '../Catalogue';

export const tripDetail: Catalogue['tripDetail'] = {
  title: 'Trajet',
  gone: { title: 'Ce trajet n’existe plus', message: 'Il a été supprimé.' },
  waiting: {
    recording: 'Il s’arrête tout seul quelques minutes après votre arrivée.',
    pending_upload:
      'Le trajet est bien conservé sur ce téléphone. Sa carte et ses notes suivront après son envoi.',
    analysing: 'Sa carte et ses notes arrivent dans un instant.',
    rescoring: 'Ses nouvelles notes arrivent dans un instant, ou dès votre retour en ligne.',
  },
  excluded: {
    message: '{{reason}}. Ce trajet ne compte pas dans vos notes, vos statistiques ni vos défis.',
    undo: 'J’étais au volant',
  },
  transit: {
    too_fast:
      'Il s’agit sans doute d’un vol ou d’un train à grande vitesse, car aucun véhicule routier ne va aussi vite',
    train: 'Vous étiez sans doute en train, car l’itinéraire suit une voie ferrée et non une route',
    car_train:
      'Vous étiez sans doute sur une navette ferroviaire, car l’itinéraire suit les rails et non une route',
    ferry: 'Vous étiez sans doute sur un ferry, car l’itinéraire suit sa ligne et non une route',
    unknown: 'Vous étiez sans doute en transports en commun',
  },
  duplicate: {
    message: 'Un autre de vos téléphones a aussi enregistré ce trajet, qui ne compte qu’une fois.',
    undo: 'Compter plutôt celui-ci',
  },
  map: {
    title: 'Carte',
    failed: 'La carte n’a pas pu être chargée.',
    noRoute: 'Aucun itinéraire n’est conservé pour ce trajet.',
    notOnPhone:
      'L’itinéraire et les événements de cet ancien trajet sont sur le serveur. Connectez-vous à Internet pour les voir.',
    loading: 'Récupération de l’itinéraire',
    estimated:
      'En pointillé\u00A0: environ {{distance}} avant le réveil du téléphone. Cette partie compte dans la distance, mais pas dans les notes.',
    expand: 'Agrandir la carte',
    show: 'Voir sur la carte',
    wholeRoute: 'Voir tout l’itinéraire',
    group: '{{total}}\u00A0événements. Le premier\u00A0: {{first}}',
    events_one: '1\u00A0événement',
    events_other: '{{count}}\u00A0événements',
    open: 'Événement {{place}} sur {{total}}',
    previous: 'Événement précédent',
    next: 'Événement suivant',
  },
  speed: {
    title: { km: 'Vitesse en km/h', miles: 'Vitesse en mph' },
    limit: 'Limite',
    part: {
      withLimit: '{{times}}\u00A0: jusqu’à {{speed}}, pour une limite de {{limit}}',
      withoutLimit: '{{times}}\u00A0: jusqu’à {{speed}}, sans limite connue',
      unknown: '{{times}}\u00A0: vitesse non mesurée',
    },
  },
  notMeasured: {
    safety: 'Aucune mesure de mouvement ou de GPS exploitable',
    distraction: 'Le téléphone n’a pas indiqué quand il était déverrouillé',
    speeding: 'Aucune limite de vitesse connue sur cet itinéraire',
  },
  unknownWeather: 'Météo inconnue',
  unknownTraffic: 'Trafic inconnu',
  leftOut: {
    title: 'Non compté',
    footnote: 'Cela n’ajoute au trajet ni distance, ni durée, ni événement, ni usage du téléphone.',
    confirmDriving: {
      title: 'Étiez-vous au volant tout du long\u00A0?',
      message:
        'Ce qui est indiqué comme train ou ferry comptera comme votre conduite, avec ses événements et l’usage du téléphone. Ce choix est définitif.',
      confirmLabel: 'Compter',
    },
    stops_one: '1\u00A0arrêt',
    stops_other: '{{count}}\u00A0arrêts',
    reason: {
      ferry: 'Sur un ferry',
      car_train: 'Sur une navette ferroviaire',
      train: 'En train',
      other_phone: 'Enregistré par votre autre téléphone',
      not_a_driver: 'Marqué «\u00A0Pas au volant\u00A0»',
      deleted: 'Partie d’un trajet supprimé',
      unknown: 'Autre raison',
    },
  },
  subScores: {
    title: 'Détail des notes',
    name: {
      harsh_brake: 'Freinage',
      harsh_accel: 'Accélération',
      harsh_turn: 'Virages',
      speeding: 'Vitesse',
      phone_handling: 'Téléphone',
      call: 'Appels',
      unknown: 'Autre',
    },
  },
  events: {
    title: 'Événements',
    none: 'Aucun événement sur ce trajet',
    noneDetail: 'Aucun point ne vous a été retiré.',
    marker: '{{type}} à {{time}}',
    overLimit: {
      road: '{{speed}} au lieu de {{limit}}',
      legal: '{{speed}}, limite légale de {{limit}}',
      highest_legal: '{{speed}}, limite légale de {{limit}} au plus',
    },
    cost: '−{{points}}',
    spoken: '{{name}}, {{facts}}. {{cost}}',
    costSentence: {
      safety: 'Il a fait baisser de {{points}} la note de sécurité de ce trajet.',
      distraction: 'Il a fait baisser de {{points}} la note de distraction de ce trajet.',
      unknown: 'Il a fait baisser de {{points}} une note de ce trajet.',
    },
    noCost: {
      tiny: 'Il a coûté moins d’un dixième de point.',
      overlap: 'Il n’a rien coûté de plus, car ce temps compte déjà comme usage du téléphone.',
      noScore: 'Il n’a rien coûté, car cette note n’a pas été mesurée.',
    },
    time: 'Heure',
    speed: 'Vitesse',
    unknownSpeed: 'Pas de signal GPS',
    limit: {
      road: 'Limite de vitesse',
      legal: 'Limite légale',
      highest_legal: 'Limite légale maximale',
    },
    intensity: 'Intensité',
    peak: 'Force maximale',
    peakG: '{{value}}\u00A0g',
    duration: 'Durée',
  },
  trace: {
    name: LABELS.fr.tracePanels,
    limit: 'Limite {{value}}',
    threshold: 'Brusque dès {{value}}',
    peak: 'Pic',
    start: 'Début',
    before: '{{time}} avant',
    after: '{{time}} après',
    withPeak: '{{name}}, pic à {{peak}}',
    fromTo: '{{name}}, de {{first}} à {{last}}',
    notMeasured: '{{name}}\u00A0: non mesurée.',
  },
  vehicle: {
    change: 'Changer de véhicule',
    deleted: 'Véhicule supprimé',
    none: 'Aucun véhicule',
    choose: 'Avec quel véhicule\u00A0?',
  },
  notADriver: {
    title: 'Pas au volant',
    detail: 'Exclure ce trajet de vos notes',
    choose: 'Comment avez-vous voyagé\u00A0?',
    copies:
      'Si un autre de vos téléphones a enregistré ce trajet, sa copie est exclue aussi. Dans un enregistrement bien plus long, seule cette partie cesse de compter.',
    reason: {
      passenger: 'Comme passager',
      transit: 'En transports en commun',
      other: 'Par un autre moyen',
    },
  },
  measurement: {
    title: 'Derrière les notes',
    points:
      'Chaque note part de 10 et s’arrête à 0. Les points perdus sont répartis entre ses événements, par dixièmes et selon leur gravité. Un même événement coûte plus cher sur un trajet court.',
    subScores: 'Le détail donne la note qu’aurait eue le trajet avec un seul type d’événement.',
    rate: {
      km: 'Points perdus aux 100\u00A0km',
      miles: 'Points perdus pour 62\u00A0miles',
    },
    rateExplained:
      'La note de sécurité vaut 10 moins ce chiffre. Un événement pèse 0,5, 1 ou 2 selon son intensité.',
    unlikeGoals: {
      km: 'Dans les objectifs et les conseils, chaque événement compte pour 1.',
      miles:
        'Les notes utilisent la même distance dans tous les pays. Dans les objectifs et les conseils, chaque événement compte pour 1, sur 100\u00A0miles.',
    },
    phoneUse: 'Téléphone utilisé en roulant',
    unlocks: 'Déverrouillages en roulant',
    measuredShare: 'Part du trajet mesurée',
    knownLimitShare: 'Part avec des limites de vitesse connues',
    credit: 'Limites de vitesse © les contributeurs d’OpenStreetMap (ODbL).',
  },
  unknownStatus: 'Mettez l’application à jour pour savoir où en est ce trajet.',
};
