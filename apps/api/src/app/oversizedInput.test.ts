import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { CAPPED_MEMORY, MEMORY_CAP_MB, peakMemoryMb } from '../../../../tools/memoryCap.ts';
import { addDriver } from '../../test/people.ts';
import { hugeScratchFile, scratchFile } from '../../test/scratchFile.ts';
import { startProduction } from '../../test/startProduction.ts';
import { newAddress, officeBrowser } from '../../test/useTestOffice.ts';

const production = await startProduction(CAPPED_MEMORY);

// The API reports its peak as it stops, so this holds for every request below.
afterAll(async () => {
  const { output } = await production.api.stop();
  await production.stop();
  expect(peakMemoryMb(output)).toBeLessThan(MEMORY_CAP_MB);
});

const driver = await addDriver(production.db);
const phone = await production.signedInClient(driver.email);
const operator = await anOperator();

async function anOperator() {
  const email = newAddress();
  await production.db.insertInto('administrators').values({ email }).execute();
  const browser = officeBrowser(production);
  await browser.signIn(email);
  return browser;
}

/** About a kilobyte for each megabyte that it unpacks to. */
function aGzipBomb(megabytes) {
  return Buffer.concat(Array(megabytes / 10).fill(gzipSync(Buffer.alloc(10e6))));
}

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test.each([
  ['gzip bombs', aGzipBomb(250), 'too_large'],
  ['deep JSON', gzipSync(nested(500_000)), 'invalid_chunk'],
])('five chunks of %s at once are refused', async (_name, bytes, code) => {
  const send = () => phone.post(`/trips/${randomUUID()}/chunks?seq=0`, bytes);

  const replies = await Promise.all(Array.from({ length: 5 }, send));

  expect(replies.map(({ body }) => body.code)).toEqual(Array(5).fill(code));
});

test('a request of deep JSON is refused', async () => {
  const reply = await phone.patch('/me', { alias: JSON.parse(nested(2000)) });

  expect(reply.body.code).toBe('invalid_request');
});

test.each([
  ['too many bytes', 'a'.repeat(6e6), 'larger than 5 MB'],
  ['millions of lines', `Email${'\n'.repeat(5e6)}`, 'more than 50,000 lines'],
  ['millions of cells', `Email\n${','.repeat(5e6)}`, 'Line 2 is longer'],
])('a staff list of %s is refused', async (_name, content, cause) => {
  const page = await operator.upload(`/admin/companies/${driver.companyId}/import`, content);

  expect(page.text).toContain(cause);
});

test.each([
  ['is a gzip bomb', () => scratchFile('metars.csv.gz', aGzipBomb(2000))],
  ['has two gigabytes', () => hugeScratchFile('metars.csv')],
])('a weather file that %s is refused', async (_name, makeFile) => {
  const { output } = await production.admin('import-weather', await makeFile());

  expect(output).toContain('more than 32 MB');
  expect(peakMemoryMb(output)).toBeLessThan(MEMORY_CAP_MB);
});
