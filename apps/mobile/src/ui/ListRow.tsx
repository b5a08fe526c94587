import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { RowWords, type RowWordsProps } from './RowWords';
import type { ScreenReaderActions } from './SwipeRow';
import { space, themedStyles, TOUCH_TARGET } from './theme';

interface Props
  extends
    RowWordsProps,
    ScreenReaderActions,
    Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless this is given. Null gives nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A screen reader takes the whole row as one item, so put no button inside it. */
export function ListRow({
  title,
  titleColor,
  detail,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  ...accessibility
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column fills>
        <RowWords title={title} titleColor={titleColor} detail={detail} />
      </Column>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row} {...accessibility}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibility}
    >
      {content}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.fill },
}));
