import type { RecorderStatus } from '@fleet/recorder';
import { authorize, revoke, type SignedOutReason } from '../api/authorize';
import type { SessionEnd } from '../api/errors';
import { forgetTokens, loadTokens, saveTokens, type Tokens } from '../api/tokens';
import { expireDeletion, isDeletionWaiting } from '../data/deletionRequest';
import { LocalDatabase } from '../data/LocalDatabase';
import type { AppParts } from './accountParts';
import { mayBeDriving } from './notifications/mayBeDriving';
import { openAccount, type Account } from './openAccount';
import { accountClosed, sessionChanged, type SessionState } from './state/sessionSlice';

/** A secret with the id of the last user, if their sign-in ended while their deletion waited. */
const UNDONE_DELETION = 'undone-deletion';

/** Who is signed in on this phone. Its steps run one after another, and none of them rejects. */
export class Session {
  private readonly app: AppParts;
  private signedIn: { userId: string; account: Account } | null = null;
  private lastStep = Promise.resolve();

  constructor(app: AppParts) {
    this.app = app;
  }

  get account(): Account | null {
    return this.signedIn?.account ?? null;
  }

  /** Those who are not signed in, but have data on this phone. */
  async formerUserIds(): Promise<string[]> {
    await this.lastStep;
    const userIds = await this.app.services.databases.userIds();
    return userIds.filter((userId) => userId !== this.signedIn?.userId);
  }

  /** Picks up the stored sign-in. If the keystore is locked, a later call tries again. */
  restore(): Promise<void> {
    return this.inTurn({ phase: 'unavailable' }, async () => {
      if (this.signedIn) return;
      const tokens = await this.loadOwnTokens();
      if (tokens) return this.open(tokens);
      const { phase } = this.app.store.getState().session;
      if (phase === 'signed_out') return;
      await this.stopStrayDetection();
      await this.showSignedOut(null);
    });
  }

  signIn(): Promise<void> {
    return this.inTurn({ phase: 'signed_out', reason: 'sign_in_failed' }, async () => {
      if (this.signedIn) return;
      this.show({ phase: 'signing_in' });
      const result = await authorize(this.app.services);
      if ('reason' in result) return this.showSignedOut(result.reason);
      await this.clearEarlierSignIns(result.tokens.userId);
      await saveTokens(this.app.services.secrets, result.tokens);
      await this.open(result.tokens);
    });
  }

  /** Unsent trips stay in this user's database and journal until they sign in again. */
  signOut(): Promise<void> {
    return this.inTurn({ phase: 'unavailable' }, () => this.close(null));
  }

  /** For someone who is not signed in, and whom the server has erased. */
  forgetErased(userId: string): Promise<void> {
    return this.inTurn(null, async () => {
      await this.wipe(userId);
      if (this.signedIn) return;
      const { databases, notifications } = this.app.services;
      const wasOnlyUser = (await databases.userIds()).length === 0;
      if (wasOnlyUser) notifications.clear();
      await this.showSignedOut(wasOnlyUser ? 'account_deleted' : null);
    });
  }

  /** Lets go of the database and the timers, as when the process ends. Nobody is signed out. */
  suspend(): Promise<void> {
    return this.inTurn({ phase: 'unavailable' }, async () => {
      await this.account?.close();
      this.signedIn = null;
    });
  }

  /** An iPhone's keychain outlives the app, and whoever installs it next may be someone else. */
  private async loadOwnTokens(): Promise<Tokens | null> {
    const { services } = this.app;
    const tokens = await loadTokens(services.secrets);
    if (!tokens || !(await services.databases.wasUninstalled(tokens.userId))) return tokens;
    // Forgotten first: with the database's key erased, they would pass for this installation's.
    await forgetTokens(services.secrets);
    await services.databases.erase(tokens.userId);
    revoke(services, tokens);
    return null;
  }

