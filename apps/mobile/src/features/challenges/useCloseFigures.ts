import { KM_PER_UNIT, toldApart, type Rounded } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';

/** Each writes a figure with enough digits to tell it from the others. */
interface CloseFigures {
  distance(km: number, others: number[]): string;
  /** Takes shares from 0 to 1. */
  percent(share: number, others: number[], fewestDecimals?: number): string;
  /** Null if the usual one decimal is enough. */
  exactScore(score: number, others: number[]): string | null;
}

export function useCloseFigures(): CloseFigures {
  const { t } = useTranslation();
  const format = useFormat();
  const write = ({ value, decimals }: Rounded): string => format.number(value, decimals);
  const inUnit = (km: number): number => km / KM_PER_UNIT[format.unit];
  const inPercent = (share: number): number => share * 100;
  return {
    distance(km, others) {
      const alike = others.filter((other) => format.distance(other) === format.distance(km));
      if (alike.every((other) => other === km)) return format.distance(km);
      const value = write(toldApart(inUnit(km), alike.map(inUnit), 1));
      return t(`formats.distance.${format.unit}`, { value });
    },
    percent(share, others, fewestDecimals = 0) {
      // Nearly none must not read as none, nor nearly all as all.
      const value = write(
        toldApart(inPercent(share), [0, 1, ...others].map(inPercent), fewestDecimals),
      );
      return t('challenges.percent', { value });
    },
    exactScore(score, others) {
      const rounded = toldApart(score, others, 1);
      return rounded.decimals > 1 ? write(rounded) : null;
    },
  };
}
