import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Fault, Verdict } from '../../runtime/state/verdict';
import type { Tone } from '../../ui/tones';

/** The driver chose these, or they pass by themselves. */
const CALM_FAULTS: Fault[] = [
  'switched_off',
  'no_vehicle',
  'deletion_requested',
  'not_set_up',
  'starting',
];

export function verdictLook({ status, fault, pause }: Verdict): { icon: LucideIcon; tone: Tone } {
  if (pause || (fault && CALM_FAULTS.includes(fault))) return { icon: Pause, tone: 'fair' };
  if (status === 'paused' || status === 'permission_missing')
    return { icon: TriangleAlert, tone: 'poor' };
  if (fault) return { icon: TriangleAlert, tone: 'fair' };
  return status === 'idle' ? { icon: Check, tone: 'good' } : { icon: Navigation, tone: 'accent' };
}
