import type { FastifyReply } from 'fastify';
import { isOperator } from '../../../people/administrators.ts';
import {
  definePartial,
  pageTemplate,
  type PageValues,
  sendPage,
} from '../../../platform/pages/pageTemplate.ts';
import { readStylesheet } from '../../../platform/pages/stylesheets.ts';
import { companyPath } from '../paths.ts';
import { noticeOf } from './notices.ts';
import * as wording from './wording.ts';

export const OFFICE_STYLESHEETS = ['frame.css', 'controls.css', 'lists.css'].map((name) =>
  readStylesheet(new URL(name, import.meta.url)),
);

const frame = pageTemplate(new URL('frame.eta', import.meta.url), OFFICE_STYLESHEETS);
definePartial('@field', new URL('field.eta', import.meta.url));
definePartial('@pager', new URL('pager.eta', import.meta.url));

/** Compiles a template into a function that sends it inside the back office's header and tabs. */
export function officePage(file: URL): (reply: FastifyReply, values: PageValues) => FastifyReply {
  const content = `@${file.href}`;
  definePartial(content, file);
  return (reply, values) => {
    const { administrator, company, url } = reply.request;
    const onEveryPage = {
      content,
      administrator,
      isOperator: isOperator(administrator),
      company,
      companyPath: company && companyPath(company.id),
      notice: noticeOf(url),
      wording,
    };
    return sendPage(reply, frame({ ...onEveryPage, ...values }));
  };
}
