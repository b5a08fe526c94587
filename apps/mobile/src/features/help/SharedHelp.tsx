import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeOwnHelp } from '../../data/helpRequests';
import type { OwnHelpRequest } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { tipTopic } from '../tipTopic';
import { Notes } from './Notes';
import { SharedWeeks } from './SharedWeeks';
import { useManagerNames } from './useManagerNames';

/** What the driver is sharing now, with the answers and the way to stop. */
export function SharedHelp(): ReactNode {
  const { t } = useTranslation();
  const help = useLocalQuery(observeOwnHelp);
  if (!help) return null;
  const open = help.requests.find(({ stoppedAt }) => !stoppedAt);
  if (open) return <OpenRequest request={open} />;
  return help.isStopUnsent && <Banner icon={CloudOff} message={t('help.own.stopUnsent')} />;
}

function OpenRequest({ request }: { request: OwnHelpRequest }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const [showsWeeks, setShowsWeeks] = useState(false);
  const { id: requestId, firstWeek, notes } = request;
  const audience = useAudience(firstWeek);
  return (
    <Section title={t('help.own.title')}>
      <Card>
        <Column accessible gap="xs">
          <Text variant="headline">{tipTopic(t, request)}</Text>
          <Text variant="detail" color="textSoft">
            {audience}
          </Text>
        </Column>
        <Notes notes={notes} />
        {firstWeek !== null && notes.length === 0 && <Text>{t('help.own.noNote')}</Text>}
        <Column gap="xs">
          <Button
            label={t('help.own.seeWeeks')}
            variant="secondary"
            onPress={() => setShowsWeeks(true)}
          />
          <ConfirmedButton
            label={t('help.own.stop')}
            variant="plain"
            question={t('help.own.stopQuestion', { returnObjects: true })}
            onConfirm={() => edit({ type: 'stopHelp', requestId })}
          />
        </Column>
      </Card>
      {showsWeeks && (
        <Sheet title={t('help.weeks.title')} onClose={() => setShowsWeeks(false)}>
          <SharedWeeks request={request} />
        </Sheet>
      )}
    </Section>
  );
}

function useAudience(firstWeek: OwnHelpRequest['firstWeek']): string {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useManagerNames();
  if (firstWeek === null) return t('help.own.unsent');
  if (names === null) return t('help.own.sharedWithNobody');
  return t('help.own.sharedWith', { names, week: format.date(firstWeek) });
}
