import { expect, onTestFinished, test } from 'vitest';
import { holdJobs } from '../test/holdJobs.ts';
import { startProduction } from '../test/startProduction.ts';

const PATIENTLY = { timeout: 25_000 };

async function aProduction(settings = {}) {
  const production = await startProduction(settings);
  onTestFinished(production.stop);
  return { worker: production.worker, ...production.database };
}

/** Queues a job with no payload. PostgreSQL hangs up at the first try to release it. */
function queueJobThatHangsUp(pool, task) {
  return pool.query(`
    create sequence releases;
    create function strike() returns trigger language plpgsql
      as $$ begin
        if nextval('releases') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
        return null;
      end $$;
    create trigger strike after update or delete on graphile_worker._private_jobs for each row
      when (old.key = 'struck' and old.locked_by is not null) execute function strike();
    select graphile_worker.add_job('${task}', job_key => 'struck', max_attempts => 1);
  `);
}

async function isJobHeld(pool) {
  const { rowCount } = await pool.query(
    `select from graphile_worker.jobs where key = 'struck' and locked_by is not null`,
  );
  return rowCount > 0;
}

test.each([
  ['finished', 'drop_spent_sign_ins'],
  ['failed', 'score_trip'],
])(
  'a worker that loses its connection as it releases a %s job frees it later',
  async (_how, task) => {
    const { worker, db, pool } = await aProduction();

    await queueJobThatHangsUp(pool, task);
    await expect.poll(worker.output, PATIENTLY).toContain('A job was not released');
    await holdJobs(db, { minutes: 3 });
    await pool.query(`select graphile_worker.add_job('free_stalled_jobs')`);

    await expect.poll(() => isJobHeld(pool), PATIENTLY).toBe(false);
    expect((await worker.stop()).exitCode).toBe(0);
  },
);

test('a rejected promise with no handler ends the worker', async () => {
  const script = `process.on('SIGUSR2', () => Promise.reject(new Error('Nobody awaits this')))`;
  const { worker } = await aProduction({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}`,
  });

  worker.child.kill('SIGUSR2');

  expect(await worker.ended).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Nobody awaits this'),
  });
});
