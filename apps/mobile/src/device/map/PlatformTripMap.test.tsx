import { aDrive } from '@fleet/drives';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { backend } from '../../../test/backend';
import { findLastView } from '../../../test/findLastView';
import { goOffline, press } from '../../../test/showApp';
import { openNewestTrip, showHome } from '../../../test/showHome';
import { TIMEOUT_MS } from '../../api/http';
import { PlatformTripMap as AndroidMap } from './PlatformTripMap.android';
import { PlatformTripMap as IosMap } from './PlatformTripMap.ios';

// Native views have nothing to draw on in Jest, so each becomes a plain element with its props.
const mockCommands = { injectJavaScript: jest.fn(), animateToRegion: jest.fn() };
function mockView(Name) {
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return <Name {...props} />;
  };
}
jest.mock('react-native-webview', () => ({ WebView: mockView('WebView') }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockView('MapView'),
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
beforeEach(() => {
  jest.clearAllMocks();
});

const MAP_FAILED = 'The map could not be loaded.';
const mapKit = { provider: 'mapkit', origin: 'https://fleet.example' };
const { startAt } = aDrive().period();
const firstMinute = {
  startAt,
  endAt: startAt + 60_000,
  from: { lat: 52.407, lon: -1.52 },
  to: { lat: 52.412, lon: -1.51 },
};

async function openTripOn(TripMap, { hasKey = true, isOnline = true, estimatedLegs = [] } = {}) {
  const drive = aDrive()
    .cruise({ kmh: 60, minutes: 2 })
    .brake({ g: 0.45 })
    .cruise({ kmh: 60, minutes: 2 });
  const { phone } = await showHome(
    (driver) => backend.addDrive(driver, drive, { unmeasured: { stops: [], estimatedLegs } }),
    { TripMap },
  );
  if (hasKey) phone.network.meddle(/maps\/source/, () => Response.json(mapKit));
  if (!isOnline) await goOffline(phone);
  await openNewestTrip();
  return phone;
}

test('on iOS a marker’s identifier is its event’s type', async () => {
  await openTripOn(IosMap);

  expect((await findLastView('Marker')).props.identifier).toBe('harsh_brake');
});

test('on iOS the map opens on the route, before it is ready', async () => {
  await openTripOn(IosMap);

  expect((await findLastView('MapView')).props.initialRegion).toMatchObject({
    latitude: expect.closeTo(52.4, 1),
    longitude: expect.closeTo(-1.5, 1),
    latitudeDelta: expect.closeTo(0, 1),
  });
});

test('on iOS the full map moves to the event that is chosen', async () => {
  await openTripOn(IosMap);
  await press('Open the full map');
  await screen.findByText('1 event');
  await fireEvent(await findLastView('MapView'), 'mapReady');

  await press('Next event');

  const { latitude } = (await findLastView('Marker')).props.coordinate;
  expect(mockCommands.animateToRegion.mock.lastCall[0]).toMatchObject({ latitude });
});

test('on Android a chosen event is sent to the page, which does not load again', async () => {
  await openTripOn(AndroidMap);
  const webView = await findLastView('WebView');
  const { html } = webView.props.source;
  await fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  await press(/^Harsh braking,/);

  expect(mockCommands.injectJavaScript.mock.lastCall[0]).toContain('"isChosen":true');
  expect(webView.props.source.html).toBe(html);
});

test('on iOS an estimated leg is dashed, and the rest is solid', async () => {
  await openTripOn(IosMap, { estimatedLegs: [firstMinute] });
  await findLastView('Polyline');

  const lines = screen.container.queryAll(({ type }) => type === 'Polyline');

  expect(lines.map(({ props }) => props.lineDashPattern)).toEqual([[5, 10], undefined]);
});

test('on Android the page is told which line is estimated', async () => {
  await openTripOn(AndroidMap, { estimatedLegs: [firstMinute] });

  const { html } = (await findLastView('WebView')).props.source;

  expect(html).toMatch(/"kind":"estimated".*"kind":"measured"/);
});

test('on Android the page has the origin that the token was signed for', async () => {
  await openTripOn(AndroidMap);

  expect((await findLastView('WebView')).props.source.baseUrl).toBe(mapKit.origin);
});

test('on Android a server with no MapKit key leaves the event list alone', async () => {
  await openTripOn(AndroidMap, { hasKey: false });

  expect(await screen.findByText(MAP_FAILED)).toBeOnTheScreen();
  expect(screen.getByText('Harsh braking')).toBeOnTheScreen();
});

test.each([
  ['a failure in the page', '{"type":"failed"}'],
  ['a view that the page could not work out', '{"type":"moved","view":{"lat":null}}'],
])('on Android %s fails the map', async (_fault, data) => {
  await openTripOn(AndroidMap);

  await fireEvent(await findLastView('WebView'), 'message', { nativeEvent: { data } });

  expect(screen.getByText(MAP_FAILED)).toBeOnTheScreen();
});

test('on iOS a trip that is opened offline has no map', async () => {
  await openTripOn(IosMap, { isOnline: false });

  expect(screen.getByText(MAP_FAILED)).toBeOnTheScreen();
});

test('a map that is ready stays when the network goes', async () => {
  const phone = await openTripOn(AndroidMap);
  await fireEvent(await findLastView('WebView'), 'message', {
    nativeEvent: { data: '{"type":"ready"}' },
  });

  await goOffline(phone);

  expect(screen.queryByText(MAP_FAILED)).not.toBeOnTheScreen();
});

test.each([
  ['iOS', IosMap],
  ['Android', AndroidMap],
])('on %s a map that is not ready in time has failed', async (_platform, TripMap) => {
  const phone = await openTripOn(TripMap);

  await act(() => phone.clock.skip(TIMEOUT_MS));

  expect(screen.getByText(MAP_FAILED)).toBeOnTheScreen();
});
