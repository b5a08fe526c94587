import { type PathLike, readFileSync } from 'node:fs';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { PAGE_STYLESHEET, type Stylesheet } from './stylesheets.ts';
import type { PageWords } from './words/en.ts';

/** A template reads these as `it`. `<%= %>` escapes what it prints. */
export interface PageValues {
  title: string;
  /** English unless given. */
  language?: string;
  [name: string]: unknown;
}

const eta = new Eta();
definePartial('@layout', new URL('layout.eta', import.meta.url));
definePartial('@brand', new URL('brand.eta', import.meta.url));

/** Any template can then `include` it by `name`, which begins with "@". It sees the same `it`. */
export function definePartial(name: string, file: PathLike): void {
  eta.loadTemplate(name, readFileSync(file, 'utf8'));
}

/** Compiles the template of a page's body into a function that returns the whole document. */
export function pageTemplate(
  file: PathLike,
  extraStylesheets: Stylesheet[] = [],
): (values: PageValues) => string {
  const body = eta.compile(readFileSync(file, 'utf8'));
  const stylesheets = [PAGE_STYLESHEET, ...extraStylesheets];
  return (values) => {
    const { title, language = 'en' } = values;
    return eta.render('@layout', { title, language, stylesheets, body: eta.render(body, values) });
  };
}

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

const messagePage = pageTemplate(new URL('messagePage.eta', import.meta.url));

export function failurePage({ language, failure }: PageWords, message: string): string {
  return messagePage({ language, title: failure.title, message });
}
