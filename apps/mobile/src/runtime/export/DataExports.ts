import { localDate, MINUTE_MS, type IsoDate } from '@fleet/domain';
import type { OutgoingFile, Unsubscribe } from '../../services';
import type { AccountParts } from '../accountParts';
import { readPhonesTripLog, readTripLog, type TripLog } from './readTripLog';
import { writeArchive, type ArchiveWatcher } from './writeArchive';

/** How long another app gets to read a file after the share sheet has closed. */
export const READING_TIME_MS = 10 * MINUTE_MS;

/**
 * Hands the driver's data to the share sheet. Such a file cannot be encrypted, so the outbox is
 * emptied after each export, and whenever the account opens or closes.
 */
export class DataExports {
  private readonly account: AccountParts;
  private lastStep: Promise<unknown>;
  private cancelEmptying: Unsubscribe | undefined;

  constructor(account: AccountParts) {
    this.account = account;
    this.lastStep = this.emptyOutbox();
  }

  readTripLog(month?: string): Promise<TripLog> {
    return readTripLog(this.account, month);
  }

  readPhonesTripLog(month?: string): Promise<TripLog> {
    return readPhonesTripLog(this.account, month);
  }

  shareTripLog({ csv }: TripLog, month?: string): Promise<void> {
    return this.withFile(`trip-log-${month ?? this.today()}.csv`, async (file) => {
      await file.append(csv);
      return file.share('text/csv');
    });
  }

  shareArchive(watcher: ArchiveWatcher): Promise<void> {
    return this.withFile(`fleet-driving-${this.today()}.zip`, async (file) => {
      await writeArchive(this.account, file, watcher);
      return watcher.signal.aborted ? { mayStillBeRead: false } : file.share('application/zip');
    });
  }

  /** Never rejects. */
  async emptyOutbox(): Promise<void> {
    const { outbox, monitoring } = this.account.services;
    this.cancelEmptying?.();
    await outbox.empty().catch((error: unknown) => monitoring.report(error, { area: 'screen' }));
  }

  private today(): IsoDate {
    const { clock, phone } = this.account.services;
    return localDate(clock.now(), phone.timeZone());
  }

  /** Exports take turns, or the end of one would remove the file of the next. */
  private withFile(
    name: string,
    fillAndShare: (file: OutgoingFile) => ReturnType<OutgoingFile['share']>,
  ): Promise<void> {
    const { outbox, clock } = this.account.services;
    const step = this.lastStep.then(async () => {
      this.cancelEmptying?.();
      const { mayStillBeRead } = await fillAndShare(await outbox.create(name));
      if (!mayStillBeRead) return this.emptyOutbox();
      this.cancelEmptying = clock.after(READING_TIME_MS, () => this.emptyOutbox());
    });
    this.lastStep = step.catch(() => this.emptyOutbox());
    return step;
  }
}
