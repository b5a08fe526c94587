import type { IsoDate } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns.ts';

export interface ManagerTables {
  /** On the web pages. Someone who is an administrator too has the same hash in `officeSessions`. */
  managerSessions: {
    idHash: string;
    userId: string;
    expiresAt: Instant;
  };
  /** The row outlives a stop, so that the link in every earlier mail goes on working. */
  weeklyMails: {
    userId: string;
    isOn: boolean;
    locale: string;
    /** In each mail's link. All that it can do is stop the mail. */
    stopToken: Generated<string>;
    /** The Monday of the latest week that needs no more mailing. */
    mailedWeek: IsoDate | null;
    triedAt: Instant | null;
  };
}
