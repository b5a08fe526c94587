import type { BatteryRestrictions } from '@fleet/recorder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { CheckRow } from './CheckRow';
import { useOpenSettings } from './useOpenSettings';

const IOS_SETTINGS = [
  { name: 'backgroundRefresh', restriction: 'isBackgroundRestricted', tone: 'fair' },
  { name: 'lowPowerMode', restriction: 'isSavingPower', tone: 'fair' },
] as const;

const ANDROID_SETTINGS = [
  { name: 'backgroundUse', restriction: 'isBackgroundRestricted', tone: 'poor' },
  { name: 'optimisation', restriction: 'isOptimised', tone: 'fair' },
  { name: 'batterySaver', restriction: 'isSavingPower', tone: 'fair' },
] as const;

/** These stop apps by settings of their own, which no app can read. */
const STRICT_MAKERS = [
  { name: 'Samsung', advice: 'samsung' },
  { name: 'Xiaomi', advice: 'xiaomi' },
  { name: 'Huawei', advice: 'other' },
  { name: 'Honor', advice: 'other' },
  { name: 'OnePlus', advice: 'other' },
  { name: 'Oppo', advice: 'other' },
  { name: 'Realme', advice: 'other' },
  { name: 'Vivo', advice: 'other' },
] as const;

export function BatteryChecks({ battery }: { battery: BatteryRestrictions }): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const model = useRuntime().services.phone.model.toLowerCase();
  const maker = STRICT_MAKERS.find(({ name }) => model.startsWith(name.toLowerCase()));
  const settings = Platform.OS === 'ios' ? IOS_SETTINGS : ANDROID_SETTINGS;

  return (
    <Section title={t('health.battery.title')}>
      <ListCard>
        {settings.map(({ name, restriction, tone }) => (
          <CheckRow
            key={name}
            title={t(`health.battery.${name}.title`)}
            detail={t(`health.battery.${name}.${battery[restriction] ? 'problem' : 'fine'}`)}
            tone={battery[restriction] ? tone : 'good'}
            // Power saving is set for the whole phone, and not on the app's own page.
            fix={restriction === 'isSavingPower' ? undefined : openSettings}
          />
        ))}
        {maker && (
          <CheckRow
            title={t('health.battery.maker.title', { maker: maker.name })}
            detail={t(`health.battery.maker.${maker.advice}`)}
            tone="neutral"
            fix={openSettings}
          />
        )}
      </ListCard>
    </Section>
  );
}
