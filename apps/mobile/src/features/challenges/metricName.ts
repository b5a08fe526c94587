import { CHALLENGE_METRICS } from '@fleet/domain';
import type { TFunction } from 'i18next';
import { knownKind } from '../../replies';

export function metricName(t: TFunction, metric: string): string {
  return t(`challenges.metric.${knownKind(CHALLENGE_METRICS, metric)}`);
}
