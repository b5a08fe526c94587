import { LABELS } from '@fleet/domain';
import type { Catalogue } from '../Catalogue';

export const coaching: Catalogue['coaching'] = {
  empty: {
    title: 'Les conseils commencent après {{trips}}\u00A0trajets.',
    message: 'Chaque semaine, vous recevez un conseil tiré de votre propre conduite.',
  },
  progress:
    'Trajets notés ces {{weeks}}\u00A0dernières semaines\u00A0: {{scored}}\u00A0sur\u00A0{{trips}}',
  waiting: {
    title: 'Votre premier conseil arrive',
    message: 'Vous avez fait assez de trajets. Il apparaîtra à la prochaine synchronisation.',
    check: 'Vérifier maintenant',
  },
  resting: 'Les conseils reprendront quand vous aurez roulé davantage',
  latest: 'Dernier conseil',
  earlier: 'Conseils précédents',
  earlierTip: 'Conseil précédent',
  footnote:
    'Un nouveau conseil arrive chaque semaine, d’après vos {{weeks}}\u00A0dernières semaines de conduite. Personne d’autre ne le voit, sauf si vous demandez de l’aide.',
  focus: {
    braking: 'Freinage',
    acceleration: 'Accélération',
    cornering: 'Virages',
    speeding: 'Vitesse',
    phone: 'Téléphone',
    none: 'Conduite sans faute',
    unknown: 'Autre thème',
  },
  inContext: LABELS.fr.inContexts,
  goal: {
    title: 'Objectif de la semaine',
    atMost: {
      km: 'Au plus {{events}} aux 100\u00A0km',
      miles: 'Au plus {{events}} aux 100\u00A0miles',
    },
    none: 'Encore une semaine sans événement',
    rate: 'Vous en êtes à {{rate}}',
    within: 'En bonne voie',
    above: 'Trop pour l’instant',
    tally: '{{events}} sur {{distance}}',
    soFar: '{{tally}} pour l’instant.',
    undriven: 'Il compte dès votre prochain trajet.',
    usual: 'D’habitude, vous êtes à {{rate}}.',
  },
  outcome: {
    within: 'Objectif atteint ({{dates}})',
    above: 'Objectif non atteint ({{dates}})',
    undriven: 'Aucun trajet n’a compté pour votre objectif ({{dates}})',
    result: '{{aim}}. Votre résultat\u00A0: {{result}}.',
  },
  events: {
    title: '{{events}} dans vos trajets',
    samePlace: '{{times}}\u00A0fois au même endroit',
    seePlace: 'Repérez-le pour mieux l’anticiper',
  },
  tryThis: 'À essayer',
  unread: 'Nouveau',
  markRead: 'Marquer comme lu',
  read: 'Lu',
};
