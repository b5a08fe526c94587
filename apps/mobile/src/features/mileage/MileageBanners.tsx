import { holdsUpClaim } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import type { Mileage } from './useMileage';

/** Why the month's total may not be all that the driver is owed. */
export function MileageBanners({
  mileage: { month, trips, refusedCount, isRecording },
}: {
  mileage: Mileage;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsortedCount = trips.filter(({ purpose }) => !purpose).length;
  const waitingCount = trips.filter(holdsUpClaim).length;
  return (
    <>
      {unsortedCount > 0 && (
        <Banner
          icon={ListChecks}
          tone="fair"
          message={t('mileage.unsorted', { count: unsortedCount })}
          action={{
            label: t('mileage.sort.open'),
            onPress: () => navigation.navigate('SortTrips', { month }),
          }}
        />
      )}
      {isRecording && <Banner icon={Hourglass} message={t('mileage.recording')} />}
      {waitingCount > 0 && (
        <Banner icon={CloudUpload} message={t('mileage.waiting', { count: waitingCount })} />
      )}
      {refusedCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="poor"
          message={t('mileage.refused', { count: refusedCount })}
        />
      )}
    </>
  );
}
