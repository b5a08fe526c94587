import { useEffect, useState } from 'react';
import { TIMEOUT_MS } from '../../api/http';
import { useRuntime } from '../../runtime/hooks';

/** Neither map reports every failure, so one that is not ready in time counts as failed. */
export function useMapDeadline(onFail: () => void): { isReady: boolean; markReady(): void } {
  const { clock } = useRuntime().services;
  const [isReady, setIsReady] = useState(false);
  useEffect(
    () => (isReady ? undefined : clock.after(TIMEOUT_MS, onFail)),
    [isReady, clock, onFail],
  );
  return { isReady, markReady: () => setIsReady(true) };
}
