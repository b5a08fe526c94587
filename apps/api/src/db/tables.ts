import type { AuthTables } from '../auth/tables.ts';
import type { ChallengeTables } from '../challenges/tables.ts';
import type { CoachingTables } from '../coaching/tables.ts';
import type { ContextTables } from '../context/tables.ts';
import type { DisputeTables } from '../disputes/tables.ts';
import type { OfficeTables } from '../office/tables.ts';
import type { PeopleTables } from '../people/tables.ts';
import type { RecordingHealthTables } from '../recordingHealth/tables.ts';
import type { StatsTables } from '../stats/tables.ts';
import type { TripTables } from '../trips/tables.ts';
import type { VehicleTables } from '../vehicles/tables.ts';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = PeopleTables &
  AuthTables &
  VehicleTables &
  TripTables &
  DisputeTables &
  StatsTables &
  RecordingHealthTables &
  ChallengeTables &
  CoachingTables &
  ContextTables &
  OfficeTables;
