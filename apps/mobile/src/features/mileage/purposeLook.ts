import type { Purpose } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import type { Tone } from '../../ui/tones';

export const PURPOSE_LOOK: Record<Purpose, { icon: LucideIcon; tone: Tone }> = {
  business: { icon: Briefcase, tone: 'accent' },
  private: { icon: House, tone: 'neutral' },
};
