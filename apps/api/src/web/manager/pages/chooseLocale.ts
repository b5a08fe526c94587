import { DAY_MS, languageOf, LANGUAGES, SECOND_MS } from '@fleet/domain';
import accepts from 'accepts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { languageOfBrowser } from '../../../platform/pages/words/wordsForBrowser.ts';

const COOKIE_OPTIONS = { path: '/', httpOnly: true, maxAge: (365 * DAY_MS) / SECOND_MS };
/** `Intl` throws at a tag that is not well formed. */
const PLAIN_TAG = /^[a-z]{2,3}(-[A-Za-z]{2})?$/;

const choiceSchema = z.object({ lang: z.enum(LANGUAGES) });

/** The browser's locale, unless the link to another language was followed, now or earlier. */
export function chooseLocale(reply: FastifyReply): string {
  const { query, cookies, raw } = reply.request;
  const asked = choiceSchema.safeParse(query).data?.lang;
  if (asked) reply.setCookie('lang', asked, COOKIE_OPTIONS);
  const language = asked ?? choiceSchema.safeParse(cookies).data?.lang ?? languageOfBrowser(raw);
  const tags = accepts(raw).languages();
  return tags.find((tag) => PLAIN_TAG.test(tag) && languageOf(tag) === language) ?? language;
}
