import type { Restrictions } from '@fleet/recorder';
import type { Failure } from '@fleet/recorder/dev';
import { BehaviorSubject, type Observable } from 'rxjs';
import type { PermissionName, PermissionStatus, Unsubscribe } from '../../src/services';

// What a phone keeps in its system settings. The dev panel changes them, and the stand-ins follow.

export const airplaneMode = remembered('airplaneMode', false);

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

export const permissionStatuses = remembered<Record<PermissionName, PermissionStatus>>(
  'permissions',
  {
    location: 'granted',
    motion: 'granted',
    notifications: 'granted',
  },
);

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  permissionStatuses.next({ ...permissionStatuses.value, [name]: status });
}

/** A setting that outlasts a reload, as a phone's outlasts a restart. */
function remembered<Value>(name: string, atFirst: Value): BehaviorSubject<Value> {
  const stored = localStorage.getItem(name);
  const setting = new BehaviorSubject<Value>(stored === null ? atFirst : JSON.parse(stored));
  setting.subscribe((value) => localStorage.setItem(name, JSON.stringify(value)));
  return setting;
}

export function listenTo<Value>(
  changes: Observable<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  const subscription = changes.subscribe(listener);
  return () => subscription.unsubscribe();
}
