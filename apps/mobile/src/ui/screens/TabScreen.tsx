import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../runtime/hooks';
import { space } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

/** The scrolling body of one of Home's tabs. Home's header and tab bar take the safe areas. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const refreshControl = usePullToRefresh(useAccount().sync);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
});
