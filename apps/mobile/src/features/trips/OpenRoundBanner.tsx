import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeOpenRound } from '../../data/queries';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** Tells a driver who is on a round why the last drives are not in the list yet. */
export function OpenRoundBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const round = useLocalQuery(observeOpenRound);

  if (!round) return null;
  return (
    <Banner
      icon={Package}
      title={t('trips.round.title', { distance: format.distance(round.distanceKm) })}
      message={t('trips.round.message')}
    />
  );
}
