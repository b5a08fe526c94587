import { useCallback, useSyncExternalStore } from 'react';
import type { BehaviorSubject } from 'rxjs';
import { listenTo } from '../browser/phoneSettings';

export function useSetting<Value>(setting: BehaviorSubject<Value>): Value {
  const subscribe = useCallback((onChange: () => void) => listenTo(setting, onChange), [setting]);
  return useSyncExternalStore(subscribe, () => setting.value);
}
