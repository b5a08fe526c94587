import { useEffect, useState } from 'react';
import { TIMEOUT_MS } from '../../api/http';
import { useAppSelector, useRuntime } from '../../runtime/hooks';

/**
 * Neither map reports every failure, so one that is not ready in time counts as failed. Offline it
 * fails at once, because iOS would call a map with no tiles ready.
 */
export function useMapDeadline(onFail: () => void): { isReady: boolean; markReady(): void } {
  const { clock } = useRuntime().services;
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) return;
    if (isOnline) return clock.after(TIMEOUT_MS, onFail);
    onFail();
  }, [isReady, isOnline, clock, onFail]);
  return { isReady, markReady: () => setIsReady(true) };
}
