import * as Sentry from '@sentry/react-native';
import type { Monitoring } from '../services';

/** A UUID, degrees with their decimals, or degrees as a chunk stores them: as a long integer. */
const ID_OR_COORDINATE = /[\da-f.-]{36,}|-?\d+[.,]\d{2,}|-?\d{4,}/g;

/** Crashes are reported by Sentry itself. With no DSN, nothing is sent. */
export function startSentry(
  destination: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): Monitoring {
  Sentry.init({
    ...destination,
    enableNative: Boolean(destination.dsn),
    // CrashReports.swift and .kt have started that side, and a second start would drop their filter.
    autoInitializeNativeSdk: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs quote console output and tapped text.
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return {
    report(error, { area, tripId }) {
      Sentry.captureException(error, { tags: { area, tripId } });
    },
  };
}

/** A library's error might quote a position, or a file that is named after its user. */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((thrown) => ({
    ...thrown,
    value: blankOut(thrown.value),
  }));
  return {
    ...event,
    message: blankOut(event.message),
    exception: { values },
    breadcrumbs: undefined,
    extra: undefined,
    // The native side adds these three, which each name this one phone.
    user: undefined,
    contexts: {
      ...event.contexts,
      app: { ...event.contexts?.app, device_app_hash: undefined },
      device: { ...event.contexts?.device, id: undefined },
    },
  };
}

function blankOut(text: string | undefined): string | undefined {
  return text?.replace(ID_OR_COORDINATE, '[removed]');
}
