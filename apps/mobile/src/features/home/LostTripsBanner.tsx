import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLostTrips } from '../../data/queries';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** Tells of the trips that a restored server lacks, and that this phone cannot send again. */
export function LostTripsBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dismiss = useAction(useAccount().dismissLostTrips);
  const dates = useLocalQuery(observeLostTrips)
    ?.map(({ date }) => date)
    .sort();
  if (!dates?.length) return null;

  const [first, last] = [dates[0], dates[dates.length - 1]];
  const days = first === last ? format.date(first) : format.dateRange(first, last);
  return (
    <Banner
      isStrip
      icon={CircleAlert}
      tone="poor"
      message={t('home.lostTrips', { count: dates.length, days })}
      action={{ label: t('home.refused.dismiss'), onPress: () => dismiss.run() }}
    />
  );
}
