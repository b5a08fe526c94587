import type { ReactNode } from 'react';
import { Card, ListCard } from '../../ui/Card';
import { WeekFigures, type WeekFiguresProps } from './WeekFigures';
import { WeekPicker, type WeekChoice } from './WeekPicker';

type Props = WeekFiguresProps & WeekChoice;

/** The week picker, over the two scores of the week that it shows. */
export function WeekCard({ week, weekBefore, missingWord, ...choice }: Props): ReactNode {
  return (
    <ListCard testID="picked-week">
      <WeekPicker weekStart={week.weekStart} {...choice} />
      <Card>
        <WeekFigures week={week} weekBefore={weekBefore} missingWord={missingWord} />
      </Card>
    </ListCard>
  );
}
