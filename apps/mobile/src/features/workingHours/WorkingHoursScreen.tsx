import { workingHoursSchema, type WorkingHours } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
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
  const saved = useProfile().workingHours;
  const { t } = useTranslation();
  const { edit } = useAccount();
  const [isLimited, setIsLimited] = useState(saved !== null);
  const [hours, setHours] = useState(saved ?? SUGGESTED_HOURS);
  const [isDone, setIsDone] = useState(false);

  const workingHours = isLimited ? hours : null;
  const isValid = workingHoursSchema.nullable().safeParse(workingHours).success;
  const save = useAction(async () => {
    await edit({ type: 'changeProfile', changes: { workingHours } });
    setIsDone(true);
  });

  return (
    <FormScreen
      title={t('workingHours.title')}
      hasChanges={JSON.stringify(workingHours) !== JSON.stringify(saved)}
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
