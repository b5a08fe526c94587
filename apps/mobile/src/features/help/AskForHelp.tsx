import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeOwnHelp } from '../../data/helpRequests';
import type { CoachingTip } from '../../replies';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { tipTopic } from '../tipTopic';
import { Notes } from './Notes';
import { useManagerNames } from './useManagerNames';

/** For the foot of a tip: the way to ask, and the notes from when the driver asked before. */
export function AskForHelp({ tip }: { tip: CoachingTip }): ReactNode {
  const { t } = useTranslation();
  const requests = useLocalQuery(observeOwnHelp)?.requests;
  if (!requests) return null;

  const open = requests.find(({ stoppedAt }) => !stoppedAt);
  const stopped = requests.filter(({ tipId, stoppedAt }) => tipId === tip.id && stoppedAt);
  return (
    <>
      <Notes notes={stopped.flatMap(({ notes }) => notes)} />
      {!open && <AskButton tip={tip} />}
      {open?.tipId === tip.id && (
        <Row>
          <Tag label={t('help.own.title')} icon={HandHelping} tone="accent" />
        </Row>
      )}
    </>
  );
}

function AskButton({ tip }: { tip: CoachingTip }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const { phone, recorder } = useRuntime().services;
  const names = useManagerNames();
  const { id: tipId, focus, context } = tip;
  if (!focus || focus === 'unknown' || !names) return null;

  const paragraphs = [
    t('help.ask.what', { topic: tipTopic(t, tip) }),
    t('help.ask.never'),
    t('help.ask.who', { names }),
  ];
  const ask = async (): Promise<void> => {
    // The server may replace a tip that is still unread.
    if (!tip.readAt) await edit({ type: 'markTipRead', tipId });
    await edit({
      type: 'askForHelp',
      requestId: recorder.randomUuid(),
      tip: { tipId, focus, context },
      timeZone: phone.timeZone(),
    });
  };
  return (
    <ConfirmedButton
      label={t('help.ask.button')}
      icon={HandHelping}
      variant="secondary"
      question={{
        title: t('help.ask.title'),
        message: paragraphs.join('\n\n'),
        confirmLabel: t('help.ask.confirmLabel'),
        isDestructive: false,
      }}
      onConfirm={ask}
    />
  );
}
