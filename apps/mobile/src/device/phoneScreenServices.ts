import type { ScreenServices } from '../ui/screenServices';
import { PlatformTripMap } from './map/PlatformTripMap';
import { phoneHaptics } from './phoneHaptics';
import { PlatformDatePicker } from './PlatformDatePicker';
import { platformDialogs } from './platformDialogs';
import { PlatformTimePicker } from './PlatformTimePicker';

export function phoneScreenServices(): ScreenServices {
  return {
    dialogs: platformDialogs,
    haptics: phoneHaptics,
    DatePicker: PlatformDatePicker,
    TimePicker: PlatformTimePicker,
    TripMap: PlatformTripMap,
  };
}
