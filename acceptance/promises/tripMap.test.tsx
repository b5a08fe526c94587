import { metresBetween } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { tapAt } from '../../apps/mobile/test/gestures';
import { ROUTE, SPEEDING } from '../../apps/mobile/test/scoredTrips';
import { FailingMap, goOffline, press } from '../../apps/mobile/test/showApp';
import { openNewestTrip, showHome } from '../../apps/mobile/test/showHome';

/** Two stops 200 m apart, and later a minute over the limit. */
const drive = aDrive()
  .cruise({ kmh: 60, minutes: 2 })
  .brake({ g: 0.45 })
  .cruise({ kmh: 60, seconds: 12 })
  .brake({ g: 0.45 })
  .cruise({ kmh: 60, minutes: 1 })
  .tunnel({ minutes: 4 })
  .cruise({ kmh: 60, minutes: 1 })
  .cruise({ kmh: 120, minutes: 1 })
  .cruise({ kmh: 60, minutes: 1 });

const A_STOP = expect.stringMatching(/^Harsh braking at/);

const map = () => screen.getByTestId('trip-map');
const markers = () =>
  screen.getAllByTestId('map-marker').map(({ props }) => props.accessibilityLabel);
const speedingLines = () => map().props.lines.filter(({ kind }) => kind === 'speeding');

beforeAll(() => {
  const roadsAlong = async (track) => ({
    speedLimits: track.map(() => ({ kmh: 90, source: 'road' })),
    ways: track.map(() => 'unmapped'),
  });
  backend.services.contextSource = { ...backend.services.contextSource, roadsAlong };
});

async function openTheTrip(screenServices?) {
  const app = await showHome((driver) => backend.addDrive(driver, drive), screenServices);
  await openNewestTrip();
  return app;
}

describe('promise: the map tells a trip’s story', () => {
  test('events that pile up share a marker', async () => {
    await openTheTrip();

    expect(markers()).toEqual([
      expect.stringMatching(/^2 events\. First: Harsh braking/),
      expect.stringMatching(/^Speeding/),
    ]);
  });

  test('zooming in takes a pile apart, and drops the markers that are far out of view', async () => {
    const { driver } = await openTheTrip();
    const { lat, lon } = (await tripsOnServer(driver))[0].events[0];

    await fireEvent(map(), 'move', { lat, lon, latSpan: 0.003, lonSpan: 0.005 });

    expect(markers()).toEqual([A_STOP, A_STOP]);
  });

  test('a tap on a pile opens the full map, near enough to tell its events apart', async () => {
    await openTheTrip();

    await fireEvent.press(screen.getByLabelText(/^2 events/));

    await screen.findByText('Event 1 of 3');
    expect(markers()).toEqual([A_STOP, A_STOP]);
  });

  test('speeding is drawn from its marker, for as far as it went', async () => {
    const { driver } = await openTheTrip();
    const [{ events }] = await tripsOnServer(driver);
    const [fromKm, toKm] = events[2].stretchKm;

    const places = speedingLines()[0].points.map(([lat, lon]) => ({ lat, lon }));

    expect(metresBetween(places[0], events[2])).toBeLessThan(10);
    expect(metresBetween(places[0], places.at(-1)) / 1000).toBeCloseTo(toKm - fromKm, 1);
  });

  test('the full map steps through the events, and opens each', async () => {
    await openTheTrip();
    await press('Open the full map');

    await press('Next event');
    await press('Next event');
    await press('Event 2 of 3');

    expect(await screen.findByRole('heading', { name: 'Harsh braking' })).toBeOnTheScreen();
  });

  test('an event leads to its place on the full map, and from there to the whole route', async () => {
    await openTheTrip();
    const wholeRoute = map().props.region;
    await press(/^Speeding,/);
    await press('Show on the map');
    await screen.findByText('Event 3 of 3');
    expect(map().props.region.lonSpan).toBeLessThan(wholeRoute.lonSpan / 2);

    await press('Show the whole route');

    expect(map().props.region).toEqual(wholeRoute);
  });

  test('a trip that is set aside shows no speeding', async () => {
    await openTheTrip();

    await press(/^Not a driver/);
    await press(/^Passenger/, 'radio');

    await waitFor(() => expect(speedingLines()).toEqual([]));
  });
});

describe('promise: a speed chart runs under the map', () => {
  test('a tap on it chooses the nearest event, on the map too', async () => {
    await openTheTrip();
    await fireEvent(screen.getByTestId('speed-plot'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    await tapAt('speed-plot', { x: 280 });

    expect(await screen.findByText(/^Speeding at/)).toBeOnTheScreen();
    expect(within(map()).getByLabelText(/^Speeding at/)).toBeSelected();
  });

  test('an event that is chosen in the list shows in both, even from inside a pile', async () => {
    await openTheTrip();

    await fireEvent.press(screen.getAllByLabelText(/^Harsh braking,/)[1]);
    await press('Close');

    expect(await screen.findByText(/^Harsh braking at/)).toBeOnTheScreen();
    expect(within(map()).getByLabelText(/^Harsh braking at/)).toBeSelected();
  });

  test('a screen reader gets it as a list, with the limit and the tunnel’s gap', async () => {
    await openTheTrip();

    const parts = screen.getAllByRole('listitem').map(({ props }) => props['aria-label']);

    expect(parts).toContainEqual(
      expect.stringMatching(/up to 12\d\skm\/h, where the limit was 90$/),
    );
    expect(parts).toContainEqual(expect.stringMatching(/not measured$/));
  });

  test('it is there offline, when the map is not', async () => {
    const { phone } = await showHome((driver) => backend.addDrive(driver, drive), {
      TripMap: FailingMap,
    });
    await goOffline(phone);

    await openNewestTrip();

    expect(screen.getByTestId('speed-plot')).toBeOnTheScreen();
  });

  test('a trip from before charts were kept has its map and markers alone', async () => {
    const stored = { events: [SPEEDING], routePolyline: ROUTE };
    await showHome((driver) => backend.addScoredTrip(driver, stored));

    await openNewestTrip();

    expect(markers()).toEqual(['Speeding at 11:05']);
    expect(screen.queryByTestId('speed-plot')).not.toBeOnTheScreen();
  });
});
