import { randomUUID } from 'node:crypto';
import type { Administrator } from '../src/platform/db/tables/office.ts';
import { httpBrowser, type Page } from './httpBrowser.ts';
import { previewFields } from './previewFields.ts';
import type { TestBackend } from './startTestBackend.ts';
import { useTestBackend } from './useTestBackend.ts';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&amp;': '&' };

/** A test backend, and people who are signed in to its back office. */
export async function useTestOffice(overrides = {}) {
  const backend = await useTestBackend(overrides);

  async function addSignedIn(fields: Partial<Administrator>) {
    const administrator = await backend.db
      .insertInto('administrators')
      .values({ email: newAddress(), ...fields })
      .returningAll()
      .executeTakeFirstOrThrow();
    const browser = officeBrowser(backend);
    await browser.signIn(administrator.email);
    return { ...administrator, ...browser };
  }

  return {
    ...backend,
    anOperator: (fields = {}) => addSignedIn({ companyId: null, ...fields }),
    anAdministrator: addSignedIn,
    /** A new company with its administrator. Its pages are under `path`. */
    async aCompany(fields = {}) {
      const { id: companyId } = await backend.addCompany(fields);
      const admin = await addSignedIn({ companyId });
      return { companyId, admin, path: `/admin/companies/${companyId}` };
    },
    /** Runs the queue, and gives what was mailed to an address, other than sign-in codes. */
    async mailTo(email: string) {
      await backend.finishJobs();
      return backend.mailbox.messages.filter(({ to, code }) => to === email && !code);
    },
  };
}

export function newAddress() {
  return `${randomUUID()}@acme.example`;
}

export function officeBrowser(
  { url, mailbox }: Pick<TestBackend, 'url' | 'mailbox'>,
  headers: Record<string, string> = { origin: url },
) {
  const browser = httpBrowser(headers);
  const get = (path: string) => browser.open(url + path).then(withText);
  const post = (path: string, fields = {}) => browser.submit(url + path, fields).then(withText);

  function upload(path: string, content: string | Buffer) {
    const body = new FormData();
    body.set('file', new Blob([content]), 'staff.csv');
    return browser.open(url + path, { method: 'POST', body }).then(withText);
  }

  function sendPreview(action: string, { url: { pathname }, html }: Page, changes: object) {
    const fields = previewFields(html);
    return post(pathname.replace(/import.*/, `import/${action}`), { ...fields, ...changes });
  }

  return {
    get,
    post,
    upload,
    /** Opens a page, and gives a function that sends its form with the page's hidden fields. */
    async openForm(path: string, action = path) {
      const inputs = (await get(path)).html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
      const hidden = Object.fromEntries(inputs.map(([, name, value]) => [name, unescape(value)]));
      return (fields = {}) => post(action, { ...hidden, ...fields });
    },
    async signIn(email: string) {
      await post('/admin/sign-in', { email });
      return post('/admin/sign-in/code', { code: mailbox.latestCode(email) });
    },
    /** These two press a button of an import's preview, after changing some of its fields. */
    confirm: (preview: Page, changes = {}) => sendPreview('confirm', preview, changes),
    updatePreview: (preview: Page, changes = {}) => sendPreview('preview', preview, changes),
  };
}

/** Adds the words of the page, and of each row of its tables. */
function withText(page: Page) {
  const rows = page.html.match(/<tr>\s*<td.*?<\/tr>/gs) ?? [];
  return { ...page, text: textOf(page.html), rows: rows.map(textOf) };
}

function textOf(html: string) {
  return unescape(html.replace(/(<[^>]*>|\s)+/g, ' ').trim());
}

function unescape(html: string) {
  return html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);
}
