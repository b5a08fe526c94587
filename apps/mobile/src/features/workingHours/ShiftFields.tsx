import { timesOn, WEEKDAYS, type ShiftTimes, type WorkingHours } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/useFormat';
import { TimesFields } from './TimesFields';

interface Props {
  hours: Required<WorkingHours>;
  onChange(changes: Partial<WorkingHours>): void;
}

/** The times of all the working days, or of each. */
export function ShiftFields({ hours, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const differsByDay = hours.byDay.length > 0;

  function setDiffersByDay(differs: boolean): void {
    onChange({ byDay: differs ? WEEKDAYS.map((day) => ({ day, ...timesOn(day, hours) })) : [] });
  }

  function changeDay(day: number, changes: Partial<ShiftTimes>): void {
    const others = hours.byDay.filter((own) => own.day !== day);
    onChange({ byDay: [...others, { day, ...timesOn(day, hours), ...changes }] });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('workingHours.differ')}
          value={differsByDay}
          onChange={setDiffersByDay}
        />
      </ListCard>
      {differsByDay ? (
        hours.days.map((day) => (
          <TimesFields
            key={day}
            labels={t('workingHours.timesOfDay', {
              day: format.weekday(day, 'long'),
              returnObjects: true,
            })}
            times={timesOn(day, hours)}
            onChange={(changes) => changeDay(day, changes)}
          />
        ))
      ) : (
        <TimesFields
          labels={t('workingHours.times', { returnObjects: true })}
          times={hours}
          onChange={onChange}
        />
      )}
    </>
  );
}
