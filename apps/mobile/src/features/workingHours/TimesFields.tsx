import { isOvernight, type ShiftTimes } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { TimeField } from '../../ui/TimeField';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface Props {
  labels: { start: string; end: string };
  times: ShiftTimes;
  onChange(changes: Partial<ShiftTimes>): void;
}

/** A start and an end, side by side where they fit. */
export function TimesFields({ labels, times, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const Pair = isStacked ? Column : Row;
  return (
    <Pair gap="md" align="stretch">
      <Column fills={!isStacked}>
        <TimeField
          label={labels.start}
          value={times.startMinute}
          onChange={(startMinute) => onChange({ startMinute })}
        />
      </Column>
      <Column fills={!isStacked}>
        <TimeField
          label={labels.end}
          hint={isOvernight(times) ? t('workingHours.endsNextDay') : undefined}
          value={times.endMinute}
          onChange={(endMinute) => onChange({ endMinute })}
        />
      </Column>
    </Pair>
  );
}
