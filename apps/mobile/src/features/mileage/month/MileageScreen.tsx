import { monthOf } from '@fleet/domain';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../runtime/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Pulled } from '../../../ui/Pulled';
import { StackScreen } from '../../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../../ui/screens/usePullToRefresh';
import { useFormat } from '../../../ui/useFormat';
import type { RouteProps, StackRoutes } from '../../routes';
import { useProfile } from '../../useProfile';
import { MileageBanners } from '../MileageBanners';
import { useMileage } from '../useMileage';
import { ClaimCard } from './ClaimCard';
import { MonthPicker } from './MonthPicker';
import { MonthTotals } from './MonthTotals';

export function MileageScreen({ route }: RouteProps<'Mileage'>): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormat();
  const navigation = useNavigation<NavigationProp<StackRoutes, 'Mileage'>>();
  const { workingHours } = useProfile();
  const refreshControl = usePullToRefresh(useAccount().sync);
  const month = route.params?.month ?? monthOf(today);
  const pulled = useMileage(month);

  const submitButton = pulled.copy && (
    <Button
      label={t(pulled.copy.claim ? 'mileage.form.openAgain' : 'mileage.form.open')}
      variant={pulled.copy.claim ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('SubmitMileage', { month })}
    />
  );
  return (
    <StackScreen title={t('mileage.title')} refreshControl={refreshControl} footer={submitButton}>
      <MonthPicker month={month} onPick={(picked) => navigation.setParams({ month: picked })} />
      <Pulled {...pulled}>
        {(mileage) => (
          <>
            {mileage.claim && <ClaimCard claim={mileage.claim} vehicles={mileage.vehicles} />}
            <MileageBanners mileage={mileage} />
            <MonthTotals mileage={mileage} />
          </>
        )}
      </Pulled>
      {!workingHours && (
        <Banner
          icon={Clock}
          message={t('mileage.noHours.message')}
          action={{
            label: t('mileage.noHours.fix'),
            onPress: () => navigation.navigate('WorkingHours'),
          }}
        />
      )}
    </StackScreen>
  );
}
