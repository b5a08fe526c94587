import { DAY_MS } from '@fleet/domain';
import type { CronItem } from 'graphile-worker';
import { APPLY_RETENTION, applyRetention } from '../../account/applyRetention.ts';
import { dropSpentSignIns } from '../../people/signIn/dropSpentSignIns.ts';
import { PING } from '../../platform/jobs/isWorkerRunning.ts';
import type { Task } from '../../platform/jobs/Task.ts';
import { freezeResults } from '../../progress/challenges/freezeResults.ts';
import { storeRanks } from '../../progress/challenges/storeRanks.ts';
import {
  COACH_ALL_DRIVERS,
  COACH_BATCH,
  coachAllDrivers,
  coachBatch,
} from '../../progress/coaching/coachAllDrivers.ts';
import { shareClosedWeeks } from '../../progress/help/shareClosedWeeks.ts';
import { CLOSE_WEEKS, closeWeeks } from '../../progress/fleet/closeWeeks.ts';
import { countRecords } from '../../progress/weeks/personalRecords.ts';
import { SCORE_TRIP } from '../../trips/scoring/queueScoring.ts';
import { scoreTrip } from '../../trips/scoring/scoreTrip.ts';
import { fetchWeather } from '../../trips/weather/fetchWeather.ts';
import {
  SEND_WEEKLY_MAIL,
  sendWeeklyMail,
  WEEKLY_MAIL_JOB,
} from '../../web/manager/weeklyMail/sendWeeklyMail.ts';
import {
  MAIL_NEW_ADDRESS,
  mailNewAddress,
  NEW_ADDRESS_JOB,
} from '../../web/office/addresses/mailNewAddress.ts';
import {
  announceDisputes,
  MAIL_WAITING_DISPUTES,
  mailWaitingDisputes,
} from '../../web/office/administrators/announceDisputes.ts';
import { SEND_INVITATION, SENDING_JOB } from '../../web/office/invitations/queueInvitations.ts';
import { sendInvitation } from '../../web/office/invitations/sendInvitation.ts';
import {
  WELCOME_ADMINISTRATOR,
  welcomeAdministrator,
} from '../../web/office/invitations/welcomeAdministrator.ts';
import { FREE_STALLED_JOBS, freeStalledJobs } from './freeStalledJobs.ts';

export const TASKS: Record<string, Task> = {
  [PING]: async () => {},
  [SCORE_TRIP]: scoreTrip,
  [FREE_STALLED_JOBS]: freeStalledJobs,
  store_ranks: storeRanks,
  freeze_results: freezeResults,
  [CLOSE_WEEKS]: closeWeeks,
  [COACH_ALL_DRIVERS]: coachAllDrivers,
  [COACH_BATCH]: coachBatch,
  count_records: countRecords,
  [APPLY_RETENTION]: applyRetention,
  drop_spent_sign_ins: dropSpentSignIns,
  fetch_weather: fetchWeather,
  [SEND_INVITATION]: sendInvitation,
  [MAIL_NEW_ADDRESS]: mailNewAddress,
  [SEND_WEEKLY_MAIL]: sendWeeklyMail,
  [WELCOME_ADMINISTRATOR]: welcomeAdministrator,
  share_closed_weeks: shareClosedWeeks,
  announce_disputes: announceDisputes,
  [MAIL_WAITING_DISPUTES]: mailWaitingDisputes,
};

/** Times are in UTC. */
export const SCHEDULE: CronItem[] = [
  { task: FREE_STALLED_JOBS, match: '* * * * *' },
  { task: 'store_ranks', match: '* * * * *', options: { jobKey: 'store_ranks' } },
  { task: 'freeze_results', match: '* * * * *', options: { jobKey: 'freeze_results' } },
  { task: CLOSE_WEEKS, match: '5 * * * *', options: { jobKey: CLOSE_WEEKS } },
  { task: COACH_ALL_DRIVERS, match: '0 3 * * 1', options: { backfillPeriod: 7 * DAY_MS } },
  { task: APPLY_RETENTION, match: '30 2 * * *', options: { backfillPeriod: DAY_MS } },
  { task: 'drop_spent_sign_ins', match: '40 * * * *' },
  { task: 'share_closed_weeks', match: '10 * * * *' },
  { task: 'announce_disputes', match: '*/15 * * * *' },
  { task: SEND_WEEKLY_MAIL, match: '*/10 * * * *', options: WEEKLY_MAIL_JOB },
  { task: MAIL_NEW_ADDRESS, match: '*/10 * * * *', options: NEW_ADDRESS_JOB },
  // The key keeps retries from piling up while the feed is down.
  { task: 'fetch_weather', match: '*/10 * * * *', options: { jobKey: 'fetch_weather' } },
  // Picks up the invitations that an outage, a refusal or a suspension left waiting.
  { task: SEND_INVITATION, match: '* * * * *', options: SENDING_JOB },
];
