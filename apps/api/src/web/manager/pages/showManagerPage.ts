import { ERROR_STATUS, type Language, LANGUAGES } from '@fleet/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../../platform/http/ApiError.ts';
import { LANGUAGE_NAMES } from '../../../platform/pages/words/pageLanguage.ts';
import { OFFICE_STYLESHEETS } from '../../office/pages/showOfficePage.ts';
import { formatsFor } from './formats.ts';
import { type Section, SECTIONS } from './sections.ts';
import { COMMON_WORDS } from './words/commonWords.ts';

export const STYLESHEETS = [
  ...OFFICE_STYLESHEETS,
  ...['parts', 'charts', 'report', 'print'].map((name) => `/assets/manager/${name}.css`),
];

/** Draws a template, named from the managers' folder, inside the header and tabs. */
export function showManagerPage(
  reply: FastifyReply,
  template: string,
  values: { title: string; section?: Section; [name: string]: unknown },
): Promise<string> {
  const { manager, administrator, company, reader } = reply.request;
  const { language } = reader;
  const translations = LANGUAGES.filter((other) => other !== language).map((other) => ({
    language: other,
    name: LANGUAGE_NAMES[other],
    path: pathIn(other, reply.request, values.section),
  }));
  return reply.viewAsync('src/web/manager/pages/frame', {
    content: `/src/web/manager/${template}`,
    stylesheets: STYLESHEETS,
    language,
    translations,
    common: COMMON_WORDS[language],
    format: formatsFor(reader),
    sections: SECTIONS,
    manager,
    company,
    isAdministrator: Boolean(administrator),
    notice: reply.notice,
    ...values,
  });
}

/** Keeps the header around a refusal, so that there is a way on. Other errors get the plain page. */
export function showManagerRefusal(
  error: Error,
  { reader }: FastifyRequest,
  reply: FastifyReply,
): Promise<string> {
  if (!(error instanceof ApiError) || !reader) throw error;
  const { notFound, refused } = COMMON_WORDS[reader.language];
  const words = error.code === 'not_found' ? notFound : refused;
  return showManagerPage(
    reply.code(ERROR_STATUS[error.code]),
    '../office/pages/refusalPage',
    words,
  );
}

/** The answer to a form has no address to open again, so its link leads to its tab. */
function pathIn(
  language: Language,
  { method, url }: FastifyRequest,
  section: Section = 'report',
): string {
  const [path, query] = method === 'GET' ? url.split('?') : [SECTIONS[section].path];
  const parameters = new URLSearchParams(query);
  parameters.set('lang', language);
  return `${path}?${parameters.toString()}`;
}
