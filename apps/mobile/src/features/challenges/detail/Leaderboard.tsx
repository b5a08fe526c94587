import { LEADERBOARD_ROWS, type Leaderboard as Board, type LeaderboardRow } from '@fleet/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLeaderboard } from '../../../data/queries';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { Button } from '../../../ui/Button';
import { Card, ListCard } from '../../../ui/Card';
import { Pulled } from '../../../ui/Pulled';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../ui/useLocalQuery';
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
      {(board) => <Entrants board={board} challenge={challenge} />}
    </Pulled>
  );
}

function Entrants({ board, challenge }: { board: Board; challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { rows, participants } = board;
  if (rows.length === 0) return <Note text={t('challenges.leaderboard.none')} />;

  const shown = rows.filter((row, index) => showsAll || index < ROWS_AT_FIRST || row.isMe);
  const moreLabel =
    participants > LEADERBOARD_ROWS
      ? t('challenges.leaderboard.showTop', { rows: LEADERBOARD_ROWS })
      : t('challenges.leaderboard.showAll', { rows: participants });
  return (
    <ListCard testID="leaderboard">
      {shown.map((row, index) => (
        <EntrantRow key={index} challenge={challenge} row={row} rivals={rivalsOf(row, rows)} />
      ))}
      {shown.length < rows.length && (
        <Button label={moreLabel} variant="plain" onPress={() => setShowsAll(true)} />
      )}
    </ListCard>
  );
}

function rivalsOf(row: LeaderboardRow, rows: LeaderboardRow[]): LeaderboardRow[] {
  const ranked = rows.filter(({ rank }) => rank !== null);
  const place = ranked.indexOf(row);
  return place < 0 ? [] : ranked.filter((_rival, index) => Math.abs(index - place) === 1);
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text color="textSoft">{text}</Text>
    </Card>
  );
}
