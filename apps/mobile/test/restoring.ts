import { aDrive } from '@fleet/drives';
import { aDriverReadyToDrive, backend } from './backend';
import { aShortDrive } from './drives';
import { aPhoneSignedInAs } from './TestPhone';

// For tests that restore the server from a dump. Their backend has no worker.

const PULL = /^GET \/trips\?/;
const thenScore = (send) => send().finally(backend.finishJobs);

export const aHardStop = () =>
  aDrive()
    .cruise({ kmh: 80, minutes: 3 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 80, minutes: 3 })
    .stop();

export async function aDriverWithAPhone() {
  const driver = await aDriverReadyToDrive();
  return { driver, server: backend.as(driver), phone: await aPhoneSignedInAs(driver) };
}

export async function record(phone, drive = aShortDrive()) {
  const earlierIds = await phone.db.trips.ids();
  // Scored at once, or the phone would wait some seconds for that.
  const stopScoring = phone.network.meddle(/\/end$/, thenScore);
  await phone.drive(drive);
  await phone.settle();
  stopScoring();
  return (await phone.db.trips.ids()).find((id) => !earlierIds.includes(id));
}

export async function edit(phone, change) {
  await phone.account.edit(change);
  await phone.settle();
}

/** One sync notices, the next sends, and those that follow bring the results. */
export async function catchUp(...phones) {
  // A trip that is sent again is pulled once unscored, and then scored without more waiting.
  const stops = phones.map(({ network }) => network.meddle(PULL, thenScore));
  for (const phone of [...phones, ...phones, ...phones]) await phone.settle();
  stops.forEach((stopScoring) => stopScoring());
}

export function blockPulls(phone) {
  return phone.network.meddle(PULL, () => Promise.reject(new TypeError('No signal')));
}
