import {
  addDays,
  endOfPause,
  localDateAndTime,
  nextTimeOnDuty,
  recordedShifts,
} from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/useFormat';
import { useProfile } from '../useProfile';
import { useSetPaused } from './useSetPaused';

/** It follows the recorder's own word, so it never shows a pause that is not in force. */
export function PauseSwitch(): ReactNode {
  const { t } = useTranslation();
  const { offReason, recorder } = useAppSelector((state) => state.detection);
  const setPaused = useSetPaused();
  const wouldResumeAt = useEndOfNewPause();
  const pause = recorder.pause?.reason === 'until_tomorrow' ? recorder.pause : null;
  return (
    <SwitchRow
      title={usePauseLabel(pause?.resumesAt ?? wouldResumeAt)}
      detail={t('workingHours.pause.hint')}
      value={pause !== null}
      isDisabled={offReason !== null}
      onChange={setPaused.run}
    />
  );
}

/** When recording would resume, if the driver paused it now. */
function useEndOfNewPause(): number {
  const { clock, phone } = useRuntime().services;
  const shifts = recordedShifts(useProfile().workingHours);
  const pausedUntil = endOfPause(clock.now(), shifts, phone.timeZone());
  return nextTimeOnDuty(pausedUntil, shifts, phone.timeZone()).startAt;
}

function usePauseLabel(resumesAt: number): string {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useRuntime().services.phone.timeZone();
  const end = localDateAndTime(resumesAt, timeZone);
  const time = format.time(new Date(resumesAt).toISOString(), timeZone);

  if (end.date === format.today) return t('workingHours.pause.today', { time });
  if (end.date !== addDays(format.today, 1)) {
    return t('workingHours.pause.otherDay', { date: format.shortDate(end.date), time });
  }
  return end.time === '00:00'
    ? t('workingHours.pause.midnight')
    : t('workingHours.pause.tomorrow', { time });
}
