import type { Catalogue } from '../Catalogue';

export const scoringRules: Catalogue['scoringRules'] = {
  company: {
    title: 'Règles de notation',
    footnote: 'Votre entreprise les choisit. Un changement ne modifie pas les trajets déjà notés.',
  },
  trip: {
    title: 'Règles de ce trajet',
    footnote: 'Les règles de votre entreprise lors de la première notation de ce trajet.',
  },
  distractionRule: {
    any_use: {
      title: 'Tout usage du téléphone compte',
      detail:
        'En roulant, les déverrouillages, un écran déverrouillé et les appels coûtent des points, même sur un support ou en mains libres.',
    },
    hands_only: {
      title: 'Téléphone en main uniquement',
      detail:
        'En roulant, déverrouiller le téléphone ou le tenir en main coûte des points. Un téléphone laissé sur son support et les appels en mains libres ne coûtent rien.',
    },
    unknown: {
      title: 'Autre règle pour le téléphone',
      detail: 'Mettez l’application à jour pour la lire.',
    },
  },
  speedingRule: {
    scored: {
      title: 'Les excès de vitesse comptent',
      detail:
        'Dépasser la limite de plus de 10\u00A0% pendant au moins 10\u00A0secondes coûte des points.',
    },
    off: {
      title: 'Les excès de vitesse ne comptent pas',
      detail: 'La note de sécurité ne dépend que des freinages, des accélérations et des virages.',
    },
    unknown: {
      title: 'Autre règle pour la vitesse',
      detail: 'Mettez l’application à jour pour la lire.',
    },
  },
  speedingOff: 'Désactivé par votre entreprise',
  handUnknown: 'Le téléphone n’a pas pu déterminer s’il était utilisé en main',
};
