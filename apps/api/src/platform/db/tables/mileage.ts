import type { ClaimLine, Month } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns.ts';

export interface MileageTables {
  /** A row is never changed. Submitting the month again adds one with the next number. */
  mileageClaims: {
    id: Generated<string>;
    userId: string;
    month: Month;
    number: number;
    submittedAt: Instant;
    lines: Json<ClaimLine[]>;
  };
}
