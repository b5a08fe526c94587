import { readDrive } from '@fleet/drives/read';
import { devDatabaseUrl } from '../../apps/api/dev/databaseUrl.ts';
import { startDevBackend, type DevBackend } from '../../apps/api/dev/startDevBackend.ts';
import { startPreview } from '../../apps/mobile/dev/startPreview.mts';
import { userPath } from '../userPath.ts';
import { readOptions, type DevOptions } from './options.ts';
import { requireFreePort } from './requireFreePort.ts';
import { startMetro } from './startMetro.ts';

const running = new AsyncDisposableStack();

async function exit(code: number): Promise<void> {
  // npm passes Ctrl-C on, so the signal arrives twice.
  if (running.disposed) return;
  await running.disposeAsync();
  process.exit(code);
}

async function start({
  host,
  apiPort,
  previewPort,
  metroPort,
  drive,
  realContext,
}: DevOptions): Promise<void> {
  await requireFreePort(host, apiPort, '--api-port');
  await requireFreePort(host, previewPort, '--preview-port');
  await requireFreePort(host, metroPort, '--metro-port');
  const samples = drive === undefined ? null : await readDrive(userPath(drive));

  console.log('Starting. The first time, it takes about half a minute to make the demo company.');
  const previewUrl = `http://localhost:${previewPort}/`;
  const backend = await startDevBackend({
    databaseUrl: devDatabaseUrl(),
    host,
    port: apiPort,
    publicUrl: process.env.FLEET_API_URL ?? `http://localhost:${apiPort}`,
    previewUrl,
    realContext,
  });
  running.defer(backend.stop);
  if (samples) await backend.replayDrive(samples);

  const preview = await startPreview({ host, port: previewPort, apiUrl: backend.url });
  running.defer(preview.stop);
  running.use(startMetro(host, metroPort));

  console.log(welcome(backend, { previewUrl, metroPort }));
  if (samples) console.log(`${drive} is among the demo driver’s newest trips.\n`);
}

function welcome(
  { url, mailboxUrl, demoEmails }: DevBackend,
  { previewUrl, metroPort }: { previewUrl: string; metroPort: number },
): string {
  return `
Fleet Driving Analysis is running. Ctrl-C stops it.

  App preview  ${previewUrl}
  Web pages    ${url}/admin
  Mailbox      ${mailboxUrl}
  Fleet API    ${url}/openapi.json
  Metro        port ${metroPort}, for npm run ios and npm run android

Open the preview, press "Sign in" and give one of these addresses.
The code arrives in the mailbox beside the phone.

  ${demoEmails.driver}   a driver with twelve weeks of trips
  ${demoEmails.askedForHelp}    a driver who has asked for help
  ${demoEmails.unmeasured}   a driver whose phone cannot measure distraction
  ${demoEmails.newcomer}      a driver on their first day
  ${demoEmails.manager}  the manager of all three depots
  ${demoEmails.teamManager}    the manager of one depot, who does not drive

The web pages show both managers their report, and these two the back office.

  ${demoEmails.administrator}     the demo company’s administrator
  ${demoEmails.operator}  an operator, who registers companies
`;
}

process.on('SIGINT', () => exit(0));
process.on('SIGTERM', () => exit(0));

await start(readOptions()).catch((error: Error) => {
  console.error(error.message);
  return exit(1);
});
