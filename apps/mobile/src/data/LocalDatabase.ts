import type { MileageClaim } from '@fleet/domain';
import { Database, Model } from '@nozbe/watermelondb';
import { switchMap, type Observable } from 'rxjs';
import type {
  Challenge,
  CoachingTip,
  Dispute,
  HelpRequest,
  OwnDispute,
  OwnHelpRequest,
  Profile,
  Vehicle,
} from '../replies';
import type { DatabaseFile } from '../services';
import { createTurns } from './createTurns';
import type {
  BookmarkRow,
  ChunkRow,
  DeletionRow,
  EditRow,
  FleetAveragesRow,
  LeaderboardRow,
  LostTripRow,
  NotificationRow,
  RecordsRow,
  RefusedEditRow,
  RouteRow,
  TripRow,
} from './rows';
import { schema } from './schema';
import { fetchRecords, prepareRecords, Table, type Change } from './Table';

// Rows are plain objects, so WatermelonDB's model classes need nothing but their table's name.
const modelClasses = Object.keys(schema.tables).map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

/** One user's data on this phone. */
export class LocalDatabase {
  readonly trips: Table<TripRow>;
  readonly routes: Table<RouteRow>;
  readonly chunks: Table<ChunkRow>;
  readonly deletions: Table<DeletionRow>;
  readonly lostTrips: Table<LostTripRow>;
  readonly edits: Table<EditRow>;
  readonly profiles: Table<Profile>;
  readonly vehicles: Table<Vehicle>;
  readonly challenges: Table<Challenge>;
  readonly leaderboards: Table<LeaderboardRow>;
  readonly fleetAverages: Table<FleetAveragesRow>;
  readonly tips: Table<CoachingTip>;
  readonly records: Table<RecordsRow>;
  readonly disputes: Table<Dispute>;
  readonly helpRequests: Table<HelpRequest>;
  readonly ownHelpRequests: Table<OwnHelpRequest>;
  readonly mileageClaims: Table<MileageClaim>;
  readonly lostClaims: Table<MileageClaim>;
  readonly ownDisputes: Table<OwnDispute>;
  readonly notifications: Table<NotificationRow>;
  readonly refusedEdits: Table<RefusedEditRow>;
  readonly bookmarks: Table<BookmarkRow>;

  private readonly file: DatabaseFile;
  private readonly database: Database;
  /**
   * Writes wait here, because WatermelonDB starts one that had to wait by `setTimeout`, and Android
   * stops timers while the app is not in front.
   */
  private readonly inTurn = createTurns();
  private isClosing = false;

  constructor(file: DatabaseFile) {
    const database = new Database({ adapter: file.adapter, modelClasses });
    this.file = file;
    this.database = database;
    this.trips = new Table(database.get('trips'));
    this.routes = new Table(database.get('routes'));
    this.chunks = new Table(database.get('chunks'));
    this.deletions = new Table(database.get('deletions'));
    this.lostTrips = new Table(database.get('lostTrips'));
    this.edits = new Table(database.get('edits'));
    this.profiles = new Table(database.get('profiles'));
    this.vehicles = new Table(database.get('vehicles'));
    this.challenges = new Table(database.get('challenges'));
    this.leaderboards = new Table(database.get('leaderboards'));
    this.fleetAverages = new Table(database.get('fleetAverages'));
    this.tips = new Table(database.get('tips'));
    this.records = new Table(database.get('records'));
    this.disputes = new Table(database.get('disputes'));
    this.helpRequests = new Table(database.get('helpRequests'));
    this.ownHelpRequests = new Table(database.get('ownHelpRequests'));
    this.mileageClaims = new Table(database.get('mileageClaims'));
    this.lostClaims = new Table(database.get('lostClaims'));
    this.ownDisputes = new Table(database.get('ownDisputes'));
    this.notifications = new Table(database.get('notifications'));
    this.refusedEdits = new Table(database.get('refusedEdits'));
    this.bookmarks = new Table(database.get('bookmarks'));
  }

  /** No other write runs while `decide` reads. Its changes are stored all together or not at all. */
  write(decide: () => Change[] | Promise<Change[]>): Promise<void> {
    return this.inTurn(async () => this.store(await decide()));
  }

  /** Reads now, and again after each write to one of the tables. */
  observe<Value>(tables: { name: string }[], read: () => Promise<Value>): Observable<Value> {
    return this.database
      .withChangesForTables(tables.map((table) => table.name))
      .pipe(switchMap(() => (this.isClosing ? [] : read())));
  }

  sizeInBytes(): Promise<number> {
    return this.file.sizeInBytes();
  }

  shrink(): Promise<void> {
    return this.file.shrink();
  }

  /** Waits for the writes that were asked for before it. */
  close(): Promise<void> {
    this.isClosing = true;
    return this.inTurn(() => this.file.close());
  }

  private async store(changes: Change[]): Promise<void> {
    const existing = await Promise.all(changes.map(fetchRecords));
    await this.database.write(() =>
      this.database.batch(
        changes.flatMap((change, index) => prepareRecords(change, existing[index])),
      ),
    );
  }
}
