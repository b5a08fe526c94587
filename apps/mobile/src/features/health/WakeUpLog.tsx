import type { WakeUpNote } from '@fleet/recorder';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeIsKept } from '../../data/queries';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { GrowingList } from '../../ui/GrowingList';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { CheckRow } from './CheckRow';

const SHOWN_AT_FIRST = 5;

const TONES = {
  recorded: 'good',
  not_kept: 'neutral',
  on_foot: 'neutral',
  no_drive: 'neutral',
  paused: 'neutral',
  no_fix: 'fair',
  permission_missing: 'poor',
  storage_full: 'poor',
  refused: 'poor',
} as const;

/** Answers "it missed my trip": when the phone woke the recorder, and what came of it. */
export function WakeUpLog(): ReactNode {
  const { t } = useTranslation();
  const notes = useNewestWakeUps();
  if (!notes) return null;
  return (
    <Section title={t('health.wakeUps.title')} footnote={t('health.wakeUps.footnote')}>
      {notes.length === 0 ? (
        <ListCard>
          <ListRow title={t('health.wakeUps.none')} />
        </ListCard>
      ) : (
        <GrowingList items={notes} shownAtFirst={SHOWN_AT_FIRST}>
          {(note) => <WakeUpRow key={`${note.startAt} ${note.outcome}`} {...note} />}
        </GrowingList>
      )}
    </Section>
  );
}

function WakeUpRow({ startAt, endAt, outcome, count }: WakeUpNote): ReactNode {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const isKept = useLocalQuery(observeIsKept, startAt, endAt);
  const result = outcome === 'recorded' && isKept === false ? 'not_kept' : outcome;
  return (
    <CheckRow
      title={t(`health.wakeUps.outcome.${result}`)}
      detail={t('health.wakeUps.when', { count, first: moment(startAt), last: moment(endAt) })}
      tone={TONES[result]}
    />
  );
}

/** Read again with each news of the recorder, which also comes whenever the app returns. */
function useNewestWakeUps(): WakeUpNote[] | undefined {
  const { recorder } = useRuntime().services;
  const status = useAppSelector((state) => state.detection.recorder);
  const [notes, setNotes] = useState<WakeUpNote[]>();

  useEffect(() => {
    recorder.getWakeUpLog().then((log) => setNotes([...log].reverse()));
  }, [recorder, status]);

  return notes;
}
