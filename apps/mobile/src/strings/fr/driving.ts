import { LABELS } from '@fleet/domain';
import type { Catalogue } from '../Catalogue';

export const driving: Catalogue['driving'] = {
  event: { ...LABELS.fr.events, unknown: 'Autre événement' },
  intensity: { ...LABELS.fr.intensities, unknown: 'Autre' },
  context: { ...LABELS.fr.contexts, unknown: 'Autres conditions' },
};
