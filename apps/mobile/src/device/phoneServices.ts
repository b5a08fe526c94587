import recorder from '@fleet/recorder/native';
import { encryptedDatabases } from '../data/sqlite/encryptedDatabases';
import type { Services } from '../services';
import { authorizeWithAppAuth } from './authorizeWithAppAuth';
import { buildSettings } from './buildSettings';
import { cacheOutbox } from './cacheOutbox';
import { keychainSecrets } from './keychainSecrets';
import { localNotifications } from './localNotifications';
import { nativeClock } from './nativeClock';
import { opSqlCipher } from './opSqlCipher';
import { phoneNetwork } from './phoneNetwork';
import { startSentry } from './sentryMonitoring';
import { systemPermissions } from './systemPermissions';
import { thisPhone } from './thisPhone';

/** The real thing, for each service that the app needs with no screen showing. */
export function phoneServices(): Services {
  const { apiUrl, sentryDsn } = buildSettings;
  return {
    monitoring: startSentry({ dsn: sentryDsn ?? undefined }),
    apiUrl,
    network: phoneNetwork(),
    authorize: () => authorizeWithAppAuth(apiUrl),
    secrets: keychainSecrets,
    databases: encryptedDatabases({
      sqlCipher: opSqlCipher,
      secrets: keychainSecrets,
      randomKey: () => recorder.randomKey(),
    }),
    recorder,
    permissions: systemPermissions,
    notifications: localNotifications(),
    outbox: cacheOutbox,
    clock: nativeClock(recorder),
    phone: thisPhone(),
  };
}
