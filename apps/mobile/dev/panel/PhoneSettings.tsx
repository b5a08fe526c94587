import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import type { BehaviorSubject } from 'rxjs';
import type { PermissionName } from '../../src/services';
import { PERMISSION_CHOICES } from '../browser/pagePermissions';
import {
  airplaneMode,
  listenTo,
  permissionStatuses,
  setPermission,
} from '../browser/phoneSettings';

export function PhoneSettings(): ReactNode {
  const isInAirplaneMode = useSetting(airplaneMode);
  return (
    <section>
      <h2>Phone settings</h2>
      <label className="line">
        Airplane mode
        <input
          type="checkbox"
          checked={isInAirplaneMode}
          onChange={({ target }) => airplaneMode.next(target.checked)}
        />
      </label>
      <PermissionSetting name="location" label="Location" />
      <PermissionSetting name="motion" label="Motion" />
      <PermissionSetting name="notifications" label="Notifications" />
    </section>
  );
}

function PermissionSetting({ name, label }: { name: PermissionName; label: string }): ReactNode {
  const status = useSetting(permissionStatuses)[name];
  const choices = [
    { label: 'Not asked yet', answer: 'not_asked' } as const,
    ...PERMISSION_CHOICES[name],
  ];
  return (
    <label className="line">
      {label}
      <select
        value={status}
        onChange={({ target }) => setPermission(name, choices[target.selectedIndex].answer)}
      >
        {choices.map((choice) => (
          <option key={choice.answer} value={choice.answer}>
            {choice.label}
          </option>
        ))}
      </select>
    </label>
  );
}

function useSetting<Value>(setting: BehaviorSubject<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => listenTo(setting, onChange), [setting]);
  return useSyncExternalStore(subscribe, () => setting.value);
}
