import { defaultVehicle, recordedShifts } from '@fleet/domain';
import { readProfile } from '../../data/overview';
import type { Profile, Vehicle } from '../../replies';
import type { AccountParts } from '../accountParts';
import { detectionChanged, type OffReason } from '../state/detectionSlice';
import { STORAGE_LIMIT_BYTES } from './makeRoom';
import { readPausedUntil } from './pausedUntil';

/** Starts or stops detection to match the driver's settings. */
export async function steerRecorder(account: AccountParts): Promise<void> {
  const { services, store } = account;
  try {
    await startOrStop(account);
  } finally {
    // On a full disk the recorder cannot save its settings, and only its status says why.
    store.dispatch(detectionChanged({ recorder: await services.recorder.getStatus() }));
  }
}

async function startOrStop(account: AccountParts): Promise<void> {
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
  store.dispatch(detectionChanged({ offReason }));
  await recorder.stopDetection();
}

async function start(
  { services, store, t, db, userId }: AccountParts,
  profile: Profile,
  vehicle: Vehicle,
): Promise<void> {
  const { recorder, phone } = services;
  const journalLimitBytes = Math.max(0, STORAGE_LIMIT_BYTES - (await db.sizeInBytes()));
  store.dispatch(detectionChanged({ offReason: null, journalLimitBytes }));
  await recorder.startDetection({
    userId,
    vehicleId: vehicle.id,
    deviceModel: phone.model,
    deviceOs: phone.os,
    journalLimitBytes,
    remindersOn: profile.notificationsOn,
    shifts: recordedShifts(profile.workingHours),
    pausedUntil: await readPausedUntil(db),
    texts: t('notifications.recorder', { returnObjects: true }),
  });
}
