import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { useFormat } from '../../ui/useFormat';

/** "Speeding at 11:05". */
export function useEventName(timeZone: string): (event: DrivingEvent) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    ({ type, at }) =>
      t('tripDetail.events.marker', {
        type: t(`driving.event.${type}`),
        time: format.time(at, timeZone),
      }),
    [t, format, timeZone],
  );
}
