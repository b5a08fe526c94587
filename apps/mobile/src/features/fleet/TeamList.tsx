import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { FleetAverages } from '../../replies';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { RowWords } from '../../ui/RowWords';
import { ScorePair } from '../../ui/score/ScorePair';
import { Section } from '../../ui/Section';
import { space, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

type ScoredTeam = FleetAverages['teams'][number];

export function TeamList({ teams, weeks }: { teams: ScoredTeam[]; weeks: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('fleet.teams')}
      footnote={weeks > 0 ? t('fleet.sameWeeks', { count: weeks }) : undefined}
    >
      <ListCard>
        {teams.map((team) => (
          <TeamRow key={team.id} {...team} />
        ))}
      </ListCard>
    </Section>
  );
}

function TeamRow({ id, name, smoothShare, ...scores }: ScoredTeam): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const detail =
    smoothShare === null
      ? t('fleet.tooFew')
      : t('fleet.smooth.share', { share: format.percent(smoothShare) });
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('FleetTeam', { team: { id, name } })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row gap="md" style={styles.row}>
        <Column fills gap="xs">
          <RowWords title={name} detail={detail} />
          {scores.safetyScore !== null && <ScorePair scores={scores} names="below" />}
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  pressed: { backgroundColor: colors.fill },
}));
