import { defaultVehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { useAction, type Action } from '../../ui/useAction';
import { useProfile } from '../useProfile';

/** Onboarding goes on to Home, or to Vehicles for a driver with none. A manager may not drive. */
export function useFinishPermissions(isOnboarding: boolean): Action<[]> {
  const navigation = useNavigation();
  const account = useAccount();
  const { role } = useProfile();
  const { clock } = useRuntime().services;

  return useAction(async () => {
    if (!isOnboarding) return navigation.goBack();

    const onboardedAt = new Date(clock.now()).toISOString();
    await account.edit({ type: 'changeProfile', changes: { onboardedAt } });
    const hasVehicle = defaultVehicle(await account.db.vehicles.list()) !== undefined;
    const isReady = hasVehicle || role === 'manager';
    navigation.reset({
      routes: isReady ? [{ name: 'Home' }] : [{ name: 'Home' }, { name: 'Vehicles' }],
    });
  });
}
