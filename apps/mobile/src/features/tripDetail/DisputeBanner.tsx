import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { useProfile } from '../useProfile';

const LOOKS = {
  waiting: { icon: Hourglass, tone: 'accent' },
  accepted: { icon: CircleCheck, tone: 'good' },
  declined: { icon: CircleX, tone: 'neutral' },
  unknown: { icon: Hourglass, tone: 'neutral' },
} as const;

interface Props {
  tripId: string;
  event: Pick<DrivingEvent, 'id' | 'dispute'>;
}

/** Tells the driver where their dispute stands. */
export function DisputeBanner({ tripId, event: { id: eventId, dispute } }: Props): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const { disputesGoTo = 'managers' } = useProfile();
  if (!dispute) return null;

  const { reason, status } = dispute;
  const deciders = t(`disputes.deciders.${disputesGoTo}`, { returnObjects: true });
  const reachesNobody =
    status === 'waiting' && disputesGoTo !== 'managers' && !dispute.mayGoToAdministrators;
  const whileWaiting = reachesNobody ? t('disputes.reachesNobody') : deciders.waiting;
  const message = t('disputes.reasonAndOutcome', {
    reason: t(`disputes.reason.${reason}`),
    outcome: status === 'waiting' ? whileWaiting : t(`disputes.outcome.${status}`),
  });
  return (
    <>
      <Banner {...LOOKS[status]} title={t(`disputes.status.${status}`)} message={message} />
      {reachesNobody && reason !== 'unknown' && (
        <ConfirmedButton
          label={deciders.send}
          variant="secondary"
          question={{
            title: deciders.title,
            message: `${deciders.message}\n\n${t('disputes.form.sharedTitle')}\n${t('disputes.form.shared')}`,
            confirmLabel: deciders.send,
            isDestructive: false,
          }}
          onConfirm={() =>
            edit({ type: 'disputeEvent', tripId, eventId, reason, mayGoToAdministrators: true })
          }
        />
      )}
    </>
  );
}
