import type { HelpNote } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

/** For the inside of a card. */
export function Notes({ notes }: { notes: HelpNote[] }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return notes.map(({ id, text, authorName, createdAt }) => (
    <Column key={id} accessible gap="xs" style={styles.note}>
      <Text>{text}</Text>
      <Text variant="caption" color="textSoft">
        {`${authorName} · ${format.date(format.dateOf(createdAt))}`}
      </Text>
    </Column>
  ));
}

const useStyles = themedStyles((colors) => ({
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));
