import type { LeaderboardRow } from '@fleet/domain';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLeaderboard } from '../../../data/queries';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { Card, ListCard } from '../../../ui/Card';
import { ROWS_AT_ONCE } from '../../../ui/GrowingList';
import { Pulled } from '../../../ui/Pulled';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../ui/useLocalQuery';
import { useShowMore } from '../../../ui/useShowMore';
import { leaderboardNameNote } from '../../profile/leaderboardNameNote';
import { useProfile } from '../../useProfile';
import { EntrantRow } from './EntrantRow';

/** So that the rules below a long leaderboard stay within reach. */
const ROWS_AT_FIRST = 10;

export function Leaderboard({ challenge }: { challenge: Challenge }): ReactNode {
  const profile = useProfile();
  const { t } = useTranslation();
  const { status, participants } = challenge;
  if (status === 'cancelled') return <Note text={t('challenges.detail.cancelled')} />;
  return (
    <Section title={t('challenges.leaderboard.title')} footnote={leaderboardNameNote(t, profile)}>
      {status === 'upcoming' ? (
        <Note text={t('challenges.leaderboard.joined', { count: participants })} />
      ) : (
        <PulledBoard challenge={challenge} />
      )}
    </Section>
  );
}

function PulledBoard({ challenge }: { challenge: Challenge }): ReactNode {
  const { challenges } = useAccount();
  const { id } = challenge;
  const copy = useLocalQuery(observeLeaderboard, id);
  const pull = useCallback(() => challenges.pullLeaderboard(id), [challenges, id]);
  return (
    <Pulled copy={copy} pull={pull} version={JSON.stringify(challenge)}>
      {({ rows }) => <Entrants rows={rows} challenge={challenge} />}
    </Pulled>
  );
}

function Entrants({
  rows,
  challenge,
}: {
  rows: LeaderboardRow[];
  challenge: Challenge;
}): ReactNode {
  const { t } = useTranslation();
  const others = rows.filter(({ isMe }) => !isMe);
  const { shown, moreButton } = useShowMore(others.length, ROWS_AT_FIRST, ROWS_AT_ONCE);
  if (rows.length === 0) return <Note text={t('challenges.leaderboard.none')} />;

  const hidden = others.slice(shown);
  const leadersAndMe = rows.filter((row) => !hidden.includes(row));
  return (
    <ListCard testID="leaderboard">
      {leadersAndMe.map((row, index) => (
        <EntrantRow key={index} challenge={challenge} row={row} rows={rows} />
      ))}
      {moreButton}
    </ListCard>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text color="textSoft">{text}</Text>
    </Card>
  );
}
