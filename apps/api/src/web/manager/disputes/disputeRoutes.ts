import { decisionSchema, ERROR_STATUS } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../../platform/http/ApiError.ts';
import type { Routes } from '../../../platform/http/Routes.ts';
import { redirectWithNotice } from '../../../platform/pages/notices.ts';
import { decideDispute } from '../../../trips/disputes/decideDispute.ts';
import type { Decider } from '../../../trips/disputes/deciders.ts';
import {
  countWaitingDisputes,
  listWaitingDisputes,
} from '../../../trips/disputes/listWaitingDisputes.ts';
import { idInPath } from '../../office/access/guards.ts';
import { showOfficePage } from '../../office/pages/showOfficePage.ts';
import { companyPath } from '../../office/paths.ts';
import { type Reader, readerFor } from '../pages/reader.ts';
import { SECTIONS } from '../pages/sections.ts';
import { showManagerPage, STYLESHEETS } from '../pages/showManagerPage.ts';
import { describeDisputes } from './describeDisputes.ts';
import { DISPUTE_WORDS } from './words/disputeWords.ts';

/** What differs between the managers' page and the administrators'. */
interface Desk {
  pathIn: (companyId: string) => string;
  visitorOf: (request: FastifyRequest) => { decider: Decider; reader: Reader };
  show: (reply: FastifyReply, values: { title: string; section: 'disputes' }) => Promise<string>;
}

const schema = { body: decisionSchema };

export const managerDisputeRoutes = disputeRoutes({
  pathIn: () => SECTIONS.disputes.path,
  visitorOf: ({ manager, reader }) => ({ decider: { manager }, reader }),
  show: (reply, values) => showManagerPage(reply, 'disputes/disputesPage', values),
});

/** For the disputes that no manager may decide. */
export const administratorDisputeRoutes = disputeRoutes({
  pathIn: (companyId) => `${companyPath(companyId)}/disputes`,
  visitorOf: ({ administrator, company }) => ({
    decider: { administrator, companyId: company.id },
    reader: readerFor('en-GB', 'automatic', company.timeZone),
  }),
  show: (reply, values) =>
    showOfficePage(reply, '../manager/disputes/disputesPage', {
      ...values,
      stylesheets: STYLESHEETS,
    }),
});

function disputeRoutes({ pathIn, visitorOf, show }: Desk): Routes {
  return async (app, { db, now }) => {
    async function showDisputes(reply: FastifyReply, { isTooLate = false } = {}): Promise<string> {
      const { decider, reader } = visitorOf(reply.request);
      const words = DISPUTE_WORDS[reader.language];
      const page = {
        words,
        isTooLate,
        lead: 'manager' in decider ? words.leadForManagers : words.leadForAdministrators,
        path: pathIn(reply.request.company.id),
        disputes: describeDisputes(await listWaitingDisputes(db, decider), reader),
        total: await countWaitingDisputes(db, decider),
      };
      return show(reply, { title: words.title, section: 'disputes', ...page });
    }

    const route = pathIn(':companyId');

    app.get(route, (_request, reply) => showDisputes(reply));

    app.post(`${route}/:disputeId`, { schema }, async (request, reply) => {
      const { decision } = request.body;
      const { decider, reader } = visitorOf(request);
      const id = idInPath(request, 'disputeId');
      try {
        await decideDispute(db, decider, { id, decision }, now());
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return showDisputes(reply.code(ERROR_STATUS[error.code]), { isTooLate: true });
      }
      const notice = DISPUTE_WORDS[reader.language].outcomes[decision];
      return redirectWithNotice(reply, pathIn(request.company.id), notice);
    });
  };
}
