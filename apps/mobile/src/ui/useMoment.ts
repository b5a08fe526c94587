import { useRuntime } from '../runtime/hooks';
import { useFormat } from './useFormat';

/** Words a moment by the phone's own clock. */
export function useMoment(): (epochMs: number) => string {
  const { phone } = useRuntime().services;
  const format = useFormat();
  return (epochMs) => format.moment(epochMs, phone.timeZone());
}
