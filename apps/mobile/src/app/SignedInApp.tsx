import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { observeProfile } from '../data/queries';
import { FirstSyncScreen } from '../features/signIn/FirstSyncScreen';
import { ProfileContext } from '../features/useProfile';
import type { NotificationTarget } from '../services';
import { FormatProvider } from '../ui/FormatProvider';
import { LoadingScreen } from '../ui/screens/LoadingScreen';
import { useColors } from '../ui/theme';
import { useLocalQuery } from '../ui/useLocalQuery';
import { SignedInStack } from './navigation/SignedInStack';

interface Props {
  /** A tapped notification that is waiting to be opened. */
  target: NotificationTarget | null;
  onOpened(): void;
}

export function SignedInApp({ target, onOpened }: Props): ReactNode {
  const profile = useLocalQuery(observeProfile);
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );

  useEffect(() => {
    if (!isReady || !target) return;
    const { tripId, challengeId, disputeId, mileageMonth, helpRequestId, helpNoteId, weekStart } =
      target;
    if (tripId) navigation.navigate('TripDetail', { tripId });
    if (challengeId) navigation.navigate('ChallengeDetail', { challengeId });
    if (disputeId) navigation.navigate('Disputes');
    if (helpRequestId) navigation.navigate('HelpRequests');
    if (helpNoteId) navigation.navigate('Home', { screen: 'Coaching' }, { pop: true });
    if (mileageMonth) navigation.navigate('Mileage', { month: mileageMonth });
    if (weekStart) navigation.navigate('Recap', { weekStart });
    onOpened();
  }, [isReady, target, navigation, onOpened]);

  return (
    <FormatProvider units={profile?.units ?? 'automatic'}>
      {profile === undefined && <LoadingScreen />}
      {profile === null && <FirstSyncScreen />}
      {profile && (
        <ProfileContext value={profile}>
          <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
            <SignedInStack firstScreen={profile.onboardedAt ? 'Home' : 'Permissions'} />
          </NavigationContainer>
        </ProfileContext>
      )}
    </FormatProvider>
  );
}
