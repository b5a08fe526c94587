import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../services';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  ACTIVITY_RECOGNITION,
} = PERMISSIONS.ANDROID;

/** Android tells a refusal from a question not yet put only in its answer to a request. */
const requested = new Set<PermissionName>();

export const systemPermissions: Permissions = {
  async check(name) {
    return (await checkGiven(name)) ?? (requested.has(name) ? 'refused' : 'not_asked');
  },
  async request(name) {
    if (name === 'location') await requestLocation();
    if (name === 'motion') await request(ACTIVITY_RECOGNITION);
    if (name === 'notifications') await requestNotifications();
    requested.add(name);
  },
  openSettings: () => openSettings(),
};

/** Null if nothing of the permission has been given. */
async function checkGiven(name: PermissionName): Promise<PermissionStatus | null> {
  if (name === 'motion') return (await has(ACTIVITY_RECOGNITION)) ? 'granted' : null;
  if (name === 'notifications')
    return (await checkNotifications()).status === 'granted' ? 'granted' : null;

  if (!(await has(ACCESS_COARSE_LOCATION))) return null;
  if (!(await has(ACCESS_FINE_LOCATION))) return 'approximate';
  return (await has(ACCESS_BACKGROUND_LOCATION)) ? 'granted' : 'while_using';
}

// Android ignores a request for foreground and background location together.
async function requestLocation(): Promise<void> {
  await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (await has(ACCESS_FINE_LOCATION)) await request(ACCESS_BACKGROUND_LOCATION);
}

/** "Unavailable" means an Android from before the permission existed, which needs no asking. */
async function has(permission: Permission): Promise<boolean> {
  const status = await check(permission);
  return status === 'granted' || status === 'unavailable';
}
