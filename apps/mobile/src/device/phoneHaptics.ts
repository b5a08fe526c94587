import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../ui/screenServices';

/** Android plays these through the window, so they obey its setting for touch feedback. */
const EFFECTS = { tick: 'clockTick', success: 'confirm', error: 'reject' } as const;

export const phoneHaptics: Haptics = {
  play: (haptic) => trigger(EFFECTS[haptic]),
};
