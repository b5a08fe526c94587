import { knownZoneOrUtc, preferredLocale } from '@fleet/domain';
import { AppState, Linking } from 'react-native';
import {
  getManufacturerSync,
  getModel,
  getSystemName,
  getSystemVersion,
} from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Phone } from '../services';

export function thisPhone(): Phone {
  return {
    model: `${getManufacturerSync()} ${getModel()}`,
    os: `${getSystemName()} ${getSystemVersion()}`,
    locale: () => preferredLocale(getLocales().map(({ languageTag }) => languageTag)),
    region: getCountry,
    timeZone: () => knownZoneOrUtc(getTimeZone()),
    uses24HourClock,
    openInBrowser: (url) => Linking.openURL(url),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
