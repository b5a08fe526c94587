import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import { phoneSettings } from '../../runtime/state/restrictions';
import { ListCard } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { useOpenSettings } from '../permissions/useOpenSettings';
import { CheckRow } from './CheckRow';

const TONES = { missed: 'poor', at_risk: 'fair', safe: 'neutral' } as const;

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

export function SettingChecks(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const model = useRuntime().services.phone.model.toLowerCase();
  const maker = STRICT_MAKERS.find(({ name }) => model.startsWith(name.toLowerCase()));
  const restrictions = useAppSelector((state) => state.detection.restrictions);

  return (
    <Section title={t('health.settings.title')}>
      <ListCard>
        {phoneSettings(restrictions).map(({ name, applies, nextTrip, page }) => {
          const words = t(`health.settings.${name}`, { returnObjects: true });
          if (!applies) {
            return (
              'fine' in words && (
                <CheckRow key={name} title={words.title} detail={words.fine} tone="good" />
              )
            );
          }
          return (
            <CheckRow
              key={name}
              title={words.title}
              detail={`${t(`home.faults.${name}`)} ${words.steps}`}
              tone={TONES[nextTrip]}
              fix={page && openSettings(page)}
            />
          );
        })}
        {maker && (
          <CheckRow
            title={t('health.settings.maker.title', { maker: maker.name })}
            detail={t(`health.settings.maker.${maker.advice}`)}
            tone="neutral"
            fix={openSettings('app')}
          />
        )}
      </ListCard>
    </Section>
  );
}
