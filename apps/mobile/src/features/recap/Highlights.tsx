import {
  BEST_SCORE,
  NO_RECORDS,
  SCORE_OF_STREAK,
  STREAKS,
  WEEK_FIGURES,
  type IsoDate,
} from '@fleet/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeRecords } from '../../data/progressQueries';
import type { TripRow } from '../../data/rows';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { FigureRow } from '../progress/FigureRow';
import { STREAK_ICONS } from '../progress/Streaks';
import { useFigureText } from '../progress/useFigureText';

interface Props {
  weekStart: IsoDate;
  /** Those of the week that are scored. */
  trips: TripRow[];
}

/** What went well in a week: its personal bests, and shares that more driving does not raise. */
export function Highlights({ weekStart, trips }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figureText = useFigureText();
  const { bestWeeks } = useLocalQuery(observeRecords) ?? NO_RECORDS;
  const bests = WEEK_FIGURES.flatMap((figure) => {
    // The first had nothing to beat.
    const best = bestWeeks[figure].slice(1).find((week) => week.weekStart === weekStart);
    return best ? { figure, value: best.value } : [];
  });
  const cleanTrips = STREAKS.map((name) => {
    const scores = trips.map(SCORE_OF_STREAK[name]).filter((score) => score !== null);
    const clean = scores.filter((score) => score === BEST_SCORE).length;
    return { name, clean, measured: scores.length };
  }).filter(({ clean }) => clean > 0);
  if (bests.length + cleanTrips.length === 0) return null;

  return (
    <Section title={t('progress.recap.highlights')}>
      <ListCard>
        {bests.map(({ figure, value }) => (
          <FigureRow
            key={figure}
            leading={<IconDisc icon={Award} size={32} />}
            title={t(`progress.bests.name.${figure}`)}
            value={figureText(figure, value)}
            detail={t('progress.recap.newBest')}
          />
        ))}
        {cleanTrips.map(({ name, clean, measured }) => (
          <FigureRow
            key={name}
            leading={<IconDisc icon={STREAK_ICONS[name]} tone="good" size={32} />}
            title={t(`progress.streaks.name.${name}`)}
            value={format.percent(clean / measured)}
            detail={t('progress.recap.outOf', { clean, count: measured })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
