import type { FastifyReply } from 'fastify';
import { isOperator } from '../../../people/administrators.ts';
import { companyPath } from '../paths.ts';
import * as wording from './wording.ts';

export const OFFICE_STYLESHEETS = ['frame', 'controls', 'lists', 'ticks'].map(
  (name) => `/assets/office/${name}.css`,
);

/** Draws a template, named from the back office's folder, inside the header and tabs. */
export function showOfficePage(
  reply: FastifyReply,
  template: string,
  values: { title: string; [name: string]: unknown },
): Promise<string> {
  const { administrator, manager, company, waitingDisputes } = reply.request;
  return reply.viewAsync('src/web/office/pages/frame', {
    content: `/src/web/office/${template}`,
    stylesheets: OFFICE_STYLESHEETS,
    administrator,
    isOperator: isOperator(administrator),
    isManagerToo: Boolean(manager),
    company,
    companyPath: company && companyPath(company.id),
    waitingDisputes,
    notice: reply.notice,
    wording,
    ...values,
  });
}
