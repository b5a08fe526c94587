import type { ReactNode } from 'react';
import type { PermissionName } from '../../src/services';
import { PERMISSION_CHOICES } from '../browser/pagePermissions';
import { airplaneMode, permissionStatuses, setPermission } from '../browser/phoneSettings';
import { useSetting } from './useSetting';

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
    ...(name === 'notifications' ? [] : [{ label: 'Restricted', answer: 'restricted' } as const]),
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
