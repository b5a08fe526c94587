import { addMonths, localDate, monthOf, monthSchema } from '@fleet/domain';
import { z } from 'zod';
import type { Routes } from '../../../platform/http/Routes.ts';
import { listPayrollMonths, readPayroll } from '../../../trips/mileage/readPayroll.ts';
import { pageNotFound } from '../../office/access/guards.ts';
import { SECTIONS } from '../pages/sections.ts';
import { sendCsv } from '../pages/sendCsv.ts';
import { showManagerPage } from '../pages/showManagerPage.ts';
import { payrollTable } from './payrollTable.ts';
import { PAYROLL_WORDS } from './words/payrollWords.ts';

const LISTED_MONTHS = 24;

const fileSchema = z.object({ month: monthSchema });

export const payrollRoutes: Routes = async (app, { db, now }) => {
  const { path } = SECTIONS.payroll;

  app.get(path, async ({ manager, reader }, reply) => {
    const words = PAYROLL_WORDS[reader.language];
    const thisMonth = monthOf(localDate(now().getTime(), reader.timeZone));
    const months = await listPayrollMonths(db, manager, addMonths(thisMonth, -LISTED_MONTHS));
    const names = new Intl.DateTimeFormat(reader.locale, {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    });
    return showManagerPage(reply, 'payroll/payrollPage', {
      title: words.title,
      section: 'payroll',
      words,
      months: months.map((each) => ({
        ...each,
        name: names.format(Date.parse(each.month)),
        file: `${path}/${each.month}.csv`,
      })),
    });
  });

  app.get(`${path}/:month.csv`, async ({ manager, reader, params }, reply) => {
    const month = fileSchema.safeParse(params).data?.month;
    if (!month) throw pageNotFound();
    const claims = await readPayroll(db, manager, month);
    return sendCsv(reply, `mileage-${month}.csv`, payrollTable(claims, reader));
  });
};
