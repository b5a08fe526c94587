import { SECOND_MS } from '@fleet/domain';
import { SingleBar } from 'cli-progress';

export type ShowProgress = (stage: string, shareDone: number) => void;

/** In a log, the bar becomes a line every few seconds. */
export function withProgressBar<Result>(
  work: (show: ShowProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% {stage} ({duration_formatted})',
    noTTYOutput: true,
    notTTYSchedule: 5 * SECOND_MS,
    synchronousUpdate: false,
    // Otherwise Ctrl-C would leave the terminal's wrapping switched off.
    linewrap: null,
  });
  return work((stage, shareDone) => {
    if (bar.isActive) bar.update(shareDone, { stage });
    else bar.start(1, shareDone, { stage });
  }).finally(() => bar.stop());
}
