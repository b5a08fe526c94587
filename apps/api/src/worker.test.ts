import { expect, onTestFinished, test } from 'vitest';
import { startProduction } from '../test/startProduction.ts';

const PATIENTLY = { timeout: 25_000 };
const HANG_UP = 'perform pg_terminate_backend(pg_backend_pid())';

async function aProduction(settings = {}) {
  const production = await startProduction(settings);
  onTestFinished(production.stop);
  return { worker: production.worker, pool: production.database.pool };
}

/** Queues a job with no payload. PostgreSQL runs `fault` at the first try to release it. */
function queueJobWithFault(pool, task, fault) {
  return pool.query(`
    create sequence releases;
    create function strike() returns trigger language plpgsql
      as $$ begin if nextval('releases') = 1 then ${fault}; end if; return null; end $$;
    create trigger strike after update or delete on graphile_worker._private_jobs for each row
      when (old.key = 'struck' and old.locked_by is not null) execute function strike();
    select graphile_worker.add_job('${task}', job_key => 'struck', max_attempts => 1);
  `);
}

async function releaseOfJob(pool) {
  const { rows } = await pool.query(`
    select last_value as tries,
      exists (select from graphile_worker.jobs where key = 'struck' and locked_by is not null) as held
    from releases
  `);
  return rows[0];
}

test.each([
  ['finished', 'drop_spent_sign_ins'],
  ['failed', 'score_trip'],
])('a worker that loses its connection as it releases a %s job tries again', async (_how, task) => {
  const { worker, pool } = await aProduction();

  await queueJobWithFault(pool, task, HANG_UP);

  await expect.poll(() => releaseOfJob(pool), PATIENTLY).toEqual({ tries: 2, held: false });
  expect((await worker.stop()).exitCode).toBe(0);
});

test('any other failure to release a job ends the worker', async () => {
  const { worker, pool } = await aProduction();

  await queueJobWithFault(pool, 'drop_spent_sign_ins', `raise 'The queue is broken'`);

  expect(await worker.ended).toEqual({
    exitCode: 1,
    output: expect.stringContaining('The process failed'),
  });
});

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
