import { z } from 'zod';
import { UNKNOWN } from '../chunks/chunkSchema.ts';
import { checkColumn, decodeColumn, encodeColumn } from '../chunks/column.ts';

/** The highest speed in one step of a trip, and the limit at that moment. Null where it is unknown. */
export interface SpeedStep {
  speedKmh: number | null;
  limitKmh: number | null;
}

/** A trip from its start to its end in equal steps, as two columns of whole km/h. */
export const speedChartSchema = z.object({ speedKmh: z.string(), limitKmh: z.string() });
export type SpeedChart = z.infer<typeof speedChartSchema>;

export function encodeSpeedChart(steps: SpeedStep[]): SpeedChart {
  const column = (name: keyof SpeedStep): string =>
    encodeColumn(steps.map((step) => Math.round(step[name] ?? UNKNOWN)));
  return { speedKmh: column('speedKmh'), limitKmh: column('limitKmh') };
}

export function decodeSpeedChart(chart: SpeedChart): SpeedStep[] {
  const [speeds, limits] = [chart.speedKmh, chart.limitKmh].map((text) => {
    const column = checkColumn(text);
    return column ? decodeColumn(column).map((kmh) => (kmh === UNKNOWN ? null : kmh)) : [];
  });
  return speeds.map((speedKmh, index) => ({ speedKmh, limitKmh: limits[index] }));
}
