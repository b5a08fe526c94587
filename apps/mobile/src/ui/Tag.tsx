import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: Props): ReactNode {
  const colors = useColors();
  const { ink, tint } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="captionStrong" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
});
