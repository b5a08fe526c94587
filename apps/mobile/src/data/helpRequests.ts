import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { HelpRequest, OwnHelpRequest } from '../replies';
import type { Edit } from './edits';
import type { LocalDatabase } from './LocalDatabase';

type HelpEdit = Extract<Edit, { type: 'askForHelp' | 'stopHelp' }>;

interface OwnHelp {
  requests: OwnHelpRequest[];
  /** Until the server has heard of it, managers still see the request. */
  isStopUnsent: boolean;
}

export function observeOwnHelp(db: LocalDatabase): Observable<OwnHelp> {
  return db.observe([db.ownHelpRequests, db.edits], async () => ({
    requests: await db.ownHelpRequests.list(Q.sortBy('askedAt')),
    isStopUnsent: (await db.edits.list()).some(({ edit }) => edit.type === 'stopHelp'),
  }));
}

/** Those put to this manager, newest first. */
export function observeHelpRequests(db: LocalDatabase): Observable<HelpRequest[]> {
  return db.observe([db.helpRequests], () => db.helpRequests.list(Q.sortBy('askedAt', Q.desc)));
}

/** The driver's requests as they will be once the server has this edit. */
export function editHelp(
  requests: OwnHelpRequest[],
  edit: HelpEdit,
  madeAt: string,
): OwnHelpRequest[] {
  const id = edit.requestId;
  if (edit.type === 'stopHelp') {
    return requests.map((request) =>
      request.id === id ? { ...request, stoppedAt: madeAt } : request,
    );
  }
  if (requests.some((request) => request.id === id)) return requests;
  const unsent = { askedAt: madeAt, firstWeek: null, stoppedAt: null, notes: [], weeks: [] };
  return [...requests, { id, ...edit.tip, ...unsent }];
}
