import { CookieJar } from 'tough-cookie';

export interface Page {
  url: URL;
  status: number;
  headers: Headers;
  html: string;
}

/** Keeps cookies and follows redirects. At a redirect that leaves the site, `url` is its target. */
export function httpBrowser(headers: Record<string, string> = {}) {
  const cookies = new CookieJar();

  async function request(address: URL | string, init: RequestInit = {}): Promise<Page> {
    const url = new URL(address);
    const reply = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: { ...headers, accept: 'text/html', cookie: await cookies.getCookieString(url.href) },
    });
    for (const cookie of reply.headers.getSetCookie()) await cookies.setCookie(cookie, url.href);
    return { url, status: reply.status, headers: reply.headers, html: await reply.text() };
  }

  async function open(address: URL | string, init: RequestInit = {}): Promise<Page> {
    const page = await request(address, init);
    const location = page.headers.get('location');
    if (!location) return page;
    const target = new URL(location, page.url);
    return target.origin === page.url.origin ? open(target) : { ...page, url: target };
  }

  function submit(address: URL | string, fields: Record<string, string>) {
    return open(address, { method: 'POST', body: new URLSearchParams(fields) });
  }

  return { request, open, submit };
}
