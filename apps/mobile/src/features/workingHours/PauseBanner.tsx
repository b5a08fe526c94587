import type { Pause } from '@fleet/recorder';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/useFormat';
import { useSetPaused } from './useSetPaused';

export function PauseBanner({ pause, isStrip }: { pause: Pause; isStrip: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moment } = useFormat();
  const setPaused = useSetPaused();

  function fix(): void {
    if (pause.reason === 'until_tomorrow') setPaused.run(false);
    else navigation.navigate('WorkingHours');
  }

  return (
    <Banner
      isStrip={isStrip}
      icon={Moon}
      message={t(`workingHours.paused.${pause.reason}.message`, { when: moment(pause.resumesAt) })}
      action={{ label: t(`workingHours.paused.${pause.reason}.fix`), onPress: fix }}
    />
  );
}
