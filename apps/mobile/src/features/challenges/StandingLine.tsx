import type { ReactNode } from 'react';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import type { Standing } from './useStanding';

export function StandingLine({ sentence, qualifyingShare }: Standing): ReactNode {
  if (qualifyingShare === undefined) return <Text variant="label">{sentence}</Text>;
  return <Progress share={qualifyingShare} label={sentence} />;
}
