import { EVENT_TYPES } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { knownKind, type ScoreDetails } from '../../replies';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { EVENT_ICONS } from '../../ui/icons';
import { ScoreBadge } from '../../ui/score/ScoreBadge';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { BehindTheScoresRow } from './BehindTheScoresRow';
import { whyNoScore } from './whyNoScore';

export function SubScores({ details }: { details: ScoreDetails }): ReactNode {
  const { t } = useTranslation();
  const spokenScore = useSpokenScore();
  const keys = [...new Set([...EVENT_TYPES, ...Object.keys(details.subScores)])];
  return (
    <Section title={t('tripDetail.subScores.title')}>
      <ListCard>
        {keys.map((key) => {
          const type = knownKind(EVENT_TYPES, key);
          const name = t(`tripDetail.subScores.name.${type}`);
          const score = details.subScores[key] ?? null;
          const reason =
            score === null
              ? whyNoScore(t, type === 'speeding' ? type : scoreLoweredBy(type), details.rules)
              : undefined;
          return (
            <ValueRow
              key={key}
              aria-label={[spokenScore(name, score), reason].filter(Boolean).join('. ')}
              leading={<Icon icon={EVENT_ICONS[type]} />}
              title={name}
              detail={reason}
            >
              <ScoreBadge label={name} score={score} />
            </ValueRow>
          );
        })}
        <BehindTheScoresRow details={details} />
      </ListCard>
    </Section>
  );
}
