import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, hasFailed, needsUpdate } = useAppSelector((state) => state.sync);
  if (needsUpdate)
    return <Banner isStrip icon={CloudAlert} tone="fair" message={t('home.needsUpdate')} />;
  if (!isOnline) return <Banner isStrip icon={WifiOff} message={t('home.offline')} />;
  return hasFailed && <Banner isStrip icon={CloudAlert} message={t('home.syncFailed')} />;
}
