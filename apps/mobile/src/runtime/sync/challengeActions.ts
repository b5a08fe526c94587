import type { Leaderboard } from '@fleet/domain';
import { isLastingRefusal, UnreachableError } from '../../api/errors';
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
  claimPrize(id: string): Promise<void>;
  markPrizeGiven(prizeId: string): Promise<void>;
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
    await apply(db.challenges.prepareSave([await reply.catch(catchUp)]));
  }

  /** A refusal mostly means that this phone's copy is out of date. */
  async function catchUp(error: unknown): Promise<never> {
    if (isLastingRefusal(error)) await sync();
    throw error;
  }

  return {
    create: (id, form) => keep(api.createChallenge(id, form)),
    update: (id, form) => keep(api.updateChallenge(id, form)),
    end: (id) => keep(api.endChallenge(id)),
    cancel: (id) => keep(api.cancelChallenge(id)),
    leave: (id) => keep(api.leaveChallenge(id)),
    claimPrize: (id) => keep(api.claimPrize(id)),
    markPrizeGiven: (prizeId) => keep(api.markPrizeGiven(prizeId)),

    async join(id) {
      // Joining ahead of a queued opt-out would show the driver's name to colleagues.
      if (await isOptOutQueued(db)) await sync();
      if (await isOptOutQueued(db)) throw new UnreachableError('The opt-out could not be sent');
      await keep(api.joinChallenge(id));
    },

    async deleteDraft(id) {
      await api.deleteDraftChallenge(id).catch(catchUp);
      await apply(db.challenges.prepareRemove([id]));
    },

    async pullLeaderboard(id) {
      const leaderboard = await api.getLeaderboard(services.phone, id);
      await db.write(async () => [
        db.leaderboards.prepareSave([{ id, ...leaderboard }]),
        await db.challenges.prepareUpdate(id, (challenge) => rankedAsOn(leaderboard, challenge)),
      ]);
    },
  };
}

/** The rank that a sync brings can be a minute older than the leaderboard's. */
function rankedAsOn({ rows, participants }: Leaderboard, challenge: Challenge): Challenge {
  const mine = rows.find(({ isMe }) => isMe);
  if (!mine?.qualified || !challenge.entry?.qualified) return challenge;
  return { ...challenge, participants, entry: { ...challenge.entry, rank: mine.rank } };
}

async function isOptOutQueued(db: LocalDatabase): Promise<boolean> {
  const queued = await db.edits.list();
  return queued.some(({ edit }) => edit.type === 'changeProfile' && edit.changes.leaderboardOptOut);
}
