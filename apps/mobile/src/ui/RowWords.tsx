import type { ReactNode } from 'react';
import { Text } from './Text';
import type { ColorName } from './theme';

export interface RowWordsProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
}

/** The title of a row, and the softer line below it. */
export function RowWords({ title, titleColor, detail }: RowWordsProps): ReactNode {
  return (
    <>
      <Text color={titleColor}>{title}</Text>
      {detail !== undefined && (
        <Text variant="detail" color="textSoft">
          {detail}
        </Text>
      )}
    </>
  );
}
