import {
  challengeSchema,
  CHUNK_CONTENT_TYPE,
  chunkReceiptSchema,
  coachingTipSchema,
  decisionReplySchema,
  deletedReplySchema,
  deletionReplySchema,
  EDIT_ID_HEADER,
  exportPageSchema,
  fleetAveragesSchema,
  leaderboardSchema,
  mapSourceSchema,
  mapTokenSchema,
  overviewReplySchema,
  profileSchema,
  recordingHealthSchema,
  tripPageSchema,
  tripSchema,
  tripStatusReplySchema,
  vehicleSchema,
  type Challenge,
  type ChallengeForm,
  type CoachingTip,
  type Decision,
  type ExcludedReason,
  type ExportPage,
  type FleetAverages,
  type Leaderboard,
  type MapSource,
  type MapToken,
  type NewDispute,
  type OverviewReply,
  type Profile,
  type ProfileChanges,
  type Trip,
  type TripEnd,
  type TripPage,
  type Vehicle,
  type VehicleForm,
} from '@fleet/domain';
import type { z } from 'zod';
import type { Phone } from '../services';
import { readBody, type HttpRequest } from './http';
import type { SignedInClient } from './SignedInClient';

/** The routes of the Fleet API. Every reply is checked, also where its content is not needed. */
export class FleetApi {
  private readonly client: Pick<SignedInClient, 'send'>;

  constructor(client: Pick<SignedInClient, 'send'>) {
    this.client = client;
  }

  /** The same routes for one queued edit, which the server then carries out only once. */
  forEdit(editId: string): FleetApi {
    return new FleetApi({
      send: (request) =>
        this.client.send({ ...request, headers: { ...request.headers, [EDIT_ID_HEADER]: editId } }),
    });
  }

  /** Null if nothing has changed since the reply that carried `knownEtag`. */
  async getOverview(
    phone: Phone,
    knownEtag?: string,
  ): Promise<{ overview: OverviewReply; etag: string } | null> {
    const headers = knownEtag ? { 'if-none-match': knownEtag } : undefined;
    const path = `/me/overview?${localeQuery(phone)}`;
    const reply = await this.client.send({ method: 'GET', path, headers });
    if (reply.status === 304) return null;
    return { overview: readBody(reply, overviewReplySchema), etag: reply.etag ?? '' };
  }

  changeProfile(changes: ProfileChanges): Promise<Profile> {
    return this.write('PATCH', '/me', profileSchema, changes);
  }

  async reportRecordingHealth(isHealthy: boolean): Promise<void> {
    await this.write('PUT', '/me/recording-health', recordingHealthSchema, { isHealthy });
  }

  getExportPage(cursor?: string): Promise<ExportPage> {
    const query = cursor ? `?page=${encodeURIComponent(cursor)}` : '';
    return this.read(`/me/export${query}`, exportPageSchema);
  }

  async requestDeletion(): Promise<void> {
    await this.write('POST', '/me/deletion', deletionReplySchema);
  }

  saveVehicle(id: string, form: VehicleForm): Promise<Vehicle> {
    return this.write('PUT', `/vehicles/${id}`, vehicleSchema, form);
  }

  chooseDefaultVehicle(id: string): Promise<Vehicle> {
    return this.write('PUT', `/vehicles/${id}/default`, vehicleSchema);
  }

  async deleteVehicle(id: string): Promise<void> {
    await this.write('DELETE', `/vehicles/${id}`, deletedReplySchema);
  }

  async sendChunk(tripId: string, seq: number, packed: Uint8Array): Promise<void> {
    const reply = await this.client.send({
      method: 'POST',
      path: `/trips/${tripId}/chunks?seq=${seq}`,
      headers: { 'content-type': CHUNK_CONTENT_TYPE },
      body: new Uint8Array(packed),
    });
    readBody(reply, chunkReceiptSchema);
  }

