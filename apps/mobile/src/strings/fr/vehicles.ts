import type { Catalogue } from '../Catalogue';

export const vehicles: Catalogue['vehicles'] = {
  title: 'Véhicules',
  add: 'Ajouter un véhicule',
  empty: {
    title: 'Que conduisez-vous\u00A0?',
    message: 'La détection reste arrêtée tant qu’aucun véhicule n’est enregistré.',
  },
  spokenEdit: 'Modifier {{name}}, {{description}}',
  isDefault: 'Véhicule par défaut',
  spokenIsDefault: '{{name}} est le véhicule par défaut, utilisé pour les nouveaux trajets',
  setDefault: 'Utiliser par défaut',
  spokenSetDefault: 'Utiliser par défaut\u00A0: {{name}}',
  atLimit:
    'Vous pouvez garder jusqu’à {{max}}\u00A0véhicules. Supprimez-en un pour en ajouter un autre.',
  type: {
    car: 'Voiture',
    van: 'Utilitaire',
    truck: 'Camion',
    motorcycle: 'Moto',
    unknown: 'Autre véhicule',
  },
  fuel: {
    petrol: 'Essence',
    diesel: 'Diesel',
    hybrid: 'Hybride',
    electric: 'Électrique',
    other: 'Autre énergie',
    unknown: 'Autre énergie',
  },
  form: {
    newTitle: 'Nouveau véhicule',
    editTitle: 'Modifier le véhicule',
    name: 'Nom',
    nameHint: 'Le nom que vous lui donnez, comme «\u00A0Fourgon\u00A0».',
    type: 'Type',
    typeHint:
      'Les limites de vitesse en dépendent\u00A0: s’il change, les trajets récents sont notés à nouveau. Un camion dépasse 3,5\u00A0t de PTAC. Pour un dérivé de voiture jusqu’à 2\u00A0t, choisissez Voiture\u00A0: les autres utilitaires ont des limites plus basses au Royaume-Uni.',
    fuel: 'Énergie',
    plate: 'Immatriculation',
    plateHint: 'Facultatif.',
  },
  deletion: {
    button: 'Supprimer le véhicule',
    title: 'Supprimer {{name}}\u00A0?',
    trips: 'Ses anciens trajets sont conservés, avec la mention «\u00A0Véhicule supprimé\u00A0».',
    nextDefault: '{{name}} devient le véhicule par défaut.',
    last: 'C’est votre dernier véhicule\u00A0: la détection sera en pause jusqu’à ce que vous en ajoutiez un.',
  },
};
