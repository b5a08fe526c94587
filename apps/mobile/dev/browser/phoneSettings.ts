import type { Restrictions } from '@fleet/recorder';
import type { Failure } from '@fleet/recorder/dev';
import { BehaviorSubject, type Observable } from 'rxjs';
import type { PermissionName, PermissionStatus, Unsubscribe } from '../../src/services';

// What a phone keeps in its system settings. The dev panel changes them, and the stand-ins follow.

const STORAGE_KEY = 'permissions';

export const airplaneMode = new BehaviorSubject(false);

/** The settings that each system has, with none holding the app back. */
export const SYSTEMS = {
  Android: {
    location_off: false,
    play_services_missing: false,
    location_accuracy_off: false,
    background_restricted: false,
    battery_optimised: false,
    battery_saver: false,
    hibernation: false,
  },
  iOS: {
    location_off: false,
    refresh_off: false,
    refresh_restricted: false,
    low_power_mode: false,
  },
} satisfies Record<string, Restrictions>;

export const restrictions = new BehaviorSubject<Restrictions>(SYSTEMS.Android);

export const recorderFailure = new BehaviorSubject<Failure>('none');

export const permissionStatuses = new BehaviorSubject<Record<PermissionName, PermissionStatus>>({
  location: 'granted',
  motion: 'granted',
  notifications: 'granted',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  permissionStatuses.next({ ...permissionStatuses.value, [name]: status });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(permissionStatuses.value));
}

export function listenTo<Value>(
  changes: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  const subscription = changes.subscribe(listener);
  return () => subscription.unsubscribe();
}
