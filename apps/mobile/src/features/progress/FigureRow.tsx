import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { ValueRow } from '../../ui/ValueRow';

interface Props {
  leading: ReactNode;
  title: string;
  value: string;
  detail?: string;
  /** In place of the title and the value. */
  spoken?: string;
}

/** A row that ends in a large figure. Under large text its words need the icon's room. */
export function FigureRow({ leading, value, spoken, ...row }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const words = [spoken ?? `${row.title}, ${value}`, row.detail];
  return (
    <ValueRow
      aria-label={words.filter(Boolean).join(', ')}
      leading={!hasLargeText && leading}
      {...row}
    >
      <Text variant="title" isTabular>
        {value}
      </Text>
    </ValueRow>
  );
}
