import type { Catalogue } from '../Catalogue';

export const help: Catalogue['help'] = {
  ask: {
    button: 'Demander l’aide d’un responsable',
    title: 'Partager avec vos responsables\u00A0?',
    what: 'Ils verront votre nom, votre équipe, le thème «\u00A0{{topic}}\u00A0» et son conseil. À partir de cette semaine, ils verront pour chaque semaine terminée vos deux notes, votre distance en souplesse et la fréquence de ces événements. Ils pourraient ainsi vous repérer dans un classement, même si vous masquez votre nom.',
    never:
      'Ils ne voient jamais un trajet, un lieu, votre objectif ni une semaine antérieure. Vous pouvez arrêter à tout moment.',
    who: 'La demande va à vos responsables, actuels ou futurs. Aujourd’hui\u00A0: {{names}}.',
    andMore: '{{names}} et tout autre responsable',
    confirmLabel: 'Partager',
  },
  own: {
    title: 'Votre demande d’aide',
    unsent: 'Votre demande sera envoyée quand le téléphone sera en ligne.',
    sharedWith: 'Partagé avec {{names}}, à partir de la semaine du {{week}}.',
    sharedWithNobody:
      'Vous n’avez plus de responsable. Le prochain verra votre demande, sauf si vous arrêtez.',
    noNote: 'Pas encore de réponse.',
    seeWeeks: 'Voir les semaines partagées',
    stop: 'Arrêter le partage',
    stopQuestion: {
      title: 'Arrêter le partage\u00A0?',
      message:
        'Vos responsables ne verront plus cette demande ni aucune de vos semaines. Leurs messages restent avec le conseil.',
      confirmLabel: 'Arrêter',
    },
    stopUnsent: 'Le partage s’arrêtera dès que le téléphone sera en ligne.',
  },
  weeks: {
    title: 'Semaines partagées',
    none: 'Aucune semaine n’est encore close.',
    footnote:
      'Une semaine apparaît trois jours après sa fin, puis ne change plus. Il faut {{trips}}\u00A0trajets pour chaque chiffre.',
    tooFew: 'Trop peu de trajets',
    smooth: '{{share}} de distance en souplesse',
    rate: {
      km: '{{events}}\u00A0: {{rate}} aux 100\u00A0km',
      miles: '{{events}}\u00A0: {{rate}} aux 100\u00A0miles',
    },
    events: {
      braking: 'Freinages brusques',
      acceleration: 'Accélérations brusques',
      cornering: 'Virages brusques',
      speeding: 'Excès de vitesse',
      phone: 'Appels et utilisations du téléphone',
      unknown: 'Événements',
    },
  },
  list: {
    title: 'Demandes d’aide',
    none: 'Aucune',
    allAnswered: 'Toutes ont une réponse',
    unansweredCount: '{{total}} sans réponse',
    unanswered: 'Sans réponse',
    answered: 'Avec réponse',
    empty: {
      title: 'Personne n’a demandé d’aide',
      message:
        'Un conducteur peut le faire depuis un conseil. Vous voyez alors ce conseil et ses semaines suivantes, et pouvez lui répondre.',
    },
  },
  request: {
    asked: 'Demande du {{date}}',
    advice: 'Le conseil de l’application',
    notes: 'Messages',
    note: 'Votre message',
    noteHint: 'Le conducteur et ses autres responsables le voient, avec votre nom.',
    send: 'Envoyer le message',
    gone: {
      title: 'Cette demande n’est plus partagée',
      message: 'Le conducteur y a mis fin, ou vous n’êtes plus son responsable.',
    },
  },
  notifications: {
    asked: {
      title: 'Un conducteur demande de l’aide',
      body: 'Ouvrez sa demande pour lui répondre.',
    },
    answered: {
      title: 'Un responsable vous a répondu',
      body: 'Ouvrez vos conseils pour lire son message.',
    },
  },
};
