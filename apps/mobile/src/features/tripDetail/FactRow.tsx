import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function FactRow({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <ListRow
      aria-label={`${name}: ${value}`}
      title={name}
      trailing={<Text variant="headline">{value}</Text>}
    />
  );
}
