import type { HelpNote } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useDateOf } from './helpWords';

/** For the inside of a card. */
export function Notes({ notes }: { notes: HelpNote[] }): ReactNode {
  const styles = useStyles();
  const dateOf = useDateOf();
  return notes.map(({ id, text, authorName, createdAt }) => (
    <Column key={id} accessible gap="xs" style={styles.note}>
      <Text>{text}</Text>
      <Text variant="caption" color="textSoft">
        {`${authorName} · ${dateOf(createdAt)}`}
      </Text>
    </Column>
  ));
}

const useStyles = themedStyles((colors) => ({
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
}));
