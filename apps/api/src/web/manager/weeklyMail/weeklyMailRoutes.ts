import { languageOf } from '@fleet/domain';
import type { Routes } from '../../../platform/http/Routes.ts';
import { SECTIONS } from '../pages/sections.ts';
import { showManagerPage } from '../pages/showManagerPage.ts';
import { readReport } from '../report/readReport.ts';
import { findWeeklyMail, startWeeklyMail, stopWeeklyMail } from './subscriptions.ts';
import { MAIL_WORDS } from './words/mailWords.ts';
import { writeWeeklyMail } from './writeWeeklyMail.ts';

const { path } = SECTIONS.weeklyMail;

export const weeklyMailRoutes: Routes = async (app, services) => {
  const { db, publicUrl } = services;

  app.get(path, async ({ manager, reader, company }, reply) => {
    const words = MAIL_WORDS[reader.language];
    const chosen = await findWeeklyMail(db, 'userId', manager.id);
    const report = await readReport(services, { manager, reader }, { weeks: 1 });
    const stopUrl = new URL(path, publicUrl).href;
    return showManagerPage(reply, 'weeklyMail/weeklyMailPage', {
      title: words.title,
      section: 'weeklyMail',
      words,
      path,
      sentIn: chosen?.isOn ? languageOf(chosen.locale) : null,
      nextClosingAt: report.nextClosingAt,
      sample: writeWeeklyMail(report, { reader, companyName: company.name, publicUrl, stopUrl }),
    });
  });

  app.post(`${path}/start`, async ({ manager, reader }, reply) => {
    await startWeeklyMail(db, manager, reader.locale);
    return reply.redirect(path, 303);
  });

  app.post(`${path}/stop`, async ({ manager }, reply) => {
    await stopWeeklyMail(db, manager.id);
    return reply.redirect(path, 303);
  });
};
