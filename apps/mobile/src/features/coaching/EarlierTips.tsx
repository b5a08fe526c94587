import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachingTip } from '../../replies';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { GoalOutcome } from './GoalOutcome';
import { TipCard } from './TipCard';
import { useTipHeading } from './useTipHeading';

export function EarlierTips({ tips }: { tips: CoachingTip[] }): ReactNode {
  const { t } = useTranslation();
  const [openTipId, setOpenTipId] = useState<string | null>(null);
  const openTip = tips.find(({ id }) => id === openTipId);
  return (
    <Section title={t('coaching.earlier')}>
      <ListCard>
        {tips.map((tip) => (
          <TipRow key={tip.id} tip={tip} onPress={() => setOpenTipId(tip.id)} />
        ))}
      </ListCard>
      {openTip && (
        <Sheet title={t('coaching.earlierTip')} onClose={() => setOpenTipId(null)}>
          <TipCard tip={openTip} />
          {openTip.goal && <GoalOutcome goal={openTip.goal} />}
        </Sheet>
      )}
    </Section>
  );
}

function TipRow({ tip, onPress }: { tip: CoachingTip; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { icon, title, date } = useTipHeading(tip);
  return (
    <ListRow
      title={title}
      detail={date}
      leading={<IconDisc icon={icon} tone={tip.readAt ? 'neutral' : 'accent'} />}
      trailing={tip.readAt ? undefined : <Tag label={t('coaching.unread')} tone="accent" />}
      onPress={onPress}
    />
  );
}
