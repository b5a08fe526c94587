import { workingHoursSchema, type WorkingHours } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Edit } from '../../data/edits';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { changedFields } from '../../ui/form/changedFields';
import { FormScreen } from '../../ui/screens/FormScreen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useProfile } from '../useProfile';
import { ShiftFields } from './ShiftFields';

const SUGGESTED_HOURS: WorkingHours = {
  days: [1, 2, 3, 4, 5],
  startMinute: 8 * 60,
  endMinute: 18 * 60,
};

export function WorkingHoursScreen(): ReactNode {
  const [opened] = useState(useProfile().workingHours);
  const { t } = useTranslation();
  const { edit } = useAccount();
  const [isLimited, setIsLimited] = useState(opened !== null);
  const [hours, setHours] = useState(opened ?? SUGGESTED_HOURS);
  const [isDone, setIsDone] = useState(false);

  const workingHours = isLimited ? hours : null;
  const isValid = workingHoursSchema.nullable().safeParse(workingHours).success;
  const change = editBetween(opened, workingHours);
  const save = useAction(async () => {
    if (change) await edit(change);
    setIsDone(true);
  });

  return (
    <FormScreen
      title={t('workingHours.title')}
      hasChanges={change !== null}
      isDone={isDone}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isValid}
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <ListCard>
        <SwitchRow
          title={t('workingHours.limit')}
          detail={t('workingHours.limitHint')}
          value={isLimited}
          onChange={setIsLimited}
        />
      </ListCard>
      {isLimited && <ShiftFields hours={hours} onChange={setHours} />}
      <Text variant="detail" color="textSoft">
        {t('workingHours.note')}
      </Text>
    </FormScreen>
  );
}

function editBetween(opened: WorkingHours | null, workingHours: WorkingHours | null): Edit | null {
  if (!opened && !workingHours) return null;
  if (!opened || !workingHours) return { type: 'changeProfile', changes: { workingHours } };
  const changes = changedFields(opened, workingHours);
  return changes && { type: 'changeWorkingHours', changes };
}
