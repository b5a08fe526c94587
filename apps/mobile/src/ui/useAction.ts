import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ApiError,
  isLastingRefusal,
  isUpdateRequired,
  SessionEndedError,
  UnreachableError,
} from '../api/errors';
import { useRuntime } from '../runtime/hooks';
import { useScreenServices } from './screenServices';
import { useAlert } from './useAlert';

export interface Action<Args extends unknown[]> {
  /** Never rejects, and does nothing while an earlier run is still going. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** Runs what the driver asked for, and tells them in an alert if it fails. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const { monitoring } = useRuntime().services;
  const { haptics } = useScreenServices();
  const alert = useAlert();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const hasStarted = useRef(false);

  function showFailure(error: unknown): void {
    const cause = causeOf(error);
    if (cause === 'unexpected') monitoring.report(error, { area: 'screen' });
    haptics.play('error');
    const reason = isLastingRefusal(error) && error.reply.reason;
    const message = reason && t(`refusals.reason.${reason}`, { defaultValue: '' });
    if (message) alert({ title: t('refusals.title'), message });
    else alert(t(`common.failure.${cause}`, { returnObjects: true }));
  }

  async function run(...args: Args): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      if (!(error instanceof SessionEndedError)) showFailure(error);
    } finally {
      hasStarted.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

function causeOf(
  error: unknown,
): 'unreachable' | 'needsUpdate' | 'refused' | 'serverBusy' | 'unexpected' {
  if (error instanceof UnreachableError) return 'unreachable';
  if (isUpdateRequired(error)) return 'needsUpdate';
  if (isLastingRefusal(error)) return 'refused';
  return error instanceof ApiError ? 'serverBusy' : 'unexpected';
}
