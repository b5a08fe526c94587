import type { Catalogue } from '../Catalogue';

export const challenges: Catalogue['challenges'] = {
  new: 'Nouveau défi',
  empty: {
    title: 'Pas encore de défi',
    driver: 'Quand votre responsable de flotte en lancera un, vous pourrez y participer ici.',
    manager: 'Lancez-en un pour récompenser une conduite sûre et attentive.',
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
    prizeToClaim: 'Prix à réclamer',
    prizeToGive: 'Prix à remettre',
  },
  percent: '{{value}}\u00A0%',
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
    overLimit:
      'Hors classement\u00A0: vous avez écarté {{share}} de votre distance, et la limite est de {{limit}}.',
    private: 'Hors classement\u00A0: après une inscription tardive, votre résultat reste privé.',
    whyPrivate:
      'Certains de vos trajets figuraient déjà dans les chiffres anonymes de la flotte. Afficher votre résultat pourrait révéler ceux de vos collègues.',
  },
  unmeasured: {
    title_one: '1\u00A0trajet non compté ({{distance}})',
    title_other: '{{count}}\u00A0trajets non comptés ({{distance}})',
    why: 'Un trajet ne compte que si le téléphone a mesuré tout ce que ce défi demande. Pour mesurer la distraction, un iPhone doit avoir un code.',
  },
  changes: {
    heading: 'Modifié depuis sa publication',
    line: '{{what}}, le {{date}}',
    title: 'Le titre',
    metric: 'Le critère',
    startDate: 'La date de début',
    endDate: 'La date de fin',
    minDistanceKm: 'La distance minimale',
    maxSetAsideShare: 'La limite de distance écartée',
    rewardText: 'La récompense',
    teamIds: 'Qui peut participer',
    scoringRules: 'Les règles de notation des nouveaux trajets',
  },
  prize: {
    won: 'Vous avez gagné',
    mine: {
      unclaimed: 'Réclamez votre prix pour que vos responsables sachent qui récompenser.',
      claimed: 'Vous avez réclamé votre prix. Vos responsables ont votre nom.',
      given: 'Votre prix vous a été remis.',
    },
    claims: 'Qui récompenser',
    noClaim: 'Personne n’a encore réclamé le prix. Le nom du gagnant apparaîtra alors ici.',
    waiting: 'A gagné et réclamé le prix',
    given: 'A reçu le prix',
  },
  deletingTrip: {
    scored:
      'Supprimer un trajet n’améliore jamais un résultat de défi. Sa date, sa distance et ses notes restent environ un jour, ou jusqu’aux résultats définitifs des défis qui le couvrent.',
    unscored:
      'S’il n’est pas noté d’ici là, les défis le comptent dans votre distance écartée. Sa date, sa distance et ses éventuelles notes restent jusqu’à leurs résultats définitifs.',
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
    joinEarly: 'Inscrivez-vous tôt pour entrer au classement',
    joiningLate:
      'Chaque semaine du défi est close trois jours après sa fin. Si vous avez conduit pendant une semaine close, votre résultat peut rester privé, sans place ni prix.',
    anySetAside: 'Aucune limite de distance écartée',
    maxSetAside: 'Écartez au plus {{limit}} de votre distance',
    settingAside:
      'Le classement montre la part que vous marquez «\u00A0Pas au volant\u00A0». Après la fin, seuls les trajets des {{hours}}\u00A0dernières heures peuvent être écartés. Un trajet supprimé compte toujours.',
    teams:
      'Seuls leurs membres peuvent participer. Vous restez dans le défi si vous changez d’équipe.',
    deletedTeam: 'Une équipe qui n’existe plus',
    period:
      'Les trajets commencés ces jours-là comptent, quelle que soit la date de votre inscription. Les résultats sont définitifs {{hours}}\u00A0heures après la fin.',
  },
  leaderboard: {
    title: 'Classement',
    none: 'Personne ne participe encore.',
    me: '{{name}} (vous)',
    tooShort: '{{distance}} sur {{needed}}, hors classement',
    noTrip: 'Aucun trajet compté',
    exactScore: 'Note de {{score}}',
    setAside: '{{share}} écartés',
    overLimit: '{{share}} écartés, limite dépassée',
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
          'Vous sortirez du classement. Si vous revenez, tous vos trajets compteront à nouveau, mais après la clôture d’une semaine vous pourriez rester hors classement.',
        confirmLabel: 'Quitter',
      },
    },
    leaveForGood: {
      question: {
        title: 'Quitter ce défi\u00A0?',
        message:
          'Vous sortirez du classement. Il n’est pas ouvert à votre équipe\u00A0: vous ne pourrez pas revenir.',
        confirmLabel: 'Quitter',
      },
    },
    claim: {
      button: 'Réclamer mon prix',
      question: {
        title: 'Réclamer votre prix\u00A0?',
        message:
          'Les responsables du défi verront votre nom, et sauront donc quelle ligne et quel pseudo sont les vôtres. Le classement ne change pas.',
        confirmLabel: 'Réclamer',
      },
    },
    give: {
      button: 'Marquer comme remis',
      question: {
        title: 'Ce prix a-t-il été remis\u00A0?',
        message: 'Le gagnant le verra. Cette action est définitive.',
        confirmLabel: 'Marquer comme remis',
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
      metric: {
        label: 'Critère',
        hint: '«\u00A0Combiné\u00A0» est la moyenne des deux notes. La distance en souplesse est la part parcourue sans manœuvre brusque ni excès de vitesse.',
      },
      teams: {
        label: 'Qui peut participer',
        hint: 'Ceux qui participent déjà restent dans le défi.',
        wholeCompany: 'Toute l’entreprise',
        noneChosen: 'Choisissez qui peut participer.',
      },
      maxSetAsideShare: {
        label: 'Limite de distance écartée',
        hint: 'Un conducteur qui marque «\u00A0Pas au volant\u00A0» une plus grande part de sa distance n’est pas classé.',
      },
      startDate: { label: 'Date de début' },
      endDate: { label: 'Date de fin' },
      minDistance: {
        label: { km: 'Distance minimale (km)', miles: 'Distance minimale (miles)' },
        hint: 'Les conducteurs sont classés une fois cette distance parcourue.',
      },
      rewardText: { label: 'Récompense', hint: 'Facultatif. Ce que remporte le gagnant.' },
    },
    noLimit: 'Aucune',
    datesHint:
      'Les deux jours comptent, à l’heure de votre entreprise. {{days}}\u00A0jours au plus.',
    publish: 'Publier',
    saveDraft: 'Enregistrer le brouillon',
    draftHint:
      'Seuls les responsables voient un brouillon. À la publication, tous ceux qui peuvent participer sont prévenus.',
    running:
      'Ce défi est en cours\u00A0: son début et son critère sont figés. Les participants sont prévenus de tout autre changement.',
    offline: 'Vous êtes hors ligne. Un défi ne peut être enregistré qu’en ligne.',
  },
};