  async endTrip(id: string, end: TripEnd): Promise<void> {
    await this.write('POST', `/trips/${id}/end`, tripStatusReplySchema, end);
  }

  getTrips(since?: string): Promise<TripPage> {
    return this.read(
      since ? `/trips?since=${encodeURIComponent(since)}` : '/trips',
      tripPageSchema,
    );
  }

  getTrip(id: string): Promise<Trip> {
    return this.read(`/trips/${id}`, tripSchema);
  }

  assignVehicle(tripId: string, vehicleId: string): Promise<Trip> {
    return this.write('PUT', `/trips/${tripId}/vehicle`, tripSchema, { vehicleId });
  }

  excludeTrip(id: string, reason: ExcludedReason): Promise<Trip> {
    return this.write('PUT', `/trips/${id}/exclusion`, tripSchema, { reason });
  }

  includeTrip(id: string): Promise<Trip> {
    return this.write('DELETE', `/trips/${id}/exclusion`, tripSchema);
  }

  retryTrip(id: string): Promise<Trip> {
    return this.write('POST', `/trips/${id}/retry`, tripSchema);
  }

  async deleteTrip(id: string): Promise<void> {
    await this.write('DELETE', `/trips/${id}`, deletedReplySchema);
  }

  disputeEvent(tripId: string, dispute: NewDispute): Promise<Trip> {
    return this.write('POST', `/trips/${tripId}/disputes`, tripSchema, dispute);
  }

  async decideDispute(id: string, decision: Decision): Promise<void> {
    await this.write('PUT', `/disputes/${id}/decision`, decisionReplySchema, { decision });
  }

  createChallenge(id: string, form: ChallengeForm): Promise<Challenge> {
    return this.write('POST', '/challenges', challengeSchema, { id, ...form });
  }

  updateChallenge(id: string, form: ChallengeForm): Promise<Challenge> {
    return this.write('PUT', `/challenges/${id}`, challengeSchema, form);
  }

  async deleteDraftChallenge(id: string): Promise<void> {
    await this.write('DELETE', `/challenges/${id}`, deletedReplySchema);
  }

  endChallenge(id: string): Promise<Challenge> {
    return this.write('POST', `/challenges/${id}/end`, challengeSchema);
  }

  cancelChallenge(id: string): Promise<Challenge> {
    return this.write('POST', `/challenges/${id}/cancel`, challengeSchema);
  }

  joinChallenge(id: string): Promise<Challenge> {
    return this.write('PUT', `/challenges/${id}/entry`, challengeSchema);
  }

  leaveChallenge(id: string): Promise<Challenge> {
    return this.write('DELETE', `/challenges/${id}/entry`, challengeSchema);
  }

  getLeaderboard(phone: Phone, challengeId: string): Promise<Leaderboard> {
    return this.read(
      `/challenges/${challengeId}/leaderboard?${localeQuery(phone)}`,
      leaderboardSchema,
    );
  }

  getFleetAverages(): Promise<FleetAverages> {
    return this.read('/fleet/averages', fleetAveragesSchema);
  }

  markTipRead(id: string): Promise<CoachingTip> {
    return this.write('PUT', `/coaching/tips/${id}/read`, coachingTipSchema);
  }

  getMapSource(): Promise<MapSource> {
    return this.read('/maps/source', mapSourceSchema);
  }

  getMapToken(): Promise<MapToken> {
    return this.read('/maps/token', mapTokenSchema);
  }

  private async read<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply> {
    return readBody(await this.client.send({ method: 'GET', path }), schema);
  }

  private async write<Reply>(
    method: HttpRequest['method'],
    path: string,
    schema: z.ZodType<Reply>,
    body?: object,
  ): Promise<Reply> {
    const json = body && {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return readBody(await this.client.send({ method, path, ...json }), schema);
  }
}

/** The server words tips and "Driver #n" by these. */
function localeQuery(phone: Phone): string {
  return new URLSearchParams({ locale: phone.locale(), region: phone.region() }).toString();
}
