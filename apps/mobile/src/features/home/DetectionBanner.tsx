import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { selectVerdict } from '../../runtime/state/verdict';
import { Banner } from '../../ui/Banner';
import { PauseBanner } from '../workingHours/PauseBanner';
import { FaultBanner } from './FaultBanner';

/** Why trips are not being recorded, or soon will not be, with the way to fix it. */
export function DetectionBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { status, fault, pause } = useAppSelector(selectVerdict);
  const isStorageLow = useAppSelector((state) => state.sync.isStorageLow);
  const isDetecting = status === 'idle' || status === 'recording';

  if (pause) return <PauseBanner pause={pause} isStrip />;
  if (isDetecting && isStorageLow) {
    return (
      <Banner
        isStrip
        icon={HardDrive}
        tone="fair"
        message={t('home.storageLow')}
        action={{ label: t('home.fixes.send'), onPress: sync }}
      />
    );
  }
  // The first two pass in a moment. The driver can do nothing about the third, so it would nag.
  const isLeftToTheLight =
    fault === 'starting' || fault === 'not_set_up' || fault === 'refresh_restricted';
  return fault && !isLeftToTheLight && <FaultBanner fault={fault} isStrip />;
}
