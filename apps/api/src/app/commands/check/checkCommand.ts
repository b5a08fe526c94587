import type { Command } from 'commander';
import { createLog } from '../../../platform/createLog.ts';
import { SetupError } from '../../../platform/SetupError.ts';
import { connectDatabase } from '../../production/connectDatabase.ts';
import { readSettings } from '../../production/readSettings.ts';
import { API_SETTINGS, type ServiceSettings } from '../../production/settings.ts';
import { parseEmail } from '../parseEmail.ts';
import { checkRoads, checkWeather } from './checkContext.ts';
import { checkLinks } from './checkLinks.ts';
import { checkMail } from './checkMail.ts';
import { checkWorker } from './checkWorker.ts';
import type { Finding } from './Finding.ts';
import { requireCurrentSchema } from './requireCurrentSchema.ts';

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description('check the database, worker, roads, weather, mail and links, and say what to fix')
    .option('--mail-to <email>', 'also send a test message', parseEmail)
    .action(check);
}

async function check({ mailTo }: { mailTo?: string }): Promise<void> {
  const settings = readSettings(API_SETTINGS);
  await checkThroughDatabase(settings).catch((error) => {
    if (!(error instanceof SetupError)) throw error;
    print('Database', [{ fix: `${error.message} The worker, roads and weather are unchecked.` }]);
  });
  print('Mail', [await checkMail(settings.smtp, mailTo)]);
  print('Links', await checkLinks(settings.general));
  // A slow mail server's connection would hold the process for minutes.
  process.exit();
}

async function checkThroughDatabase({ database, general }: ServiceSettings): Promise<void> {
  const { db } = await connectDatabase(database, createLog('warn'));
  await requireCurrentSchema(db);
  print('Database', [{ ok: 'It answers, and is up to date.' }]);
  print('Worker', [await checkWorker(db)]);
  print('Roads', await checkRoads(db));
  print('Weather', [await checkWeather(db, { hasFeed: Boolean(general.WEATHER_FEED_URL) })]);
}

function print(part: string, findings: Finding[]): void {
  for (const finding of findings) {
    if ('fix' in finding) process.exitCode = 1;
    console.log('fix' in finding ? `FIX ${part}: ${finding.fix}` : `ok  ${part}: ${finding.ok}`);
  }
}
