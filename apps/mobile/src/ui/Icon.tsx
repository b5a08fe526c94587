import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from './theme';
import { TONES, type Tone } from './tones';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'textSoft' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconDisc({ icon, tone = 'accent', size = 40 }: IconDiscProps): ReactNode {
  const colors = useColors();
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon icon={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
