import { addDays, distanceUnitFor, localDate, startOfDay, type UnitSetting } from '@fleet/domain';
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/hooks';
import type { Services, Unsubscribe } from '../services';
import { dateFormats } from '../strings/dateFormats';
import { numberFormats } from '../strings/numberFormats';
import { FormatContext } from './useFormat';

interface Props {
  units: UnitSetting;
  children: ReactNode;
}

/** The app stays alive for days, so the date and the phone's settings can change under it. */
export function FormatProvider({ units, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { phone, clock } = services;
  const watch = useCallback(
    (listener: () => void) => onReturnOrMidnight(services, listener),
    [services],
  );

  const locale = useSyncExternalStore(watch, phone.locale);
  const unit = distanceUnitFor(units, useSyncExternalStore(watch, phone.region));
  const uses24HourClock = useSyncExternalStore(watch, phone.uses24HourClock);
  const phoneZone = useSyncExternalStore(watch, phone.timeZone);
  const today = useSyncExternalStore(watch, () => localDate(clock.now(), phone.timeZone()));

  const format = useMemo(
    () => ({
      ...numberFormats({ locale, unit }, t),
      ...dateFormats({ locale, uses24HourClock, phoneZone, today }, t),
    }),
    [locale, unit, uses24HourClock, phoneZone, today, t],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

function onReturnOrMidnight({ phone, clock }: Services, listener: () => void): Unsubscribe {
  function waitForMidnight(): Unsubscribe {
    const timeZone = phone.timeZone();
    const midnight = startOfDay(addDays(localDate(clock.now(), timeZone), 1), timeZone);
    return clock.after(midnight - clock.now(), () => {
      stopWaiting = waitForMidnight();
      listener();
    });
  }

  let stopWaiting = waitForMidnight();
  const stopWatchingForeground = phone.onForeground(listener);
  return () => {
    stopWaiting();
    stopWatchingForeground();
  };
}
