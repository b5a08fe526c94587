import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../runtime/hooks';
import { KEYBOARD_IN_LISTS } from '../keyboardInLists';
import { space } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

/** The scrolling body of one of Home's tabs. Home's header and tab bar take the safe areas. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const refreshControl = usePullToRefresh(useAccount().sync);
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
