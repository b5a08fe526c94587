import type { Catalogue } from '../Catalogue';

export const challenges: Catalogue['challenges'] = {
  new: 'Nouveau défi',
  empty: {
    title: 'Pas encore de défi',
    driver: 'Quand votre responsable de flotte en lancera un, vous pourrez y participer ici.',
    manager:
      'Lancez-en un pour récompenser une conduite sûre et attentive. Tous les conducteurs de votre entreprise peuvent y participer.',
  },
  group: {
    drafts: 'Brouillons',
    open: 'Inscriptions ouvertes',
    active: 'En cours',
    upcoming: 'À venir',
    finished: 'Terminés',
  },
  metric: {
    safety: 'Sécurité',
    distraction: 'Distraction',
    combined: 'Combiné',
    smooth: 'Distance en souplesse',
    unknown: 'Autre note',
  },
  timing: {
    draft: 'Brouillon',
    startsIn_one: 'Commence demain',
    startsIn_other: 'Commence dans {{count}}\u00A0jours',
    daysLeft_one: 'Dernier jour',
    daysLeft_other: 'Encore {{count}}\u00A0jours',
    provisional: 'Résultats provisoires',
    final: 'Résultats définitifs',
    cancelled: 'Annulé',
  },
  reward: 'Récompense',
  spokenReward: 'Récompense\u00A0: {{reward}}',
  join: 'Participer au défi',
  spokenJoin: 'Participer au défi\u00A0: {{title}}',
  standing: {
    title: 'Votre position',
    rank: 'Place',
    // Feminine, to agree with « place » whoever the driver is.
    place_ordinal_one: '{{count}}re',
    place_ordinal_other: '{{count}}e',
    outOf: 'sur {{participants}}',
    ranked: 'Vous êtes à la {{place}}\u00A0place sur {{participants}}',
    placed: 'Vous avez fini à la {{place}}\u00A0place sur {{participants}}',
    counted: '{{distance}} au total',
    waiting: 'Vous participez. Vos trajets comptent dès le {{date}} inclus.',
    qualifying: '{{driven}} sur {{needed}} pour vous qualifier',
    needsTrip: 'Votre premier trajet noté vous fera entrer au classement',
    missed: 'Votre distance n’a pas suffi pour entrer au classement',
  },
  detail: {
    title: 'Défi',
    cancelled: 'Ce défi a été annulé\u00A0: il n’a donc pas de résultats.',
    gone: {
      title: 'Ce défi n’est plus disponible',
      message: 'Il est terminé ou a été retiré.',
    },
  },
  rules: {
    title: 'Règles',
    winner: {
      safety: 'La meilleure note de sécurité l’emporte',
      distraction: 'La meilleure note de distraction l’emporte',
      combined: 'La meilleure moyenne des deux notes l’emporte',
      smooth: 'La plus grande part de distance sans manœuvre brusque ni excès de vitesse l’emporte',
      unknown: 'Mettez l’application à jour pour savoir quelle note l’emporte',
    },
    weighting:
      'Les longs trajets pèsent davantage. En cas d’égalité, la plus grande distance l’emporte.',
    minDistance: 'Parcourez au moins {{distance}}',
    anyDistance: 'Aucune distance minimale',
    qualifying: 'Seuls comptent les trajets notés où vous étiez au volant.',
    period:
      'Les trajets commencés ces jours-là comptent, quelle que soit la date de votre inscription. Les résultats sont définitifs {{hours}}\u00A0heures après la fin.',
  },
  leaderboard: {
    title: 'Classement',
    none: 'Personne ne participe encore.',
    me: '{{name}} (vous)',
    unranked: '{{distance}}, hors classement',
    showAll: 'Tout afficher ({{rows}})',
    showTop: 'Afficher les {{rows}} premiers',
    joined_zero: 'Personne ne participe encore. Le classement apparaîtra au début du défi.',
    joined_one: '1\u00A0personne participe. Le classement apparaîtra au début du défi.',
    joined_other:
      '{{count}}\u00A0personnes participent. Le classement apparaîtra au début du défi.',
  },
  step: {
    leave: {
      button: 'Quitter le défi',
      question: {
        title: 'Quitter ce défi\u00A0?',
        message:
          'Vous sortirez du classement. Si vous revenez avant la fin, tous vos trajets compteront à nouveau.',
        confirmLabel: 'Quitter',
      },
    },
    end: {
      button: 'Terminer maintenant',
      question: {
        title: 'Terminer ce défi maintenant\u00A0?',
        message:
          'Les trajets déjà commencés comptent encore et le classement est conservé. Cette action est définitive.',
        confirmLabel: 'Terminer',
      },
    },
    cancel: {
      button: 'Annuler le défi',
      question: {
        title: 'Annuler ce défi\u00A0?',
        message: 'Il n’aura ni résultats ni gagnant. Cette action est définitive.',
        confirmLabel: 'Annuler le défi',
        cancelLabel: 'Le garder',
      },
    },
    deleteDraft: {
      button: 'Supprimer le brouillon',
      question: {
        title: 'Supprimer ce brouillon\u00A0?',
        message: 'Aucun conducteur ne l’a vu.',
        confirmLabel: 'Supprimer',
      },
    },
  },
  form: {
    editTitle: 'Modifier le défi',
    fields: {
      title: { label: 'Titre' },
      metric: { label: 'Critère', hint: '«\u00A0Combiné\u00A0» est la moyenne des deux notes.' },
      startDate: { label: 'Date de début' },
      endDate: { label: 'Date de fin' },
      minDistance: {
        label: { km: 'Distance minimale (km)', miles: 'Distance minimale (miles)' },
        hint: 'Les conducteurs sont classés une fois cette distance parcourue.',
      },
      rewardText: { label: 'Récompense', hint: 'Facultatif. Ce que remporte le gagnant.' },
    },
    datesHint: 'Les deux jours comptent (fuseau {{timeZone}}). {{days}}\u00A0jours au plus.',
    publish: 'Publier',
    saveDraft: 'Enregistrer le brouillon',
    draftHint:
      'Seuls les responsables voient un brouillon. À la publication, tous les conducteurs sont prévenus.',
    running:
      'Ce défi est en cours. Changer le critère, une date ou la distance recalcule tous les résultats.',
    offline: 'Vous êtes hors ligne. Un défi ne peut être enregistré qu’en ligne.',
  },
};
