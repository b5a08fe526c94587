import type { ClaimRequest, Decision, MapSource, MapToken, Month, Purpose } from '@fleet/domain';
import type { SessionEnd } from '../api/errors';
import { FleetApi } from '../api/FleetApi';
import { createHttp } from '../api/http';
import { SignedInClient } from '../api/SignedInClient';
import type { Tokens } from '../api/tokens';
import { cancelDeletion } from '../data/deletionRequest';
import { queueEdits } from '../data/editQueue';
import type { Edit } from '../data/edits';
import { LocalDatabase } from '../data/LocalDatabase';
import type { TripRow } from '../data/rows';
import type { AccountParts, AppParts } from './accountParts';
import { DataExports } from './export/DataExports';
import { fetchTrips, type Days } from './fetchTrips';
import { startBackgroundWork } from './startBackgroundWork';
import { challengeActions, type ChallengeActions } from './sync/challengeActions';
import { decideDispute, type DecisionOutcome } from './sync/decideDispute';
import { pullFleetAverages } from './sync/pullFleetAverages';
import { pullOlderTrips } from './sync/pullHistory';
import { pullOwnDisputes } from './sync/pullOwnDisputes';
import { pullRoute } from './sync/pullTrips';
import { submitMileage, type SubmitOutcome } from './sync/submitMileage';

/** The signed-in driver's data, and all that the screens can do with it. */
export interface Account {
  db: LocalDatabase;
  /** Resolves once the change is stored on the phone. It reaches the server when it can. */
  edit(edit: Edit): Promise<void>;
  setPurpose(tripIds: string[], purpose: Purpose): Promise<void>;
  submitMileage(month: Month, request: ClaimRequest): Promise<SubmitOutcome>;
  dismissRefusedEdit(id: string): Promise<void>;
  cancelDeletion(): Promise<void>;
  dismissLostTrips(): Promise<void>;
  /** Never rejects: the outcome is in the store's `sync` state. */
  sync(): Promise<void>;
  steerRecorder(): Promise<void>;
  challenges: ChallengeActions;
  dataExports: DataExports;
  decideDispute(id: string, decision: Decision): Promise<DecisionOutcome>;
  /** Not queued, since the driver may have stopped the request. */
  answerHelpRequest(id: string, text: string): Promise<void>;
  pullOwnDisputes(): Promise<void>;
  pullRoute(tripId: string): Promise<void>;
  pullOlderTrips(): Promise<void>;
  fetchTrips(days: Days): Promise<TripRow[]>;
  pullFleetAverages(teamId?: string): Promise<void>;
  getMapSource(): Promise<MapSource>;
  getMapToken(): Promise<MapToken>;
  /** Stops all work, and resolves with the last tokens. */
  close(): Promise<Tokens>;
}

export async function openAccount(
  app: AppParts,
  tokens: Tokens,
  onSessionEnded: (reason: SessionEnd) => void,
): Promise<Account> {
  const { databases, secrets, recorder, clock, monitoring } = app.services;
  const db = new LocalDatabase(await databases.open(tokens.userId));
  const client = new SignedInClient(tokens, {
    http: createHttp(app.services),
    secrets,
    onSessionEnded,
  });
  const parts: AccountParts = {
    ...app,
    userId: tokens.userId,
    db,
    api: new FleetApi(client, monitoring),
    onSessionEnded,
  };
  const work = startBackgroundWork(parts);
  const dataExports = new DataExports(parts);

  async function queue(edits: Edit[]): Promise<void> {
    const madeAt = new Date(clock.now()).toISOString();
    const rows = edits.map((edit) => ({ id: recorder.randomUuid(), madeAt, edit }));
    await queueEdits(db, rows);
    work.sync();
  }

  return {
    db,
    edit: (edit) => queue([edit]),
    setPurpose: (tripIds, purpose) =>
      queue(tripIds.map((tripId) => ({ type: 'setPurpose', tripId, purpose }))),
    submitMileage: (month, request) => submitMileage(parts, work.sync, month, request),
    dismissRefusedEdit: (id) => db.write(() => [db.refusedEdits.prepareRemove([id])]),
    async cancelDeletion() {
      await cancelDeletion(db);
      work.sync();
    },
    dismissLostTrips: () => db.write(async () => [await db.lostTrips.prepareReplace([])]),
    sync: work.sync,
    steerRecorder: work.steer,
    challenges: challengeActions(parts, work.sync),
    dataExports,
    async decideDispute(id, decision) {
      const outcome = await decideDispute(parts, id, decision);
      work.sync();
      return outcome;
    },
    answerHelpRequest: (id, text) => parts.api.answerHelpRequest(id, text).finally(work.sync),
    pullOwnDisputes: () => pullOwnDisputes(parts),
    pullRoute: (tripId) => pullRoute(parts, tripId),
    pullOlderTrips: () => pullOlderTrips(parts),
    fetchTrips: (days) => fetchTrips(parts, days),
    pullFleetAverages: (teamId) => pullFleetAverages(parts, teamId),
    getMapSource: () => parts.api.getMapSource(),
    getMapToken: () => parts.api.getMapToken(),
    async close() {
      const [lastTokens] = await Promise.all([client.close(), work.stop()]);
      await dataExports.emptyOutbox();
      await db.close();
      return lastTokens;
    },
  };
}
