import type { Month, Team } from '@fleet/domain';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type HomeTabs = {
  /** Only for a manager who does not drive. */
  Fleet: undefined;
  Trips: undefined;
  Stats: undefined;
  Challenges: undefined;
  Coaching: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Permissions: undefined;
  Home: NavigatorScreenParams<HomeTabs> | undefined;
  /** With an `eventId`, it opens at that event. */
  TripDetail: { tripId: string; eventId?: string };
  /** It opens on these events, or with none on the whole route. */
  TripMap: { tripId: string; eventIds: string[] };
  Recap: { weekStart: string };
  Vehicles: undefined;
  /** Without an id, each form makes a new one. */
  VehicleForm: { vehicleId?: string; forTripId?: string };
  ChallengeDetail: { challengeId: string };
  ChallengeForm: { challengeId?: string };
  Fleet: undefined;
  FleetTeam: { team: Team };
  WhoSeesWhat: undefined;
  Export: undefined;
  Disputes: undefined;
  HelpRequests: undefined;
  HelpRequest: { requestId: string };
  OwnDisputes: undefined;
  ProfileForm: undefined;
  WorkingHours: undefined;
  Mileage: { month: Month } | undefined;
  SortTrips: { month: Month };
  SubmitMileage: { month: Month };
  TripNote: { tripId: string; note: string };
  RecordingHealth: undefined;
};

export interface RouteProps<Name extends keyof StackRoutes> {
  route: RouteProp<StackRoutes, Name>;
}

// React Navigation's own way to give every `useNavigation()` these routes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
