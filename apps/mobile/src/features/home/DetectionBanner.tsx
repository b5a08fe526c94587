import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { selectDetectionStatus } from '../../runtime/state/detectionSlice';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { PauseBanner } from '../workingHours/PauseBanner';

const PAUSED = { icon: CirclePause, tone: 'fair' } as const;

/** Why trips are not being recorded, or soon will not be, with the way to fix it. */
export function DetectionBanner({ isStrip = false }: { isStrip?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const detection = useAppSelector(selectDetectionStatus);
  const isStorageLow = useAppSelector((state) => state.sync.isStorageLow);
  const turnOn = useAction(() =>
    account.edit({ type: 'changeProfile', changes: { autoDetect: true } }),
  );

  function withFix(
    problem: 'permissionMissing' | 'switchedOff' | 'needsVehicle' | 'storageFull' | 'storageLow',
    onPress: () => void,
  ) {
    return {
      isStrip,
      message: t(`home.${problem}.message`),
      action: { label: t(`home.${problem}.fix`), onPress },
    };
  }

  if ('resumesAt' in detection) return <PauseBanner pause={detection} isStrip={isStrip} />;
  switch (detection.status === 'paused' ? detection.reason : detection.status) {
    case 'permission_missing':
      return (
        <Banner
          icon={TriangleAlert}
          tone="poor"
          {...withFix('permissionMissing', () => navigation.navigate('Permissions'))}
        />
      );
    case 'switched_off':
      return <Banner {...PAUSED} {...withFix('switchedOff', turnOn.run)} />;
    case 'no_vehicle':
      return (
        <Banner
          {...PAUSED}
          {...withFix('needsVehicle', () => navigation.navigate('VehicleForm', {}))}
        />
      );
    case 'deletion_requested':
      return <Banner {...PAUSED} isStrip={isStrip} message={t('home.deletionRequested')} />;
    case 'storage_full':
      return <Banner icon={HardDrive} tone="poor" {...withFix('storageFull', account.sync)} />;
    default:
      return (
        isStorageLow && (
          <Banner icon={HardDrive} tone="fair" {...withFix('storageLow', account.sync)} />
        )
      );
  }
}
