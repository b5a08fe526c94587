import {
  ALIAS_LENGTH,
  aliasSchema,
  DISPLAY_NAME_LENGTH,
  displayNameSchema,
  isNumberedName,
} from '@fleet/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { blankAsNull } from '../../ui/form/blankAsNull';
import { changedFields } from '../../ui/form/changedFields';
import { FormTextField } from '../../ui/form/FormTextField';
import { FormScreen } from '../../ui/screens/FormScreen';
import { useAction } from '../../ui/useAction';
import { useProfile } from '../useProfile';

const isFree = (name: string): boolean => !isNumberedName(name);

/** Only the server knows the colleagues' names. */
const namesSchema = z.object({
  displayName: displayNameSchema.refine(isFree, 'numbered_name'),
  alias: blankAsNull.pipe(aliasSchema.refine(isFree, 'numbered_name').nullable()),
});

export function ProfileFormScreen(): ReactNode {
  const [opened] = useState(useProfile());
  const { t } = useTranslation();
  const { edit } = useAccount();
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(namesSchema),
    defaultValues: { displayName: opened.displayName, alias: opened.alias ?? '' },
  });
  const save = useAction<[]>(
    handleSubmit(async (names) => {
      const changes = changedFields(opened, names);
      if (changes) await edit({ type: 'changeProfile', changes });
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={t('profile.form.title')}
      hasChanges={formState.isDirty}
      isDone={isDone}
      footer={<Button label={t('common.save')} isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.form.name')}
        limits={DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="alias"
        label={t('profile.leaderboards.alias')}
        hint={t('profile.form.aliasHint')}
        limits={ALIAS_LENGTH}
        autoCorrect={false}
      />
    </FormScreen>
  );
}
