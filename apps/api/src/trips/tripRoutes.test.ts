import { expect, test } from 'vitest';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

async function aScoredDrive() {
  const driver = await backend.addDriver();
  const trip = await backend.addDrive(driver, SHORT_DRIVE);
  return { driver, phone: backend.as(driver), trip, path: `/trips/${trip.id}` };
}

test('a trip marked "passenger" is excluded', async () => {
  const { phone, path } = await aScoredDrive();

  const { body } = await phone.put(`${path}/exclusion`, { reason: 'passenger' });

  expect(body).toMatchObject({ status: 'excluded', excludedReason: 'passenger' });
});

test('undoing the mark gives back the trip as it was', async () => {
  const { phone, path } = await aScoredDrive();
  const before = await phone.read(path);
  await phone.put(`${path}/exclusion`, { reason: 'transit' });

  expect((await phone.delete(`${path}/exclusion`)).body).toEqual({
    ...before,
    choice: 'driving',
    choiceRevision: expect.any(Number),
    revision: expect.any(Number),
  });
});

test.each([
  ['car', 'scored'],
  ['truck', 'analysing'],
])('a trip that was scored as a car’s and is moved to a %s is %s', async (type, status) => {
  const { driver, phone, path } = await aScoredDrive();
  const { id: vehicleId } = await backend.addVehicle(driver, { type });

  expect((await phone.put(`${path}/vehicle`, { vehicleId })).body).toMatchObject({
    vehicleId,
    status,
  });
});

test('a trip whose samples are gone keeps its scores in another type of vehicle', async () => {
  const driver = await backend.addDriver();
  const trip = await backend.addScoredTrip(driver);
  const { id: vehicleId } = await backend.addVehicle(driver, { type: 'truck' });

  const { body } = await backend.as(driver).put(`/trips/${trip.id}/vehicle`, { vehicleId });

  expect(body).toMatchObject({ vehicleId, status: 'scored' });
});

test('a trip cannot be moved to the vehicle of another user', async () => {
  const { phone, path } = await aScoredDrive();
  const { id: vehicleId } = await backend.addVehicle(await backend.addDriver());

  expect((await phone.put(`${path}/vehicle`, { vehicleId })).status).toBe(404);
});

test('a trip moved to a truck is judged by the limits for trucks', async () => {
  backend.setContext({
    speedLimits: async (track, type) =>
      track.map(() => ({ kmh: type === 'truck' ? 60 : 90, source: 'road' })),
  });
  const { driver, phone, path } = await aScoredDrive();
  const truck = await backend.addVehicle(driver, { type: 'truck' });

  await phone.put(`${path}/vehicle`, { vehicleId: truck.id });
  await backend.finishJobs();

  expect((await phone.read(path)).events).toContainEqual(
    expect.objectContaining({ type: 'speeding', limitKmh: 60 }),
  );
});

test('deleting a trip erases it and its chunks', async () => {
  const { phone, path, trip } = await aScoredDrive();

  await phone.delete(path);

  const chunks = backend.db.selectFrom('tripChunks').select('seq').where('tripId', '=', trip.id);
  expect((await phone.get(path)).body.code).toBe('trip_deleted');
  expect(await chunks.execute()).toEqual([]);
});

test('deleting a trip is safe to repeat', async () => {
  const { phone, path, trip } = await aScoredDrive();
  await phone.delete(path);

  expect(await phone.delete(path)).toMatchObject({ status: 200, body: { deletedId: trip.id } });
});

test('retrying a trip that did not fail leaves it scored', async () => {
  const { phone, path } = await aScoredDrive();

  expect((await phone.post(`${path}/retry`)).body.status).toBe('scored');
});

test('a mark that is sent again cannot claim a revision that is yet to come', async () => {
  const driver = await backend.addDriver();
  const { id } = await backend.addScoredTrip(driver);

  const path = `/trips/${id}/exclusion?asOf=999999999999999`;
  const { body } = await backend.as(driver).put(path, { reason: 'other' });

  expect(body.excludedReason).toBe('other');
  expect(body.choiceRevision).toBeLessThan(body.revision);
});
