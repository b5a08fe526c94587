import type { Catalogue } from '../Catalogue';

export const permissions: Catalogue['permissions'] = {
  title: 'Autorisations',
  welcome: 'Laissez vos trajets s’enregistrer tout seuls',
  steps: {
    location: {
      title: 'Position, «\u00A0Toujours\u00A0»',
      why: 'Fleet Driving collecte votre position exacte pour détecter, enregistrer et noter vos trajets, même quand l’application est fermée ou inutilisée. Les trajets sont envoyés au serveur Fleet Driving de votre entreprise. Votre responsable ne voit jamais vos itinéraires.',
    },
    motion: {
      title: 'Mouvements et activité',
      why: 'Distingue la conduite de la marche, pour laisser le GPS au repos entre les trajets et ménager votre batterie.',
    },
    notifications: {
      title: 'Notifications',
      why: 'Elles vous préviennent quand un trajet est noté, qu’un défi change ou que la détection s’arrête. Aucune ne vous dérange pendant un enregistrement.',
    },
    battery: {
      title: 'Batterie, «\u00A0Sans restriction\u00A0»',
      why: 'Évite qu’Android retarde ou coupe un enregistrement. Dans les paramètres de l’application, ouvrez Batterie et choisissez «\u00A0Sans restriction\u00A0» («\u00A0Ne pas optimiser\u00A0»).',
    },
  },
  status: {
    not_asked: 'Pas encore d’accès',
    granted: 'Accès autorisé',
    while_using: 'Seulement si l’app est active',
    approximate: 'Seulement approximative',
    refused: 'Accès refusé',
    restricted: 'Accès restreint pour tout le téléphone',
  },
  cannotDetect: 'Impossible de détecter les trajets',
  fixes: {
    location:
      'Réglez la position sur «\u00A0Toujours\u00A0» («\u00A0Toujours autoriser\u00A0») et activez la position exacte.',
    motion: 'Autorisez l’accès aux mouvements et à l’activité.',
    notifications:
      'Sans notifications, rien ne vous avertira si les trajets ne sont plus détectés.',
  },
  openSettings: 'Ouvrir les réglages',
  notNow: 'Plus tard',
  signedInAs: 'Session ouverte avec {{email}}',
  continue: 'Continuer',
};
