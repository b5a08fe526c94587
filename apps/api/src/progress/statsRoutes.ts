import {
  fleetAveragesSchema,
  isoDateSchema,
  localDate,
  mondayOf,
  trendWeeks,
  weeklyReportSchema,
  type IsoDate,
} from '@fleet/domain';
import { z } from 'zod';
import { companyTimeZone } from '../people/companyTimeZone.ts';
import { managersOnly } from '../people/managersOnly.ts';
import type { Routes } from '../platform/http/Routes.ts';
import { replies } from '../platform/http/schemas.ts';
import { readFleetAverages } from './fleet/readFleetAverages.ts';
import { readWeeklyReport } from './weeks/readWeeklyReport.ts';

const schemas = {
  weekly: {
    summary: 'Read my twelve weeks up to the week of a date, or up to this week',
    querystring: z.object({ until: isoDateSchema.optional() }),
    response: replies(weeklyReportSchema),
  },
  fleet: {
    summary: 'Read twelve closed weeks of anonymous figures, and recording health (managers)',
    querystring: z.object({ teamId: z.uuid().toLowerCase().optional() }),
    response: replies(fleetAveragesSchema),
  },
};

export const statsRoutes: Routes = async (app, { db, now }) => {
  async function today(companyId: string): Promise<IsoDate> {
    return localDate(now().getTime(), await companyTimeZone(db, companyId));
  }

  app.get('/stats/weekly', { schema: schemas.weekly }, async ({ user, query }) => {
    const until = query.until ?? (await today(user.companyId));
    return readWeeklyReport(db, user.id, trendWeeks(mondayOf(until)));
  });

  app.get(
    '/fleet/averages',
    { schema: schemas.fleet, onRequest: managersOnly },
    ({ user, query }) => readFleetAverages(db, user, query.teamId, now()),
  );
};
