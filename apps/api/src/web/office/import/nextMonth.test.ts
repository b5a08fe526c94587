import { describe, expect, test } from 'vitest';
import { anImporter } from '../../../../test/staffFiles.ts';
import { useTestOffice } from '../../../../test/useTestOffice.ts';
import { accessChangesIn } from '../../../account/accessLog.ts';
import { createLog } from '../../../platform/createLog.ts';

let log = '';
const office = await useTestOffice({ log: createLog('error', { write: (line) => (log += line) }) });

const EDDA = '001,Edda Voss,edda@,Leeds';
const OTTO = '002,Otto Pike,otto@,Leeds';
const RHEA = '003,Rhea Calder,rhea@,York';

/** A company that imported those three last month. */
async function aMonthLater() {
  const importer = await anImporter(office, 'Staff no,Name,Email,Depot,Status,Job title');
  await importer.importLines(EDDA, OTTO, RHEA);
  const [edda, otto] = await importer.people();
  const statuses = async () => (await importer.people()).map(({ status }) => status);
  const deactivate = ({ id }) => importer.admin.post(`${importer.path}/people/${id}/deactivate`);
  return { ...importer, edda, otto, statuses, deactivate };
}

test('the preview counts who is new, who changed and who is gone', async () => {
  const { preview } = await aMonthLater();

  const { text } = await preview('001,Edda Marsh,edda@,York', RHEA, '004,Ivo Roy,ivo@,York');

  expect(text).toContain('New 1 Changed 1 Unchanged 1 Gone 1 Left out 0');
  expect(text).toContain('Name: Edda Voss → Edda Marsh Team: Leeds → York');
});

test('the same file again changes nobody, and invites nobody twice', async () => {
  const { importLines, edda } = await aMonthLater();
  await office.finishJobs();
  office.setClock('2027-01-06T18:00:00Z');

  expect((await importLines(EDDA, OTTO, RHEA)).text).toContain('The import changed nobody.');
  expect(await office.mailTo(edda.email)).toHaveLength(1);
});

describe('changes', () => {
  test('are made, except for whoever is skipped', async () => {
    const { preview, confirm, people, otto } = await aMonthLater();
    const page = await preview(
      '001,Edda Marsh,edda@,York',
      '002,Otto Pike,otto@,Hull',
      '9,Rhea Calder,rhea@',
    );

    await confirm(page, { [`skip:${otto.id}`]: 'on' });

    expect(await people()).toMatchObject([
      { displayName: 'Edda Marsh', employeeNumber: '001', team: 'York' },
      { team: 'Leeds' },
      { employeeNumber: '9', team: 'York' },
    ]);
  });

  test.each([
    ['empty cells', ',,edda@,'],
    ['lost leading zeros', '1,Edda Voss,edda@,Leeds'],
    ['a name turned round', '001,VOSS Edda,edda@,leeds'],
  ])('do not come from %s', async (_kind, line) => {
    const { preview } = await aMonthLater();

    expect((await preview(line, OTTO, RHEA)).text).toContain('Changed 0 Unchanged 3');
  });

  test('give nobody the employee number of a colleague in another depot', async () => {
    const { preview } = await aMonthLater();

    expect((await preview('003,Edda Voss,edda@')).text).toContain('“003” belongs to Rhea Calder');
  });

  test('swap two employee numbers, unless one of the two people is skipped', async () => {
    const { preview, confirm, otto } = await aMonthLater();
    const page = await preview('002,Edda Voss,edda@', '001,Otto Pike,otto@');

    expect((await confirm(page, { [`skip:${otto.id}`]: 'on' })).text).toContain('would share');
    expect((await confirm(page)).text).toContain('2 updated');
  });

  test('leave a name that the driver chose in the app', async () => {
    const { importLines, edda } = await aMonthLater();
    await office.as(edda).patch('/me', { displayName: 'Eddie V' });

    await importLines(EDDA);

    expect((await office.as(edda).read('/me')).displayName).toBe('Eddie V');
  });

  test('make a manager by a tick, who stays one when the title is not ticked again', async () => {
    const { preview, confirm, importLines, edda } = await aMonthLater();
    await confirm(await preview(`${EDDA},,Depot lead`), { 'title:0': 'on' });

    await importLines(`${EDDA},,Depot lead`);

    expect((await office.as(edda).read('/me')).role).toBe('manager');
  });

  test('of role are logged, to be repeated after a restore', async () => {
    const { preview, confirm, edda } = await aMonthLater();

    await confirm(await preview(`${EDDA},,Depot lead`), { 'title:0': 'on' });

    expect(accessChangesIn(log).filter(({ id }) => id === edda.id)).toMatchObject([
      { kind: 'manager' },
    ]);
  });

  test('that someone made since the preview are not overwritten unseen', async () => {
    const { admin, path, preview, confirm, edda } = await aMonthLater();
    const page = await preview(EDDA, OTTO, RHEA);
    await admin.post(`${path}/people/team`, { team: 'none', [edda.id]: 'on' });

    expect((await confirm(page)).text).toMatch(/Nothing was imported.*Team: none → Leeds/);
  });
});

