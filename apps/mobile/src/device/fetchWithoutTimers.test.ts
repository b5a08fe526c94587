import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fetchWithoutTimers } from './fetchWithoutTimers';

let requestId = 0;
const { Networking } = NativeModules;
const fromSystem = (event, ...values) => DeviceEventEmitter.emit(event, [requestId, ...values]);

// React Native's own XMLHttpRequest, with timers stopped as Android stops them.
beforeAll(() => {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  Networking.sendRequest.mockImplementation((_request, onSent) => onSent(++requestId));
  jest.useFakeTimers();
});

function send(signal = new AbortController().signal) {
  return fetchWithoutTimers('https://fleet.invalid/chunks/0', {
    method: 'PUT',
    headers: { authorization: 'Bearer token' },
    body: new Uint8Array([1, 2, 3]),
    signal,
  });
}

test('the system is given the method, headers and bytes', () => {
  send();

  expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
    method: 'PUT',
    url: 'https://fleet.invalid/chunks/0',
    headers: { authorization: 'Bearer token' },
    data: { base64: 'AQID' },
  });
});

describe('while timers are stopped', () => {
  test('a reply arrives', async () => {
    const sent = send();

    fromSystem('didReceiveNetworkResponse', 200, { ETag: '"1"' });
    fromSystem('didReceiveNetworkData', '{"name":"Zoé"}');
    fromSystem('didCompleteNetworkResponse', null, false);

    const reply = await sent;
    expect(reply.status).toBe(200);
    expect(reply.headers.get('etag')).toBe('"1"');
    expect(await reply.text()).toBe('{"name":"Zoé"}');
  });

  test.each([
    ['failed', false],
    ['timed out', true],
  ])('a request that %s rejects', async (words, hasTimedOut) => {
    const sent = send();

    fromSystem('didCompleteNetworkResponse', 'No route to host', hasTimedOut);

    await expect(sent).rejects.toThrow(words);
  });

  test('a request with no answer can be given up', async () => {
    const controller = new AbortController();
    const sent = send(controller.signal);

    controller.abort();

    await expect(sent).rejects.toThrow('given up');
    expect(Networking.abortRequest).toHaveBeenCalledWith(requestId);
  });
});
