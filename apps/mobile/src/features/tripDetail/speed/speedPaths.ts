import { splitWhere, type SpeedStep } from '@fleet/domain';

interface Plot {
  width: number;
  topKmh: number;
  /** How far down `topKmh` lies, and zero. */
  top: number;
  bottom: number;
}

interface SpeedPaths {
  speed: string;
  underSpeed: string;
  limit: string;
  /** The point of the speed's line at a share of the trip's time. In a gap it is on the axis. */
  pointAt(share: number): { x: number; y: number };
}

/** The chart's lines, as SVG paths that break wherever a value is unknown. */
export function speedPaths(steps: SpeedStep[], { width, topKmh, top, bottom }: Plot): SpeedPaths {
  const x = (step: number): number => (step * width) / steps.length;
  const y = (kmh: number): number => bottom - (kmh / topKmh) * (bottom - top);
  const point = (step: number, kmh: number): string => `${x(step).toFixed(1)},${y(kmh).toFixed(1)}`;

  const speeds = knownRuns(steps, 'speedKmh').map((run) => {
    const [first, last] = [run[0], run[run.length - 1]];
    const middles = run.map(({ step, kmh }) => point(step + 0.5, kmh));
    const line = [point(first.step, first.kmh), ...middles, point(last.step + 1, last.kmh)];
    return { line, area: [point(first.step, 0), ...line, point(last.step + 1, 0)] };
  });
  const limits = knownRuns(steps, 'limitKmh').map((run) =>
    run.flatMap(({ step, kmh }) => [point(step, kmh), point(step + 1, kmh)]),
  );

  return {
    speed: path(speeds.map(({ line }) => line)),
    underSpeed: path(speeds.map(({ area }) => area)),
    limit: path(limits),
    pointAt(share) {
      const step = Math.max(0, Math.min(steps.length - 1, Math.floor(share * steps.length)));
      return { x: x(step + 0.5), y: y(steps[step].speedKmh ?? 0) };
    },
  };
}

function knownRuns(steps: SpeedStep[], name: keyof SpeedStep): { step: number; kmh: number }[][] {
  const known = steps.flatMap(({ [name]: kmh }, step) => (kmh === null ? [] : { step, kmh }));
  return splitWhere(known, (last, next) => next.step > last.step + 1);
}

function path(lines: string[][]): string {
  return lines.map((points) => `M${points.join('L')}`).join('');
}
