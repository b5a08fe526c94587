import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announcements';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next, such as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Column gap="sm">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSoft" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'children'> {
  icon?: LucideIcon;
  message: string;
  onRetry(): void;
}

export function ErrorState({
  icon = CircleAlert,
  onRetry,
  children,
  ...words
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} tone="neutral" {...words}>
      <Button label={t('common.tryAgain')} variant="secondary" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible aria-busy aria-label={message ?? t('common.loading')} style={styles.state}>
      <ActivityIndicator size="large" color={colors.textSoft} />
      {message !== undefined && (
        <Text color="textSoft" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
});
