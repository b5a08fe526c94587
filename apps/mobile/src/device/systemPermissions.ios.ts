import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../services';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE, MOTION } = PERMISSIONS.IOS;

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  // The library's "denied" means that the driver can still be asked.
  denied: 'not_asked',
  blocked: 'refused',
  granted: 'granted',
  limited: 'granted',
  // A phone without a motion coprocessor has nothing to grant, and detects trips by speed.
  unavailable: 'granted',
};

export const systemPermissions: Permissions = {
  async check(name) {
    if (name === 'location') return checkLocation();
    return STATUSES[name === 'motion' ? await check(MOTION) : (await checkNotifications()).status];
  },
  async request(name) {
    if (name === 'location') await requestLocation();
    if (name === 'motion') await request(MOTION);
    if (name === 'notifications') await requestNotifications(['alert', 'sound']);
  },
  // iOS lets an app open no page but its own.
  openSettings: () => openSettings(),
};

async function checkLocation(): Promise<PermissionStatus> {
  const whenInUse = await check(LOCATION_WHEN_IN_USE);
  if (whenInUse === 'denied') return 'not_asked';
  // Every iPhone has location, so the library says this only when it is restricted.
  if (whenInUse === 'unavailable') return 'restricted';
  if (whenInUse !== 'granted') return 'refused';
  if ((await check(LOCATION_ALWAYS)) !== 'granted') return 'while_using';
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

// Asked for "Always" straight away, iOS reports it as given and puts the real question days later.
async function requestLocation(): Promise<void> {
  if ((await request(LOCATION_WHEN_IN_USE)) === 'granted') await request(LOCATION_ALWAYS);
}
