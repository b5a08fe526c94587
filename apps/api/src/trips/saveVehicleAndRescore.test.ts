import { expect, test } from 'vitest';
import { SHORT_DRIVE } from '../../test/drives.ts';
import { aVehicleForm } from '../../test/factories.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

function setLimits(kmhByType) {
  backend.setContext({
    speedLimits: async (track, type) =>
      track.map(() => ({ kmh: kmhByType[type], source: 'legal' })),
  });
}

async function aLawfulDriveInACar() {
  setLimits({ car: 130, truck: 60 });
  const driver = await backend.addDriver();
  const phone = backend.as(driver);
  const car = await backend.addVehicle(driver, { type: 'car' });
  const trip = await backend.addDrive(driver, SHORT_DRIVE);
  await phone.put(`/trips/${trip.id}/vehicle`, { vehicleId: car.id });

  async function speedingAfterEditing(vehicle, fields) {
    await phone.put(`/vehicles/${vehicle.id}`, aVehicleForm(fields));
    await backend.finishJobs();
    const { events } = await phone.read(`/trips/${trip.id}`);
    return events.filter(({ type }) => type === 'speeding');
  }
  return { driver, car, speedingAfterEditing };
}

test('a car that becomes a truck has its trips judged by the limits for trucks', async () => {
  const { car, speedingAfterEditing } = await aLawfulDriveInACar();

  expect(await speedingAfterEditing(car, { type: 'truck' })).toContainEqual(
    expect.objectContaining({ limitKmh: 60, limitSource: 'legal' }),
  );
});

test('putting a wrong type right takes its speeding away', async () => {
  const { car, speedingAfterEditing } = await aLawfulDriveInACar();
  await speedingAfterEditing(car, { type: 'truck' });

  expect(await speedingAfterEditing(car, { type: 'car' })).toEqual([]);
});

test('a new name scores nothing again', async () => {
  const { car, speedingAfterEditing } = await aLawfulDriveInACar();
  setLimits({ car: 60 });

  expect(await speedingAfterEditing(car, { type: 'car', name: 'Runabout' })).toEqual([]);
});

test("another vehicle's new type scores nothing again", async () => {
  const { driver, speedingAfterEditing } = await aLawfulDriveInACar();
  const other = await backend.addVehicle(driver, { type: 'van' });
  setLimits({ car: 60 });

  expect(await speedingAfterEditing(other, { type: 'truck' })).toEqual([]);
});
