import {
  CHUNK_CONTENT_TYPE,
  chunkReceiptSchema,
  deletedReplySchema,
  deletionReplySchema,
  EDIT_ID_HEADER,
  exportPageSchema,
  leaderboardSchema,
  mapSourceSchema,
  mapTokenSchema,
  recordingHealthSchema,
  type ClaimRequest,
  type Decision,
  type ExportPage,
  type Leaderboard,
  type MapSource,
  type MapToken,
  type Month,
  type TripEnd,
} from '@fleet/domain';
import { z } from 'zod';
import {
  challengeSchema,
  fleetAveragesSchema,
  historyPageSchema,
  overviewReplySchema,
  ownDisputesSchema,
  summaryPageSchema,
  tripPageSchema,
  tripSchema,
  type Challenge,
  type ChallengeForm,
  type FleetAverages,
  type HistoryPage,
  type OverviewReply,
  type OwnDispute,
  type SummaryPage,
  type Trip,
  type TripPage,
} from '../replies';
import type { Monitoring, Phone } from '../services';
import { ApiError } from './errors';
import { readBody, type HttpRequest } from './http';
import { readItems } from './readItems';
import type { SignedInClient } from './SignedInClient';

/** Enough to tell that the Fleet API took a change. What came of it arrives with the next pull. */
const receiptSchema = z.object({ id: z.uuid() });

export interface EditCall extends Pick<HttpRequest, 'method' | 'path'> {
  body?: object;
  /** For a reply that is not the changed item. */
  replySchema?: z.ZodType;
}

/** The routes of the Fleet API. Every reply is checked, also where its content is not needed. */
export class FleetApi {
  private readonly client: SignedInClient;
  private readonly monitoring: Monitoring;

  constructor(client: SignedInClient, monitoring: Monitoring) {
    this.client = client;
    this.monitoring = monitoring;
  }

  /** By its id, the server carries an edit out only once. */
  async sendEdit(id: string, call: EditCall): Promise<void> {
    const { method, path, body, replySchema = receiptSchema } = call;
    await this.write(method, path, replySchema, body, { [EDIT_ID_HEADER]: id });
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
    const overview = readItems(reply, overviewReplySchema, this.monitoring);
    return { overview, etag: reply.etag ?? '' };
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
    await this.write('POST', `/trips/${id}/end`, receiptSchema, end);
  }

  getTrips(since?: string): Promise<TripPage> {
    return this.read(
      since ? `/trips?since=${encodeURIComponent(since)}` : '/trips',
      tripPageSchema,
    );
  }

  getHistory(before: string | null): Promise<HistoryPage> {
    const query = before ? `?before=${encodeURIComponent(before)}` : '';
    return this.read(`/trips/history${query}`, historyPageSchema);
  }

  getSummaries(range: { from?: string; before?: string }): Promise<SummaryPage> {
    return this.read(`/trips/summaries?${new URLSearchParams(range)}`, summaryPageSchema);
  }

  getTrip(id: string): Promise<Trip> {
    return this.read(`/trips/${id}`, tripSchema);
  }

  /** The trip, or why the server gives none that this app can use. */
  async findTrip(id: string): Promise<Trip | 'not_found' | 'trip_deleted' | 'unreadable'> {
    let isThere = false;
    try {
      const reply = await this.client.send({ method: 'GET', path: `/trips/${id}` });
      isThere = readBody(reply, receiptSchema).id === id;
      return readItems(reply, tripSchema, this.monitoring);
    } catch (error) {
      if (isThere) return 'unreadable';
      const code = error instanceof ApiError && error.reply.code;
      if (code === 'not_found' || code === 'trip_deleted') return code;
      throw error;
    }
  }

  async submitMileage(month: Month, request: ClaimRequest): Promise<void> {
    await this.write('PUT', `/mileage/${month}`, receiptSchema, request);
  }

  getOwnDisputes(): Promise<{ disputes: OwnDispute[] }> {
    return this.read('/me/disputes', ownDisputesSchema);
  }

  async decideDispute(id: string, decision: Decision): Promise<void> {
    await this.write('PUT', `/disputes/${id}/decision`, receiptSchema, { decision });
  }

  async answerHelpRequest(id: string, text: string): Promise<void> {
    await this.write('POST', `/help-requests/${id}/notes`, receiptSchema, { text });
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

  claimPrize(challengeId: string): Promise<Challenge> {
    return this.write('PUT', `/challenges/${challengeId}/claim`, challengeSchema);
  }

  markPrizeGiven(prizeId: string): Promise<Challenge> {
    return this.write('PUT', `/prizes/${prizeId}/given`, challengeSchema);
  }

  getLeaderboard(phone: Phone, challengeId: string): Promise<Leaderboard> {
    return this.read(
      `/challenges/${challengeId}/leaderboard?${localeQuery(phone)}`,
      leaderboardSchema,
    );
  }

  getFleetAverages(teamId?: string): Promise<FleetAverages> {
    return this.read(`/fleet/averages${teamId ? `?teamId=${teamId}` : ''}`, fleetAveragesSchema);
  }

  getMapSource(): Promise<MapSource> {
    return this.read('/maps/source', mapSourceSchema);
  }

  getMapToken(): Promise<MapToken> {
    return this.read('/maps/token', mapTokenSchema);
  }

  private async read<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply> {
    return readItems(await this.client.send({ method: 'GET', path }), schema, this.monitoring);
  }

  private async write<Reply>(
    method: HttpRequest['method'],
    path: string,
    schema: z.ZodType<Reply>,
    body?: object,
    headers?: HttpRequest['headers'],
  ): Promise<Reply> {
    const json = body && {
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return readBody(await this.client.send({ method, path, headers, ...json }), schema);
  }
}

/** The server words tips and "Driver #n" by these. */
function localeQuery(phone: Phone): string {
  return new URLSearchParams({ locale: phone.locale(), region: phone.region() }).toString();
}
