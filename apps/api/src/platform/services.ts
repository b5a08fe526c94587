import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { SendMail } from './mail/smtpSender.ts';
import type { SigningKeys } from './signingKeys.ts';
import type { TripContextSource } from './TripContextSource.ts';

/** All that the API and the worker take from outside. An entry point hands it in. */
export interface Services extends Database {
  now: () => Date;
  log: Logger;
  contextSource: TripContextSource;
  /** The address of a METAR CSV, which the worker fetches on a schedule. */
  weatherFeedUrl?: string;
  /** Without this or a style, the Android app lists a trip's events with no map. */
  mapKey: MapKey | null;
  /** The address of a MapLibre style, which the Android app then draws in place of MapKit. */
  mapStyleUrl?: string;
  sendMail: SendMail;
  /** Across all workers. */
  invitationsPerMinute: number;
  /** The origin at which phones reach the API, which is also the issuer of its tokens. */
  publicUrl: string;
  /** Where drivers get the app: a store's page, or a download. */
  appLinks: { ios?: string; android?: string };
  signingKeys: SigningKeys;
  newSignInCode: () => string;
  /** Where sign-in may return to, besides the phone app. */
  extraRedirectUrls: string[];
  chunkRetentionDays: number;
}

/** A MapKit JS key from the operator's Apple developer account. */
export interface MapKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The origin that the app gives its map page. */
  origin: string;
}
