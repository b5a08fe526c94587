import { challengeAllows } from '@fleet/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { ConfirmedButton } from '../../../ui/ConfirmedButton';
import { Column } from '../../../ui/layout';
import { useProfile } from '../../useProfile';

/** The ways out of a challenge: a driver leaves it, and a manager ends or cancels it. */
export function ClosingActions({ challenge }: { challenge: Challenge }): ReactNode {
  const isManager = useProfile().role === 'manager';
  const { t } = useTranslation();
  const { challenges } = useAccount();
  const offers = [
    { step: 'leave', isTheirs: challenge.entry !== null, variant: 'secondary', icon: undefined },
    { step: 'end', isTheirs: isManager, variant: 'secondary', icon: Flag },
    { step: 'cancel', isTheirs: isManager, variant: 'destructive', icon: Ban },
  ] as const;

  return (
    <Column gap="sm">
      {offers
        .filter(({ step, isTheirs }) => isTheirs && challengeAllows(challenge, step))
        .map(({ step, variant, icon }) => (
          <ConfirmedButton
            key={step}
            label={t(`challenges.step.${step}.button`)}
            variant={variant}
            icon={icon}
            question={t(`challenges.step.${step}.question`, { returnObjects: true })}
            onConfirm={() => challenges[step](challenge.id)}
          />
        ))}
    </Column>
  );
}
