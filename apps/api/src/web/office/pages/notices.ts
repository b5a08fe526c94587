import type { FastifyReply } from 'fastify';

/** A URL carries only the key, so that no link can put its own words on a page. */
const NOTICES = {
  company_registered: 'The company is registered. Now name its first administrator.',
  company_suspended: 'The company is suspended.',
  company_reactivated: 'The company is active again. Its people can sign in.',
  saved: 'The change is saved.',
  administrator_added: 'The administrator is added, and will get an e-mail that says so.',
  administrator_removed: 'The administrator is removed and signed out.',
  invited: 'The invitation is on its way.',
  invited_just_now: 'An invitation was requested minutes ago, so no second one was sent.',
  imported: 'The import is done. The invitations are on their way.',
  person_deactivated: 'This person is deactivated.',
  person_reactivated: 'This person can sign in again.',
  person_erased: 'The person and all their data are erased.',
};

const noticesByKey = new Map(Object.entries(NOTICES));

/** Ends a form by going to `path`, which then says what was done. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: keyof typeof NOTICES,
): FastifyReply {
  return reply.redirect(`${path}?done=${notice}`, 303);
}

export function noticeOf(url: string): string | undefined {
  const [, query] = url.split('?');
  return noticesByKey.get(new URLSearchParams(query).get('done') ?? '');
}
