import type { WorkingHours } from '@fleet/domain';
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
import { DaysField } from './DaysField';
import { ShiftFields } from './ShiftFields';

/** With no days, it stands for having no working hours. */
type TypedHours = Required<WorkingHours>;

const NO_HOURS: TypedHours = {
  days: [],
  startMinute: 8 * 60,
  endMinute: 18 * 60,
  byDay: [],
  recordsAnyTime: true,
};
const SUGGESTED_DAYS = [1, 2, 3, 4, 5];

export function WorkingHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const saved = useProfile().workingHours;
  const [opened] = useState<TypedHours>(
    saved ? { byDay: [], recordsAnyTime: false, ...saved } : NO_HOURS,
  );
  const [hours, setHours] = useState(opened);
  const [isDone, setIsDone] = useState(false);

  const hasDays = hours.days.length > 0;
  const isValid = hasDays || hours.recordsAnyTime;
  const change = editBetween(opened, hours);
  const update = (changes: Partial<TypedHours>): void => setHours({ ...hours, ...changes });
  const save = useAction(async () => {
    if (change) await edit(change);
    setIsDone(true);
  });

  function setLimited(isLimited: boolean): void {
    update({
      recordsAnyTime: !isLimited,
      days: isLimited && !hasDays ? SUGGESTED_DAYS : hours.days,
    });
  }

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
          detail={t(hours.recordsAnyTime ? 'workingHours.anyTimeHint' : 'workingHours.limitHint')}
          value={!hours.recordsAnyTime}
          onChange={setLimited}
        />
      </ListCard>
      <DaysField
        label={t('workingHours.days')}
        hint={t(hasDays ? 'workingHours.purposeHint' : 'workingHours.noDaysHint')}
        error={isValid ? undefined : t('workingHours.noDays')}
        days={hours.days}
        onChange={(days) => update({ days })}
      />
      {hasDays && <ShiftFields hours={hours} onChange={update} />}
      <Text variant="detail" color="textSoft">
        {t('workingHours.note')}
      </Text>
    </FormScreen>
  );
}

function editBetween(opened: TypedHours, typed: TypedHours): Edit | null {
  const [hadHours, hasHours] = [opened, typed].map(({ days }) => days.length > 0);
  if (hadHours !== hasHours) {
    return { type: 'changeProfile', changes: { workingHours: hasHours ? typed : null } };
  }
  const changes = hasHours ? changedFields(opened, typed) : null;
  return changes && { type: 'changeWorkingHours', changes };
}
