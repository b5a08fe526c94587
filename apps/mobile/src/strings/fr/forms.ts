import type { Catalogue } from '../Catalogue';

export const forms: Catalogue['forms'] = {
  checkFields: 'Rien n’a été enregistré. Vérifiez les champs signalés.',
  problem: {
    too_short_one: 'Remplissez ce champ.',
    too_short_other: 'Saisissez au moins {{count}}\u00A0caractères.',
    too_long: 'Saisissez au plus {{max}}\u00A0caractères.',
    not_printable: 'Retirez les sauts de ligne et les caractères invisibles.',
    numbered_name: 'Ce type de nom est réservé aux conducteurs qui masquent le leur.',
    not_a_number: 'Saisissez un nombre simple, comme 1500.',
    not_a_distance: 'Saisissez au moins 0,1.',
    more_than_recorded: 'C’est plus que la distance enregistrée.',
    too_big: 'Saisissez {{max}} au maximum.',
    start_in_past: 'La date de début ne peut pas être dans le passé.',
    end_in_past: 'La date de fin ne peut pas être dans le passé.',
    end_not_after_start: 'La date de fin doit être postérieure à la date de début.',
    too_many_days: 'Un défi dure {{max}}\u00A0jours au plus.',
    other: 'Cette valeur n’est pas acceptée. Vérifiez-la et réessayez.',
  },
};
