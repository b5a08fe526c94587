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
  const { isOnline, hasFailed } = useAppSelector((state) => state.sync);

  if (retry.isRunning || (isOnline && !hasFailed)) return <LoadingState message={loadingMessage} />;
  const message = t(isOnline ? 'common.awaitingServer' : 'common.awaitingNetwork');
  return (
    <ErrorState icon={CloudOff} title={failedTitle} message={message} onRetry={retry.run}>
      {children}
    </ErrorState>
  );
}
