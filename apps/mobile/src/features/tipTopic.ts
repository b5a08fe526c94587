import type { TFunction } from 'i18next';
import type { CoachingTip } from '../replies';

/** "Braking at night". */
export function tipTopic(
  t: TFunction,
  { focus, context }: Pick<CoachingTip, 'focus' | 'context'>,
): string {
  const subject = t(`coaching.focus.${focus ?? 'none'}`);
  return context ? `${subject} ${t(`coaching.inContext.${context}`)}` : subject;
}
