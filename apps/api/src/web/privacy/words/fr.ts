import { fr as signIn } from '../../../platform/pages/words/fr.ts';
import type { PrivacyWords, ServerFacts } from './en.ts';
import { periods } from './periods.ts';

export const fr: PrivacyWords = {
  page: (facts) => ({
    title: 'Politique de confidentialité',
    lead: `L’application Fleet Driving enregistre et note les trajets des conducteurs invités par leur entreprise. Voici ce que l’application et son serveur, ${facts.host}, font de vos données. L’administrateur de votre entreprise peut vous dire qui exploite ce serveur.`,
    sections: [
      {
        title: 'Ce qui est collecté',
        points: [
          'Auprès de votre entreprise\u00A0: votre nom, votre adresse e-mail, votre matricule, votre langue, votre rôle et votre équipe.',
          'Auprès de vous\u00A0: vos véhicules et leurs plaques, votre pseudo, vos horaires de travail et autres réglages, les défis auxquels vous participez, l’usage et le mémo de vos trajets, vos corrections, contestations, prix réclamés, distances déclarées et demandes d’aide.',
          'Pendant un trajet, même quand l’application est fermée\u00A0: votre position exacte, votre vitesse et vos accélérations, si vous roulez ou marchez, si l’écran est déverrouillé et si un appel est en cours, en mains libres ou non. Chaque trajet porte aussi son fuseau horaire, ainsi que le modèle et le système du téléphone.',
          'Le serveur en déduit vos itinéraires, événements de conduite, notes, résultats aux défis, conseils et objectifs. Il retient aussi quand vous vous connectez ou lisez un conseil, et si votre téléphone est prêt à enregistrer.',
          'Entre deux trajets, le téléphone utilise la position et les mouvements pour remarquer le suivant, et retient votre lieu de stationnement. Il n’envoie que les lieux qui font partie d’un trajet.',
          'Aucun trajet n’est enregistré pendant une pause, ni en dehors de vos horaires si vous y limitez l’enregistrement. Qui vous appelez, ce qui se dit et les applications que vous utilisez ne sont jamais enregistrés.',
        ],
      },
      {
        title: 'Qui voit quoi',
        points: [
          'Vos itinéraires, lieux, trajets avec leurs courbes de vitesse et mémos, notes de la semaine, conseils, objectifs, séries, horaires de travail et pauses ne sont montrés qu’à vous.',
          `Les responsables voient les chiffres de l’entreprise et de ses équipes, calculés une fois pour chaque semaine terminée. Chacun couvre au moins ${facts.fewestDrivers}\u00A0conducteurs et ne nomme personne. Les vôtres ne peuvent pas en être déduits, même avec tout ce que voit un responsable.`,
          'Si vous participez à un défi, toute votre entreprise peut y suivre votre note, votre distance, votre place et la part de distance que vous écartez. Vous pouvez masquer votre nom dans Profil, mais une contestation, une distance déclarée ou des semaines partagées peuvent révéler votre ligne à vos responsables. Si vous réclamez un prix, les responsables du défi apprennent votre nom.',
          'Si vous contestez un événement, vos responsables voient votre nom, votre motif, ainsi que la nature, l’heure et les mesures de cet événement, mais jamais le lieu. Si aucun responsable ne peut trancher, la contestation va aux administrateurs ou, à défaut, à ceux qui exploitent le serveur.',
          'Si vous déclarez la distance professionnelle d’un mois, vos responsables voient votre nom, votre adresse e-mail et votre matricule, ainsi que le nom, la plaque et le total de chaque véhicule, avec toute correction et son motif.',
          'Si vous demandez de l’aide, vos responsables voient votre nom, votre équipe, le thème et le conseil, puis vos chiffres hebdomadaires, de cette semaine-là jusqu’à ce que vous arrêtiez. Ils ne voient ni trajet ni lieu. Les conducteurs voient le nom de leurs responsables.',
          'Les administrateurs voient votre nom, votre adresse e-mail, votre matricule, votre langue, votre rôle, votre équipe, et si votre compte est invité, configuré ou désactivé.',
          'Ceux qui exploitent le serveur peuvent lire sa base de données et ses sauvegardes.',
        ],
      },
      {
        title: 'Durées de conservation',
        points: [
          `Les mesures brutes d’un trajet noté sont conservées ${periods('fr', 'day', [facts.readingDays])} après leur réception, ou jusqu’à l’effacement de son itinéraire s’il a lieu avant.`,
          `Les itinéraires, les courbes de vitesse et les lieux des événements sont conservés pendant ${routePeriod(facts)}. Le serveur efface une fois par jour ce qui a expiré.`,
          'Les heures, la distance, les événements et les notes d’un trajet restent jusqu’à ce que vous le supprimiez. Pour qu’aucun téléphone ne le rétablisse, le serveur garde alors son identifiant et, aussi longtemps que les itinéraires, ses heures et distances, sans aucun lieu.',
          'La date, la distance et les notes d’un trajet supprimé comptent toujours dans les défis, et restent environ un jour, ou jusqu’aux résultats définitifs de tous ceux qui le couvrent.',
          'Le reste est conservé jusqu’à la suppression de vos données.',
        ],
      },
      {
        title: 'Autres destinataires',
        points: [
          'Le service de messagerie du serveur achemine votre invitation et vos codes, et reçoit donc votre nom et votre adresse. Il achemine aussi l’e-mail hebdomadaire des responsables qui le demandent, qui ne contient que des chiffres anonymes.',
          `Quand vous ouvrez un trajet, le fournisseur de la carte en connaît la zone, ainsi que votre adresse IP. ${mapProviders(facts)}`,
          'Une version de l’application qui signale ses erreurs les envoie à Sentry, avec des détails techniques sur le téléphone et l’identifiant aléatoire d’un trajet. Sentry voit votre adresse IP, mais ne reçoit ni position, ni nom, ni adresse e-mail.',
          'Votre téléphone se localise grâce aux services d’Apple ou de Google. Le calcul des notes n’envoie aucune position hors du serveur, et l’application ne contient pas de publicité.',
        ],
      },
      {
        title: 'Protection des données',
        points: [
          'Vos données sont chiffrées entre le téléphone et le serveur. Sur le téléphone, les trajets sont chiffrés et exclus des sauvegardes.',
          'Pour obtenir une copie de vos données, ouvrez Profil et choisissez «\u00A0Export des données\u00A0». Ce fichier n’est pas chiffré.',
        ],
      },
    ],
    deletion: {
      title: 'Supprimer vos données',
      points: [
        'Dans l’application, ouvrez Profil et choisissez «\u00A0Supprimer mes données\u00A0».',
        'Sans l’application, utilisez le bouton ci-dessous. Nous envoyons un code à votre adresse professionnelle. Cela fonctionne même si vous ne pouvez plus vous connecter.',
        'Si vous n’avez plus accès à cette messagerie, adressez-vous à l’entreprise qui vous a envoyé l’invitation. Son administrateur peut effacer vos données, tout comme ceux qui exploitent le serveur.',
      ],
      button: 'Supprimer sans l’application',
    },
    afterDeletion: {
      title: 'Effets de la suppression',
      points: [
        'Le serveur efface aussitôt votre compte, vos trajets, notes, véhicules, contestations, participations aux défis, prix, distances déclarées, conseils, demandes d’aide et messages. Cette action est définitive.',
        'Il garde un identifiant aléatoire, la date et des empreintes de vos jetons de connexion, pour qu’un téléphone encore connecté efface ses données à son prochain échange. Un téléphone déconnecté se renseigne avec cet identifiant à la prochaine ouverture de l’application, puis fait de même.',
        'Le journal des administrateurs, ainsi que les défis que vous avez créés et les contestations que vous avez tranchées comme responsable, restent sans votre nom.',
        'Les chiffres des semaines terminées restent inchangés. Ils ne contiennent rien sur vous en particulier.',
        'Les sauvegardes du serveur contiennent vos données jusqu’à ce que ceux qui l’exploitent les détruisent.',
      ],
    },
  }),
  forms: {
    ...signIn,
    address: {
      ...signIn.address,
      title: 'Supprimer vos données',
      lead: 'Votre compte, vos trajets et vos notes seront effacés définitivement, et tout accès au back-office prendra fin. Saisissez l’adresse invitée par votre entreprise\u00A0: nous vous enverrons un code.',
    },
    code: {
      ...signIn.code,
      submit: 'Tout supprimer définitivement',
      refusals: { ...signIn.code.refusals, used: 'Cette demande a déjà été traitée.' },
    },
    mail: {
      ...signIn.mail,
      subject: 'Votre code pour supprimer vos données Fleet Driving Analysis',
      code: (code) => `Votre code pour supprimer votre compte et toutes ses données est ${code}`,
    },
  },
  outcomes: {
    done: {
      title: 'Vos données sont supprimées',
      message:
        'Si l’application est encore sur un téléphone, elle efface sa copie à sa prochaine ouverture avec une connexion.',
    },
    unknown: {
      title: 'Rien n’a été supprimé',
      message:
        'Aucun compte de conducteur n’a cette adresse. Il est peut-être déjà supprimé, ou votre entreprise a invité une autre adresse.',
      button: 'Essayer une autre adresse',
    },
    closed: {
      title: 'Cette demande est close',
      message:
        'Si vous venez d’appuyer deux fois sur le bouton, vos données sont supprimées. Sinon, la demande a expiré. Pour le vérifier, recommencez\u00A0: vous saurez s’il ne reste aucun compte.',
      button: 'Recommencer',
    },
  },
};

function routePeriod({ routeMonths }: ServerFacts): string {
  const chosen = 'la durée choisie par votre entreprise';
  return routeMonths.length > 0
    ? `${chosen}\u00A0: ${periods('fr', 'month', routeMonths)}`
    : chosen;
}

function mapProviders({ mapStyleHost, hasMapKit }: ServerFacts): string {
  if (mapStyleHost)
    return `Il s’agit d’Apple sur iPhone, et du service de cartes de ${mapStyleHost} sur Android.`;
  return hasMapKit
    ? 'Il s’agit d’Apple, sur Android aussi.'
    : 'Il s’agit d’Apple sur iPhone. Android n’affiche pas de carte.';
}
