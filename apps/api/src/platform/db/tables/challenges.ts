import type {
  ChallengeChange,
  ChallengeForm,
  ChallengeStanding,
  ChallengeState,
} from '@fleet/domain';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from './columns.ts';
import type { TripKey } from './trips.ts';

export interface ChallengeTables {
  challenges: Required<Omit<ChallengeForm, 'isDraft' | 'revision'>> & {
    id: string;
    companyId: string;
    /** Null once that manager has been erased. */
    createdBy: string | null;
    state: ChallengeState;
    startsAt: Instant;
    endsAt: Instant;
    revision: Generated<number>;
    changes: Generated<Partial<Record<ChallengeChange, string>>>;
    /** A secret, so that nobody can work out which user is "Driver #n". */
    numberSeed: Generated<string>;
    /** Follows joining and leaving. `storeRanks` corrects it for deactivations and erasures. */
    participants: Generated<number>;
    /** Set by `freezeResults`, also for a cancelled challenge. Its entries never change again. */
    isFinal: Generated<boolean>;
  };
  challengeEntries: {
    userId: string;
    challengeId: string;
    driverNumber: number;
    /** Only its driver sees it, and it never qualifies. See `coversPooledTrips`. */
    isPrivate: Generated<boolean>;
    score: number | null;
    distanceKm: Generated<number>;
    setAsideShare: Generated<number>;
    unmeasuredTrips: Generated<number>;
    unmeasuredKm: Generated<number>;
    qualified: Generated<boolean>;
    /** As `storeRanks` last found it. */
    rank: number | null;
  };
  /** A view of the entries that others may see, each with its rank at this moment. */
  challengeStandings: Required<ChallengeStanding> & {
    userId: string;
    challengeId: string;
    driverNumber: number;
    storedRank: number | null;
  };
  prizes: {
    id: Generated<string>;
    userId: string;
    challengeId: string;
    claimedAt: Instant;
    givenAt: Instant | null;
  };
  /** How a trip counted before a change that must not move an entry. It holds no place. */
  heldTrips: TripKey & {
    /** The ended challenge for which it was held. Null after a deletion, which concerns them all. */
    challengeId: string | null;
    /** A duplicate is ignored, as is a ride that the analysis found. */
    standing: 'counts' | 'set_aside' | 'ignored';
    startAt: Instant;
    receivedAt: Instant;
    distanceKm: number;
    safetyScore: number | null;
    distractionScore: number | null;
    smoothKm: Generated<number>;
    measuredKm: Generated<number>;
  };
}

export type ChallengeRow = Selectable<ChallengeTables['challenges']>;
