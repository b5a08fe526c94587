import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../runtime/hooks';
import { selectVerdict } from '../../runtime/state/verdict';
import { useStatusAnnouncement } from '../../ui/announcements';
import { IconDisc } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, space, TOUCH_TARGET } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { verdictLook } from './verdictLook';

/** Whether detection is working. */
export function DetectionLight(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const verdict = useAppSelector(selectVerdict);
  const { status, fault } = verdict;
  const isAtRisk = status === 'idle' && fault !== undefined;
  const name = t(`home.detection.${status}.name`);
  const meaning = t(isAtRisk ? 'home.mayMissTrips' : `home.detection.${status}.meaning`);
  useStatusAnnouncement(`${name}. ${meaning}`);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('RecordingHealth')}
      style={({ pressed }) => [styles.light, pressed && PRESSED_STYLE]}
    >
      <IconDisc {...verdictLook(verdict)} size={32} />
      <View style={styles.words}>
        <Text variant="label" testID="detection-status">
          {name}
        </Text>
        {(isAtRisk || !hasLargeText) && (
          <Text variant="caption" color="textSoft">
            {meaning}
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
