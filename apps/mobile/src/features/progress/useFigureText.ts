import { roundSmoothShare, type WeekFigure } from '@fleet/domain';
import { useFormat } from '../../ui/useFormat';

/** Writes either score or the smooth share. One that was not measured is a dash. */
export function useFigureText(): (figure: WeekFigure, value: number | null) => string {
  const format = useFormat();
  return (figure, value) =>
    figure === 'smoothShare' && value !== null
      ? format.percent(roundSmoothShare(value))
      : format.score(value);
}
