import { fr as tipWords } from '../../../../progress/coaching/words/fr.ts';
import type { ReportWords } from './en.ts';

const count = (number: number, one: string, many: string): string =>
  `${number.toLocaleString('fr')}\u00A0${number < 2 ? one : many}`;

export const fr: ReportWords = {
  title: 'Rapport de sécurité',
  fileName: 'rapport-de-securite',
  covers: (days, weeks) => `${days}, en regard des ${weeks}\u00A0semaines précédentes.`,
  period: 'Période',
  weeks: (weeks) => `${weeks} semaines`,
  wholeCompany: 'Toute l’entreprise',
  myTeams: 'Toutes mes équipes',
  show: 'Afficher',
  download: 'Télécharger le CSV',
  thisPeriod: 'Cette période',
  periodBefore: 'Période précédente',
  inPeriodBefore: (name) => `${name}, période précédente`,
  summary: 'Synthèse',
  figure: 'Indicateur',
  unit: 'Unité',
  named: (name, value) => `${name}\u00A0: ${value}`,
  waiting: {
    title: 'En attente',
    disputes: (total) => count(total, 'contestation à trancher', 'contestations à trancher'),
    help: (total) => count(total, 'demande d’aide', 'demandes d’aide'),
    prizes: (total) => count(total, 'récompense à remettre', 'récompenses à remettre'),
  },
  safer: {
    question: 'Notre conduite est-elle plus sûre\u00A0?',
    verdicts: {
      yes: 'Oui',
      partly: 'En partie',
      no: 'Non',
      steady: 'Elle est stable',
      tooEarly: 'Trop tôt pour le dire',
    },
    scores: { safetyScore: 'La note de sécurité', distractionScore: 'La note de distraction' },
    moves: {
      improved: (score, to, from) => `${score} s’est améliorée, passant de ${from} à ${to}.`,
      worsened: (score, to, from) => `${score} s’est dégradée, passant de ${from} à ${to}.`,
      steady: (score, to) => `${score} est à peu près stable, à ${to}.`,
      alone: (score, to) => `${score} est de ${to}.`,
    },
    nothingBefore: (weeks) =>
      `Les ${weeks}\u00A0semaines précédentes n’ont aucune note pour comparer.`,
  },
  where: {
    question: 'Où peut-on le plus progresser\u00A0?',
    nowhere: {
      headline: 'Rien ne se détache',
      sentences: ['Les chiffres comparables ne montrent aucun écart net.'],
    },
    gap: (low, high, leaders) =>
      `La note de sécurité y est de ${low}, contre ${high} pour ${leaders}.`,
    climber: (team, from, to) => `${team} a le plus progressé, passant de ${from} à ${to}.`,
    context: (when, rate) =>
      `Les événements sont le plus fréquents ${when}\u00A0: ${rate} pour 100\u00A0heures.`,
    contexts: tipWords.contexts,
  },
  workOn: {
    question: 'Sur quoi travailler\u00A0?',
    nothing: {
      headline: 'Aucun événement courant',
      sentences: ['Aucun type d’événement ne concerne assez de conducteurs pour avoir un taux.'],
    },
    commonest: (rate) =>
      `C’est l’événement le plus fréquent\u00A0: ${rate} pour 100\u00A0heures de conduite.`,
    rising: (event, from, to) =>
      `Plus forte hausse\u00A0: ${event.toLowerCase()}, de ${from} à ${to}.`,
  },
  drivers: 'Conducteurs participants',
  units: {
    score: 'sur 10',
    smooth: '%',
    drivers: 'par semaine, environ',
    rate: 'pour 100\u00A0h',
  },
  trend: {
    up: (before) => `${before} auparavant`,
    down: (before) => `${before} auparavant`,
    level: () => 'stable',
  },
  tooFew: 'Trop peu de conducteurs',
  chartOf: (name) =>
    `${name}, semaine par semaine. Les chiffres sont plus bas, dans le tableau «\u00A0Semaine par semaine\u00A0».`,
  weekByWeek: 'Semaine par semaine',
  overWeeks: (weeks, of) =>
    `Les totaux ne portent que sur les semaines où tous ont un chiffre, soit ${weeks} sur ${of}.`,
  barMark: 'Sur chaque barre, le repère marque la période précédente.',
  scores: {
    title: 'Notes et participation',
    lead: 'Pour les quatre, plus le chiffre est haut, mieux c’est.',
  },
  recording: {
    low: 'À la clôture de la dernière semaine, moins de la moitié des téléphones étaient prêts à enregistrer.',
    middle:
      'À la clôture de la dernière semaine, entre la moitié et les quatre cinquièmes des téléphones étaient prêts à enregistrer.',
    high: 'À la clôture de la dernière semaine, au moins quatre téléphones sur cinq étaient prêts à enregistrer.',
  },
  events: {
    title: 'Événements',
    lead: 'Du plus fréquent au plus rare, chacun à son échelle. Plus le chiffre est bas, mieux c’est.',
    rare: (events, drivers) =>
      `Sans taux\u00A0: ${events}. Un taux apparaît dès que ${drivers}\u00A0conducteurs ont cet événement la même semaine.`,
  },
  teams: { title: 'Les équipes côte à côte', rowName: 'Équipe' },
  contexts: {
    title: 'Quand les événements surviennent',
    rowName: 'Condition',
    none: (drivers) =>
      `Une condition, comme la nuit ou la pluie, apparaît dès que son chiffre repose sur ${drivers}\u00A0conducteurs.`,
  },
  works: {
    title: 'Est-ce que cela fonctionne\u00A0?',
    lead: 'Ce sont des évolutions, pas des effets. Les conseils suivent les pires semaines et chacun choisit de participer à un défi\u00A0: une partie se serait produite de toute façon.',
    before: 'Avant',
    during: 'Pendant',
    after: 'Après',
    tips: {
      title: 'Évolution après un conseil',
      focus: 'Événement visé',
      lead: 'La semaine qui précède un conseil, puis le reste de celle où il a été donné.',
      none: (drivers) =>
        `Ce tableau apparaît dès que ${drivers}\u00A0conducteurs ont reçu, la même semaine, un conseil sur le même événement.`,
    },
    challenges: {
      title: 'Évolution autour d’un défi',
      lead: 'Les événements jugés par le défi, chez ses participants. Avant et après couvrent chacun deux semaines au plus.',
      none: (drivers) =>
        `Ce tableau apparaît dès qu’un défi d’au moins ${drivers}\u00A0participants a eu lieu pendant une semaine close.`,
    },
  },
  results: {
    title: 'Résultats des défis',
    none: 'Aucun défi ne s’est terminé sur cette période. Lancez-en un depuis l’onglet Défis de l’application.',
    latestOnly: (most) =>
      `Seuls figurent les ${most}\u00A0derniers, et ceux dont la récompense reste à remettre.`,
    challenge: 'Défi',
    start: 'Début',
    end: 'Fin',
    metric: 'Critère',
    metrics: {
      safety: 'Sécurité',
      distraction: 'Distraction',
      combined: 'Les deux notes',
      smooth: 'Distance en souplesse',
    },
    status: 'État',
    final: 'Définitif',
    notFinal: 'Provisoire',
    entrants: (total) => count(total, 'participant', 'participants'),
    rank: 'Rang',
    driver: 'Conducteur',
    score: 'Note',
    distance: 'Distance',
    setAside: (share) => `${share} écartés`,
    nobodyRanked: 'Personne ne s’est qualifié.',
    prize: 'Récompense',
    claimed: (name) => `${name} a réclamé la récompense.`,
    given: (name, day) => `Remise à ${name} le ${day}.`,
    markGiven: 'Marquer comme remise',
  },
  ownWeeks: (weeks) =>
    `${count(weeks, 'semaine reste vide', 'semaines restent vides')} pour vous, car vous comptiez dans ces chiffres avant de devenir responsable.`,
  closing: (day) =>
    `Une semaine est close trois jours après sa fin, et ses chiffres ne changent plus. Prochaine clôture le ${day}.`,
  empty: {
    title: 'Aucun chiffre pour ces semaines',
    why: (drivers) =>
      `Pour que personne ne puisse être reconnu, un chiffre demande ${drivers}\u00A0conducteurs dans une même semaine close, en plus de ceux dont un responsable pourrait connaître les notes.`,
    noTeam:
      'Vous n’êtes responsable d’aucune équipe pour le moment. Demandez à un administrateur de vous en confier une.',
  },
  about: {
    title: 'À propos de ces chiffres',
    scores:
      'La note de sécurité baisse avec les freinages, accélérations et virages brusques, et avec les excès de vitesse. La note de distraction baisse avec l’usage du téléphone. La distance en souplesse est la part de la distance mesurée sans événement de sécurité.',
    anonymity: (drivers) =>
      `Chaque chiffre repose sur au moins ${drivers}\u00A0conducteurs. Un blanc ou un tiret signifie qu’ils étaient trop peu, jamais que le chiffre était nul. Les trajets des responsables ne sont pas comptés.`,
  },
};
