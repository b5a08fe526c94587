import { useTranslation } from 'react-i18next';
import { useScreenServices, type Notice } from './screenServices';

/** Tells the driver something in the platform's own alert. */
export function useAlert(): (wording: Pick<Notice, 'title' | 'message'>) => void {
  const { t } = useTranslation();
  const { dialogs } = useScreenServices();
  return (wording) => dialogs.alert({ ...wording, closeLabel: t('common.ok') });
}
