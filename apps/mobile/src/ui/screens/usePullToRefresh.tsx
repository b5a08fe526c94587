import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme';
import { useAction } from '../useAction';

/** The `refreshControl` of a list. It spins only for a pull, and not for a sync in the background. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { run, isRunning } = useAction(refresh);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.textSoft}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
