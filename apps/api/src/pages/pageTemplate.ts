import { type PathLike, readFileSync } from 'node:fs';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { PAGE_STYLESHEET, type Stylesheet } from './stylesheets.ts';

/** A template reads these as `it`. `<%= %>` escapes what it prints. */
export interface PageValues {
  title: string;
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
  return (values) =>
    eta.render('@layout', { title: values.title, stylesheets, body: eta.render(body, values) });
}

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

/** A page that says one thing. */
export const messagePage: (values: { title: string; message: string }) => string = pageTemplate(
  new URL('messagePage.eta', import.meta.url),
);
