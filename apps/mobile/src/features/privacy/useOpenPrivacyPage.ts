import { PRIVACY_PATH } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { useAction } from '../../ui/useAction';

/** Opens it in the app's language, which may not be the browser's. */
export function useOpenPrivacyPage(section: '#deletion' | '' = ''): () => void {
  const { i18n } = useTranslation();
  const { apiUrl, phone } = useRuntime().services;
  const url = `${apiUrl}${PRIVACY_PATH}?lang=${i18n.language}${section}`;
  return useAction(() => phone.openInBrowser(url)).run;
}
