import type { WeekFigure, WeeklyStat } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { directionOf } from '../../ui/score/directionOf';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { ChangeDisc } from '../progress/ChangeDisc';
import { FigureRow } from '../progress/FigureRow';
import { useFigureText } from '../progress/useFigureText';

interface Props {
  figure: WeekFigure;
  week: WeeklyStat;
  weekBefore: WeeklyStat;
}

export function FigureChange({ figure, week, weekBefore }: Props): ReactNode {
  const { t } = useTranslation();
  const figureText = useFigureText();
  const spokenScore = useSpokenScore();
  const write = (value: number | null): string => figureText(figure, value);
  const [before, after] = [weekBefore[figure], week[figure]];
  const direction =
    before === null || after === null ? undefined : directionOf(before, after, write);
  const title = t(`progress.figure.${figure}`);
  return (
    <FigureRow
      leading={direction && <ChangeDisc direction={direction} better="up" />}
      title={title}
      value={write(after)}
      spoken={figure === 'smoothShare' ? undefined : spokenScore(title, after)}
      detail={direction && t(`scores.trend.${direction}`, { before: write(before) })}
    />
  );
}
