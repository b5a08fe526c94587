import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { aClosingFleet, times } from '../../../../test/closingFleet.ts';
import { anEvent } from '../../../../test/factories.ts';
import { aReportedFleet } from '../../../../test/reportedFleet.ts';
import { addTeam } from '../../../../test/teams.ts';
import { useTestDesk } from '../../../../test/useTestDesk.ts';
import { aWonChallenge } from '../../../../test/wonChallenge.ts';

const desk = await useTestDesk();
const fleet = await aReportedFleet(desk);
const { companyId } = fleet.manager;
const manager = await desk.aManager({ companyId });
const frenchManager = await desk.aManager({ companyId }, 'fr-FR');
const northManager = await desk.aManager({ companyId, managedTeamIds: [fleet.north.id] });

const MONTH = '/manager?weeks=4';

async function download(browser, delimiter = ',') {
  const { html } = await browser.get('/manager/report.csv?weeks=4');
  return parse(html, { delimiter }).map((row) => row.filter(Boolean).join('|'));
}

describe('the page', () => {
  test('answers its three questions in words', async () => {
    const { text } = await manager.get(MONTH);

    expect(text).toContain('getting safer? Yes The safety score improved from 6.0 to 7.5.');
    expect(text).toContain('=South The safety score there is 6.0, against 9.0 for North <depot>.');
    expect(text).toContain(
      'work on? Harsh braking It is the commonest event, at 100 per 100 hours',
    );
  });

  test('is in French for a French browser', async () => {
    expect((await frenchManager.get(MONTH)).text).toContain(
      'Oui La note de sécurité s’est améliorée, passant de 6,0 à 7,5.',
    );
  });

  test('sets the teams side by side, each beside its period before', async () => {
    expect((await manager.get(MONTH)).text).toMatch(
      /=South 6.0 up from 5.0 .* North <depot> 9.0 up from 7.0/,
    );
  });

  test('shows a week with no figures as dashes, never as zero', async () => {
    expect((await manager.get(MONTH)).text).toMatch(/21 Dec 2026 — — — .* 28 Dec 2026 7.5 10.0/);
  });

  test('gives each condition’s rate beside its period before', async () => {
    expect((await manager.get(MONTH)).text).toContain('Weekday 100 down from 200');
  });

  test('calls what follows a challenge a change', async () => {
    desk.setClock('2026-12-20T12:00:00Z');
    const other = await aClosingFleet(desk);
    const twoStops = { startAt: '2026-12-16T10:00:00Z', events: [anEvent(), anEvent()] };
    const entrants = await other.addDrivers(times(5, twoStops));
    await other.addChallenge(entrants, { endDate: '2027-01-03' });
    for (const driver of entrants) await other.drive(driver, { events: [anEvent()] });
    await other.close();

    const { text } = await (await desk.atDesk(other.manager)).get(MONTH);

    expect(text).toMatch(/changes, not effects.* Smooth fortnight 200 100 —/);
  });

  test('can be of one team', async () => {
    const { text } = await manager.get(`${MONTH}&team=${fleet.south.id}`);

    expect(text).toContain('Safety report · =South');
    expect(text).toContain('The safety score improved from 5.0 to 6.0.');
  });

  test('says why a new company has no figures, and when the next week closes', async () => {
    const { text } = await (await desk.aManager()).get('/manager');

    expect(text).toMatch(/a figure needs 5 drivers.* The next closes on 7 Jan 2027/);
  });

  test('says nothing of teams to a company that has none', async () => {
    const other = await aReportedFleet(desk);
    await desk.db.deleteFrom('teams').where('companyId', '=', other.manager.companyId).execute();

    const { text } = await (await desk.atDesk(other.manager)).get(MONTH);

    expect(text).toContain('improved from 6.0 to 7.5');
    expect(text).not.toMatch(/team/i);
  });
});

describe('a manager of one team', () => {
  test('sees its figures, and nothing of the other', async () => {
    const { text } = await northManager.get(MONTH);

    expect(text).toContain('The safety score improved from 7.0 to 9.0.');
    expect([text, ...(await download(northManager))].join()).not.toMatch(/South|7\.5/);
  });

  test('has no teams to choose from or compare', async () => {
    expect((await northManager.get(MONTH)).text).not.toMatch(/teams/i);
  });

  test.each(['/manager', '/manager/report.csv'])('cannot ask %s for the other', async (path) => {
    expect((await northManager.get(`${path}?team=${fleet.south.id}`)).status).toBe(404);
  });
});

describe('the CSV', () => {
  test('is saved under the period’s dates', async () => {
    const { headers } = await manager.get('/manager/report.csv?weeks=4');

    expect(headers.get('content-disposition')).toBe(
      'attachment; filename="safety-report_2026-12-07_2027-01-03.csv"',
    );
  });

  test('has both periods’ totals', async () => {
    expect(await download(manager)).toContain('Safety|out of 10|7.5|6.0');
  });

  test('has semicolons and decimal commas in French', async () => {
    expect(await download(frenchManager, ';')).toContain('Sécurité|sur 10|7,5|6,0');
  });

  test('keeps a team’s name from running as a formula', async () => {
    expect(await download(manager)).toContainEqual(expect.stringMatching(/^'=South\|6.0\|5.0/));
  });
});

describe('more results than are listed', () => {
  async function aKeenCompany() {
    const keen = await desk.aManager();
    const [north, south] = [
      await addTeam(desk.db, keen.companyId),
      await addTeam(desk.db, keen.companyId, 'South'),
    ];
    await desk.addChallenge(keen, {
      title: 'North cup',
      startDate: '2026-11-02',
      teamIds: [north.id],
    });
    for (let count = 0; count < 20; count++) {
      await desk.addChallenge(keen, { startDate: '2026-12-07', teamIds: [south.id] });
    }
    return { keen, north };
  }

  test('are not left out silently', async () => {
    const { keen } = await aKeenCompany();

    expect((await keen.get('/manager')).text).toContain('Only the latest 20 are listed');
  });

  test('do not crowd out those of another team', async () => {
    const { keen, north } = await aKeenCompany();

    expect((await keen.get(`/manager?team=${north.id}`)).text).toContain('North cup');
  });
});

describe('a won challenge', () => {
  async function aClaimedPrize(fields = {}) {
    const won = await aWonChallenge(desk, await desk.addManager(fields));
    const browser = await desk.atDesk(won.manager);
    const page = await browser.get('/manager');
    const [givePath] = page.html.match(/\/manager\/prizes\/[\w-]+\/given/);
    return { browser, page, givePath };
  }

  test('shows its winner by alias, and by name only as the prize’s claimant', async () => {
    const { browser, page } = await aClaimedPrize();

    expect(page.text).toMatch(/1 prize to give.* 1\. Night Owl .*Sam Okafor has claimed the prize/);
    expect((await download(browser)).join()).not.toContain('Sam Okafor');
  });

  test.each([
    ['km', '161 km'],
    ['miles', '100 mi'],
  ])('gives distances in the manager’s %s', async (units, distance) => {
    expect((await aClaimedPrize({ units })).page.text).toContain(distance);
  });

  test('has its prize marked as given, also by a double click', async () => {
    const { browser, givePath } = await aClaimedPrize();

    const [, { text }] = await Promise.all([browser.post(givePath), browser.post(givePath)]);

    expect(text).toContain('Given to Sam Okafor on 7 Jan 2027.');
    expect(text).not.toContain('prize to give');
  });

  test('cannot have its prize given by another company’s manager', async () => {
    expect((await manager.post((await aClaimedPrize()).givePath)).status).toBe(404);
  });
});
