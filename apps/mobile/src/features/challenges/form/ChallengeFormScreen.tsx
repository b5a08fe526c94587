import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { useAppSelector } from '../../../runtime/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmedButton } from '../../../ui/ConfirmedButton';
import { FormScreen } from '../../../ui/screens/FormScreen';
import { LoadingScreen } from '../../../ui/screens/LoadingScreen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { RouteProps } from '../../routes';
import { useChallenges } from '../useChallenges';
import { FormFields } from './FormFields';
import { useChallengeEditor, type ChallengeEditor } from './useChallengeEditor';

export function ChallengeFormScreen({ route }: RouteProps<'ChallengeForm'>): ReactNode {
  const challenges = useChallenges();
  if (!challenges) return <LoadingScreen />;
  return <Form saved={challenges.find(({ id }) => id === route.params.challengeId)} />;
}

function Form({ saved }: { saved: Challenge | undefined }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const editor = useChallengeEditor(saved);
  const isPublished = saved !== undefined && saved.status !== 'draft';

  const footer = (
    <>
      {editor.hasProblems && (
        <Text variant="caption" color="poor" isCentered>
          {t('forms.checkFields')}
        </Text>
      )}
      <Button
        label={t(isPublished ? 'common.save' : 'challenges.form.publish')}
        isBusy={editor.publish.isRunning}
        isDisabled={editor.saveDraft.isRunning}
        onPress={editor.publish.run}
      />
    </>
  );

  return (
    <FormScreen
      title={t(saved ? 'challenges.form.editTitle' : 'challenges.new')}
      hasChanges={editor.hasChanges}
      isDone={editor.isDone}
      footer={footer}
    >
      {!isOnline && <Banner icon={CloudOff} message={t('challenges.form.offline')} />}
      {saved?.status === 'active' && <Banner icon={Info} message={t('challenges.form.running')} />}
      <FormFields control={editor.control} saved={saved} />
      {!isPublished && <DraftActions editor={editor} canDelete={saved !== undefined} />}
    </FormScreen>
  );
}

function DraftActions({
  editor,
  canDelete,
}: {
  editor: ChallengeEditor;
  canDelete: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Section footnote={t('challenges.form.draftHint')}>
      <Button
        label={t('challenges.form.saveDraft')}
        variant="secondary"
        isBusy={editor.saveDraft.isRunning}
        isDisabled={editor.publish.isRunning}
        onPress={editor.saveDraft.run}
      />
      {canDelete && (
        <ConfirmedButton
          label={t('challenges.step.deleteDraft.button')}
          question={t('challenges.step.deleteDraft.question', { returnObjects: true })}
          onConfirm={editor.deleteDraft}
        />
      )}
    </Section>
  );
}
