import { useTranslation } from 'react-i18next';
import { useScreenServices, type Question } from './screenServices';

type Wording = Pick<Question, 'title' | 'message' | 'confirmLabel'> & Partial<Question>;

/** Asks in the platform's own alert. Unless told otherwise, the action counts as destructive. */
export function useConfirm(): (wording: Wording) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs, haptics } = useScreenServices();
  return async (wording) => {
    const question = { cancelLabel: t('common.cancel'), isDestructive: true, ...wording };
    const isAgreed = await dialogs.confirm(question);
    if (isAgreed) haptics.play('success');
    return isAgreed;
  };
}
