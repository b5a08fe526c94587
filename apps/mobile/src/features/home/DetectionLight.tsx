import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectDetectionStatus, type DetectionStatus } from '../../recording/detectionSlice';
import { useAppSelector } from '../../runtime/hooks';
import { IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tones';

const LIGHTS: Record<DetectionStatus['status'], { icon: LucideIcon; tone: Tone }> = {
  idle: { icon: Check, tone: 'good' },
  recording: { icon: Navigation, tone: 'accent' },
  paused: { icon: Pause, tone: 'fair' },
  permission_missing: { icon: TriangleAlert, tone: 'poor' },
};

export function DetectionLight(): ReactNode {
  const { t } = useTranslation();
  const { status } = useAppSelector(selectDetectionStatus);
  return (
    <Row accessible aria-live="polite" style={styles.shrinks}>
      <IconDisc {...LIGHTS[status]} size={32} />
      <Column style={styles.shrinks}>
        <Text variant="label" testID="detection-status">
          {t(`home.detection.${status}.name`)}
        </Text>
        <Text variant="caption" color="textSoft">
          {t(`home.detection.${status}.meaning`)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
});
