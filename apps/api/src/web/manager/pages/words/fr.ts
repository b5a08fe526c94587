import { LABELS } from '@fleet/domain';
import type { en } from './en.ts';

export const fr: typeof en = {
  skip: 'Aller au contenu',
  tabs: 'Pages des responsables',
  backOffice: 'Administration',
  signOut: 'Se déconnecter',
  week: 'Semaine du',
  safety: 'Sécurité',
  distraction: 'Distraction',
  smooth: 'Distance en souplesse',
  per100: (unit) => `aux 100\u00A0${unit}`,
  events: LABELS.fr.events,
  focuses: {
    braking: 'Freinage brusque',
    acceleration: 'Accélération brusque',
    cornering: 'Virage brusque',
    speeding: 'Excès de vitesse',
    phone: 'Usage du téléphone',
  },
  contexts: LABELS.fr.contexts,
  notFound: {
    title: 'Page introuvable',
    message: 'L’adresse est erronée, ou son contenu n’est plus partagé avec vous.',
  },
  refused: {
    title: 'Rien n’a été modifié',
    message: 'La page n’était plus à jour. Rouvrez-la pour voir ce qu’il en est.',
  },
};
