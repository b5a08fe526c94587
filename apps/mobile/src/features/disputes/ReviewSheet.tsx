import { DECISIONS, type Decision } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dispute } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAlert } from '../../ui/useAlert';
import { EventFacts } from '../tripDetail/EventFacts';
import { TraceChart } from '../tripDetail/trace/TraceChart';

interface Props {
  dispute: Dispute;
  /** The driver and the day. */
  byline: string;
  /** Their reason. */
  quote: string;
  timeZone: string;
  onClose(): void;
}

export function ReviewSheet({ dispute, byline, quote, timeZone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { decideDispute } = useAccount();
  const alert = useAlert();

  async function decide(decision: Decision): Promise<void> {
    if ((await decideDispute(dispute.id, decision)) === 'decided') return;
    alert(t('disputes.review.tooLate', { returnObjects: true }));
  }

  return (
    <Sheet title={t(`driving.event.${dispute.event.type}`)} onClose={onClose}>
      <Column>
        <Text variant="headline">{quote}</Text>
        <Text variant="detail" color="textSoft">
          {byline}
        </Text>
      </Column>
      <TraceChart event={dispute.event} />
      <EventFacts event={dispute.event} timeZone={timeZone} />
      <Column gap="sm">
        {DECISIONS.map((decision) => (
          <ConfirmedButton
            key={decision}
            label={t(`disputes.review.${decision}.button`)}
            variant={decision === 'accepted' ? 'primary' : 'secondary'}
            question={{
              ...t(`disputes.review.${decision}.question`, { returnObjects: true }),
              isDestructive: decision === 'declined',
            }}
            onConfirm={() => decide(decision)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
