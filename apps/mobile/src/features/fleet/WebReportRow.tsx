import { MANAGER_PATH } from '@fleet/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';

export function WebReportRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const { apiUrl, phone } = useRuntime().services;
  const url = `${apiUrl}${MANAGER_PATH}?lang=${i18n.language}`;
  const open = useAction(() => phone.openInBrowser(url));
  return (
    <ListCard>
      <ListRow
        role="link"
        title={t('fleet.report.title')}
        detail={t('fleet.report.summary')}
        trailing={<Icon icon={ExternalLink} />}
        onPress={open.run}
      />
    </ListCard>
  );
}
