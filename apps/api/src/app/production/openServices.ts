import { missingContextWarnings } from '../../context/missingContextWarnings.ts';
import { createRealContextSource } from '../../context/realContextSource.ts';
import { randomSignInCode } from '../../people/signIn/codes/signInCodes.ts';
import { createLog } from '../../platform/createLog.ts';
import { openDatabase } from '../../platform/db/database.ts';
import { migrate } from '../../platform/db/migrate.ts';
import { SERVICE_TIMEOUTS } from '../../platform/db/timeouts.ts';
import { smtpSender } from '../../platform/mail/smtpSender.ts';
import type { Services } from '../../platform/services.ts';
import { countingMailFailures } from '../monitoring/metrics.ts';
import { connectDatabase } from './connectDatabase.ts';
import type { ServiceSettings } from './settings.ts';

/** The real services, on an up-to-date database. */
export async function openServices(settings: ServiceSettings): Promise<Services> {
  const { general, smtp, mapKit } = settings;
  const log = createLog(general.LOG_LEVEL);
  const withoutTimeouts = await connectDatabase(settings.database, log);
  await migrate(withoutTimeouts);
  await withoutTimeouts.pool.end();

  const database = openDatabase(settings.database, log, SERVICE_TIMEOUTS);
  for (const warning of await missingContextWarnings(database.db)) log.warn(warning);

  return {
    ...database,
    log,
    now: () => new Date(),
    contextSource: createRealContextSource(database.db),
    weatherFeedUrl: general.WEATHER_FEED_URL,
    mapKey: mapKit && { ...mapKit, origin: general.PUBLIC_URL },
    mapStyleUrl: general.MAP_STYLE_URL,
    sendMail: countingMailFailures(smtpSender(smtp)),
    invitationsPerMinute: general.INVITATIONS_PER_MINUTE,
    publicUrl: general.PUBLIC_URL,
    appLinks: { ios: general.IOS_APP_URL, android: general.ANDROID_APP_URL },
    signingKeys: general.SIGNING_KEYS,
    newSignInCode: randomSignInCode,
    extraRedirectUrls: [],
    chunkRetentionDays: general.CHUNK_RETENTION_DAYS,
  };
}
