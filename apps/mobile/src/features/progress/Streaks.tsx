import { STREAKS, type PersonalRecords, type StreakName } from '@fleet/domain';
import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Gauge from 'lucide-react-native/icons/gauge';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { FigureRow } from './FigureRow';

export const STREAK_ICONS: Record<StreakName, LucideIcon> = {
  phoneFree: PhoneOff,
  smooth: Feather,
  withinLimit: Gauge,
};

/** One that never began is left out, since this phone or company may not measure it. */
export function Streaks({ streaks }: Pick<PersonalRecords, 'streaks'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const begun = STREAKS.filter((name) => streaks[name].best > 0);
  if (begun.length === 0) return null;
  return (
    <Section title={t('progress.streaks.title')} footnote={t('progress.streaks.footnote')}>
      <ListCard>
        {begun.map((name) => {
          const { current, best } = streaks[name];
          const tone = current > 0 ? 'good' : 'neutral';
          return (
            <FigureRow
              key={name}
              leading={<IconDisc icon={STREAK_ICONS[name]} tone={tone} size={32} />}
              title={t(`progress.streaks.name.${name}`)}
              value={format.number(current)}
              detail={
                current === best
                  ? t('progress.streaks.isBest')
                  : t('progress.streaks.best', { best: format.number(best) })
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
