import { fireEvent, screen } from '@testing-library/react-native';
import { aDriverReadyToDrive } from './backend';
import { showApp } from './showApp';
import { aPhoneSignedInAs } from './TestPhone';

/** Shows the app to a driver with a vehicle, once `prepare` has given them what the test needs. */
export async function showHome(prepare?: (driver) => Promise<unknown>, screenServices = {}) {
  const driver = await aDriverReadyToDrive();
  await prepare?.(driver);
  const phone = await aPhoneSignedInAs(driver);
  const dialogs = await showApp(phone, screenServices);
  await screen.findByRole('button', { name: /^Active vehicle/ });
  return { driver, phone, dialogs };
}

export async function openNewestTrip() {
  const [newest] = await screen.findAllByTestId('trip-row');
  await fireEvent.press(newest);
  await screen.findByRole('button', { name: 'Delete trip' });
}

export async function scrollTripsTo(y: number, { listHeight = 20_000 } = {}) {
  await fireEvent.scroll(await screen.findByTestId('trip-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: listHeight },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}
