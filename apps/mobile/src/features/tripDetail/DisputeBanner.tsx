import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDispute } from '../../replies';
import { Banner } from '../../ui/Banner';

const LOOKS = {
  waiting: { icon: Hourglass, tone: 'accent' },
  accepted: { icon: CircleCheck, tone: 'good' },
  declined: { icon: CircleX, tone: 'neutral' },
  unknown: { icon: Hourglass, tone: 'neutral' },
} as const;

/** Tells the driver where their dispute stands. */
export function DisputeBanner({ reason, status }: EventDispute): ReactNode {
  const { t } = useTranslation();
  const message = t('disputes.reasonAndOutcome', {
    reason: t(`disputes.reason.${reason}`),
    outcome: t(`disputes.outcome.${status}`),
  });
  return <Banner {...LOOKS[status]} title={t(`disputes.status.${status}`)} message={message} />;
}
