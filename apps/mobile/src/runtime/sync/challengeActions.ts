import { UnreachableError } from '../../api/errors';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { Change } from '../../data/Table';
import type { Challenge, ChallengeForm } from '../../replies';
import type { AccountParts } from '../accountParts';

/**
 * Challenges are shared with colleagues and bound to dates, so these are not queued. Each needs
 * the server, stores its answer, and rejects with an `UnreachableError` or an `ApiError`.
 */
export interface ChallengeActions {
  /** Make the id once for each form, so that saving again after a lost reply makes no twin. */
  create(id: string, form: ChallengeForm): Promise<void>;
  update(id: string, form: ChallengeForm): Promise<void>;
  deleteDraft(id: string): Promise<void>;
  end(id: string): Promise<void>;
  cancel(id: string): Promise<void>;
  join(id: string): Promise<void>;
  leave(id: string): Promise<void>;
  pullLeaderboard(id: string): Promise<void>;
}

export function challengeActions(
  { db, api, store, services }: AccountParts,
  sync: () => Promise<void>,
): ChallengeActions {
  async function apply(change: Change): Promise<void> {
    await db.write(() => [change, db.bookmarks.prepareRemove(['overviewEtag'])]);
    // A sync under way may be bringing an overview from before this change.
    if (store.getState().sync.isSyncing) sync();
  }

  async function keep(reply: Promise<Challenge>): Promise<void> {
    await apply(db.challenges.prepareSave([await reply]));
  }

  return {
    create: (id, form) => keep(api.createChallenge(id, form)),
    update: (id, form) => keep(api.updateChallenge(id, form)),
    end: (id) => keep(api.endChallenge(id)),
    cancel: (id) => keep(api.cancelChallenge(id)),
    leave: (id) => keep(api.leaveChallenge(id)),

    async join(id) {
      // Joining ahead of a queued opt-out would show the driver's name to colleagues.
      if (await isOptOutQueued(db)) await sync();
      if (await isOptOutQueued(db)) throw new UnreachableError('The opt-out could not be sent');
      await keep(api.joinChallenge(id));
    },

    async deleteDraft(id) {
      await api.deleteDraftChallenge(id);
      await apply(db.challenges.prepareRemove([id]));
    },

    async pullLeaderboard(id) {
      const leaderboard = await api.getLeaderboard(services.phone, id);
      await db.write(() => [db.leaderboards.prepareSave([{ id, ...leaderboard }])]);
    },
  };
}

async function isOptOutQueued(db: LocalDatabase): Promise<boolean> {
  const queued = await db.edits.list();
  return queued.some(({ edit }) => edit.type === 'changeProfile' && edit.changes.leaderboardOptOut);
}
