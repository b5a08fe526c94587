import type { ChallengeEntry, ChallengeForm, ChallengeState } from '@fleet/domain';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from './columns.ts';

export interface ChallengeTables {
  challenges: Omit<ChallengeForm, 'isDraft'> & {
    id: string;
    companyId: string;
    /** Null once that manager has been erased. */
    createdBy: string | null;
    state: ChallengeState;
    startsAt: Instant;
    endsAt: Instant;
    /** A secret, so that nobody can work out which user is "Driver #n". */
    numberSeed: Generated<string>;
    /** Set when the results are frozen. */
    finalParticipants: number | null;
  };
  challengeEntries: {
    userId: string;
    challengeId: string;
    driverNumber: number;
    score: number | null;
    distanceKm: Generated<number>;
    qualified: Generated<boolean>;
    /** Set for a qualified entry when the results are frozen. */
    finalRank: number | null;
  };
  /** A view of the entries, each with its rank. */
  challengeStandings: ChallengeEntry & {
    userId: string;
    challengeId: string;
    driverNumber: number;
  };
}

export type ChallengeRow = Selectable<ChallengeTables['challenges']>;
