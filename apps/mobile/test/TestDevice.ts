import { createReplayRecorder } from '@fleet/recorder/dev';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encryptedDatabases } from '../src/data/sqlite/encryptedDatabases';
import type { Services } from '../src/services';
import { anOutbox } from './anOutbox';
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

/** The parts of a phone that outlast the app's process. It needs no test runner. */
export class TestDevice {
  folder = mkdtempSync(join(tmpdir(), 'fleet-phone-'));
  storage = fileSqlCipher(this.folder);
  secrets = aKeystore();
  clock = aClock();
  network = aNetwork();
  notifications = aNotificationCentre();
  outbox = anOutbox();
  handset = aHandset();
  recorder = createReplayRecorder({
    randomUuid: randomUUID,
    randomKey,
    now: () => this.clock.now(),
    timeZone: () => this.handset.timeZone(),
  });
  /** What was reported to monitoring. */
  faults = [];
  /** What the driver's hand has felt. */
  haptics = [];
  /** The address that the driver types on the hosted sign-in page. */
  emailToType = '';
  permissions;
  server;

  constructor(server, { permissions = {}, settings = {} } = {}) {
    Object.assign(this.handset.settings, settings);
    this.server = server;
    this.permissions = somePermissions(permissions);
  }

  /** Does what the driver and the browser would do on the real sign-in pages. */
  authorize = () => this.server.authorize(this.emailToType);

  erase() {
    rmSync(this.folder, { recursive: true });
  }
}

export function deviceServices(device: TestDevice): Services {
  const { secrets, storage } = device;
  return {
    apiUrl: device.server.url,
    network: device.network,
    authorize: device.authorize,
    secrets,
    databases: encryptedDatabases({ sqlCipher: storage.sqlCipher, secrets, randomKey }),
    recorder: device.recorder,
    permissions: device.permissions,
    notifications: device.notifications,
    outbox: device.outbox,
    monitoring: { report: (error, tags) => device.faults.push({ error, ...tags }) },
    clock: device.clock,
    phone: device.handset,
  };
}
