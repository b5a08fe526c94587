import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import { selectMayStartRecording } from '../../runtime/state/detectionSlice';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/useAction';

/** For when the phone has not noticed a drive. The trip ends by itself, like any other. */
export function StartRecordingButton(): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useRuntime().services;
  const mayStart = useAppSelector(selectMayStartRecording);
  const start = useAction(() => recorder.startRecording());

  if (!mayStart) return null;
  return (
    <Button
      variant="secondary"
      icon={Navigation}
      label={t('trips.startNow')}
      isBusy={start.isRunning}
      onPress={start.run}
    />
  );
}
