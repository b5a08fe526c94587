/** With more points than this, only those that no line would show get a dot. */
const MOST_DOTS = 14;

interface Series {
  /** Its class in the stylesheet. */
  kind: 'now' | 'before' | 'bound';
  /** Evenly spaced from left to right. Null leaves a gap. */
  values: (number | null)[];
}

interface ChartContent {
  /** What a screen reader says in place of the drawing. */
  description: string;
  /** The scale runs from zero to this. */
  top: number;
  gridlines: { value: number; label: string }[];
  /** Each `at` is a share of the width. */
  ticks: { at: number; label: string }[];
  /** Drawn in this order, so the last is on top. */
  series: Series[];
  /** What the pointer shows over each point. */
  hints?: string[];
}

interface Point {
  x: number;
  y: number;
}

/** What `lineChart.eta` draws. Places are percentages, so that it fits any width with its text unscaled. */
export interface LineChart {
  description: string;
  gridlines: { y: number; label: string }[];
  ticks: { x: number; label: string }[];
  lines: { kind: Series['kind']; path: string; dots: Point[] }[];
  hints: { x: number; width: number; text: string }[];
}

export function lineChart({ top, hints = [], ...content }: ChartContent): LineChart {
  const yOf = (value: number): number => percentage(1 - value / top);
  const hintWidth = 1 / Math.max(1, hints.length - 1);
  return {
    description: content.description,
    gridlines: content.gridlines.map(({ value, label }) => ({ y: yOf(value), label })),
    ticks: content.ticks.map(({ at, label }) => ({ x: percentage(at), label })),
    lines: content.series.map(({ kind, values }) => {
      const points = values.map((value, index) =>
        value === null ? null : { x: percentage(shareAlong(index, values)), y: yOf(value) },
      );
      return { kind, path: pathThrough(points), dots: kind === 'bound' ? [] : dotsOf(points) };
    }),
    hints: hints.map((text, index) => {
      const from = Math.max(0, shareAlong(index, hints) - hintWidth / 2);
      const to = Math.min(1, shareAlong(index, hints) + hintWidth / 2);
      return { x: percentage(from), width: percentage(to - from), text };
    }),
  };
}

/** A single point stands in the middle. */
export function shareAlong(index: number, { length }: unknown[]): number {
  return length === 1 ? 0.5 : index / (length - 1);
}

/** The lowest round figure that holds all the values, and whose half is round too. */
export function roundTop(values: (number | null)[], least: number): number {
  const highest = Math.max(least, ...values.map((value) => value ?? 0));
  const power = 10 ** Math.floor(Math.log10(highest));
  return power * ([1, 2, 4, 6, 8].find((step) => power * step >= highest) ?? 10);
}

function pathThrough(points: (Point | null)[]): string {
  return points
    .flatMap((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : [],
    )
    .join('');
}

function dotsOf(points: (Point | null)[]): Point[] {
  const isAlone = (index: number): boolean => !points[index - 1] && !points[index + 1];
  return points
    .filter((_point, index) => points.length <= MOST_DOTS || isAlone(index))
    .filter((point) => point !== null);
}

function percentage(share: number): number {
  return Math.round(share * 10_000) / 100;
}
