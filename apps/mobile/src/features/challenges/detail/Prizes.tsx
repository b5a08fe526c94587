import type { Prize } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { Card } from '../../../ui/Card';
import { ConfirmedButton } from '../../../ui/ConfirmedButton';
import { Column } from '../../../ui/layout';
import { RowWords } from '../../../ui/RowWords';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

/** For the winner. */
export function MyPrize({ challenge: { id, entry } }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const { challenges } = useAccount();
  const state = entry?.prize ?? 'unclaimed';
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('challenges.prize.won')}
        </Text>
        <Text color="textSoft">{t(`challenges.prize.mine.${state}`)}</Text>
      </Column>
      {state === 'unclaimed' && (
        <ConfirmedButton
          label={t('challenges.step.claim.button')}
          variant="primary"
          question={{
            ...t('challenges.step.claim.question', { returnObjects: true }),
            isDestructive: false,
          }}
          onConfirm={() => challenges.claimPrize(id)}
        />
      )}
    </Card>
  );
}

/** For its managers. Drivers who tie for first place can each claim. */
export function PrizeClaims({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const { isManagedByMe, resultsFinal, rewardText, prizes = [] } = challenge;
  const awaitsClaim = isManagedByMe && resultsFinal && rewardText !== '';
  if (prizes.length === 0 && !awaitsClaim) return null;
  return (
    <Section title={t('challenges.prize.claims')}>
      {prizes.map((prize) => (
        <Claim key={prize.id} prize={prize} />
      ))}
      {prizes.length === 0 && (
        <Card>
          <Text color="textSoft">{t('challenges.prize.noClaim')}</Text>
        </Card>
      )}
    </Section>
  );
}

function Claim({ prize: { id, name, givenAt } }: { prize: Prize }): ReactNode {
  const { t } = useTranslation();
  const { challenges } = useAccount();
  return (
    <Card>
      <Column accessible>
        <RowWords title={name} detail={t(`challenges.prize.${givenAt ? 'given' : 'waiting'}`)} />
      </Column>
      {!givenAt && (
        <ConfirmedButton
          label={t('challenges.step.give.button')}
          variant="primary"
          question={{
            ...t('challenges.step.give.question', { returnObjects: true }),
            isDestructive: false,
          }}
          onConfirm={() => challenges.markPrizeGiven(id)}
        />
      )}
    </Card>
  );
}
