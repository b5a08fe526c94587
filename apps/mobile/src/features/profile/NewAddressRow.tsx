import { newAddressPath } from '@fleet/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { Icon, IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';

/** The same link goes to the old mailbox, but that may be closed by now. */
export function NewAddressRow({ email, token }: { email: string; token: string }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, phone } = useRuntime().services;
  const { run } = useAction(() => phone.openInBrowser(apiUrl + newAddressPath(token)));
  return (
    <ListRow
      role="link"
      leading={<IconDisc icon={Mail} />}
      trailing={<Icon icon={ExternalLink} />}
      title={t('profile.newAddress.title')}
      detail={t('profile.newAddress.detail', { email })}
      onPress={run}
    />
  );
}
