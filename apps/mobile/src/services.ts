import type { Recorder } from '@fleet/recorder';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

/** What the app needs of a device even with no screen showing. An entry point hands it all in. */
export interface Services {
  apiUrl: string;
  network: Network;
  /** Opens the hosted sign-in page. Rejects if the sign-in could not be completed. */
  authorize(): Promise<Authorization>;
  secrets: Secrets;
  databases: Databases;
  recorder: Recorder;
  permissions: Permissions;
  notifications: Notifications;
  outbox: Outbox;
  monitoring: Monitoring;
  clock: Clock;
  phone: Phone;
}

export type Unsubscribe = () => void;

export interface Network {
  /** The part of the web's `fetch` that we use. It also settles in the background. */
  fetch(url: string, request: NetworkRequest): Promise<NetworkReply>;
  /** Calls the listener at once, and then on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface NetworkRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface NetworkReply {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

export type Authorization =
  | { outcome: 'granted'; grant: SignInGrant }
  | { outcome: 'denied'; description: string }
  | { outcome: 'cancelled' };

/** What the app exchanges for its tokens, by OAuth with PKCE. */
export interface SignInGrant {
  code: string;
  codeVerifier: string;
  redirectUrl: string;
}

/** The system keystore. Its calls reject while it is locked; null means that there is no value. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

/** Each user of a phone has a database of their own. */
export interface Databases {
  open(userId: string): Promise<DatabaseFile>;
  /** Whether its key is left but not its data, as when the app was removed from an iPhone. */
  wasUninstalled(userId: string): Promise<boolean>;
  erase(userId: string): Promise<void>;
  /** Everyone who has one, signed in or not. */
  userIds(): Promise<string[]>;
}

export interface DatabaseFile {
  adapter: DatabaseAdapter;
  sizeInBytes(): Promise<number>;
  /** Gives the room of removed rows back to the phone. */
  shrink(): Promise<void>;
  close(): Promise<void>;
}

export type PermissionName = 'location' | 'motion' | 'notifications';

/**
 * `while_using` and `approximate` are the two ways of giving too little of `location`.
 * `restricted` is barred for the whole iPhone, so that the app's own settings cannot give it.
 */
export type PermissionStatus =
  'not_asked' | 'granted' | 'while_using' | 'approximate' | 'refused' | 'restricted';

export type SettingsPage = 'app' | 'location' | 'batterySaver' | 'playServices';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}

/** What a tap on a notification opens. */
export interface NotificationTarget {
  tripId?: string;
  challengeId?: string;
  disputeId?: string;
  helpRequestId?: string;
  helpNoteId?: string;
  mileageMonth?: string;
  /** The week whose recap it opens. */
  weekStart?: string;
}

/** Android lets a driver switch each off. It keeps that choice under the name, so rename none. */
type NotificationChannel =
  'trips' | 'recap' | 'challenges' | 'disputes' | 'help' | 'account' | 'midDrive';

export interface LocalNotification {
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  /** Lists the channels in the system's settings. It must come before the first `show`. */
  nameChannels(names: Record<NotificationChannel, string>): void;
  show(notification: LocalNotification): void;
  /** Takes all of the app's notifications from the tray. */
  clear(): void;
  /** Also reports the tap that launched the app. */
  onOpened(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** Where a file waits, unencrypted, on its way to the share sheet. */
export interface Outbox {
  create(name: string): Promise<OutgoingFile>;
  empty(): Promise<void>;
}

export interface OutgoingFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Resolves when the share sheet has closed, whether or not the driver chose an app. */
  share(mediaType: string): Promise<{ mayStillBeRead: boolean }>;
}

export interface FaultTags {
  area: 'recorder' | 'upload' | 'sync' | 'session' | 'screen';
  tripId?: string;
}

export interface Monitoring {
  /** Never throws and never waits. */
  report(error: unknown, tags: FaultTags): void;
}

export interface Clock {
  now(): number;
  /** Like `setTimeout`, but it also fires in the background. */
  after(milliseconds: number, callback: () => void): Unsubscribe;
}

export interface Phone {
  model: string;
  os: string;
  /** A language tag such as `en-GB`. */
  locale(): string;
  /** A country code such as `GB`. On iOS it is set apart from the language. */
  region(): string;
  timeZone(): string;
  uses24HourClock(): boolean;
  onForeground(listener: () => void): Unsubscribe;
  openInBrowser(url: string): Promise<void>;
}
