import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from './announcements';
import { useIgnoreSecondTap } from './doubleTaps';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { PRESSED_STYLE, radius, space, TOUCH_TARGET, useColors } from './theme';
import { TONES, type Tone } from './tones';

/** With less room than this for the words, the action moves to a line of its own. */
const MIN_WORDS_WIDTH = 190;
/** A long message needs more, to keep to about six lines. */
const WIDTH_PER_LETTER = 1.8;

export interface BannerAction {
  label: string;
  onPress(): Promise<void> | void;
}

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: BannerAction;
  /** Runs from edge to edge of the screen, with square corners. */
  isStrip?: boolean;
}

export function Banner({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  isStrip,
}: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const wordsWidth = Math.max(MIN_WORDS_WIDTH, message.length * WIDTH_PER_LETTER);
  const { ink, tint } = TONES[tone];
  const ignoreSecondTap = useIgnoreSecondTap();
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);
  return (
    <Row wraps style={[styles.banner, isStrip && styles.strip, { backgroundColor: colors[tint] }]}>
      <Row
        accessible
        gap="md"
        align="flex-start"
        style={[styles.words, { flexBasis: wordsWidth * fontScale }]}
      >
        <Icon icon={icon} color={ink} />
        <Column fills>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="detail">{message}</Text>
        </Column>
      </Row>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            ignoreSecondTap();
            return action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && PRESSED_STYLE]}
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 0, justifyContent: 'flex-end', borderRadius: radius.control },
  strip: { paddingHorizontal: space.xs, borderRadius: 0 },
  words: { flexGrow: 1, flexShrink: 1, padding: space.md },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});
