import { Linking } from 'react-native';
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
import type { PermissionName, Permissions, PermissionStatus, SettingsPage } from '../services';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
  ACTIVITY_RECOGNITION,
} = PERMISSIONS.ANDROID;

const SETTINGS_PAGES: Record<SettingsPage, () => Promise<void>> = {
  app: () => openSettings(),
  // `sendIntent` first looks for the page, so the manifest lists these two under `queries`.
  location: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  batterySaver: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
  playServices: () =>
    Linking.openURL('https://play.google.com/store/apps/details?id=com.google.android.gms'),
};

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
  openSettings: (page) => SETTINGS_PAGES[page](),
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
