import { LABELS } from '@fleet/domain';
import { asPlurals } from '../asPlurals';
import type { Catalogue } from '../Catalogue';

export const progress: Catalogue['progress'] = {
  figure: {
    safetyScore: 'Sécurité',
    distractionScore: 'Distraction',
    smoothShare: 'Distance en souplesse',
  },
  smoothPart: '{{smooth}} sur {{measured}} sans manœuvre brusque ni excès de vitesse',
  eventNames: {
    harsh_brake: 'Freinages brusques',
    harsh_accel: 'Accélérations brusques',
    harsh_turn: 'Virages brusques',
    speeding: 'Excès de vitesse',
    phone_handling: 'Utilisations du téléphone',
    call: 'Appels',
    unknown: 'Événements',
  },
  events: {
    ...asPlurals(LABELS.fr.countedEvents),
    any_one: '{{figure}}\u00A0événement',
    any_other: '{{figure}}\u00A0événements',
  },
  usual: {
    safety: {
      up: 'Plus souple que d’habitude',
      down: 'Moins souple que d’habitude',
      level: 'Aussi souple que d’habitude',
      figures: '{{own}}, contre {{usual}} les quatre semaines précédentes',
    },
    distraction: {
      up: 'Davantage de téléphone que d’habitude',
      down: 'Moins de téléphone que d’habitude',
      level: 'Autant de téléphone que d’habitude',
      figures: '{{own}} par heure, contre {{usual}} les quatre semaines précédentes',
    },
  },
  costMost: 'Cause principale\u00A0: {{what}}',
  costShare: {
    safety: '{{percent}} des points de sécurité perdus',
    distraction: '{{percent}} des points de distraction perdus',
  },
  streaks: {
    title: 'Trajets d’affilée',
    name: {
      phoneFree: 'Sans téléphone',
      smooth: 'Tout en souplesse',
      withinLimit: 'Sans excès de vitesse',
    },
    isBest: 'C’est votre record',
    best: 'Votre record\u00A0: {{best}}',
    footnote: 'Ni un jour de repos ni un trajet non mesuré n’interrompt une série.',
  },
  bests: {
    title: 'Records personnels',
    name: {
      safetyScore: 'Semaine la plus sûre',
      distractionScore: 'Semaine la plus attentive',
      smoothShare: 'Semaine la plus souple',
    },
    footnote: 'Toute semaine terminée compte dès {{distance}}. Rouler davantage ne rapporte rien.',
  },
  recap: {
    title: 'Bilan de la semaine',
    highlights: 'Vos réussites',
    newBest: 'Nouveau record personnel',
    outOf_one: '{{clean}} sur {{count}}\u00A0trajet',
    outOf_other: '{{clean}} sur {{count}}\u00A0trajets',
  },
};
