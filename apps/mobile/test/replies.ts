// What the network can do to a request. Each is for `network.meddle`.

export const serverError = () =>
  Response.json({ code: 'server_error', message: 'Sorry' }, { status: 500 });

export const captivePortal = () => new Response('<h1>Welcome to the depot Wi-Fi</h1>');

export async function lostReply(send) {
  await send();
  throw new TypeError('Network request failed');
}

export function noAnswer(_send, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}
