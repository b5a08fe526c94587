import { challengeAllows } from '@fleet/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { ConfirmedButton } from '../../../ui/ConfirmedButton';
import { Column } from '../../../ui/layout';

/** The ways out of a challenge: a driver leaves it, and a manager ends or cancels it. */
export function ClosingActions({ challenge }: { challenge: Challenge }): ReactNode {
  const { isManagedByMe, isForMe = true } = challenge;
  const { t } = useTranslation();
  const { challenges } = useAccount();
  const offers = [
    { step: 'leave', isTheirs: challenge.entry !== null, variant: 'secondary', icon: undefined },
    { step: 'end', isTheirs: isManagedByMe, variant: 'secondary', icon: Flag },
    { step: 'cancel', isTheirs: isManagedByMe, variant: 'destructive', icon: Ban },
  ] as const;
  const leaving = isForMe ? 'leave' : 'leaveForGood';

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
            question={t(`challenges.step.${step === 'leave' ? leaving : step}.question`, {
              returnObjects: true,
            })}
            onConfirm={() => challenges[step](challenge.id)}
          />
        ))}
    </Column>
  );
}
