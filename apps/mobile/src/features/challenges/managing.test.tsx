import { act, screen, waitFor } from '@testing-library/react-native';
import { aFleet, inDays, openChallenges } from '../../../test/aFleet';
import { backend } from '../../../test/backend';
import { lostReply, serverError } from '../../../test/replies';
import { pickDate, press, typeInto } from '../../../test/showApp';

const CARD = /^Smooth fortnight,/;

const group = (name) => screen.findByTestId(`${name}-challenges`);
const challengesOf = (user) => backend.as(user).read('/challenges');

async function setDate(label, date) {
  await press(new RegExp(`^${label}`));
  await pickDate(date);
}

async function openChallenge(fields = {}) {
  const fleet = await aFleet();
  await fleet.addChallenge(fields);
  const app = await openChallenges(fleet.manager);
  await press(CARD);
  return { ...fleet, ...app };
}

describe('a new challenge', () => {
  async function startForm() {
    const fleet = await aFleet();
    const app = await openChallenges(fleet.manager);
    await press('New challenge');
    await typeInto('Title', 'Spring cup');
    return { ...fleet, ...app };
  }

  test('reaches the drivers with every field', async () => {
    const { driver } = await startForm();

    await press('Distraction', 'radio');
    await setDate('Start date', inDays(2));
    await setDate('End date', inDays(9));
    await typeInto('Minimum distance (km)', '62,5');
    await typeInto('Reward', 'A day off');
    await press('Publish');
    await group('open');

    expect(await challengesOf(driver)).toMatchObject([
      {
        title: 'Spring cup',
        metric: 'distraction',
        startDate: inDays(2),
        endDate: inDays(9),
        minDistanceKm: 62.5,
        maxSetAsideShare: 0.2,
        rewardText: 'A day off',
      },
    ]);
  });

  test.each([
    ['Start date', -1, 'The start date cannot be in the past.'],
    ['End date', 0, 'The end date must be after the start date.'],
    ['End date', 90, 'A challenge lasts at most 90 days.'],
  ])('is refused with its %s %i days from now', async (label, days, message) => {
    await startForm();

    await setDate(label, inDays(days));
    await press('Publish');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['Title', 'Go', 'Use at least 3 characters.'],
    ['Minimum distance (km)', '', 'Enter a plain number, such as 1500.'],
    ['Minimum distance (km)', '1,000', 'Enter a plain number, such as 1500.'],
    ['Minimum distance (km)', '100001', 'Enter 100,000 or less.'],
  ])('is refused with the %s “%s”', async (label, text, message) => {
    await startForm();

    await typeInto(label, text);
    await press('Publish');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('shows a wrong date together with a wrong number', async () => {
    await startForm();

    await typeInto('Minimum distance (km)', 'far');
    await setDate('End date', inDays(0));
    await press('Publish');

    expect(await screen.findAllByRole('alert')).toHaveLength(2);
  });

  test('loses its end date’s error when an earlier start puts it right', async () => {
    await startForm();
    await setDate('Start date', inDays(40));
    await press('Publish');
    await screen.findByRole('alert');

    await setDate('Start date', inDays(1));

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('offers no choice of teams in a company that has none', async () => {
    await startForm();

    expect(screen.queryByText('Who can join')).toBeNull();
  });

  test('keeps what was typed when the server fails', async () => {
    const { phone, dialogs } = await startForm();
    phone.network.meddle(/POST \/challenges/, serverError);

    await press('Publish');

    await waitFor(() => expect(dialogs.alerts).toHaveLength(1));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring cup');
  });

  test('is not doubled by publishing again after a lost reply', async () => {
    const { phone, dialogs, manager } = await startForm();
    const mendNetwork = phone.network.meddle(/POST \/challenges/, lostReply);
    await press('Publish');
    await waitFor(() => expect(dialogs.alerts).toHaveLength(1));
    mendNetwork();

    await press('Publish');
    await group('open');

    expect(await challengesOf(manager)).toHaveLength(1);
  });

  test('saved as a draft is hidden from drivers', async () => {
    const { driver } = await startForm();

    await press('Save as draft');

    expect(await group('drafts')).toHaveTextContent(/Spring cup/);
    expect(await challengesOf(driver)).toEqual([]);
  });
});

describe('in a company with teams', () => {
  async function startForm({ isLimited }) {
    const { id: companyId } = await backend.addCompany();
    const teams = ['North', 'South'].map((name) => ({ companyId, name }));
    const [north] = await backend.db.insertInto('teams').values(teams).returning('id').execute();
    const managedTeamIds = isLimited ? [north.id] : null;
    await openChallenges(await backend.addManager({ companyId, managedTeamIds }));
    await press('New challenge');
    await typeInto('Title', 'Depot cup');
  }

  test('a challenge is published for the chosen team, which its manager is not in', async () => {
    await startForm({ isLimited: false });

    await press('South', 'checkbox');
    await press('Publish');

    expect(await group('active')).toHaveTextContent(/\d{1,2} \w+ · South$/);
  });

  test('a limited manager is offered only their own', async () => {
    await startForm({ isLimited: true });

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('North');
    expect(screen.getByRole('checkbox')).toBeChecked();
  });
});

describe('a draft', () => {
  const DRAFT = { isDraft: true, startDate: inDays(5) };

  test('can be published', async () => {
    const { driver } = await openChallenge(DRAFT);

    await press('Publish');
    await group('open');

    expect(await challengesOf(driver)).toMatchObject([{ status: 'upcoming' }]);
  });

  test('can be deleted', async () => {
    const { dialogs } = await openChallenge(DRAFT);

    await press('Delete draft');
    await dialogs.answer(true);

    expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
  });
});

describe('a running challenge', () => {
  test('can be edited though its start has passed', async () => {
    await openChallenge();

    await press('Edit challenge');
    await typeInto('Reward', 'Two days off');
    await press('Save');

    expect(await screen.findByText('Two days off')).toBeOnTheScreen();
  });

  test('offers no change of its start or metric', async () => {
    await openChallenge();

    await press('Edit challenge');

    await screen.findByText(/its start and metric are fixed/);
    expect(screen.queryByRole('button', { name: /^Start date/ })).toBeNull();
    expect(screen.queryByRole('radio', { name: 'Distraction' })).toBeNull();
  });

  test('that another manager edits meanwhile says so, and then keeps both edits', async () => {
    const { manager, phone, dialogs } = await openChallenge();
    await press('Edit challenge');
    await typeInto('Reward', 'Two days off');
    const [challenge] = await challengesOf(manager);
    const theirs = { ...challenge, isDraft: false, title: 'Their title' };
    await backend.as(manager).put(`/challenges/${challenge.id}`, theirs);
    await act(() => phone.sync());

    await press('Save');
    await waitFor(() => expect(dialogs.alerts[0].message).toMatch(/^Another manager/));
    await press('Save');

    expect(await screen.findByText('Two days off')).toBeOnTheScreen();
    expect(await challengesOf(manager)).toMatchObject([{ title: 'Their title' }]);
  });

  test('cannot be given an end in the past', async () => {
    await openChallenge();

    await press('Edit challenge');
    await setDate('End date', inDays(-1));
    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The end date cannot be in the past.',
    );
  });

  test.each([
    ['End now', 'Provisional results'],
    ['Cancel challenge', 'Cancelled'],
  ])('is closed for good by “%s”', async (button, status) => {
    const { dialogs } = await openChallenge();

    await press(button);
    await dialogs.answer(true);

    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|End now|Cancel|Join/ })).toBeNull();
  });
});
