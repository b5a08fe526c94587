import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../runtime/hooks';
import { ErrorState, LoadingState } from './states';
import { useAction } from './useAction';

interface Props {
  loadingMessage: string;
  failedTitle: string;
  /** Another way out, beside trying again. */
  children?: ReactNode;
}

/** Stands in for data that has never reached this phone. */
export function AwaitingSync({ loadingMessage, failedTitle, children }: Props): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(useAccount().sync);
  const { isOnline, hasFailed, needsUpdate } = useAppSelector((state) => state.sync);

  if (retry.isRunning || (isOnline && !hasFailed)) return <LoadingState message={loadingMessage} />;
  const failure = needsUpdate ? 'common.failure.needsUpdate.message' : 'common.awaitingServer';
  const message = t(isOnline ? failure : 'common.awaitingNetwork');
  return (
    <ErrorState icon={CloudOff} title={failedTitle} message={message} onRetry={retry.run}>
      {children}
    </ErrorState>
  );
}
