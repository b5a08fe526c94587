import type { Catalogue } from '../Catalogue';

export const privacy: Catalogue['privacy'] = {
  title: 'Confidentialité',
  whoSeesWhat: 'Qui voit quoi',
  summary: 'Vos itinéraires ne sont montrés qu’à vous',
  page: {
    title: 'Politique de confidentialité',
    summary: 'Ce qui est conservé, et comment le faire supprimer',
  },
  sections: {
    you: 'Montré à vous uniquement',
    byChoice: 'Partagé si vous le choisissez',
    always: 'Visible sans votre accord',
    nobody: 'Visible par personne',
  },
  rows: {
    driving: {
      title: 'Votre conduite',
      sees: 'Vos itinéraires, lieux, trajets avec leurs courbes de vitesse et mémos, notes de la semaine, conseils, objectifs, séries, horaires de travail et pauses.',
    },
    challenge: {
      title: 'Si vous participez à un défi',
      sees: 'Toute votre entreprise peut y suivre votre note, votre distance, votre place et la part de distance que vous écartez («\u00A0Pas au volant\u00A0»). Un trajet supprimé y compte toujours. Vous pouvez masquer votre nom dans Profil, mais une contestation, une distance déclarée ou des semaines partagées peuvent révéler votre ligne à vos responsables.',
    },
    prize: {
      title: 'Si vous réclamez un prix',
      sees: 'Les responsables du défi apprennent votre nom et votre victoire.',
    },
    dispute: {
      title: 'Si vous contestez un événement',
      sees: 'Vos responsables voient votre nom, votre motif et ce seul événement\u00A0: type, heure et mesures, comme la vitesse et la force. Jamais l’itinéraire ni le lieu. Si aucun responsable ne peut trancher, la contestation va aux administrateurs ou, à défaut, à l’exploitant du service.',
    },
    mileage: {
      title: 'Si vous déclarez une distance professionnelle',
      sees: 'Vos responsables voient votre nom, votre adresse e-mail, votre matricule et le total professionnel du mois pour chaque véhicule, avec son nom, sa plaque et toute correction. Jamais un trajet ni une journée.',
    },
    help: {
      title: 'Si vous demandez de l’aide',
      sees: 'Vos responsables voient votre nom, votre équipe, le thème et le conseil, puis vos chiffres hebdomadaires, de cette semaine-là jusqu’à ce que vous arrêtiez. Jamais un trajet ni un lieu.',
    },
    managers: {
      title: 'Les responsables',
      sees: 'Les chiffres de l’entreprise et de ses équipes, calculés une fois pour chaque semaine terminée. Chacun couvre au moins {{drivers}}\u00A0conducteurs et ne nomme personne. Les vôtres ne peuvent pas en être déduits, même avec tout ce que voit un responsable.',
    },
    administrators: {
      title: 'Les administrateurs',
      sees: 'Votre nom, votre adresse e-mail, votre matricule, votre langue, votre rôle, votre équipe, et si vous avez configuré l’application.',
    },
    services: {
      title: 'L’exploitant et la carte',
      sees: 'L’exploitant, qui fait fonctionner le serveur de votre entreprise, peut lire sa base de données. Le fournisseur de cartes connaît la zone des trajets que vous ouvrez.',
    },
    unrecorded: {
      title: 'Jamais enregistré',
      sees: 'Qui vous appelez, ce qui se dit et les applications que vous utilisez.',
    },
  },
};
