import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoringRules } from '../../replies';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { EVENT_ICONS } from '../icons';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

interface Props {
  /** The company's rules of today, or those that one trip was scored under. */
  of: 'company' | 'trip';
  rules: ScoringRules;
}

export function ScoringRulesSection({ of, rules }: Props): ReactNode {
  const { t } = useTranslation();
  const words = t('scoringRules', { returnObjects: true });
  return (
    <Section {...words[of]}>
      <ListCard>
        <ListRow
          leading={<Icon icon={EVENT_ICONS.phone_handling} />}
          {...words.distractionRule[rules.distractionRule]}
        />
        <ListRow
          leading={<Icon icon={EVENT_ICONS.speeding} />}
          {...words.speedingRule[rules.speedingRule]}
        />
      </ListCard>
    </Section>
  );
}
