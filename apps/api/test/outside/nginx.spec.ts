import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PACKED_CHUNK_BYTES } from '@fleet/domain';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../freePort.ts';
import { httpBrowser } from '../httpBrowser.ts';
import { addCompany, addDriver } from '../people.ts';
import { beginSignIn } from '../signInOverHttp.ts';
import { startProduction } from '../startProduction.ts';
import { newAddress, officeBrowser } from '../useTestOffice.ts';
import { startProgram } from './startProgram.ts';

const LOAD_BALANCER = '198.51.100.1';

const [port, plainPort] = [await freePort(), await freePort()];
const production = await startProduction({
  PUBLIC_URL: `https://127.0.0.1:${port}`,
  TLS_CERT_FILE: '',
  TLS_KEY_FILE: '',
  TRUSTED_PROXIES: `127.0.0.1,${LOAD_BALANCER}`,
});
afterAll(production.stop);
const { db, certificate } = production;

/** The example site, on this test's ports and certificate. */
const SITE = readFileSync(join(import.meta.dirname, '../../../../deploy/nginx-site.conf'), 'utf8')
  .replace('listen 80', `listen 127.0.0.1:${plainPort}`)
  .replace('listen 443 ', `listen 127.0.0.1:${port} `)
  .replace(':8080', `:${production.settings.PORT}`)
  .replace('/etc/ssl/fleet/fullchain.pem', certificate.certFile)
  .replace('/etc/ssl/fleet/privkey.pem', certificate.keyFile);
const SITE_WITH_DEFAULT_LIMIT = SITE.replace('client_max_body_size 6m;', '');

async function startNginx(site = SITE) {
  const conf = `
    daemon off;
    pid pid;
    error_log stderr notice;
    events {}
    http {
      access_log off;
      client_body_temp_path bodies;
      proxy_temp_path replies;
      ${site}
    }`;
  const command = ['nginx', '-p', '.', '-c', 'conf', '-e', 'stderr'];
  onTestFinished(await startProgram(command, { files: { conf }, readyText: 'start worker' }));
}

/** Imports 20,000 people, each with this note in a column that is ignored. It gives the last page. */
async function importStaff(note: string) {
  const [{ id: companyId }, email] = [await addCompany(db), newAddress()];
  await db.insertInto('administrators').values({ email, companyId }).execute();
  const admin = officeBrowser(production);
  await admin.signIn(email);
  const domain = `${companyId.slice(0, 8)}.example`;
  const lines = Array.from({ length: 20_000 }, (_, n) => `Zoë Müller,zoe.${n}@${domain},${note}`);

  const file = ['Name,Email,Note', ...lines].join('\n');
  return admin.confirm(await admin.upload(`/admin/companies/${companyId}/import`, file));
}

/** One client may ask for five codes for an address. This is how a sixth request is answered. */
async function statusOfSixthRequest(clientOf) {
  const email = newAddress();
  let page;
  for (let request = 1; request <= 6; request++) {
    // Like Google's, the load balancer adds its own address after the client's.
    const browser = httpBrowser({ 'x-forwarded-for': `${clientOf(request)},${LOAD_BALANCER}` });
    page = await (await beginSignIn(production.url, browser)).enterAddress(email);
  }
  return page.status;
}

test('the largest chunk reaches the API under nginx’s default limit', async () => {
  await startNginx(SITE_WITH_DEFAULT_LIMIT);
  const phone = await production.signedInClient((await addDriver(db)).email);
  const chunk = randomBytes(MAX_PACKED_CHUNK_BYTES);

  const reply = await phone.post(`/trips/${randomUUID()}/chunks?seq=0`, chunk);

  expect(reply.body.code).toBe('invalid_chunk');
});

test('a staff file that passes nginx’s default limit can be confirmed too', async () => {
  await startNginx(SITE_WITH_DEFAULT_LIMIT);

  expect((await importStaff('')).text).toContain('The import is done');
});

test('a staff file of 5 MB passes through the example site', async () => {
  await startNginx();

  expect((await importStaff('x'.repeat(220))).text).toContain('The import is done');
});

test('clients behind a load balancer and nginx are told apart', async () => {
  await startNginx();

  expect(await statusOfSixthRequest((n) => `203.0.113.${n}`)).toBe(200);
});

test('a client behind both cannot choose its own address', async () => {
  await startNginx();

  expect(await statusOfSixthRequest((n) => `203.0.113.${n},192.0.2.1`)).toBe(429);
});

test('the example site sends plain http on to https', async () => {
  await startNginx();

  const reply = await fetch(`http://127.0.0.1:${plainPort}/privacy`, { redirect: 'manual' });

  expect(reply.headers.get('location')).toBe('https://fleet.example.com/privacy');
});
