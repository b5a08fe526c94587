import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionEndedError, UnreachableError } from '../api/errors';
import { useAppSelector, useRuntime } from '../runtime/hooks';
import { createJob } from '../runtime/createJob';
import { Banner } from './Banner';
import { EmptyState, ErrorState, LoadingState } from './states';

interface Props<Value> {
  /** The phone's copy: undefined while it is being read, and null if there is none. */
  copy: Value | null | undefined;
  /** Renews the copy. Keep it the same function from one render to the next. */
  pull(): Promise<void>;
  /** Anything whose change makes the copy out of date. */
  version?: string;
  /** Names what is missing while there is no copy and no network. */
  offlineTitle?: string;
  children(copy: Value): ReactNode;
}

/** Shows data that sync leaves out. It is pulled on opening, and again when the network returns. */
export function Pulled<Value>({
  copy,
  pull,
  version,
  offlineTitle,
  children,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const { run, hasFailed } = useQuietPull(pull);
  useEffect(() => {
    run();
  }, [run, version, isOnline]);

  if (copy) {
    const retry = isOnline ? { label: t('common.tryAgain'), onPress: run } : undefined;
    return (
      <>
        {hasFailed && <Banner icon={CloudOff} message={t('common.pull.stale')} action={retry} />}
        {children(copy)}
      </>
    );
  }
  if (copy === undefined || !hasFailed) return <LoadingState />;
  if (isOnline)
    return <ErrorState {...t('common.pull.failed', { returnObjects: true })} onRetry={run} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={offlineTitle ?? t('common.pull.offline.title')}
      message={t('common.pull.offline.message')}
    />
  );
}

/** Pulls never overlap, so a slow reply cannot replace a newer one. A failure raises no alert. */
function useQuietPull(pull: () => Promise<void>): { run(): Promise<void>; hasFailed: boolean } {
  const { monitoring } = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const { run } = useMemo(() => {
    function attempt(): Promise<void> {
      setHasFailed(false);
      return pull();
    }
    function fail(error: unknown): void {
      setHasFailed(true);
      const isExpected = error instanceof UnreachableError || error instanceof SessionEndedError;
      if (!isExpected) monitoring.report(error, { area: 'screen' });
    }
    return createJob(attempt, fail);
  }, [pull, monitoring]);
  return { run, hasFailed };
}
