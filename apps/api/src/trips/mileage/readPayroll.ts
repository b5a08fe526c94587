import type { MileageClaim, Month } from '@fleet/domain';
import { sql } from 'kysely';
import type { Account } from '../../people/accounts.ts';
import { isManagedBy } from '../../people/teams/management.ts';
import type { Db } from '../../platform/db/database.ts';
import type { UserRow } from '../../platform/db/tables/people.ts';

export type PayrollClaim = Pick<UserRow, 'employeeNumber' | 'displayName' | 'email' | 'status'> &
  Pick<MileageClaim, 'month' | 'number' | 'submittedAt' | 'lines'>;

export interface PayrollMonth {
  month: Month;
  drivers: number;
  /** How many of them have submitted it more than once. */
  resubmitted: number;
  lastSubmittedAt: string;
}

/** Each driver's latest claim, by name. A leaver is still owed theirs. */
export function readPayroll(db: Db, manager: Account, month: Month): Promise<PayrollClaim[]> {
  const latest = db
    .selectFrom('users')
    .innerJoin('mileageClaims', 'userId', 'users.id')
    .distinctOn('userId')
    .select(['employeeNumber', 'displayName', 'email', 'status'])
    .select(['month', 'number', 'submittedAt', 'lines'])
    .where(isManagedBy(manager))
    .where('month', '=', month)
    .orderBy('userId')
    .orderBy('number', 'desc');
  return db
    .selectFrom(latest.as('latest'))
    .selectAll()
    .orderBy(sql`without_case_or_accents(display_name)`)
    .orderBy('email')
    .execute();
}

/** The months from `first` on that have a claim, newest first. */
export function listPayrollMonths(db: Db, manager: Account, first: Month): Promise<PayrollMonth[]> {
  return db
    .selectFrom('users')
    .innerJoin('mileageClaims', 'userId', 'users.id')
    .select(({ fn }) => [
      'month',
      fn.countAll<number>().filterWhere('number', '=', 1).as('drivers'),
      fn.countAll<number>().filterWhere('number', '=', 2).as('resubmitted'),
      fn.max('submittedAt').as('lastSubmittedAt'),
    ])
    .where(isManagedBy(manager))
    .where('month', '>=', first)
    .groupBy('month')
    .orderBy('month', 'desc')
    .execute();
}
