import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentryMonitoring';

const TRIP_ID = '0b9d6a7e-51f4-4c83-9a0e-3f7c2d1e8b55';
const USER_ID = '96f8953a-e93b-4733-bedc-ebb92586076a';
const HOME = { lat: 52.40817, lon: -1.51094 };

/** The real Sentry client, with its envelopes caught where they would leave the phone. */
function startCaughtSentry(send = async () => ({})) {
  const envelopes = [];
  const monitoring = startSentry({
    dsn: 'https://key@sentry.invalid/1',
    transport: () => ({
      send(envelope) {
        envelopes.push(envelope);
        return send();
      },
      flush: async () => true,
    }),
  });
  async function sentEvents() {
    await Sentry.flush();
    const items = envelopes.flatMap(([, envelopeItems]) => envelopeItems);
    return items.filter(([header]) => header.type === 'event').map(([, event]) => event);
  }
  return { monitoring, sentEvents };
}

// In a debug build Sentry asks Metro for source lines, which a release never has.
beforeAll(() => jest.replaceProperty(globalThis, '__DEV__', false));
afterEach(() => Sentry.close());

test('an upload failure is tagged with its trip', async () => {
  const { monitoring, sentEvents } = startCaughtSentry();

  monitoring.report(new Error('The Fleet API answered 500'), { area: 'upload', tripId: TRIP_ID });

  expect(await sentEvents()).toMatchObject([
    {
      tags: { area: 'upload', tripId: TRIP_ID },
      exception: { values: [{ value: 'The Fleet API answered 500' }] },
    },
  ]);
});

test.each([
  ["an error's message", new Error(`No marker at ${HOME.lat}, ${HOME.lon}`)],
  ["an error's cause", new Error('Failed', { cause: new Error(JSON.stringify(HOME)) })],
  ["a chunk's integers", new Error('Unexpected token in [5240817,-151094')],
  ['a thrown object', HOME],
  ['a thrown string', `at ${HOME.lat} ${HOME.lon}`],
])('no coordinate is sent from %s, the console or a breadcrumb', async (_name, thrown) => {
  const { monitoring, sentEvents } = startCaughtSentry();
  Sentry.addBreadcrumb({ category: 'console', message: `fix ${HOME.lat}`, data: HOME });

  monitoring.report(thrown, { area: 'recorder', tripId: TRIP_ID });

  const events = await sentEvents();
  expect(events).toHaveLength(1);
  expect(JSON.stringify(events)).not.toMatch(/52\.?40817|1\.?51094/);
});

test.each([
  ['an outbox file', `journal/12.${USER_ID}.${TRIP_ID}.0`, 'journal/[removed]'],
  ['the database', `fleet-${USER_ID}.db`, 'fleet[removed]'],
])('the name of %s does not tell whose it is', async (_name, fileName, sent) => {
  const { monitoring, sentEvents } = startCaughtSentry();

  monitoring.report(new Error(`Cannot open ${fileName}`), { area: 'recorder' });

  const [{ exception }] = await sentEvents();
  expect(exception.values).toMatchObject([{ value: `Cannot open ${sent}` }]);
});

test('a report names the kind of phone, but not the phone', async () => {
  const { monitoring, sentEvents } = startCaughtSentry();

  Sentry.withScope((scope) => {
    scope.setUser({ id: 'this-phone' });
    scope.setContext('app', { device_app_hash: 'this-phone' });
    scope.setContext('device', { id: 'this-phone', model: 'Pixel 9' });
    monitoring.report(new Error('A fault'), { area: 'sync' });
  });

  const events = await sentEvents();
  expect(events).toMatchObject([{ contexts: { device: { model: 'Pixel 9' } } }]);
  expect(JSON.stringify(events)).not.toContain('this-phone');
});

test('a report that Sentry refuses does not disturb the app', async () => {
  const { monitoring, sentEvents } = startCaughtSentry(() => Promise.reject(new Error('Refused')));

  monitoring.report(new Error('A fault'), { area: 'sync' });

  await expect(sentEvents()).resolves.toHaveLength(1);
});
