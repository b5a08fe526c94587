import { MOST_OWN_DISPUTES } from '@fleet/domain';
import Scale from 'lucide-react-native/icons/scale';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeOwnDisputes } from '../../data/ownDisputes';
import type { OwnDispute } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { GrowingList } from '../../ui/GrowingList';
import { Pulled } from '../../ui/Pulled';
import { StackScreen } from '../../ui/screens/StackScreen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { OwnDisputeRow } from './OwnDisputeRow';

export function OwnDisputesScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const disputes = useLocalQuery(observeOwnDisputes);
  const [hasPulled, setHasPulled] = useState(false);
  const pull = useCallback(async () => {
    account.sync();
    await account.pullOwnDisputes();
    setHasPulled(true);
  }, [account]);

  // Only the server can say that there are none, since the phone may lack older trips.
  const copy = disputes?.length === 0 && !hasPulled ? null : disputes;
  return (
    <StackScreen title={t('ownDisputes.title')}>
      <Pulled copy={copy} pull={pull}>
        {(known) => <DisputeList disputes={known} />}
      </Pulled>
    </StackScreen>
  );
}

function DisputeList({ disputes }: { disputes: OwnDispute[] }): ReactNode {
  const { t } = useTranslation();
  if (disputes.length === 0) {
    return <EmptyState icon={Scale} {...t('ownDisputes.empty', { returnObjects: true })} />;
  }
  return (
    <Section footnote={disputes.length < MOST_OWN_DISPUTES ? undefined : t('ownDisputes.older')}>
      <GrowingList items={disputes}>
        {(event) => <OwnDisputeRow key={event.id} event={event} />}
      </GrowingList>
    </Section>
  );
}
