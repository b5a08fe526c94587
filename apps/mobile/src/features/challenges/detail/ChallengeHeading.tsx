import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { ListCard } from '../../../ui/Card';
import { IconDisc } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { challengeTiming } from '../challengeTiming';
import { useCompanyTime } from '../useChallenges';

export function ChallengeHeading({ challenge }: { challenge: Challenge }): ReactNode {
  const { today } = useCompanyTime();
  const { t } = useTranslation();
  const format = useFormat();
  const { title, startDate, endDate, rewardText, status } = challenge;
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Row wraps>
          <Tag {...challengeTiming(t, challenge, today)} />
          <Text variant="detail" color="textSoft">
            {format.dateRange(startDate, endDate)}
          </Text>
        </Row>
      </Column>
      {rewardText !== '' && status !== 'cancelled' && (
        <ListCard>
          <ListRow
            aria-label={t('challenges.spokenReward', { reward: rewardText })}
            leading={<IconDisc icon={Gift} />}
            title={rewardText}
            detail={t('challenges.reward')}
          />
        </ListCard>
      )}
    </Column>
  );
}
