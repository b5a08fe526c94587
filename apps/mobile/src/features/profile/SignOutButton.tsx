import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeUnsentEditCount, observeUnsentTripCount } from '../../data/queries';
import { useRuntime } from '../../runtime/hooks';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { useLocalQuery } from '../../ui/useLocalQuery';

interface Props {
  /** Said in place of what happens to recording and to unsent trips. */
  warning?: string;
}

export function SignOutButton({ warning }: Props): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const unsentTrips = useLocalQuery(observeUnsentTripCount);
  const unsentEdits = useLocalQuery(observeUnsentEditCount);
  const consequences: string[] = [t('profile.signOut.stops')];
  if (unsentTrips) consequences.push(t('profile.signOut.unsent', { count: unsentTrips }));
  if (unsentEdits) consequences.push(t('profile.signOut.unsentEdits', { count: unsentEdits }));

  const label = t('profile.signOut.button');
  return (
    <ConfirmedButton
      label={label}
      icon={LogOut}
      variant="secondary"
      question={{
        title: t('profile.signOut.title'),
        message: warning ?? consequences.join(' '),
        confirmLabel: label,
      }}
      onConfirm={() => session.signOut()}
    />
  );
}
