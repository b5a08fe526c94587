import type { ReactNode } from 'react';
import { Card, ListCard } from '../../ui/Card';
import { WeekFigures, type WeekFiguresProps } from './WeekFigures';
import { WeekPicker, type WeekChoice } from './WeekPicker';

interface Props extends WeekFiguresProps, WeekChoice {
  /** Without all of the two weeks' trips, no scores are shown. */
  isWhole?: boolean;
}

/** The week picker, over the two scores of the week that it shows. */
export function WeekCard({
  week,
  weekBefore,
  missingWord,
  isWhole = true,
  ...choice
}: Props): ReactNode {
  return (
    <ListCard testID="picked-week">
      <WeekPicker weekStart={week.weekStart} {...choice} />
      {isWhole && (
        <Card>
          <WeekFigures week={week} weekBefore={weekBefore} missingWord={missingWord} />
        </Card>
      )}
    </ListCard>
  );
}
