import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeDisputes } from '../../data/queries';
import type { Dispute } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { GrowingList } from '../../ui/GrowingList';
import { ListRow } from '../../ui/ListRow';
import { EventPin } from '../../ui/mapMarks';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { useProfile } from '../useProfile';
import { ReviewSheet } from './ReviewSheet';

export function DisputesScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useAccount().sync);
  return (
    <StackScreen title={t('disputes.list.title')} refreshControl={refreshControl}>
      <WaitingDisputes />
    </StackScreen>
  );
}

function WaitingDisputes(): ReactNode {
  const { t } = useTranslation();
  const disputes = useLocalQuery(observeDisputes);
  if (!disputes) return <LoadingState />;
  if (disputes.length === 0) {
    return <EmptyState icon={Scale} {...t('disputes.list.empty', { returnObjects: true })} />;
  }
  return (
    <Section footnote={t('disputes.list.footnote')}>
      <GrowingList items={disputes}>
        {(dispute) => <WaitingDispute key={dispute.id} dispute={dispute} />}
      </GrowingList>
    </Section>
  );
}

/** Times are in the company's zone, since the trip's own would hint at where it was. */
function WaitingDispute({ dispute }: { dispute: Dispute }): ReactNode {
  const { timeZone } = useProfile().company;
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { driverName, reason, event } = dispute;
  const day = format.day(format.dateOf(event.at, timeZone));
  const byline = `${driverName} · ${day}`;
  const quote = t('disputes.review.quoted', { reason: t(`disputes.reason.${reason}`) });
  return (
    <>
      <ListRow
        leading={<EventPin type={event.type} />}
        title={t(`driving.event.${event.type}`)}
        detail={`${byline}\n${quote}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReviewSheet
          dispute={dispute}
          byline={byline}
          quote={quote}
          timeZone={timeZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