  /** Comes before the new tokens are stored, so that no launch can send an old request with them. */
  private async clearEarlierSignIns(userId: string): Promise<void> {
    const { databases, notifications, secrets } = this.app.services;
    const db = new LocalDatabase(await databases.open(userId));
    await expireDeletion(db).finally(() => db.close());
    await secrets.remove(UNDONE_DELETION);
    notifications.clear();
  }

  private async open(tokens: Tokens): Promise<void> {
    const account = await openAccount(this.app, tokens, (reason) => {
      this.inTurn({ phase: 'unavailable' }, async () => {
        if (this.account === account) await this.close(reason);
      });
    });
    this.signedIn = { userId: tokens.userId, account };
    this.show({ phase: 'signed_in', userId: tokens.userId });
  }

  private async close(reason: SessionEnd | null): Promise<void> {
    if (!this.signedIn) return;
    const { services } = this.app;
    const { userId, account } = this.signedIn;
    this.show({ phase: 'signing_out' });
    this.signedIn = null;

    // A database that cannot be read must not keep anyone from signing out.
    const wasDeletionWaiting = await isDeletionWaiting(account.db).catch(() => false);
    const isDeletionUndone = wasDeletionWaiting && reason !== 'account_deleted';
    const tokens = await account.close();
    const status = await services.recorder.getStatus();
    await services.recorder.stopDetection();
    services.notifications.clear();
    if (reason === 'account_deleted') await this.wipe(userId);
    if (isDeletionUndone) await services.secrets.set(UNDONE_DELETION, userId);
    // Forgotten last: if the app dies before this, the server's next answer starts it all again.
    await forgetTokens(services.secrets);
    this.app.store.dispatch(accountClosed());
    await this.showSignedOut(reason);

    if (reason === null) revoke(services, tokens);
    else this.notify(isDeletionUndone ? 'deletionUndone' : 'signedOut', status);
  }

  /** The database's key goes last, so that a wipe that is cut short is begun again. */
  private async wipe(userId: string): Promise<void> {
    const { databases, recorder, secrets } = this.app.services;
    if ((await secrets.get(UNDONE_DELETION)) === userId) await secrets.remove(UNDONE_DELETION);
    await recorder.eraseUser(userId);
    await databases.erase(userId);
  }

  /** The recorder keeps its own settings, so it goes on if the keystore loses the tokens. */
  private async stopStrayDetection(): Promise<void> {
    const { recorder } = this.app.services;
    const status = await recorder.getStatus();
    const isStopped = status.state === 'off' && status.problem === 'none' && !status.pause;
    if (isStopped) return;
    await recorder.stopDetection();
    this.app.services.notifications.clear();
    this.notify('signedOut', status);
  }

  /** Recording has stopped, which the driver must hear of even with notifications switched off. */
  private notify(news: 'signedOut' | 'deletionUndone', before: RecorderStatus): void {
    const { services, t } = this.app;
    const words = t(`notifications.${news}`, { returnObjects: true });
    // With the sensors off, nothing will tell when the drive is over.
    const channel = mayBeDriving(before) ? 'midDrive' : 'account';
    services.notifications.show({ channel, ...words, target: {} });
  }

  private inTurn(stateOnFailure: SessionState | null, step: () => Promise<void>): Promise<void> {
    this.lastStep = this.lastStep.then(step).catch((error: unknown) => {
      this.app.services.monitoring.report(error, { area: 'session' });
      if (stateOnFailure) this.show(stateOnFailure);
    });
    return this.lastStep;
  }

  private async showSignedOut(reason: SignedOutReason | null): Promise<void> {
    const undoneDeletion = await this.app.services.secrets.get(UNDONE_DELETION);
    this.show({ phase: 'signed_out', reason, ...(undoneDeletion && { isDeletionUndone: true }) });
  }

  private show(state: SessionState): void {
    this.app.store.dispatch(sessionChanged(state));
  }
}
