import { authorize, revoke } from '../api/authorize';
import type { SessionEnd } from '../api/errors';
import { forgetTokens, loadTokens, saveTokens, type Tokens } from '../api/tokens';
import type { AppParts } from './accountParts';
import { openAccount, type Account } from './openAccount';
import { sessionChanged, type SessionState } from './state/sessionSlice';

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

  /** Picks up the stored sign-in. If the keystore is locked, a later call tries again. */
  restore(): Promise<void> {
    return this.inTurn({ phase: 'unavailable' }, async () => {
      if (this.signedIn) return;
      const tokens = await this.loadOwnTokens();
      if (tokens) return this.open(tokens);
      const { phase } = this.app.store.getState().session;
      if (phase === 'signed_out') return;
      await this.stopStrayDetection();
      this.show({ phase: 'signed_out', reason: null });
    });
  }

  signIn(): Promise<void> {
    return this.inTurn({ phase: 'signed_out', reason: 'sign_in_failed' }, async () => {
      if (this.signedIn) return;
      this.show({ phase: 'signing_in' });
      const result = await authorize(this.app.services);
      if ('reason' in result) return this.show({ phase: 'signed_out', reason: result.reason });
      await saveTokens(this.app.services.secrets, result.tokens);
      await this.open(result.tokens);
    });
  }

  /** Unsent trips stay in this user's database and journal until they sign in again. */
  signOut(): Promise<void> {
    return this.inTurn({ phase: 'unavailable' }, () => this.close(null));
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

    const tokens = await account.close();
    await services.recorder.stopDetection();
    if (reason === 'account_deleted') {
      await services.recorder.eraseUser(userId);
      await services.databases.erase(userId);
    }
    // Forgotten last: if the app dies before this, the server's next answer starts it all again.
    await forgetTokens(services.secrets);
    this.show({ phase: 'signed_out', reason });

    if (reason === null) revoke(services, tokens);
    else this.notifySignedOut();
  }

  /** The recorder keeps its own settings, so it goes on if the keystore loses the tokens. */
  private async stopStrayDetection(): Promise<void> {
    const { recorder } = this.app.services;
    const { state, problem, pause } = await recorder.getStatus();
    const isStopped = state === 'off' && problem === 'none' && !pause;
    if (isStopped) return;
    await recorder.stopDetection();
    this.notifySignedOut();
  }

  /** Recording has stopped, which the driver must hear of even with notifications switched off. */
  private notifySignedOut(): void {
    const { services, t } = this.app;
    const words = t('notifications.signedOut', { returnObjects: true });
    services.notifications.show({ channel: 'account', ...words, target: {} });
  }

  private inTurn(stateOnFailure: SessionState, step: () => Promise<void>): Promise<void> {
    this.lastStep = this.lastStep.then(step).catch((error: unknown) => {
      this.app.services.monitoring.report(error, { area: 'session' });
      this.show(stateOnFailure);
    });
    return this.lastStep;
  }

  private show(state: SessionState): void {
    this.app.store.dispatch(sessionChanged(state));
  }
}
