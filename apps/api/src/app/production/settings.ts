import { createPrivateKey, X509Certificate } from 'node:crypto';
import { SECOND_MS } from '@fleet/domain';
import { z } from 'zod';
import { DEFAULT_CHUNK_RETENTION_DAYS } from '../../account/applyRetention.ts';
import { DEFAULT_INVITATIONS_PER_MINUTE } from '../../people/signIn/mailPace.ts';
import { emailSchema } from '../../platform/mail/emailSchema.ts';
import { isEs256Key, parseSigningKey } from '../../platform/signingKeys.ts';
import { isLocalHost, listOf, parsedBy, pemFile, wholeNumber } from './settingTypes.ts';

/** Shorter than a phone's own time-out, so that an outage is answered and not waited out. */
const DATABASE_WAIT_MS = 10 * SECOND_MS;

const port = wholeNumber(0, 65_535);
const appLink = z
  .url({ protocol: /^https$/, error: 'must be the https address of a store’s page or a download' })
  .optional();

const database = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be an address such as postgres://USER:PASSWORD@HOST:5432/fleet',
    }),
    DATABASE_POOL_SIZE: wholeNumber(4, 500).default(10),
  })
  .transform(({ DATABASE_URL, DATABASE_POOL_SIZE }) => {
    const { hostname, searchParams } = new URL(DATABASE_URL);
    return {
      connectionString: DATABASE_URL,
      // An `sslmode` in the address overrides this.
      ssl: !isLocalHost(searchParams.get('host') ?? hostname),
      max: DATABASE_POOL_SIZE,
      connectionTimeoutMillis: DATABASE_WAIT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: DATABASE_WAIT_MS,
    };
  });

const smtp = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an address such as smtp://USER:PASSWORD@HOST:587 or smtps://HOST:465',
    }),
    MAIL_FROM: z
      .string({ error: 'must be a sender such as Fleet <fleet@example.com>' })
      .refine((sender) => emailSchema.safeParse(sender.match(/<(.+)>$/)?.[1] ?? sender).success),
  })
  .transform(({ SMTP_URL: url, MAIL_FROM: from }) => ({
    url,
    from,
    requireTls: !isLocalHost(new URL(url).hostname),
  }));

const mapKit = z
  .object({
    MAPKIT_TEAM_ID: z.string().optional(),
    MAPKIT_KEY_ID: z.string().optional(),
    MAPKIT_KEY_FILE: pemFile('a private key', createPrivateKey)
      .transform((pem) => createPrivateKey(pem))
      .refine(isEs256Key, 'must be the .p8 file from Apple')
      .optional(),
  })
  .transform(
    ({ MAPKIT_TEAM_ID: teamId, MAPKIT_KEY_ID: keyId, MAPKIT_KEY_FILE: privateKey }, context) => {
      if (teamId && keyId && privateKey) return { teamId, keyId, privateKey };
      if (teamId || keyId || privateKey) {
        report(
          context,
          'MAPKIT_KEY_FILE',
          'goes with MAPKIT_TEAM_ID and MAPKIT_KEY_ID: set all or none',
        );
      }
      return null;
    },
  );

const general = z.object({
  PUBLIC_URL: parsedBy(
    httpsOrigin,
    'must be an https address with no path, such as https://fleet.example.com',
  ),
  SIGNING_KEYS: parsedBy(
    listOf(parseSigningKey),
    'must be one or more keys from `npm run -s admin -- make-key`, separated by commas',
  ),
  CHUNK_RETENTION_DAYS: wholeNumber(1, 365).default(DEFAULT_CHUNK_RETENTION_DAYS),
  INVITATIONS_PER_MINUTE: wholeNumber(1, 6000).default(DEFAULT_INVITATIONS_PER_MINUTE),
  WEATHER_FEED_URL: z.url({ protocol: /^https?$/, error: 'must be a web address' }).optional(),
  MAP_STYLE_URL: z
    .url({ protocol: /^https$/, error: 'must be the https address of a MapLibre style' })
    .optional(),
  IOS_APP_URL: appLink,
  ANDROID_APP_URL: appLink,
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.default(9464),
  WORKER_METRICS_PORT: port.default(9465),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], { error: 'must be debug, info, warn or error' })
    .default('info'),
});

const address = z
  .object({ HOST: z.string().default('0.0.0.0'), PORT: port.default(8080) })
  .transform(({ HOST, PORT }) => ({ host: HOST, port: PORT }));

/** Trusting every address would let any caller choose their own. */
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

const tls = z
  .object({
    TLS_CERT_FILE: pemFile('a certificate', (pem) => new X509Certificate(pem)).optional(),
    TLS_KEY_FILE: pemFile('a private key', createPrivateKey).optional(),
    TRUSTED_PROXIES: parsedBy(
      listOf((text) => proxyAddress.parse(text)),
      'must be the IP addresses or CIDR ranges of your own proxies, separated by commas',
    ).optional(),
  })
  .transform(({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXIES: trustProxy }, context) => {
    if (!cert && !key && trustProxy) return { trustProxy };
    if (!cert || !key) {
      report(
        context,
        'TLS_CERT_FILE',
        'and TLS_KEY_FILE must both be set, or else TRUSTED_PROXIES if a proxy serves https',
      );
    } else if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) {
      report(context, 'TLS_KEY_FILE', 'must hold the key of the certificate in TLS_CERT_FILE');
    }
    return { https: { cert, key }, trustProxy };
  });

export const DATABASE_SETTINGS = { database };
export const SERVICE_SETTINGS = { database, smtp, mapKit, general };
export const API_SETTINGS = { ...SERVICE_SETTINGS, address, tls };

export type ServiceSettings = z.output<z.ZodObject<typeof SERVICE_SETTINGS>>;

function httpsOrigin(text: string): string {
  const { protocol, origin, href } = new URL(text);
  if (protocol !== 'https:' || href !== `${origin}/`) throw new Error('Not an https origin');
  return origin;
}

function report(context: z.RefinementCtx, setting: string, message: string): void {
  context.addIssue({ code: 'custom', path: [setting], message });
}
