import { REASONS_FOR } from '@fleet/domain';
import { SHORT_DRIVE } from './drives.ts';

/** A company in which a driver has disputed the first event of a type in one real drive. */
export async function aDisputedDrive(backend, { drive = SHORT_DRIVE, type = 'harsh_brake' } = {}) {
  const manager = await backend.addManager();
  const driver = await backend.addDriver({ companyId: manager.companyId, displayName: 'Sam' });
  await backend.addVehicle(driver);
  const trip = await backend.addDrive(driver, drive);
  const request = {
    eventId: trip.events.find((event) => event.type === type).id,
    reason: REASONS_FOR[type][0],
  };
  const send = () => backend.as(driver).post(`/trips/${trip.id}/disputes`, request);
  const readWaiting = () => backend.as(manager).read('/disputes');
  await send();
  const [dispute] = await readWaiting();

  return {
    manager,
    driver,
    trip,
    dispute,
    send,
    readWaiting,
    readTrip: () => backend.as(driver).read(`/trips/${trip.id}`),
    decide: (decision, decider = manager) =>
      backend.as(decider).put(`/disputes/${dispute.id}/decision`, { decision }),
  };
}
