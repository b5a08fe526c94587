import type { Catalogue } from '../Catalogue';

export const privacy: Catalogue['privacy'] = {
  title: 'Confidentialité',
  whoSeesWhat: 'Qui voit quoi',
  summary: 'Vos itinéraires ne sont montrés qu’à vous',
  page: {
    title: 'Politique de confidentialité',
    summary: 'Ce qui est conservé, et comment le faire supprimer',
  },
  audiences: {
    you: {
      title: 'Vous uniquement',
      sees: 'Vos trajets, itinéraires, courbes de vitesse, notes de la semaine, véhicules, conseils et horaires de travail.',
    },
    managers: {
      title: 'Vos responsables',
      sees: 'Les moyennes de la flotte et le nombre de conducteurs dont l’enregistrement fonctionne. Chaque chiffre couvre au moins {{drivers}}\u00A0conducteurs et ne nomme personne.',
    },
    disputes: {
      title: 'Si vous contestez un événement',
      sees: 'Vos responsables voient votre nom, votre motif et ce seul événement\u00A0: heure, vitesse, force et limite. Jamais l’itinéraire ni le lieu.',
    },
    colleagues: {
      title: 'Si vous participez à un défi',
      sees: 'Toute votre entreprise peut y voir votre note, votre distance, votre place et la part que vous écartez. Vous pouvez masquer votre nom dans Profil. Réclamer un prix donne votre nom aux responsables du défi.',
    },
    administrators: {
      title: 'Les administrateurs',
      sees: 'Votre nom, votre adresse e-mail, votre rôle, et si vous avez configuré l’application.',
    },
    nobody: {
      title: 'Jamais enregistré',
      sees: 'Qui vous appelez, ce qui se dit et les applications que vous utilisez.',
    },
  },
  footnote:
    'Vos données sont conservées sur le serveur Fleet Driving de votre entreprise, et ceux qui l’exploitent peuvent lire sa base de données. Le fournisseur de cartes connaît la zone des trajets que vous ouvrez.',
};
