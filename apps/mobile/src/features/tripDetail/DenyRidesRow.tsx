import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';

export function DenyRidesRow({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const deny = useAction(async () => {
    const question = t('tripDetail.leftOut.confirmDriving', { returnObjects: true });
    if (await confirm(question)) await account.edit({ type: 'denyRides', tripId });
  });
  return (
    <ListRow
      leading={<Icon icon={Car} color="accent" />}
      title={t('tripDetail.excluded.undo')}
      onPress={deny.run}
    />
  );
}
