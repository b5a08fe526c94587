import { TRIP_NOTE_LENGTH, tripNoteSchema } from '@fleet/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { blankAsNull } from '../../ui/form/blankAsNull';
import { FormTextField } from '../../ui/form/FormTextField';
import { FormScreen } from '../../ui/screens/FormScreen';
import { useAction } from '../../ui/useAction';
import type { RouteProps } from '../routes';

const typedNoteSchema = z.object({ note: blankAsNull.pipe(tripNoteSchema.shape.note) });

export function TripNoteScreen({ route: { params } }: RouteProps<'TripNote'>): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedNoteSchema),
    defaultValues: { note: params.note },
  });
  const save = useAction<[]>(
    handleSubmit(async ({ note }) => {
      if (formState.isDirty) await edit({ type: 'setNote', tripId: params.tripId, note });
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={t('mileage.note.title')}
      hasChanges={formState.isDirty}
      isDone={isDone}
      footer={<Button label={t('common.save')} isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('mileage.note.title')}
        hint={t('mileage.note.hint')}
        limits={TRIP_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => save.run()}
      />
    </FormScreen>
  );
}
