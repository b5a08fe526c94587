import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

export function FactRow({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <ValueRow aria-label={`${name}: ${value}`} title={name}>
      <Text variant="headline">{value}</Text>
    </ValueRow>
  );
}
