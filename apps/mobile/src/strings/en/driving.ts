import { LABELS } from '@fleet/domain';

export const driving = {
  event: { ...LABELS.en.events, unknown: 'Other event' },
  intensity: { ...LABELS.en.intensities, unknown: 'Other' },
  context: { ...LABELS.en.contexts, unknown: 'Other conditions' },
} as const;
