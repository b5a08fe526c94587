import { CHUNK_CONTENT_TYPE } from '@fleet/domain';

/** Calls the API over HTTP. Bytes are sent as a chunk, and any other body as JSON. */
export function apiClient(url: string, accessToken?: () => Promise<string>) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const isChunk = ArrayBuffer.isView(body);
    const reply = await fetch(url + path, {
      method,
      body: isChunk ? body : JSON.stringify(body),
      headers: {
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...(body !== undefined && {
          'content-type': isChunk ? CHUNK_CONTENT_TYPE : 'application/json',
        }),
        ...headers,
      },
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  }

  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    patch: (path: string, body?: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
    /** The body of a GET that must succeed. */
    async read(path: string) {
      const { status, body } = await call('GET', path);
      if (status !== 200) throw new Error(`GET ${path} answered ${status}: ${body.message}`);
      return body;
    },
  };
}
