import { Q } from '@nozbe/watermelondb';
import {
  ApiError,
  ForeignReplyError,
  isQuotaExceeded,
  isUpdateRequired,
  SessionEndedError,
  UnreachableError,
} from '../../api/errors';
import { isDeletionWaiting } from '../../data/deletionRequest';
import type { FaultTags } from '../../services';
import type { AccountParts } from '../accountParts';
import { pause } from '../pause';
import { askForUpdate, pullAgainAfterUpdate } from './appUpdates';
import { pullOverview } from './pullOverview';
import { hasTripNews, pullTrips } from './pullTrips';
import { reportRecordingHealth } from './reportRecordingHealth';
import { sendAccountEdits, sendTripEdits } from './sendEdits';
import { tripsReadyToUpload, uploadTrip } from './uploadTrip';

/** A score usually takes under a second, and the next wake-up in the background may be hours away. */
const SCORE_WAITS_MS = [300, 1000, 3000];

/** Sends all that is queued, then pulls all that is new. Resolves with whether every step worked. */
export async function exchangeWithServer(account: AccountParts): Promise<boolean> {
  const { db, services } = account;
  const outcome = { hasFailed: false, hasGivenUp: false, isOverQuota: false };

  /** A step that fails holds up no other, unless they would all fail in the same way. */
  async function attempt(
    step: (account: AccountParts) => Promise<void>,
    tags: FaultTags = { area: 'sync' },
  ): Promise<void> {
    if (outcome.hasGivenUp) return;
    try {
      await step(account);
    } catch (error) {
      outcome.hasFailed = true;
      outcome.hasGivenUp = stopsEveryRequest(error);
      outcome.isOverQuota = isQuotaExceeded(error);
      if (isUpdateRequired(error)) await askForUpdate(account);
      else if (isWorthReporting(account, error, tags)) services.monitoring.report(error, tags);
    }
  }

  if (await isDeletionWaiting(db)) {
    await attempt(confirmDeletion);
    return !outcome.hasFailed;
  }

  await attempt(sendAccountEdits);
  const trips = await tripsReadyToUpload(db);
  for (const trip of trips) {
    if (outcome.isOverQuota) break;
    await attempt(() => uploadTrip(account, trip), { area: 'upload', tripId: trip.id });
  }
  await attempt(sendTripEdits);
  await attempt(pullAgainAfterUpdate);
  await attempt(pullOverview);
  if (outcome.hasFailed || (await hasTripNews(account))) await attempt(pullTrips);
  if (trips.length > 0) await attempt(awaitScores);
  await attempt(reportRecordingHealth);
  return !outcome.hasFailed;
}

async function awaitScores(account: AccountParts): Promise<void> {
  for (const waitMs of SCORE_WAITS_MS) {
    if ((await account.db.trips.count(Q.where('status', 'analysing'))) === 0) break;
    await pause(account.services.clock, waitMs);
    await pullTrips(account);
  }
  // A new score moves the driver's challenge entries, and may bring a tip.
  await pullOverview(account);
}

async function confirmDeletion({ api, onSessionEnded }: AccountParts): Promise<void> {
  await api.requestDeletion();
  onSessionEnded('account_deleted');
}

function stopsEveryRequest(error: unknown): boolean {
  if (error instanceof ForeignReplyError || isQuotaExceeded(error)) return false;
  if (isUpdateRequired(error)) return true;
  const isRateLimited = error instanceof ApiError && error.status === 429;
  return isRateLimited || error instanceof UnreachableError || error instanceof SessionEndedError;
}

/** Poor coverage is no fault of ours. It is only worth knowing when it holds a trip back. */
function isWorthReporting({ store }: AccountParts, error: unknown, tags: FaultTags): boolean {
  if (error instanceof UnreachableError)
    return tags.area === 'upload' && store.getState().sync.isOnline;
  return !(error instanceof SessionEndedError);
}
