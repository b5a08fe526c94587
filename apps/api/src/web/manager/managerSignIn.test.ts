import { describe, expect, test } from 'vitest';
import { useTestDesk } from '../../../test/useTestDesk.ts';
import { officeBrowser } from '../../../test/useTestOffice.ts';
import { dropSpentSignIns } from '../../people/signIn/dropSpentSignIns.ts';

const desk = await useTestDesk();
const operator = await desk.anOperator();

const endsOn = async (browser, path) => (await browser.get(path)).url.pathname;
const press = ({ id, companyId }, button, fields) =>
  operator.post(`/admin/companies/${companyId}/people/${id}/${button}`, fields);

const SHUT_OUT = [
  ['demotion', (manager) => press(manager, 'role', { role: 'driver' })],
  ['deactivation', (manager) => press(manager, 'deactivate')],
  ['erasure', (manager) => press(manager, 'erase')],
  [
    'suspension',
    ({ companyId }) => operator.post(`/admin/companies/${companyId}/settings/suspend`),
  ],
];

test('a manager signs in where administrators do, and starts on the report', async () => {
  const { email } = await desk.addManager();

  expect((await officeBrowser(desk).signIn(email)).url.pathname).toBe('/manager');
});

test.each([
  ['/manager/disputes?lang=fr', '/manager/disputes?lang=fr'],
  ['/admin/companies', '/manager'],
])('a manager who opens %s and signs in comes to %s', async (asked, reached) => {
  const browser = officeBrowser(desk);
  await browser.get(asked);

  const { url } = await browser.signIn((await desk.addManager()).email);

  expect(url.href).toBe(desk.url + reached);
});

test('an administrator comes to the page that they opened, at that sign-in only', async () => {
  const { admin, path } = await desk.aCompany();
  const browser = officeBrowser(desk);
  await browser.get(`${path}/disputes`);

  expect((await browser.signIn(admin.email)).url.pathname).toBe(`${path}/disputes`);
  expect(await endsOn(browser, '/admin/sign-in')).toBe(`${path}/people`);
});

test('a manager is offered no way to the back office', async () => {
  const manager = await desk.aManager();

  expect((await manager.get('/manager')).html).not.toContain('href="/admin');
});

test('an administrator who is no manager is led back to the back office', async () => {
  const { admin, path } = await desk.aCompany();

  expect(await endsOn(admin, '/manager')).toBe(`${path}/people`);
});

test.each(SHUT_OUT)('%s ends a manager’s session', async (_name, shutOut) => {
  const manager = await desk.aManager();

  await shutOut(manager);

  expect(await endsOn(manager, '/manager')).toBe('/admin/sign-in');
});

test.each(SHUT_OUT)('after %s a new code gives no access', async (_name, shutOut) => {
  const manager = await desk.addManager();

  await shutOut(manager);

  expect((await officeBrowser(desk).signIn(manager.email)).url.pathname).toBe('/admin/no-access');
});

test('a session stays dead after a reactivation', async () => {
  const manager = await desk.aManager();

  await press(manager, 'deactivate');
  await press(manager, 'reactivate');

  expect(await endsOn(manager, '/manager')).toBe('/admin/sign-in');
});

describe('a session', () => {
  const sessionsOf = ({ id }) =>
    desk.db.selectFrom('managerSessions').selectAll().where('userId', '=', id).execute();

  test('ends on the server at signing out', async () => {
    const manager = await desk.aManager();

    await manager.post('/admin/sign-out');

    expect(await sessionsOf(manager)).toEqual([]);
  });

  test('ends after twelve hours, and is then dropped', async () => {
    desk.setClock('2027-01-05T23:59:00Z');
    const manager = await desk.aManager();

    desk.setClock('2027-01-06T12:00:00Z');

    expect(await endsOn(manager, '/manager')).toBe('/admin/sign-in');
    await dropSpentSignIns(desk.services);
    expect(await sessionsOf(manager)).toEqual([]);
  });
});

describe('someone who is both', () => {
  test('has a link from each side to the other, as soon as they are made a manager', async () => {
    const { admin, companyId } = await desk.aCompany();

    await desk.addManager({ companyId, email: admin.email });

    expect((await admin.get('/admin')).html).toContain('href="/manager"');
    expect((await admin.get('/manager')).html).toContain('href="/admin"');
  });

  test('keeps an operator’s session, but not the manager’s, through a deactivation', async () => {
    const manager = await desk.addManager();
    const both = await desk.anOperator({ email: manager.email });

    await press(manager, 'deactivate');
    await press(manager, 'reactivate');

    expect(await endsOn(both, '/manager')).toBe('/admin/companies');
  });
});

describe('the language', () => {
  test('of the sign-in page is the browser’s', async () => {
    const browser = officeBrowser(desk, { 'accept-language': 'fr-CA' });

    expect((await browser.get('/manager')).text).toContain('Envoyer le code');
  });

  test('of the frame is the browser’s', async () => {
    const manager = await desk.aManager({}, 'fr-FR,en;q=0.5');

    expect((await manager.get('/manager/nothing')).text).toContain('Page introuvable');
  });

  test('that is chosen holds on later pages', async () => {
    const manager = await desk.aManager();

    await manager.get('/manager?lang=fr');

    expect((await manager.get('/manager')).html).toContain('<html lang="fr">');
  });
});
