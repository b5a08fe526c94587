import { ApiError, SessionEndedError, UnreachableError } from '../api/errors';
import { readProfile } from '../data/overview';
import type { AccountParts } from '../runtime/accountParts';
import { pause } from '../runtime/pause';
import type { FaultTags } from '../runtime/services';
import { pullOverview } from './pullOverview';
import { pullTrips } from './pullTrips';
import { sendAccountEdits, sendTripEdits } from './sendEdits';
import { tripsReadyToUpload, uploadTrip } from './uploadTrip';

/** About the time that scoring takes, so that one wake-up both sends a trip and gets its score. */
const SCORING_WAIT_MS = 500;

/** Sends all that is queued, then pulls all that is new. Resolves with whether every step worked. */
export async function exchangeWithServer(account: AccountParts): Promise<boolean> {
  const { db, services } = account;
  const outcome = { hasFailed: false, hasGivenUp: false };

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
      if (isWorthReporting(account, error, tags)) services.monitoring.report(error, tags);
    }
  }

  const profile = await readProfile(db);
  if (profile?.deletionRequestedAt) {
    await attempt(confirmDeletion);
    return !outcome.hasFailed;
  }

  await attempt(sendAccountEdits);
  const trips = await tripsReadyToUpload(db);
  for (const trip of trips) {
    await attempt(() => uploadTrip(account, trip), { area: 'upload', tripId: trip.id });
  }
  await attempt(sendTripEdits);
  if (trips.length > 0) await attempt(() => pause(services.clock, SCORING_WAIT_MS));
  await attempt(pullOverview);
  await attempt(pullTrips);
  return !outcome.hasFailed;
}

async function confirmDeletion({ api, onSessionEnded }: AccountParts): Promise<void> {
  await api.requestDeletion();
  onSessionEnded('account_deleted');
}

function stopsEveryRequest(error: unknown): boolean {
  const isRateLimited = error instanceof ApiError && error.status === 429;
  return isRateLimited || error instanceof UnreachableError || error instanceof SessionEndedError;
}

/** Poor coverage is no fault of ours. It is only worth knowing when it holds a trip back. */
function isWorthReporting({ store }: AccountParts, error: unknown, tags: FaultTags): boolean {
  if (error instanceof UnreachableError)
    return tags.area === 'upload' && store.getState().sync.isOnline;
  return !(error instanceof SessionEndedError);
}
