import { HELP_NOTE_LENGTH, helpNoteSchema } from '@fleet/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { observeHelpRequests } from '../../data/helpRequests';
import type { HelpRequest } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/form/FormTextField';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens/FormScreen';
import { StackScreen } from '../../ui/screens/StackScreen';
import { useScreenServices } from '../../ui/screenServices';
import { Section } from '../../ui/Section';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import type { RouteProps } from '../routes';
import { tipTopic } from '../tipTopic';
import { Notes } from './Notes';
import { SharedWeeks } from './SharedWeeks';

const formSchema = z.object({ text: helpNoteSchema });

export function HelpRequestScreen({ route: { params } }: RouteProps<'HelpRequest'>): ReactNode {
  const { t } = useTranslation();
  const requests = useLocalQuery(observeHelpRequests);
  const request = requests?.find(({ id }) => id === params.requestId);
  if (request) return <RequestWithForm request={request} />;
  return (
    <StackScreen title={t('help.list.title')}>
      {requests ? (
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          {...t('help.request.gone', { returnObjects: true })}
        />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}

function RequestWithForm({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const { answerHelpRequest } = useAccount();
  const { haptics } = useScreenServices();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const send = useAction<[]>(
    handleSubmit(async ({ text }) => {
      await answerHelpRequest(request.id, text);
      haptics.play('success');
      reset();
    }),
  );

  return (
    <FormScreen title={request.driverName} hasChanges={formState.isDirty} isDone={false}>
      <SharedTip request={request} />
      <Section title={t('help.request.notes')}>
        <Card>
          <Notes notes={request.notes} />
          <FormTextField
            control={control}
            name="text"
            label={t('help.request.note')}
            hint={t('help.request.noteHint')}
            limits={HELP_NOTE_LENGTH}
            multiline
          />
          <Button label={t('help.request.send')} isBusy={send.isRunning} onPress={send.run} />
        </Card>
      </Section>
      <SharedWeeks title={t('help.weeks.title')} request={request} />
    </FormScreen>
  );
}

function SharedTip({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const asked = t('help.request.asked', { date: format.date(format.dateOf(request.askedAt)) });
  return (
    <Card>
      <Column accessible>
        <Text variant="title">{tipTopic(t, request)}</Text>
        <Text variant="detail" color="textSoft">
          {[request.teamName, asked].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {request.advice !== null && (
        <Column accessible gap="xs">
          <Text variant="label">{t('help.request.advice')}</Text>
          <Text>{request.advice}</Text>
        </Column>
      )}
    </Card>
  );
}
