import type { NetworkReply, NetworkRequest } from '../services';

/**
 * React Native's `fetch` settles through `setTimeout`, even when aborted, and Android stops timers
 * while the app is not in front. One such request would hold up every later sync.
 */
export function fetchWithoutTimers(
  url: string,
  { method, headers, body, signal }: NetworkRequest,
): Promise<NetworkReply> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () =>
      resolve({
        status: request.status,
        headers: { get: (name) => request.getResponseHeader(name) },
        text: async () => request.responseText,
      });
    request.onerror = () => reject(new Error('The request failed'));
    request.onabort = () => reject(new Error('The request was given up'));
    request.ontimeout = () => reject(new Error('The request timed out'));
    signal.addEventListener('abort', () => request.abort());

    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body);
  });
}
