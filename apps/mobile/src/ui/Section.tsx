import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="headline">
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSoft">
          {footnote}
        </Text>
      )}
    </Column>
  );
}
