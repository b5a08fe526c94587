import type { Logger } from 'pino';

/** Work that takes longer goes on by itself, and its failure is then only logged. */
export async function waitAtMost<Result>(
  waitMs: number,
  work: Promise<Result>,
  log: Logger,
): Promise<Result | 'under_way'> {
  const timeIsUp = Promise.withResolvers<'under_way'>();
  const timer = setTimeout(() => {
    work.catch((err) => log.error({ err }, 'Work failed in the background'));
    timeIsUp.resolve('under_way');
  }, waitMs);
  return Promise.race([work, timeIsUp.promise]).finally(() => clearTimeout(timer));
}
