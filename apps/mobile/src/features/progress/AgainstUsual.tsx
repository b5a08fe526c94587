import { phoneMinPerHour, smoothShare, usualOf } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeScoredTrips } from '../../data/progressQueries';
import type { TripRow } from '../../data/rows';
import { Divider } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { directionOf } from '../../ui/score/directionOf';
import type { ScoreName } from '../../ui/score/scoreNames';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { ChangeDisc } from './ChangeDisc';
import { useFigureText } from './useFigureText';
import { windowBefore } from './windowBefore';

/** Each still tells two trips apart when both score zero. */
const MEASURES = {
  safety: { figureOf: smoothShare, better: 'up' },
  distraction: { figureOf: phoneMinPerHour, better: 'down' },
} as const;

/** Sets a trip against the driver's four weeks before it. */
export function AgainstUsual({ trip, score }: { trip: TripRow; score: ScoreName }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figureText = useFigureText();
  const earlierTrips = useLocalQuery(observeScoredTrips, ...windowBefore(trip.startAt));
  const { figureOf, better } = MEASURES[score];
  const [own, usual] = [figureOf([trip]), usualOf(earlierTrips ?? [], figureOf)];
  if (own === null || usual === null) return null;

  const write = (value: number): string =>
    score === 'safety' ? figureText('smoothShare', value) : format.seconds(value * 60);
  const direction = directionOf(usual, own, write);
  return (
    <>
      <Divider />
      <ListRow
        leading={<ChangeDisc direction={direction} better={better} />}
        title={t(`progress.usual.${score}.${direction}`)}
        detail={t(`progress.usual.${score}.figures`, { own: write(own), usual: write(usual) })}
      />
    </>
  );
}
