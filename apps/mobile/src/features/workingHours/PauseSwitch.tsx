import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSetPaused } from './useSetPaused';

/** It follows the recorder's own word, so it never shows a pause that is not in force. */
export function PauseSwitch(): ReactNode {
  const { t } = useTranslation();
  const { offReason, recorder } = useAppSelector((state) => state.detection);
  const setPaused = useSetPaused();
  return (
    <SwitchRow
      title={t('workingHours.pause.button')}
      detail={t('workingHours.pause.hint')}
      value={recorder.pause?.reason === 'until_tomorrow'}
      isDisabled={offReason !== null}
      onChange={setPaused.run}
    />
  );
}
