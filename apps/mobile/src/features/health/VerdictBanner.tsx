import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../runtime/hooks';
import { phoneSettings } from '../../runtime/state/restrictions';
import { selectVerdict } from '../../runtime/state/verdict';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FaultBanner } from '../home/FaultBanner';
import { verdictLook } from '../home/verdictLook';
import { useOpenSettings } from '../permissions/useOpenSettings';
import { PauseBanner } from '../workingHours/PauseBanner';

/** Home's verdict, with the steps to take when its cause is one of the phone's settings. */
export function VerdictBanner(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const restrictions = useAppSelector((state) => state.detection.restrictions);
  const verdict = useAppSelector(selectVerdict);
  const { status, fault, pause } = verdict;

  if (pause) return <PauseBanner pause={pause} isStrip={false} />;
  if (!fault) {
    const message = t(status === 'recording' ? 'health.recording' : 'health.ready');
    return <Banner {...verdictLook(verdict)} message={message} />;
  }
  const setting = phoneSettings(restrictions).find(({ name }) => name === fault);
  if (!setting) return <FaultBanner fault={fault} />;
  return (
    <>
      <Banner
        {...verdictLook(verdict)}
        title={t(`home.faults.${fault}`)}
        message={t(`health.settings.${setting.name}.steps`)}
      />
      {setting.page && <Button {...openSettings(setting.page)} />}
    </>
  );
}
