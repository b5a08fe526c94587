import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../runtime/hooks';
import type { PermissionName } from '../../services';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screens/Screen';
import { StackScreen, type StackScreenProps } from '../../ui/screens/StackScreen';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { ScreenRow } from '../ScreenRow';
import { PermissionStep } from './PermissionStep';
import { SettingsBanner } from './SettingsBanner';
import { useFinishPermissions } from './useFinishPermissions';

const STEPS: PermissionName[] = ['location', 'motion', 'notifications'];
const NONE_ASKED = {
  location: 'not_asked',
  motion: 'not_asked',
  notifications: 'not_asked',
} as const;

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useRuntime();
  const statuses = useAppSelector((state) => state.detection.permissions) ?? NONE_ASKED;
  const isOnboarding = useNavigationState((state) => state.routes[0].name === 'Permissions');
  const finish = useFinishPermissions(isOnboarding);

  const [passed, setPassed] = useState<PermissionName[]>([]);
  const pass = (name: PermissionName): void => setPassed((before) => [...before, name]);
  const request = useAction(async (name: PermissionName) => {
    await requestPermission(name);
    pass(name);
  });

  const current = STEPS.find((name) => statuses[name] === 'not_asked' && !passed.includes(name));
  const withheld = STEPS.filter((name) => statuses[name] !== 'granted');

  const footer = current ? (
    <Column>
      <Button
        label={t(`permissions.steps.${current}.allow`)}
        isBusy={request.isRunning}
        onPress={() => request.run(current)}
      />
      <Button label={t('permissions.notNow')} variant="plain" onPress={() => pass(current)} />
    </Column>
  ) : (
    <Button label={t('permissions.continue')} isBusy={finish.isRunning} onPress={finish.run} />
  );

  const Frame = isOnboarding ? WelcomeScreen : StackScreen;
  return (
    <Frame title={t(isOnboarding ? 'permissions.welcome' : 'permissions.title')} footer={footer}>
      {!current && <SettingsBanner withheld={withheld} />}
      {isOnboarding && (
        <ListCard>
          <ScreenRow to="WhoSeesWhat" />
        </ListCard>
      )}
      <ListCard>
        {STEPS.map((name, index) => (
          <PermissionStep
            key={name}
            name={name}
            status={statuses[name]}
            isCurrent={name === current}
            isFolded={current !== undefined && index < STEPS.indexOf(current)}
          />
        ))}
      </ListCard>
    </Frame>
  );
}

function WelcomeScreen({ title, footer, children }: StackScreenProps): ReactNode {
  return (
    <Screen footer={footer}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {children}
    </Screen>
  );
}
