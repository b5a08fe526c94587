import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aDriverReadyToDrive, backend } from '../../apps/mobile/test/backend';
import { serverError } from '../../apps/mobile/test/replies';
import { openTab, pickTime, press, showApp, typeInto } from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const NINE_TO_FIVE = { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };
const WEEKENDS = { ...NINE_TO_FIVE, days: [6, 7] };

async function twoPhones() {
  const driver = await aDriverReadyToDrive({ workingHours: NINE_TO_FIVE });
  const vehicle = await backend.addVehicle(driver, { name: 'Spare' });
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  return { phone, other: backend.as(driver), vehicle };
}

async function openFromProfile(row) {
  await openTab('Profile');
  await press(row);
  await screen.findByRole('button', { name: 'Save' });
}

async function renameSpareVehicle() {
  await press(/^Active vehicle/);
  await press(/^Edit Spare,/);
  await typeInto('Name', 'Renamed');
}

/** The other phone's change arrives while the form is still open. */
async function save(phone) {
  await act(() => phone.sync());
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  await act(() => phone.sync());
}

describe('promise: a form keeps what another phone changed after it was opened', () => {
  test('a new name keeps the alias', async () => {
    const { phone, other } = await twoPhones();
    await openFromProfile(/^Display alias/);
    await other.patch('/me', { alias: 'Night Owl' });

    await typeInto('Name', 'Ada King');
    await save(phone);

    expect(await other.read('/me')).toMatchObject({ displayName: 'Ada King', alias: 'Night Owl' });
  });

  test('a vehicle’s new name keeps its plate and type', async () => {
    const { phone, other, vehicle } = await twoPhones();
    await renameSpareVehicle();
    const changes = { type: 'truck', fuel: 'diesel', plate: 'AB12 CDE' };
    await other.put(`/vehicles/${vehicle.id}`, { name: 'Spare', ...changes });

    await save(phone);

    expect((await other.read('/vehicles'))[1]).toMatchObject({ name: 'Renamed', ...changes });
  });

  test('a new start of the shift keeps its days', async () => {
    const { phone, other } = await twoPhones();
    await openFromProfile(/^Working hours/);
    await other.patch('/me', { workingHours: WEEKENDS });

    await press(/^Start/);
    await pickTime(6);
    await save(phone);

    expect((await other.read('/me')).workingHours).toEqual({ ...WEEKENDS, startMinute: 6 * 60 });
  });

  test('working hours that were not touched stay switched off', async () => {
    const { phone, other } = await twoPhones();
    await openFromProfile(/^Working hours/);
    await other.patch('/me', { workingHours: null });

    await save(phone);

    expect((await other.read('/me')).workingHours).toBeNull();
    expect(await phone.db.refusedEdits.list()).toEqual([]);
  });
});

describe('promise: a refused edit is told, and only its subject is pulled again', () => {
  test('a change to a vehicle that another phone deleted', async () => {
    const { phone, other, vehicle } = await twoPhones();
    await renameSpareVehicle();
    await other.delete(`/vehicles/${vehicle.id}`);

    await save(phone);

    expect((await other.read('/vehicles'))[1].name).toBe('Spare');
    await press('Back');
    expect(await screen.findByText(/change to a vehicle was not saved/)).toBeOnTheScreen();
  });

  test('a change to working hours that another phone switched off', async () => {
    const { phone, other } = await twoPhones();
    await openFromProfile(/^Working hours/);
    await other.patch('/me', { workingHours: null });

    await press('Friday', 'checkbox');
    await save(phone);

    expect((await other.read('/me')).workingHours).toBeNull();
    expect(await screen.findByText(/working hours was not saved/)).toBeOnTheScreen();
  });

  test('choosing a vehicle that another phone deleted', async () => {
    const { phone, other, vehicle } = await twoPhones();
    await other.delete(`/vehicles/${vehicle.id}`);

    await act(() => phone.account.edit({ type: 'chooseDefaultVehicle', vehicleId: vehicle.id }));
    await act(() => phone.sync());

    expect(await screen.findByText(/default vehicle could not be changed/)).toBeOnTheScreen();
  });

  test('a change to a trip, even if the first try to pull it fails', async () => {
    const driver = await aDriverReadyToDrive();
    const { id: tripId } = await backend.addScoredTrip(driver);
    const phone = await aPhoneSignedInAs(driver);
    const mend = phone.network.meddle(new RegExp(`GET /trips/${tripId}`), serverError);
    await phone.account.edit({ type: 'assignVehicle', tripId, vehicleId: randomUUID() });
    await phone.sync();
    mend();
    phone.network.requests.length = 0;

    await phone.sync();

    const pulls = phone.network.requests.filter((request) => request.startsWith('GET /trips'));
    expect(pulls).toEqual([`GET /trips/${tripId}`]);
    expect((await phone.db.trips.find(tripId)).vehicleId).toBeNull();
  });
});
