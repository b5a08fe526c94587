import type { BatteryRestrictions } from '@fleet/recorder';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import { selectDetectionStatus } from '../../runtime/state/detectionSlice';
import { Banner } from '../../ui/Banner';

/** Speaks in the states for which Home has no banner. */
export function Verdict({ battery }: { battery: BatteryRestrictions }): ReactNode {
  const { t } = useTranslation();
  const detection = useAppSelector(selectDetectionStatus);

  switch (detection.status === 'paused' ? detection.reason : detection.status) {
    case 'recording':
      return <Banner icon={Navigation} tone="accent" message={t('health.recording')} />;
    case 'starting':
      return <Banner icon={TriangleAlert} tone="poor" message={t('health.notStarted')} />;
    case 'idle':
      return Object.values(battery).includes(true) ? (
        <Banner icon={TriangleAlert} tone="fair" message={t('health.restricted')} />
      ) : (
        <Banner icon={CircleCheck} tone="good" message={t('health.ready')} />
      );
    default:
      return null;
  }
}
