import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../runtime/hooks';
import { selectDetectionStatus, type DetectionStatus } from '../../runtime/state/detectionSlice';
import { IconDisc } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, space, TOUCH_TARGET } from '../../ui/theme';
import type { Tone } from '../../ui/tones';
import { useHasLargeText } from '../../ui/useHasLargeText';

const LIGHTS: Record<DetectionStatus['status'], { icon: LucideIcon; tone: Tone }> = {
  idle: { icon: Check, tone: 'good' },
  recording: { icon: Navigation, tone: 'accent' },
  paused: { icon: Pause, tone: 'fair' },
  permission_missing: { icon: TriangleAlert, tone: 'poor' },
};

/** Whether detection is working. */
export function DetectionLight(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { status } = useAppSelector(selectDetectionStatus);

  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('RecordingHealth')}
      style={({ pressed }) => [styles.light, pressed && PRESSED_STYLE]}
    >
      <IconDisc {...LIGHTS[status]} size={32} />
      <View style={styles.words}>
        <Text variant="label" testID="detection-status">
          {t(`home.detection.${status}.name`)}
        </Text>
        {!hasLargeText && (
          <Text variant="caption" color="textSoft">
            {t(`home.detection.${status}.meaning`)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  light: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
