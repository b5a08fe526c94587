import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../runtime/hooks';
import { KEYBOARD_IN_LISTS } from '../keyboardInLists';
import { space } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  /** What pulling down does, if not a sync. */
  refresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of one of Home's tabs. Home's header and tab bar take the safe areas. */
export function TabScreen({ refresh, children }: Props): ReactNode {
  const { sync } = useAccount();
  const refreshControl = usePullToRefresh(refresh ?? sync);
  return (
    <ScrollView
      refreshControl={refreshControl}
      {...KEYBOARD_IN_LISTS}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
});
