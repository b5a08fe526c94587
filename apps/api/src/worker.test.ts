import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { SHORT_DRIVE } from '../test/drives.ts';
import { addDriver } from '../test/people.ts';
import { startProduction } from '../test/startProduction.ts';
import { uploadOverHttp } from '../test/uploadOverHttp.ts';

const PATIENTLY = { timeout: 25_000 };

const production = await startProduction();
afterAll(production.stop);

test('a worker that loses its connection as it releases a job goes on scoring', async () => {
  const phone = await production.signedInClient((await addDriver(production.db)).email);
  await sql`
    create function hang_up() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger hang_up before delete on graphile_worker._private_jobs execute function hang_up();
  `.execute(production.db);
  await uploadOverHttp(phone, SHORT_DRIVE);
  await expect.poll(production.worker.output, PATIENTLY).toContain('terminating connection');

  const tripId = await uploadOverHttp(phone, SHORT_DRIVE);

  const readTrip = () => phone.read(`/trips/${tripId}`);
  await expect.poll(readTrip, PATIENTLY).toMatchObject({ safetyScore: expect.any(Number) });
});
