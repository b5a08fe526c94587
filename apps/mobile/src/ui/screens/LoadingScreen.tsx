import type { ReactNode } from 'react';
import { LoadingState } from '../states';
import { Screen } from './Screen';

/** Stands in for a stacked screen while its first read of the local database is under way. */
export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
