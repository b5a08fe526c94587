import { defaultVehicle } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { useAction, type Action } from '../../ui/useAction';

/** Onboarding goes on to Vehicles if the driver has none, and otherwise to Home. */
export function useFinishPermissions(isOnboarding: boolean): Action<[]> {
  const navigation = useNavigation();
  const account = useAccount();
  const { clock } = useRuntime().services;

  return useAction(async () => {
    if (!isOnboarding) return navigation.goBack();

    const onboardedAt = new Date(clock.now()).toISOString();
    await account.edit({ type: 'changeProfile', changes: { onboardedAt } });
    const hasVehicle = defaultVehicle(await account.db.vehicles.list()) !== undefined;
    navigation.reset({
      routes: hasVehicle ? [{ name: 'Home' }] : [{ name: 'Home' }, { name: 'Vehicles' }],
    });
  });
}
