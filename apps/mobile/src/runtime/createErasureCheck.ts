import { DAY_MS, erasureSchema } from '@fleet/domain';
import { UnreachableError } from '../api/errors';
import { createHttp, readBody } from '../api/http';
import type { Services } from '../services';
import { createJob, type Job } from './createJob';
import type { Session } from './Session';

/** Wipes those who left data on this phone, once the server says that they have been erased. */
export function createErasureCheck(services: Services, session: Session): Job {
  const { clock, monitoring } = services;
  const http = createHttp(services);
  let checkedAt = -Infinity;

  async function check(): Promise<void> {
    // A signed-in phone wakes many times a day.
    if (session.account && Math.abs(clock.now() - checkedAt) < DAY_MS) return;
    for (const userId of await session.formerUserIds()) {
      if (await isErased(userId)) await session.forgetErased(userId);
    }
    checkedAt = clock.now();
  }

  async function isErased(userId: string): Promise<boolean> {
    const reply = await http.send({ method: 'GET', path: `/erasures/${userId}` });
    const answer = readBody(reply, erasureSchema);
    return answer.id === userId && answer.isErased;
  }

  const job = createJob(check, (error) => {
    if (!(error instanceof UnreachableError)) monitoring.report(error, { area: 'session' });
  });
  return {
    run: job.run,
    stop() {
      http.close();
      return job.stop();
    },
  };
}
