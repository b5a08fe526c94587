import { REASONS_FOR, type DisputeReason } from '@fleet/domain';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { RadioList } from '../../ui/RadioList';
import { useScreenServices } from '../../ui/screenServices';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/useAction';
import { useProfile } from '../useProfile';

interface Props {
  tripId: string;
  event: DrivingEvent;
  onBack(): void;
}

export function DisputeForm({ tripId, event, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const { disputesGoTo = 'managers' } = useProfile();
  const deciders = t(`disputes.deciders.${disputesGoTo}`, { returnObjects: true });
  const words = t('disputes.form', { returnObjects: true });
  const [chosen, setChosen] = useState<DisputeReason | null>(null);
  const { haptics } = useScreenServices();
  const send = useAction(async (reason: DisputeReason) => {
    await edit({
      type: 'disputeEvent',
      tripId,
      eventId: event.id,
      reason,
      mayGoToAdministrators: true,
    });
    haptics.play('success');
  });
  const reasons: DisputeReason[] =
    event.type === 'unknown' ? ['did_not_happen'] : REASONS_FOR[event.type];
  const options = reasons.map((reason) => ({
    value: reason,
    label: t(`disputes.reason.${reason}`),
  }));
  return (
    <>
      <Section title={words.why}>
        <RadioList<DisputeReason> options={options} value={chosen} onChange={setChosen} />
      </Section>
      <Banner
        icon={Scale}
        tone={disputesGoTo === 'managers' ? 'neutral' : 'accent'}
        title={deciders.title}
        message={deciders.message}
      />
      <Banner icon={Eye} title={words.sharedTitle} message={words.shared} />
      <Column gap="xs">
        <Button
          label={deciders.send}
          isDisabled={chosen === null}
          isBusy={send.isRunning}
          onPress={() => chosen && send.run(chosen)}
        />
        <Button label={words.back} variant="plain" onPress={onBack} />
      </Column>
    </>
  );
}
