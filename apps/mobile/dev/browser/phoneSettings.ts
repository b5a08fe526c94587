import { BehaviorSubject, type Observable } from 'rxjs';
import type { PermissionName, PermissionStatus, Unsubscribe } from '../../src/services';

// What a phone keeps in its system settings. The dev panel changes them, and the stand-ins follow.

const STORAGE_KEY = 'permissions';

export const airplaneMode = new BehaviorSubject(false);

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
