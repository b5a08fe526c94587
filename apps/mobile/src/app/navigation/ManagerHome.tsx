import type { ReactNode } from 'react';
import { observeFirstWeek, observeVehicles } from '../../data/queries';
import { ChallengesScreen } from '../../features/challenges/list/ChallengesScreen';
import { FleetTab } from '../../features/fleet/FleetTab';
import { DeskHeader } from '../../features/home/DeskHeader';
import { ProfileScreen } from '../../features/profile/ProfileScreen';
import { LoadingScreen } from '../../ui/screens/LoadingScreen';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { HomeScreen } from './HomeScreen';
import { BOTTOM_TABS, Tabs } from './homeTabs';

/** A manager starts on the fleet, until a vehicle or a trip makes them a driver too. */
export function ManagerHome(): ReactNode {
  const vehicles = useLocalQuery(observeVehicles);
  const firstWeek = useLocalQuery(observeFirstWeek);
  if (vehicles === undefined || firstWeek === undefined) return <LoadingScreen />;
  if (vehicles.length > 0 || firstWeek !== null) return <HomeScreen />;
  return (
    <Tabs.Navigator
      {...BOTTOM_TABS}
      layout={({ children }) => (
        <>
          <DeskHeader />
          {children}
        </>
      )}
    >
      <Tabs.Screen name="Fleet" component={FleetTab} />
      <Tabs.Screen name="Challenges" component={ChallengesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
