import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { selectVerdict, type Fault } from '../../runtime/state/verdict';
import { Banner, type BannerAction } from '../../ui/Banner';
import { useAction } from '../../ui/useAction';
import { verdictLook } from './verdictLook';

interface Props {
  fault: Fault;
  isStrip?: boolean;
}

/** Names the verdict's fault, with the way to fix it. */
export function FaultBanner({ fault, isStrip }: Props): ReactNode {
  const { t } = useTranslation();
  const look = verdictLook(useAppSelector(selectVerdict));
  const fix = useFix(fault);
  return <Banner {...look} isStrip={isStrip} message={t(`home.faults.${fault}`)} action={fix} />;
}

function useFix(fault: Fault): BannerAction | undefined {
  const labels = useTranslation().t('home.fixes', { returnObjects: true });
  const navigation = useNavigation();
  const account = useAccount();
  const turnOn = useAction(() =>
    account.edit({ type: 'changeProfile', changes: { autoDetect: true } }),
  );

  switch (fault) {
    case 'permission_missing':
      return { label: labels.fix, onPress: () => navigation.navigate('Permissions') };
    case 'switched_off':
      return { label: labels.turnOn, onPress: turnOn.run };
    case 'no_vehicle':
      return { label: labels.addVehicle, onPress: () => navigation.navigate('VehicleForm', {}) };
    case 'store_full':
      return { label: labels.send, onPress: account.sync };
    case 'disk_full':
      return { label: labels.checkAgain, onPress: account.steerRecorder };
    case 'starting':
    case 'not_set_up':
    case 'deletion_requested':
    case 'permission_restricted':
    case 'wake_ups_refused':
      return undefined;
    // One of the phone's settings. Recording health gives the steps before it opens them.
    default:
      return { label: labels.fix, onPress: () => navigation.navigate('RecordingHealth') };
  }
}
