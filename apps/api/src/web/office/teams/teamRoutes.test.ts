import { expect, test } from 'vitest';
import { addTeam } from '../../../../test/teams.ts';
import { newAddress, useTestOffice } from '../../../../test/useTestOffice.ts';

const office = await useTestOffice();

async function aCompanyWithATeam() {
  const { companyId, admin, path } = await office.aCompany();
  const north = await addTeam(office.db, companyId);
  return {
    companyId,
    admin,
    path,
    north,
    northPath: `${path}/teams/${north.id}`,
    readAudit: async () => (await admin.get(`${path}/audit`)).rows,
  };
}

const profileOf = (user) => office.as(user).read('/me');
const saying = (...texts) => texts.map((text) => expect.stringContaining(text));

test('a company with no teams hears of them only in the tab where the first is made', async () => {
  const { companyId, admin, path } = await office.aCompany();
  const { id } = await office.addManager({ companyId });

  for (const page of ['people', 'people/new', `people/${id}`]) {
    expect((await admin.get(`${path}/${page}`)).text.match(/team\w*/gi)).toEqual(['Teams']);
  }
});

test('a name that differs only in case or spaces makes no second team', async () => {
  const { admin, path } = await aCompanyWithATeam();

  const page = await admin.post(`${path}/teams`, { name: ' NORTH   depot' });

  expect(page.rows).toEqual(saying('North depot'));
  expect(page.text).toContain('Another team has this name.');
});

test('a second tab is told of a rename, instead of undoing it', async () => {
  const { admin, northPath } = await aCompanyWithATeam();
  const secondTab = await admin.openForm(`${northPath}/rename`);
  await admin.post(`${northPath}/rename`, { name: 'Leeds' });

  const page = await secondTab({ name: 'York' });

  expect(page.text).toContain('It is now “Leeds”');
});

test('a team cannot take another’s name', async () => {
  const { companyId, admin, northPath } = await aCompanyWithATeam();
  await addTeam(office.db, companyId, 'Leeds');

  const page = await admin.post(`${northPath}/rename`, { name: 'leeds' });

  expect(page.text).toContain('Another team has this name.');
});

test('pasted addresses are read from spreadsheet rows and from a list of recipients', async () => {
  const { companyId, admin, north, northPath } = await aCompanyWithATeam();
  const [ann, bob] = [await office.addDriver({ companyId }), await office.addDriver({ companyId })];
  const addresses = `Name\tE-mail\r\nAnn\t${ann.email.toUpperCase()}\r\n"Hart, Bob" <${bob.email}>;`;

  await admin.post(`${northPath}/people`, { addresses });

  expect([await profileOf(ann), await profileOf(bob)]).toMatchObject([
    { team: north },
    { team: north },
  ]);
});

test('a pasted address that is not the company’s is left in the form, and moves nobody', async () => {
  const { companyId, admin, northPath } = await aCompanyWithATeam();
  const [ours, theirs] = [await office.addDriver({ companyId }), await office.addDriver()];

  const page = await admin.post(`${northPath}/people`, {
    addresses: `${ours.email} ${theirs.email}`,
  });

  expect(page.html).toContain(`>${theirs.email}</textarea>`);
  expect(page.text).toContain('Found and put in the team: 1 person.');
  expect((await profileOf(theirs)).team).toBeNull();
});

test('moving ticked people is audited once, and returns to the same list', async () => {
  const { companyId, admin, path, north, readAudit } = await aCompanyWithATeam();
  const { id, email } = await office.addDriver({ companyId });
  await office.addDriver({ companyId, displayName: 'Unticked' });
  const move = () => admin.post(`${path}/people/team?team=none`, { team: north.id, [id]: 'on' });

  const [page] = await Promise.all([move(), move()]);

  expect(page.rows).toEqual(saying('Unticked'));
  expect(await readAudit()).toEqual(saying(`Changed the team of ${email} (No team → North depot)`));
});

test('another company’s team can be neither joined, managed nor deleted', async () => {
  const { north, northPath, admin: itsAdmin } = await aCompanyWithATeam();
  const { companyId, admin, path } = await office.aCompany();
  const manager = await office.addManager({ companyId });

  await admin.post(`${path}/people/team`, { team: north.id, [manager.id]: 'on' });
  await admin.post(`${path}/people/${manager.id}/role`, {
    role: 'manager',
    scope: 'teams',
    [north.id]: 'on',
  });
  await admin.post(`${path}/teams/${north.id}/delete`);

  expect(await profileOf(manager)).toMatchObject({ team: null, managedTeams: [] });
  expect((await itsAdmin.get(northPath)).status).toBe(200);
});

test('a manager can be limited as they are invited', async () => {
  const { admin, path, north, readAudit } = await aCompanyWithATeam();
  const invitee = { email: newAddress(), displayName: 'Sam', role: 'manager' };

  await admin.post(`${path}/people`, {
    ...invitee,
    team: north.id,
    scope: 'teams',
    [north.id]: 'on',
  });

  expect(await readAudit()).toEqual(
    saying('manages (the whole company → North depot)', '(No team → North depot)', 'Invited'),
  );
});

test('a page that was opened before a manager was limited cannot undo that', async () => {
  const { companyId, admin, path, north } = await aCompanyWithATeam();
  const manager = await office.addManager({ companyId });
  const personPath = `${path}/people/${manager.id}`;
  const save = await admin.openForm(personPath, `${personPath}/role`);
  await save({ role: 'manager', team: 'none', scope: 'teams', [north.id]: 'on' });

  await save({ role: 'manager', team: north.id, scope: 'company' });

  expect(await profileOf(manager)).toMatchObject({
    isLimitedToTeams: true,
    team: { id: north.id },
  });
});

test('deleting a manager’s only team leaves them managing nobody', async () => {
  const { companyId, admin, north, northPath } = await aCompanyWithATeam();
  await addTeam(office.db, companyId, 'South depot');
  const manager = await office.addManager({
    companyId,
    teamId: north.id,
    managedTeamIds: [north.id],
  });
  expect((await admin.get(`${northPath}/delete`)).text).toContain(
    'Morgan Manager will manage nobody',
  );

  const page = await admin.post(`${northPath}/delete`);

  expect(await profileOf(manager)).toMatchObject({
    team: null,
    managedTeams: [],
    isLimitedToTeams: true,
  });
  expect(page.text).toContain('Of nobody, until you choose their teams: Morgan Manager');
});

test('deleting a team that is gone says so, and is not logged', async () => {
  const { admin, northPath, readAudit } = await aCompanyWithATeam();
  await admin.post(`${northPath}/delete`);

  expect((await admin.post(`${northPath}/delete`)).text).toContain('had already been deleted');
  expect(await readAudit()).toEqual(saying('Deleted a team (North depot)'));
});
