import type { ReactNode } from 'react';
import { ChallengeDetailScreen } from '../../features/challenges/detail/ChallengeDetailScreen';
import { ChallengeFormScreen } from '../../features/challenges/form/ChallengeFormScreen';
import { DisputesScreen } from '../../features/disputes/DisputesScreen';
import { ExportScreen } from '../../features/export/ExportScreen';
import { FleetScreen } from '../../features/fleet/FleetScreen';
import { RecordingHealthScreen } from '../../features/health/RecordingHealthScreen';
import { HelpRequestScreen } from '../../features/help/HelpRequestScreen';
import { HelpRequestsScreen } from '../../features/help/HelpRequestsScreen';
import { MileageScreen } from '../../features/mileage/month/MileageScreen';
import { SortTripsScreen } from '../../features/mileage/sort/SortTripsScreen';
import { SubmitMileageScreen } from '../../features/mileage/submit/SubmitMileageScreen';
import { TripNoteScreen } from '../../features/mileage/TripNoteScreen';
import { OwnDisputesScreen } from '../../features/ownDisputes/OwnDisputesScreen';
import { PermissionsScreen } from '../../features/permissions/PermissionsScreen';
import { WhoSeesWhatScreen } from '../../features/privacy/WhoSeesWhatScreen';
import { ProfileFormScreen } from '../../features/profile/ProfileFormScreen';
import { RecapScreen } from '../../features/recap/RecapScreen';
import { TripDetailScreen } from '../../features/tripDetail/TripDetailScreen';
import { TripMapScreen } from '../../features/tripDetail/TripMapScreen';
import { useProfile } from '../../features/useProfile';
import { VehicleFormScreen } from '../../features/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../../features/vehicles/VehiclesScreen';
import { WorkingHoursScreen } from '../../features/workingHours/WorkingHoursScreen';
import { HomeScreen } from './HomeScreen';
import { ManagerHome } from './ManagerHome';
import { Stack } from './Stack';

/** With `getId`, opening a second trip adds a screen, and does not reuse the first one's state. */
export function SignedInStack({ firstScreen }: { firstScreen: 'Home' | 'Permissions' }): ReactNode {
  const { role } = useProfile();
  return (
    <Stack.Navigator initialRouteName={firstScreen}>
      <Stack.Screen name="Home" component={role === 'manager' ? ManagerHome : HomeScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen
        name="TripDetail"
        component={TripDetailScreen}
        getId={({ params }) => params.tripId}
      />
      <Stack.Screen
        name="TripMap"
        component={TripMapScreen}
        getId={({ params }) => params.tripId}
      />
      <Stack.Screen name="Recap" component={RecapScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen
        name="ChallengeDetail"
        component={ChallengeDetailScreen}
        getId={({ params }) => params.challengeId}
      />
      <Stack.Screen name="ChallengeForm" component={ChallengeFormScreen} />
      <Stack.Screen name="Fleet" component={FleetScreen} />
      <Stack.Screen name="FleetTeam" component={FleetScreen} />
      <Stack.Screen name="WhoSeesWhat" component={WhoSeesWhatScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Disputes" component={DisputesScreen} />
      <Stack.Screen name="HelpRequests" component={HelpRequestsScreen} />
      <Stack.Screen
        name="HelpRequest"
        component={HelpRequestScreen}
        getId={({ params }) => params.requestId}
      />
      <Stack.Screen name="OwnDisputes" component={OwnDisputesScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="Mileage" component={MileageScreen} />
      <Stack.Screen name="SortTrips" component={SortTripsScreen} />
      <Stack.Screen name="SubmitMileage" component={SubmitMileageScreen} />
      <Stack.Screen name="TripNote" component={TripNoteScreen} />
      <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
      <Stack.Screen name="RecordingHealth" component={RecordingHealthScreen} />
    </Stack.Navigator>
  );
}
