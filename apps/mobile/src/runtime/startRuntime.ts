import { languageOf } from '@fleet/domain';
import type { i18n } from 'i18next';
import type { PermissionName, Services } from '../services';
import { createI18n } from '../strings/createI18n';
import type { AppParts } from './accountParts';
import { createErasureCheck } from './createErasureCheck';
import { createJob } from './createJob';
import { checkPhone } from './recording/checkPhone';
import { Session } from './Session';
import { createStore, type AppStore } from './state/store';

/** The app without its screens. It also runs when the system wakes the app in the background. */
export interface Runtime {
  services: Services;
  store: AppStore;
  i18n: i18n;
  session: Session;
  requestPermission(name: PermissionName): Promise<void>;
  /** Catches up on the language, the sign-in, the permissions and sync. Never rejects. */
  wake(): Promise<void>;
  stop(): Promise<void>;
}

export function startRuntime(services: Services): Runtime {
  const { recorder, phone, permissions, notifications, monitoring } = services;
  const store = createStore();
  const i18n = createI18n(languageOf(phone.locale()));
  const app: AppParts = { services, store, t: i18n.t };
  const session = new Session(app);
  const erasureCheck = createErasureCheck(services, session);
  const permissionCheck = createJob(
    () => checkPhone(app),
    (error) => monitoring.report(error, { area: 'recorder' }),
  );

  async function wake(): Promise<void> {
    const language = languageOf(phone.locale());
    if (language !== i18n.language) await i18n.changeLanguage(language);
    notifications.nameChannels(i18n.t('notifications.channels', { returnObjects: true }));
    await Promise.all([session.restore(), permissionCheck.run()]);
    const { account } = session;
    const isUnavailable = store.getState().session.phase === 'unavailable';
    if (account) await Promise.all([account.steerRecorder(), account.sync()]);
    else recorder.reportSyncFinished(isUnavailable);
    if (!isUnavailable) await erasureCheck.run();
  }

  const syncRequests = recorder.syncRequested(wake);
  const stopWatchingForeground = phone.onForeground(wake);
  wake();

  return {
    services,
    store,
    i18n,
    session,
    wake,
    async requestPermission(name) {
      await permissions.request(name);
      await permissionCheck.run();
      await session.account?.steerRecorder();
    },
    async stop() {
      syncRequests.remove();
      stopWatchingForeground();
      await erasureCheck.stop();
      await session.suspend();
    },
  };
}
