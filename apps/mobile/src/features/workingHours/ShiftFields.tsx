import { isOvernight, WEEKDAYS, type WorkingHours } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/ChoiceChips';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { TimeField } from '../../ui/TimeField';
import { useFormat } from '../../ui/useFormat';

interface Props {
  hours: WorkingHours;
  onChange(hours: WorkingHours): void;
}

export function ShiftFields({ hours, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { days } = hours;

  function toggle(day: number): void {
    const others = days.filter((other) => other !== day);
    onChange({ ...hours, days: days.includes(day) ? others : [...others, day].sort() });
  }

  return (
    <>
      <Field
        label={t('workingHours.days')}
        error={days.length === 0 ? t('workingHours.noDays') : undefined}
      >
        <Row wraps>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={format.weekday(day, 'short')}
              spokenLabel={format.weekday(day, 'long')}
              isChosen={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      </Field>
      <TimeField
        label={t('workingHours.start')}
        value={hours.startMinute}
        onChange={(startMinute) => onChange({ ...hours, startMinute })}
      />
      <TimeField
        label={t('workingHours.end')}
        hint={isOvernight(hours) ? t('workingHours.endsNextDay') : undefined}
        value={hours.endMinute}
        onChange={(endMinute) => onChange({ ...hours, endMinute })}
      />
    </>
  );
}
