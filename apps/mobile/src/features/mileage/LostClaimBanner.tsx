import type { MileageClaim } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Observable } from 'rxjs';
import type { LocalDatabase } from '../../data/LocalDatabase';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** Stays until the month is submitted again, since nobody is paid for it before that. */
export function LostClaimBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const month = useLocalQuery(observeLostClaims)?.at(0)?.month;
  if (!month) return null;
  return (
    <Banner
      isStrip
      icon={CircleAlert}
      tone="poor"
      message={t('mileage.lost.message', { month: format.month(month) })}
      action={{
        label: t('mileage.lost.fix'),
        onPress: () => navigation.navigate('SubmitMileage', { month }),
      }}
    />
  );
}

function observeLostClaims(db: LocalDatabase): Observable<MileageClaim[]> {
  return db.observe([db.lostClaims], () => db.lostClaims.list());
}
