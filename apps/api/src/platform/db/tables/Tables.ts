import type { ChallengeTables } from './challenges.ts';
import type { ClosedWeekTables } from './closedWeeks.ts';
import type { CoachingTables } from './coaching.ts';
import type { ContextTables } from './context.ts';
import type { DisputeTables } from './disputes.ts';
import type { HelpTables } from './help.ts';
import type { ManagerTables } from './managers.ts';
import type { MileageTables } from './mileage.ts';
import type { OfficeTables } from './office.ts';
import type { PeopleTables } from './people.ts';
import type { RecordingHealthTables } from './recordingHealth.ts';
import type { AuthTables } from './signIn.ts';
import type { TripTables } from './trips.ts';
import type { VehicleTables } from './vehicles.ts';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = PeopleTables &
  AuthTables &
  VehicleTables &
  TripTables &
  DisputeTables &
  MileageTables &
  ClosedWeekTables &
  RecordingHealthTables &
  ChallengeTables &
  CoachingTables &
  HelpTables &
  ContextTables &
  ManagerTables &
  OfficeTables;
