import type { ReactNode } from 'react';
import { Text } from './Text';
import { ValueRow } from './ValueRow';

interface Props {
  title: string;
  value: string;
  detail?: string;
}

/** A `ValueRow` whose value is text. */
export function FactRow({ title, value, detail }: Props): ReactNode {
  return (
    <ValueRow
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      title={title}
      detail={detail}
    >
      <Text variant="headline" isTabular>
        {value}
      </Text>
    </ValueRow>
  );
}
