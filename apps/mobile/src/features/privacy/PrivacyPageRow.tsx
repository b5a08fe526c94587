import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useOpenPrivacyPage } from './useOpenPrivacyPage';

export function PrivacyPageRow(): ReactNode {
  const { t } = useTranslation();
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <ListRow
      role="link"
      title={t('privacy.page.title')}
      detail={t('privacy.page.summary')}
      leading={<IconDisc icon={FileText} />}
      trailing={<Icon icon={ExternalLink} />}
      onPress={openPrivacyPage}
    />
  );
}
