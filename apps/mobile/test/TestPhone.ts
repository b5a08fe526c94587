import { Q } from '@nozbe/watermelondb';
import { readdirSync } from 'node:fs';
import { loadTokens, saveTokens } from '../src/api/tokens';
import { startRuntime, type Runtime } from '../src/runtime/startRuntime';
import { aDriverReadyToDrive, backend } from './backend';
import { aShortDrive } from './drives';
import { deviceServices, TestDevice } from './TestDevice';

const phonesInUse: TestPhone[] = [];

afterEach(() => Promise.all(phonesInUse.splice(0).map((phone) => phone.discard())));

/** The app's real runtime and encrypted database, on stand-ins for the device, against the real API. */
export class TestPhone extends TestDevice {
  runtime: Runtime;

  constructor(options?) {
    super(backend, options);
    jest.spyOn(this.permissions, 'openSettings');
    this.runtime = startRuntime(deviceServices(this));
    phonesInUse.push(this);
  }

  get account() {
    return this.runtime.session.account;
  }

  get db() {
    return this.account.db;
  }

  get state() {
    return this.runtime.store.getState();
  }

  async signIn({ email }) {
    this.emailToType = email;
    await this.runtime.session.signIn();
    await this.sync();
  }

  sync() {
    return this.runtime.wake();
  }

  /** Plays a made-up drive to the recorder. The app does the rest by itself. */
  drive(drive) {
    return this.recorder.play(drive.samples(), { timeZone: this.handset.timeZone() });
  }

  /** Syncs until all that can be sent is scored. */
  async settle() {
    await this.sync();
    await backend.finishJobs();
    await this.sync();
  }

  async goOnline() {
    this.network.setAirplaneMode(false);
    await this.settle();
  }

  async setDiskFull(isFull) {
    this.storage.disk.isFull = isFull;
    this.recorder.setFailure(isFull ? 'storage_full' : 'none');
    await this.sync();
  }

  /** The statuses of the stored trips, oldest first. */
  async tripStatuses() {
    return (await this.db.trips.list(Q.sortBy('startAt'))).map((trip) => trip.status);
  }

  /** Leaves the phone offline, with an access token that the server no longer takes. */
  async stayOfflineUntilTokenExpires() {
    await this.relaunch(async () => {
      const tokens = await loadTokens(this.secrets);
      await saveTokens(this.secrets, { ...tokens, accessToken: 'expired' });
      this.network.setAirplaneMode(true);
    });
  }

  /** Ends the app's process, does something meanwhile, and launches it again. */
  async relaunch(meanwhile = async () => {}) {
    await this.runtime.stop();
    await meanwhile();
    this.runtime = startRuntime(deviceServices(this));
    await this.sync();
  }

  /** As on an iPhone, only the keystore is left of the last installation. */
  reinstall() {
    return this.relaunch(async () => {
      for (const file of readdirSync(this.folder)) this.storage.sqlCipher.deleteFile(file);
      await this.recorder.stopDetection();
    });
  }

  async discard() {
    await this.runtime.stop();
    this.erase();
  }
}

export async function aPhoneSignedInAs(user, options?) {
  const phone = new TestPhone(options);
  await phone.signIn(user);
  return phone;
}

/** The phone is still in airplane mode. */
export async function aPhoneWithAnUnsentTrip() {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  phone.network.setAirplaneMode(true);
  await phone.drive(aShortDrive());
  await phone.sync();
  const [tripId] = await phone.db.trips.ids();
  return { driver, phone, tripId };
}
