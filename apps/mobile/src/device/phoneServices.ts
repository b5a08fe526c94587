import recorder from '@fleet/recorder/native';
import type { AppServices } from '../app/AppServices';
import { encryptedDatabases } from '../data/sqlite/encryptedDatabases';
import { authorizeWithAppAuth } from './authorizeWithAppAuth';
import { buildSettings } from './buildSettings';
import { cacheOutbox } from './cacheOutbox';
import { keychainSecrets } from './keychainSecrets';
import { localNotifications } from './localNotifications';
import { PlatformTripMap } from './map/PlatformTripMap';
import { nativeClock } from './nativeClock';
import { opSqlCipher } from './opSqlCipher';
import { phoneHaptics } from './phoneHaptics';
import { phoneNetwork } from './phoneNetwork';
import { PlatformDatePicker } from './PlatformDatePicker';
import { PlatformTimePicker } from './PlatformTimePicker';
import { platformDialogs } from './platformDialogs';
import { startSentry } from './sentryMonitoring';
import { systemPermissions } from './systemPermissions';
import { thisPhone } from './thisPhone';

/** The real thing, for each service that the app needs. */
export function phoneServices(): AppServices {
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
    dialogs: platformDialogs,
    haptics: phoneHaptics,
    DatePicker: PlatformDatePicker,
    TimePicker: PlatformTimePicker,
    TripMap: PlatformTripMap,
  };
}
