import { useNavigation } from '@react-navigation/native';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHelpRequests } from '../../data/helpRequests';
import type { HelpRequest } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { GrowingList } from '../../ui/GrowingList';
import { ListRow } from '../../ui/ListRow';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { tipTopic } from '../tipTopic';

export function HelpRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(useAccount().sync);
  return (
    <StackScreen title={t('help.list.title')} refreshControl={refreshControl}>
      <Requests />
    </StackScreen>
  );
}

function Requests(): ReactNode {
  const { t } = useTranslation();
  const requests = useLocalQuery(observeHelpRequests);
  if (!requests) return <LoadingState />;
  if (requests.length === 0) {
    return <EmptyState icon={HandHelping} {...t('help.list.empty', { returnObjects: true })} />;
  }
  return (
    <>
      <Group
        title={t('help.list.unanswered')}
        requests={requests.filter(({ notes }) => notes.length === 0)}
      />
      <Group
        title={t('help.list.answered')}
        requests={requests.filter(({ notes }) => notes.length > 0)}
      />
    </>
  );
}

function Group({ title, requests }: { title: string; requests: HelpRequest[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      <GrowingList items={requests}>
        {(request) => (
          <ListRow
            key={request.id}
            title={request.driverName}
            detail={[tipTopic(t, request), request.teamName].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('HelpRequest', { requestId: request.id })}
          />
        )}
      </GrowingList>
    </Section>
  );
}
