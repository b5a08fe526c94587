import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { LoadingState } from '../../ui/states';
import { useAction } from '../../ui/useAction';

/** Stands in for the map while it brings back a route that was dropped for room. */
export function RouteFetcher({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const retry = useAction(() => account.pullRoute(tripId));

  useEffect(() => {
    if (isOnline) account.pullRoute(tripId).catch(() => setHasFailed(true));
  }, [account, tripId, isOnline]);

  if (retry.isRunning || (isOnline && !hasFailed))
    return <LoadingState message={t('tripDetail.map.loading')} />;
  return (
    <Banner
      icon={CloudOff}
      message={t('tripDetail.map.notOnPhone')}
      action={{ label: t('common.tryAgain'), onPress: retry.run }}
    />
  );
}
