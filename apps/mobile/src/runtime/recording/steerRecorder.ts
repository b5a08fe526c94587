import { defaultVehicle } from '@fleet/domain';
import { readProfile } from '../../data/overview';
import type { Profile, Vehicle } from '../../replies';
import type { AccountParts } from '../accountParts';
import { detectionChanged, type OffReason } from '../state/detectionSlice';
import { STORAGE_LIMIT_BYTES } from './makeRoom';
import { readPausedUntil } from './pausedUntil';

/** Starts or stops detection to match the driver's settings. */
export async function steerRecorder(account: AccountParts): Promise<void> {
  const profile = await readProfile(account.db);
  const vehicle = defaultVehicle(await account.db.vehicles.list());

  if (!profile?.onboardedAt) return stop(account, 'not_set_up');
  if (profile.deletionRequestedAt) return stop(account, 'deletion_requested');
  if (!profile.autoDetect) return stop(account, 'switched_off');
  if (!vehicle) return stop(account, 'no_vehicle');
  // Started even without permissions, because the recorder is what reminds the driver of them.
  return start(account, profile, vehicle);
}

async function stop(
  { services: { recorder }, store }: AccountParts,
  offReason: OffReason,
): Promise<void> {
  await recorder.stopDetection();
  store.dispatch(detectionChanged({ offReason, recorder: await recorder.getStatus() }));
}

async function start(
  { services, store, t, db, userId }: AccountParts,
  profile: Profile,
  vehicle: Vehicle,
): Promise<void> {
  const { recorder, phone } = services;
  await recorder.startDetection({
    userId,
    vehicleId: vehicle.id,
    deviceModel: phone.model,
    deviceOs: phone.os,
    journalLimitBytes: Math.max(0, STORAGE_LIMIT_BYTES - (await db.sizeInBytes())),
    remindersOn: profile.notificationsOn,
    workingHours: profile.workingHours ?? undefined,
    pausedUntil: await readPausedUntil(db),
    texts: t('notifications.recorder', { returnObjects: true }),
  });
  store.dispatch(detectionChanged({ offReason: null, recorder: await recorder.getStatus() }));
}
