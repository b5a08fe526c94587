import Armchair from 'lucide-react-native/icons/armchair';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { FailedTripBanner } from '../trips/FailedTripBanner';
import { shownStatus } from '../trips/shownStatus';

/** Why a trip shows no scores. */
export function TripStatusBanner({ trip }: { trip: TripRow }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id: tripId, excludedReason, transitReason } = trip;
  const status = shownStatus(trip);
  const include = useAction(() => account.edit({ type: 'includeTrip', tripId }));

  if (status === 'scored') return null;
  if (status === 'failed') return <FailedTripBanner tripId={tripId} />;

  const title = t(`trips.status.${status}`);
  if (status === 'unknown' || excludedReason === 'unknown') {
    return (
      <Banner icon={Info} tone="accent" title={title} message={t('tripDetail.unknownStatus')} />
    );
  }
  if (status !== 'excluded' && status !== 'duplicate') {
    const message = t(`tripDetail.waiting.${status}`);
    return <Banner icon={Hourglass} tone="accent" title={title} message={message} />;
  }
  if (excludedReason === 'duplicate') {
    const message = t('tripDetail.duplicate.message');
    const action = { label: t('tripDetail.duplicate.undo'), onPress: include.run };
    return <Banner icon={Copy} tone="accent" title={title} message={message} action={action} />;
  }
  const reason = transitReason
    ? t(`tripDetail.transit.${transitReason}`)
    : t(`tripDetail.notADriver.reason.${excludedReason ?? 'other'}`);
  const message = t('tripDetail.excluded.message', { reason });
  const action = { label: t('tripDetail.excluded.undo'), onPress: include.run };
  return <Banner icon={Armchair} tone="accent" title={title} message={message} action={action} />;
}
