import { useNavigation } from '@react-navigation/native';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHelpRequests } from '../../data/helpRequests';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** A manager's way to the requests for help. */
export function HelpRequestsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useLocalQuery(observeHelpRequests) ?? [];
  const total = requests.filter(({ notes }) => notes.length === 0).length;
  const whenDone = t(requests.length === 0 ? 'help.list.none' : 'help.list.allAnswered');
  return (
    <ListRow
      leading={<IconDisc icon={HandHelping} />}
      title={t('help.list.title')}
      detail={total > 0 ? t('help.list.unansweredCount', { total }) : whenDone}
      onPress={() => navigation.navigate('HelpRequests')}
    />
  );
}
