import type { Instant } from './columns.ts';

export interface ManagerTables {
  /** On the web pages. Someone who is an administrator too has the same hash in `officeSessions`. */
  managerSessions: {
    idHash: string;
    userId: string;
    expiresAt: Instant;
  };
}
