import { createReplayRecorder } from '@fleet/recorder/dev';
import { Q } from '@nozbe/watermelondb';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encryptedDatabases } from '../src/data/sqlite/encryptedDatabases';
import type { Services } from '../src/runtime/services';
import { startRuntime, type Runtime } from '../src/runtime/startRuntime';
import { loadTokens, saveTokens } from '../src/session/tokens';
import { aDriverReadyToDrive, backend } from './backend';
import { aShortDrive } from './drives';
import { fileSqlCipher } from './fileSqlCipher';
import {
  aClock,
  aHandset,
  aKeystore,
  aNetwork,
  aNotificationCentre,
  somePermissions,
} from './standIns';

const randomKey = () => randomBytes(32).toString('hex');
const phonesInUse: TestPhone[] = [];

afterEach(() => Promise.all(phonesInUse.splice(0).map((phone) => phone.discard())));

/** The app's real runtime and encrypted database, on stand-ins for the device, against the real API. */
export class TestPhone {
  folder = mkdtempSync(join(tmpdir(), 'fleet-phone-'));
  storage = fileSqlCipher(this.folder);
  secrets = aKeystore();
  clock = aClock();
  network = aNetwork();
  notifications = aNotificationCentre();
  handset = aHandset();
  recorder = createReplayRecorder({ randomUuid: randomUUID, randomKey });
  /** What was reported to monitoring. */
  faults = [];
  /** The address that the driver types on the hosted sign-in page. */
  emailToType = '';
  permissions;
  runtime: Runtime;

  constructor({ permissions = {} } = {}) {
    this.permissions = somePermissions(permissions);
    this.runtime = startRuntime(this.services());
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
    this.runtime = startRuntime(this.services());
    await this.sync();
  }

  async discard() {
    await this.runtime.stop();
    rmSync(this.folder, { recursive: true });
  }

  private services(): Services {
    return {
      apiUrl: backend.url,
      network: this.network,
      authorize: () => authorizeAs(this.emailToType),
      secrets: this.secrets,
      databases: encryptedDatabases({
        sqlCipher: this.storage.sqlCipher,
        secrets: this.secrets,
        randomKey,
      }),
      recorder: this.recorder,
      permissions: this.permissions,
      notifications: this.notifications,
      monitoring: { report: (error, tags) => this.faults.push({ error, ...tags }) },
      clock: this.clock,
      phone: this.handset,
    };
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

/** Does what the driver and the browser would do on the real sign-in pages. */
async function authorizeAs(email: string) {
  const reply = await backend.signIn(email);
  if (reply.error) return { outcome: 'denied', description: reply.error_description };
  return {
    outcome: 'granted',
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    idToken: reply.id_token,
  };
}
