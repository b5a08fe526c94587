import { EVENT_TYPES, FLEET_MIN_DRIVERS } from '@fleet/domain';
import { z } from 'zod';
import type { Routes } from '../../../platform/http/Routes.ts';
import { markPrizeGiven } from '../../../progress/challenges/prizes.ts';
import { PAST_CHALLENGES_LISTED } from '../../../progress/challenges/readChallenges.ts';
import { idInPath } from '../../office/access/guards.ts';
import { MANAGER_PATH } from '../../office/paths.ts';
import { sendCsv } from '../pages/sendCsv.ts';
import { showManagerPage } from '../pages/showManagerPage.ts';
import { areWeSafer, whatToWorkOn, whereToGain } from './answers.ts';
import { contextBars, teamBars } from './bars.ts';
import { chartCard } from './chartCard.ts';
import { driversMeasure, eventMeasure, scoreMeasures } from './measures.ts';
import { podiumOf } from './podiumOf.ts';
import { daysOf, hasScores, readReport, type Report, type ReportChoice } from './readReport.ts';
import { reportRows } from './reportRows.ts';
import { type Style, styleFor } from './style.ts';
import { challengesTable, tipsTable, weeksTable } from './tables.ts';

const PERIODS_IN_WEEKS = [4, 13, 26, 52];
const A_QUARTER = 13;

const schema = {
  querystring: z.object({
    weeks: z.coerce.number().pipe(z.literal(PERIODS_IN_WEEKS)).catch(A_QUARTER),
    team: z.uuid().toLowerCase().optional().catch(undefined),
  }),
};

export const reportRoutes: Routes = async (app, services) => {
  app.get(MANAGER_PATH, { schema }, async (request, reply) => {
    const report = await readReport(services, request, request.query);
    const style = styleFor(request.reader);
    return showManagerPage(reply, 'report/reportPage', {
      title: style.words.title,
      section: 'report',
      words: style.words,
      choice: request.query,
      periods: PERIODS_IN_WEEKS,
      queryFor,
      fewestDrivers: FLEET_MIN_DRIVERS,
      mostResults: PAST_CHALLENGES_LISTED,
      report,
      results: report.results.map((result) => ({ ...result, podium: podiumOf(result) })),
      days: daysOf(report.period),
      daysBefore: daysOf(report.before),
      figures: hasScores(report.period) ? describeFigures(report, style) : null,
    });
  });

  app.get(`${MANAGER_PATH}/report.csv`, { schema }, async (request, reply) => {
    const report = await readReport(services, request, request.query);
    const style = styleFor(request.reader);
    const fileName = `${[style.words.fileName, ...daysOf(report.period)].join('_')}.csv`;
    return sendCsv(reply, fileName, reportRows(request.company.name, report, style));
  });

  app.post(`${MANAGER_PATH}/prizes/:prizeId/given`, { schema }, async (request, reply) => {
    const caller = { user: request.manager, now: services.now() };
    await markPrizeGiven(services.db, caller, idInPath(request, 'prizeId'));
    return reply.redirect(`${MANAGER_PATH}${queryFor(request.query)}#results`, 303);
  });
};

function queryFor({ weeks, team }: ReportChoice): string {
  return team ? `?weeks=${weeks}&team=${team}` : `?weeks=${weeks}`;
}

function describeFigures(report: Report, style: Style): object {
  const measures = [...scoreMeasures(style), driversMeasure(style)];
  const commonestFirst = report.period.eventTypes.rows.map(({ name }) => name);
  const eventTypes = [...new Set([...commonestFirst, ...EVENT_TYPES])];
  return {
    hasBefore: hasScores(report.before),
    answers: [areWeSafer, whereToGain, whatToWorkOn].map((answer) => answer(report, style)),
    scores: measures.map((measure) => chartCard(measure, report, style)),
    events: eventTypes.map((type) => chartCard(eventMeasure(type, style), report, style)),
    teams: teamBars(report, style),
    contexts: contextBars(report, style),
    tips: tipsTable(report, style),
    challenges: challengesTable(report, style),
    weeks: weeksTable(report, style),
  };
}
