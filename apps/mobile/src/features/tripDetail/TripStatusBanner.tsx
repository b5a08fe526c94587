import Armchair from 'lucide-react-native/icons/armchair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { FailedTripBanner } from '../trips/FailedTripBanner';

/** Why a trip shows no scores. */
export function TripStatusBanner({ trip }: { trip: TripRow }): ReactNode {
  const { t } = useTranslation();
  const edit = useAction(useAccount().edit);
  const { id: tripId, status, excludedReason } = trip;

  if (status === 'scored') return null;
  if (status === 'failed') return <FailedTripBanner tripId={tripId} />;

  const title = t(`trips.status.${status}`);
  if (status !== 'excluded') {
    return (
      <Banner
        icon={Hourglass}
        tone="accent"
        title={title}
        message={t(`tripDetail.waiting.${status}`)}
      />
    );
  }
  const reason = t(`tripDetail.notADriver.reason.${excludedReason ?? 'other'}`);
  return (
    <Banner
      icon={Armchair}
      tone="accent"
      title={title}
      message={t('tripDetail.excluded.message', { reason })}
      action={{
        label: t('tripDetail.excluded.undo'),
        onPress: () => edit.run({ type: 'includeTrip', tripId }),
      }}
    />
  );
}
