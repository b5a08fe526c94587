import { useEffect, useRef } from 'react';
import { useAccount } from '../../runtime/hooks';
import { useAction, type Action } from '../../ui/useAction';

/** Syncs, then exports. Leaving the screen aborts the signal, so that nothing opens over another. */
export function useExport(share: (signal: AbortSignal) => Promise<void>): Action<[]> {
  const { sync } = useAccount();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  return useAction(async () => {
    running.current = new AbortController();
    const { signal } = running.current;
    await sync();
    if (!signal.aborted) await share(signal);
  });
}
