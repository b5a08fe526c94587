import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { distinctUntilChanged, type Observable } from 'rxjs';
import type { LocalDatabase } from '../data/LocalDatabase';
import { useAccount } from '../runtime/hooks';

/**
 * Follows one of the queries in `data/queries.ts`. The value is undefined until the first read, and
 * stays as it was while new arguments are being read. A failed read goes to the error boundary.
 */
export function useLocalQuery<Args extends (string | number)[], Value>(
  observe: (db: LocalDatabase, ...args: Args) => Observable<Value>,
  ...args: Args
): Value | undefined {
  const { db } = useAccount();
  const [result, setResult] = useState<{ value?: Value; error?: Error }>({});
  const [followedArgs, setFollowedArgs] = useState(args);
  if (!shallowEqual(args, followedArgs)) setFollowedArgs(args);

  useEffect(() => {
    const subscription = observe(db, ...followedArgs)
      .pipe(distinctUntilChanged())
      .subscribe({
        next: (value) => setResult({ value }),
        error: (error: Error) => setResult({ error }),
      });
    return () => subscription.unsubscribe();
  }, [db, observe, followedArgs]);

  if (result.error) throw result.error;
  return result.value;
}
