import type { FastifyReply } from 'fastify';

const NOTICES = {
  company_registered: 'The company is registered. Now name its first administrator.',
  company_suspended: 'The company is suspended.',
  company_reactivated: 'The company is active again. Its people can sign in.',
  saved: 'The change is saved.',
  administrator_added: 'The administrator is added, and will get an e-mail that says so.',
  administrator_removed: 'The administrator is removed and signed out.',
  invited: 'The invitation is on its way.',
  invited_just_now: 'An invitation was requested minutes ago, so no second one was sent.',
  reminded: 'The reminders are on their way.',
  nobody_to_remind:
    'No reminder was sent. Everyone has set the app up, or was invited or reminded minutes ago.',
  imported: 'The import is done. The invitations are on their way.',
  person_deactivated: 'This person is deactivated.',
  person_reactivated: 'This person can sign in again.',
  person_erased: 'The person and all their data are erased.',
  team_listed: 'The team is in the list. Open it to put people in it.',
  team_gone: 'That team no longer exists.',
  all_in_team: 'All of those people are in this team.',
  nobody_ticked: 'Nobody was ticked, so nothing has changed.',
};

const noticesByKey = new Map(Object.entries(NOTICES));

/** In an address, a notice would be shown again by Back, a bookmark or anyone's link. */
const COOKIE = 'office-notice';
const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'lax', secure: 'auto', path: '/' } as const;
const COOKIE_LIFE_SEC = 60;

/** Ends a form by going to `path`, which then says what was done. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: keyof typeof NOTICES,
): FastifyReply {
  return leaveNoticeKey(reply, notice).redirect(path, 303);
}

export function takeNotice(reply: FastifyReply): string | undefined {
  return noticesByKey.get(takeNoticeKey(reply) ?? '');
}

export function leaveNoticeKey(reply: FastifyReply, key: string): FastifyReply {
  return reply.setCookie(COOKIE, key, { ...COOKIE_OPTIONS, maxAge: COOKIE_LIFE_SEC });
}

/** Gives each notice once. */
export function takeNoticeKey(reply: FastifyReply): string | undefined {
  const key = reply.request.cookies[COOKIE];
  if (key !== undefined) reply.clearCookie(COOKIE, COOKIE_OPTIONS);
  return key;
}
