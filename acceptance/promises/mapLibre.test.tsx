/** @jest-environment-options {"backend": {"mapStyleUrl": "https://tiles.example/style.json"}} */
import { aDrive } from '@fleet/drives';
import { fireEvent, screen } from '@testing-library/react-native';
import { PlatformTripMap } from '../../apps/mobile/src/device/map/PlatformTripMap.android';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { findLastView } from '../../apps/mobile/test/findLastView';
import { openNewestTrip, showHome } from '../../apps/mobile/test/showHome';

// Jest cannot run the page itself: mapLibre.chromium.test.ts does.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const drive = aDrive().cruise({ kmh: 70, minutes: 4 }).brake({ g: 0.45 }).stop({ seconds: 10 });

async function openTheMap() {
  const { driver } = await showHome((driver) => backend.addDrive(driver, drive), {
    TripMap: PlatformTripMap,
  });
  await openNewestTrip();
  const webView = await findLastView('WebView');
  const [trip] = await tripsOnServer(driver);
  return {
    brake: trip.events[0],
    page: webView.props.source,
    tell: (message) =>
      fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } }),
  };
}

describe('promise: an operator can give Android a map that is not Apple’s', () => {
  test('the page draws the trip’s events on the operator’s style', async () => {
    const { page, brake } = await openTheMap();

    expect(page.html).toContain('https://tiles.example/style.json');
    expect(page.html).toContain(`"type":"harsh_brake","lat":${brake.lat},"lon":${brake.lon}`);
  });

  test('the page names no outside address but the style’s', async () => {
    const { page } = await openTheMap();

    expect(page.html.match(/https?:[^"']+/g)).toEqual(['https://tiles.example/style.json']);
    expect(page.baseUrl).toBe(backend.url);
  });

  test('a tapped marker opens its event', async () => {
    const { tell, brake } = await openTheMap();

    await tell({ type: 'selected', eventId: brake.id });

    expect(await screen.findByText('Peak force')).toBeOnTheScreen();
  });
});
