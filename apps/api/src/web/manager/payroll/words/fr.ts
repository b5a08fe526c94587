import type { en } from './en.ts';

export const fr: typeof en = {
  title: 'Kilométrage professionnel',
  lead: 'Les totaux déclarés par les conducteurs, pour chaque véhicule. Leurs trajets et leurs mémos restent privés.',
  empty:
    'Personne n’a encore déclaré de kilométrage. Les conducteurs le font dans l’application, sous Distance pro.',
  months: {
    month: 'Mois',
    drivers: 'Conducteurs',
    resubmitted: 'Ont redéclaré',
    last: 'Dernière déclaration',
    file: 'Fichier pour la paie',
  },
  download: 'Télécharger le CSV',
  downloadMonth: (month) => `Télécharger le CSV pour ${month}`,
  notes: [
    'Un total ne change que si son conducteur déclare le mois à nouveau. Ses lignes portent alors un numéro de déclaration plus élevé, et remplacent toutes ses lignes précédentes pour ce mois. Vous lui devez le nouveau total, moins ce que vous avez déjà payé.',
    'Une personne sur le départ peut déclarer le mois en cours avant d’être désactivée. En cas d’oubli, un administrateur peut la réactiver. Ses lignes restent jusqu’à l’effacement de son compte.',
  ],
  columns: {
    month: 'Mois',
    employeeNumber: 'Matricule',
    name: 'Nom',
    email: 'E-mail',
    vehicle: 'Véhicule',
    plate: 'Immatriculation',
    recorded: 'Enregistré',
    correction: 'Correction',
    total: 'Total',
    reason: 'Motif de la correction',
    submission: 'Déclaration',
    submittedOn: 'Déclaré le',
    account: 'Compte',
  },
  noVehicle: 'Aucun véhicule',
  statuses: { active: 'Actif', deactivated: 'Désactivé' },
};
