import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { AccountContext, useAppSelector, useRuntime } from '../runtime/hooks';
import type { NotificationTarget } from '../services';
import { LoadingScreen } from '../ui/screens/LoadingScreen';
import { Screen } from '../ui/screens/Screen';
import { ErrorState } from '../ui/states';
import { SignedInApp } from './SignedInApp';

/** Picks what to show for each phase of the session. */
export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const { services, session, wake } = useRuntime();
  const state = useAppSelector((appState) => appState.session);

  // Held here, because the tap that launches the app comes before there is a screen to open.
  const [tapped, setTapped] = useState<NotificationTarget | null>(null);
  useEffect(() => services.notifications.onOpened(setTapped), [services]);

  switch (state.phase) {
    case 'starting':
    case 'signing_out':
      return <LoadingScreen />;
    case 'unavailable':
      return (
        <Screen>
          <ErrorState {...t('signIn.unavailable', { returnObjects: true })} onRetry={wake} />
        </Screen>
      );
    case 'signed_out':
      return (
        <SignInScreen
          reason={state.reason}
          isDeletionUndone={state.isDeletionUndone}
          isSigningIn={false}
        />
      );
    case 'signing_in':
      return <SignInScreen reason={null} isSigningIn />;
    case 'signed_in':
      return (
        <AccountContext key={state.userId} value={session.account}>
          <SignedInApp target={tapped} onOpened={() => setTapped(null)} />
        </AccountContext>
      );
  }
}
