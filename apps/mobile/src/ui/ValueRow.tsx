import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Column, Row } from './layout';
import { RowWords } from './RowWords';
import { space } from './theme';

/** At the normal text size. */
const MIN_WORDS_WIDTH = 96;

interface Props extends Pick<ViewProps, 'role'> {
  /** The whole row as one sentence. */
  'aria-label': string;
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** The value. */
  children: ReactNode;
}

/** A row of a `ListCard` that ends in a value. Under large text the value moves below the words. */
export function ValueRow({ title, detail, leading, children, ...accessibility }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row accessible gap="md" style={styles.row} {...accessibility}>
      {leading}
      <Row fills wraps>
        <Column style={[styles.words, { flexBasis: MIN_WORDS_WIDTH * fontScale }]}>
          <RowWords title={title} detail={detail} />
        </Column>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
});
