import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import { useAnnouncement } from '../../ui/announcements';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screens/Screen';
import { MAX_TITLE_SCALE, StackScreen, type StackScreenProps } from '../../ui/screens/StackScreen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { SignOutButton } from '../profile/SignOutButton';
import { ScreenRow } from '../ScreenRow';
import { useProfile } from '../useProfile';
import { PermissionStep, type Step } from './PermissionStep';
import { SettingsBanner } from './SettingsBanner';
import { useFinishPermissions } from './useFinishPermissions';

const PERMISSIONS = ['location', 'motion', 'notifications'] as const;

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestPermission, services } = useRuntime();
  const steps = useSteps();
  const hasLargeText = useHasLargeText();
  const isOnboarding = useNavigationState((state) => state.routes[0].name === 'Permissions');
  const finish = useFinishPermissions(isOnboarding);

  const [passed, setPassed] = useState<Step['name'][]>([]);
  const pass = (name: Step['name']): void => setPassed((before) => [...before, name]);
  const ask = useAction((name: Step['name']) => {
    // Android's own prompt for the exemption needs a permission that Play may refuse an app.
    const asking =
      name === 'battery' ? services.permissions.openSettings('app') : requestPermission(name);
    // A prompt that fails is passed too, since there is no other way on.
    return asking.finally(() => pass(name));
  });

  const currentIndex = steps.findIndex(
    ({ name, status }) => status === 'not_asked' && !passed.includes(name),
  );
  const current = currentIndex === -1 ? undefined : steps[currentIndex].name;
  // Apple wants an explanation to lead to its prompt: no "Allow", no "Not now" and no way back.
  const isBeforePrompt = current !== undefined && current !== 'battery';
  const label = t(current === 'battery' ? 'permissions.openSettings' : 'permissions.continue');
  useAnnouncement(isOnboarding ? t('permissions.welcome') : undefined);
  useAnnouncement(current && t(`permissions.steps.${current}.title`));

  const footer = current ? (
    <Column>
      <Button
        label={label}
        spokenLabel={`${label}, ${t(`permissions.steps.${current}.title`)}`}
        isBusy={ask.isRunning}
        onPress={() => ask.run(current)}
      />
      {!isBeforePrompt && (
        <Button label={t('permissions.notNow')} variant="plain" onPress={() => pass(current)} />
      )}
    </Column>
  ) : (
    <Button label={label} isBusy={finish.isRunning} onPress={finish.run} />
  );

  const whoSeesWhat = isOnboarding && (
    <ListCard>
      <ScreenRow to="WhoSeesWhat" />
    </ListCard>
  );

  const Frame = isOnboarding || isBeforePrompt ? ScreenWithoutBack : StackScreen;
  return (
    <Frame
      // Each step starts at the top.
      key={current}
      title={t(isOnboarding ? 'permissions.welcome' : 'permissions.title')}
      footer={footer}
    >
      {!current && <SettingsBanner />}
      {!hasLargeText && whoSeesWhat}
      <StepList steps={steps} currentIndex={currentIndex} />
      {/* Above the steps, it would push the explanation off the screen. */}
      {hasLargeText && whoSeesWhat}
      {isOnboarding && <WhoIsSignedIn />}
    </Frame>
  );
}

/** Profile is out of reach until onboarding ends, which is too late for the wrong person. */
function WhoIsSignedIn(): ReactNode {
  const { t } = useTranslation();
  const { email } = useProfile();
  return (
    <Column gap="sm">
      <Text variant="detail" color="textSoft" isCentered>
        {t('permissions.signedInAs', { email })}
      </Text>
      <SignOutButton />
    </Column>
  );
}

function StepList({ steps, currentIndex }: { steps: Step[]; currentIndex: number }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <ListCard>
      {steps.map((step, index) => {
        const isPassed = index < currentIndex;
        // Even folded, these would push the current step off the screen.
        if (isPassed && hasLargeText) return null;
        return (
          <PermissionStep
            key={step.name}
            {...step}
            isCurrent={index === currentIndex}
            isFolded={isPassed}
          />
        );
      })}
    </ListCard>
  );
}

function useSteps(): Step[] {
  const { permissions, restrictions } = useAppSelector((state) => state.detection);
  const steps = PERMISSIONS.map((name) => ({ name, status: permissions?.[name] ?? 'not_asked' }));
  const isOptimised = restrictions.battery_optimised;
  if (isOptimised === undefined) return steps;
  return [...steps, { name: 'battery', status: isOptimised ? 'not_asked' : 'granted' }];
}

function ScreenWithoutBack({ title, footer, children }: StackScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {title}
      </Text>
      {children}
    </Screen>
  );
}