describe('whoever is gone', () => {
  test('stays active without a tick', async () => {
    const { importLines, statuses } = await aMonthLater();

    await importLines(`${EDDA},Terminated`, RHEA);

    expect(await statuses()).toEqual(['active', 'active', 'active']);
  });

  test('is signed out by a tick', async () => {
    const { preview, confirm, otto } = await aMonthLater();

    const page = await confirm(await preview(EDDA, RHEA), { [`deactivate:${otto.id}`]: 'on' });

    expect(page.text).toContain('The import is done: 1 deactivated.');
    expect((await office.as(otto).get('/me')).body.code).toBe('account_inactive');
  });

  test('can be ticked with all who have left, also where HR has removed the address', async () => {
    const { preview, confirm, statuses } = await aMonthLater();
    const page = await preview(`${EDDA},Left`, '003,Rhea Calder,,York,Left');

    await confirm(page, { 'deactivate:left': 'on' });

    expect(await statuses()).toEqual(['deactivated', 'active', 'deactivated']);
  });

  test('is not looked for in other depots than the file’s', async () => {
    const { preview } = await aMonthLater();

    expect((await preview(RHEA)).text).toMatch(/Gone 0.*Other teams: 2 people/);
  });

  test('comes with a warning if that is half of the company', async () => {
    const { preview } = await aMonthLater();

    expect((await preview(EDDA)).text).toContain('this file may list only a part');
  });

  test.each(['002,Otto Pike,otto.example,Leeds', '002,Pike, Otto,otto@,Leeds,Active,Driver'])(
    'is not someone with the faulty line %s',
    async (line) => {
      const { preview } = await aMonthLater();

      expect((await preview(EDDA, line, RHEA)).text).toContain('Gone 0 Left out 1');
    },
  );

  test('is not someone who was hired again on another line', async () => {
    const { preview } = await aMonthLater();

    expect((await preview(EDDA, `${OTTO},Left`, OTTO, RHEA)).text).toContain('Gone 0 Left out 0');
  });

  test('is never deactivated if they administer the company', async () => {
    const { admin, companyId, preview, confirm } = await aMonthLater();
    await office.addDriver({ companyId, email: admin.email });

    const page = await confirm(await preview(EDDA, OTTO, RHEA), { 'deactivate:absent': 'on' });

    expect(page.text).toContain('The import changed nobody.');
  });
});

describe('a deactivated person who is listed', () => {
  test('comes back only by a tick', async () => {
    const { preview, confirm, importLines, deactivate, statuses, otto } = await aMonthLater();
    await deactivate(otto);

    await importLines(OTTO);
    expect(await statuses()).toEqual(['active', 'deactivated', 'active']);

    await confirm(await preview(OTTO), { [`reactivate:${otto.id}`]: 'on' });
    expect(await statuses()).toEqual(['active', 'active', 'active']);
  });

  test('does not come back with an employee number that has gone to a colleague', async () => {
    const { preview, confirm, importLines, deactivate, statuses, otto } = await aMonthLater();
    await deactivate(otto);
    await importLines('002,Ivo Roy,ivo@');

    const page = await confirm(await preview(',,otto@'), { [`reactivate:${otto.id}`]: 'on' });

    expect(page.text).toContain('Ivo Roy and Otto Pike would share');
    expect(await statuses()).toContain('deactivated');
  });

  test('is not offered to a newcomer who was given their mailbox', async () => {
    const { preview, deactivate, otto } = await aMonthLater();
    await deactivate(otto);

    const { text } = await preview('009,Otto Marsh,otto@,Leeds');

    expect(text).toContain('belongs to Otto Pike, who has another employee number');
    expect(text).not.toContain('Reactivate');
  });
});

describe('someone whose mailbox has gone to a newcomer', () => {
  const NEWCOMER = '009,Otto Marsh,otto@,Leeds';

  test('can be deactivated if they have left', async () => {
    const { preview, confirm, statuses } = await aMonthLater();

    await confirm(await preview(EDDA, `${OTTO},Left`, NEWCOMER), { 'deactivate:left': 'on' });

    expect(await statuses()).toEqual(['active', 'deactivated', 'active']);
  });

  test('is found at their new address, and gets no second account', async () => {
    const { importLines, people, domain, otto } = await aMonthLater();

    await importLines('002,Otto Pike,o.pike@,Leeds', NEWCOMER);

    expect(await people()).toMatchObject([{}, { id: otto.id, email: `o.pike${domain}` }, {}]);
  });
});

describe('a known employee number with another address', () => {
  test('corrects that of someone who never signed in, and invites them there', async () => {
    const { importLines, people, domain, edda } = await aMonthLater();

    await importLines('1,Edda Marsh,e.marsh@,Leeds');

    expect(await people()).toMatchObject([{ id: edda.id, email: `e.marsh${domain}` }, {}, {}]);
    expect(await office.mailTo(`e.marsh${domain}`)).toHaveLength(1);
  });

  test('only asks someone who has trips, and only once', async () => {
    const { importLines, people, domain, edda } = await aMonthLater();
    await office.addScoredTrip(edda);

    await importLines('001,Edda Voss,e.voss@,Leeds');

    expect(await people()).toMatchObject([
      { email: edda.email, newEmail: `e.voss${domain}` },
      {},
      {},
    ]);
    expect((await importLines('001,Edda Voss,e.voss@,Leeds')).text).toContain('changed nobody');
  });

  test('is left out if the name is another too', async () => {
    const { preview } = await aMonthLater();

    expect((await preview('001,Ivo Roy,ivo@,Hull')).text).toContain('“001” belongs to Edda Voss');
  });

  test('is a newcomer’s if the name is another and its holder has left', async () => {
    const { importLines, deactivate, edda } = await aMonthLater();
    await deactivate(edda);

    expect((await importLines('001,Ivo Roy,ivo@,Hull')).text).toContain('1 invited.');
  });
});
