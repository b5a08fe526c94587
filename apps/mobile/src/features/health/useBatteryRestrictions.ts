import type { BatteryRestrictions } from '@fleet/recorder';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/hooks';

/** Read again whenever the driver comes back, perhaps from the system's settings. */
export function useBatteryRestrictions(): BatteryRestrictions | undefined {
  const { recorder, phone } = useRuntime().services;
  const [restrictions, setRestrictions] = useState<BatteryRestrictions>();

  useEffect(() => {
    async function read(): Promise<void> {
      setRestrictions(await recorder.getBatteryRestrictions());
    }
    read();
    return phone.onForeground(read);
  }, [recorder, phone]);

  return restrictions;
}
