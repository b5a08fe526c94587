import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';

interface Props {
  tripId: string;
  isStrip?: boolean;
}

export function FailedTripBanner({ tripId, isStrip }: Props): ReactNode {
  const { t } = useTranslation();
  const edit = useAction(useAccount().edit);
  return (
    <Banner
      isStrip={isStrip}
      icon={CircleAlert}
      tone="poor"
      message={t('trips.failed')}
      action={{
        label: t('common.tryAgain'),
        onPress: () => edit.run({ type: 'retryTrip', tripId }),
      }}
    />
  );
}
