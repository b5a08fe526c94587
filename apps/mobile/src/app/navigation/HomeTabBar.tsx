import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HomeTabs } from '../../features/routes';
import { useScreenAnnouncement } from '../../ui/announcements';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, radius, space, themedStyles } from '../../ui/theme';

const TABS: { name: keyof HomeTabs; icon: LucideIcon }[] = [
  { name: 'Fleet', icon: Users },
  { name: 'Trips', icon: Route },
  { name: 'Stats', icon: ChartLine },
  { name: 'Challenges', icon: Trophy },
  { name: 'Coaching', icon: Lightbulb },
  { name: 'Profile', icon: UserRound },
];

/** Five labels cannot grow much. As in the system's tab bars, a long press on iOS shows one large. */
const MAX_LABEL_SCALE = 1.2;

export function HomeTabBar({ state, navigation }: MaterialTopTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const current = state.routes[state.index];
  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name));
  // Only when Home comes to the front: a screen reader names a pressed tab by itself.
  useScreenAnnouncement(t(`home.tabs.${tabs[state.index].name}`));

  function press(name: keyof HomeTabs): void {
    // A second press is an event, on which a list scrolls back to its top.
    if (name === current.name)
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, icon }) => {
        const isSelected = name === current.name;
        const color = isSelected ? 'accent' : 'textSoft';
        const label = t(`home.tabs.${name}`);
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => press(name)}
            style={({ pressed }) => [styles.tab, pressed && PRESSED_STYLE]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.accentTint },
}));
