import type { CoachingFocus } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import type { CoachingTip } from '../../replies';
import { EVENT_ICONS } from '../../ui/icons';
import { useFormat } from '../../ui/useFormat';
import { tipTopic } from '../tipTopic';

const FOCUS_ICONS: Record<CoachingFocus | 'unknown', LucideIcon> = {
  braking: EVENT_ICONS.harsh_brake,
  acceleration: EVENT_ICONS.harsh_accel,
  cornering: EVENT_ICONS.harsh_turn,
  speeding: EVENT_ICONS.speeding,
  phone: EVENT_ICONS.phone_handling,
  unknown: EVENT_ICONS.unknown,
};

export function useTipHeading({ focus, context, createdAt }: CoachingTip): {
  icon: LucideIcon;
  title: string;
  date: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    icon: focus ? FOCUS_ICONS[focus] : ThumbsUp,
    title: tipTopic(t, { focus, context }),
    date: format.date(format.dateOf(createdAt)),
  };
}
