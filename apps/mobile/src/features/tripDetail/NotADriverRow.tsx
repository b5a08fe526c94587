import { EXCLUDED_REASONS, type ExcludedReason } from '@fleet/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import BusFront from 'lucide-react-native/icons/bus-front';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetChoice } from '../../ui/sheet/closers';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

const ICONS = { passenger: Armchair, transit: BusFront, other: Ellipsis };

export function NotADriverRow({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [isChoosing, setIsChoosing] = useState(false);
  const exclude = useAction((reason: ExcludedReason) =>
    account.edit({ type: 'excludeTrip', tripId, reason }),
  );
  const options = EXCLUDED_REASONS.map((reason) => ({
    value: reason,
    label: t(`tripDetail.notADriver.reason.${reason}`),
    icon: ICONS[reason],
  }));
  return (
    <>
      <ListRow
        leading={<Icon icon={Armchair} color="accent" />}
        title={t('tripDetail.notADriver.title')}
        detail={t('tripDetail.notADriver.detail')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('tripDetail.notADriver.choose')} onClose={() => setIsChoosing(false)}>
          <SheetChoice options={options} value={null} onChange={exclude.run} />
          <Text variant="caption" color="textSoft">
            {t('tripDetail.notADriver.copies')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
